import type { TFunction } from 'i18next';

import { toMinuteOfDay } from '../domain/openingHours';
import type { OpeningHours } from '../domain/station';

/** Hindi names four periods of the day, where English has am and pm. */
function getDayPeriod(hour: number): 'lateNight' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Formats `HH:MM` on the 12-hour clock: "6 am", "10:30 pm", "midnight". */
function formatTime(time: string, t: TFunction): string {
  const minuteOfDay = toMinuteOfDay(time);
  if (minuteOfDay === 0) return t('hours.midnight');
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = minuteOfDay % 60 === 0 ? '' : time.slice(2);
  return t(`hours.period.${getDayPeriod(hour)}`, { time: `${hour % 12 || 12}${minutes}` });
}

/** The values of the `opensAt` and `closesAt` placeholders in the `hours` messages. */
export function formatOpeningHours(
  { opensAt, closesAt }: OpeningHours,
  t: TFunction,
): Record<keyof OpeningHours, string> {
  return { opensAt: formatTime(opensAt, t), closesAt: formatTime(closesAt, t) };
}
