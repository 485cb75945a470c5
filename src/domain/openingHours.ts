import { MINUTES_PER_DAY } from './calendar';
import type { OpeningHours } from './station';

const CLOSING_NOTICE_MINUTES = 60;

export type HoursStatus = 'allDay' | 'open' | 'closing' | 'closed';

/** `minuteOfDay` is in Indian time, as `hours` is. A station is `closing` in its last hour. */
export function getHoursStatus(hours: OpeningHours, minuteOfDay: number): HoursStatus {
  if (hours.opensAt === hours.closesAt) return 'allDay';
  const opensAt = toMinuteOfDay(hours.opensAt);
  const remainingMinutes =
    countMinutesBetween(opensAt, toMinuteOfDay(hours.closesAt)) -
    countMinutesBetween(opensAt, minuteOfDay);
  if (remainingMinutes <= 0) return 'closed';
  return remainingMinutes <= CLOSING_NOTICE_MINUTES ? 'closing' : 'open';
}

/** `time` is `HH:MM`. */
export function toMinuteOfDay(time: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/** Forwards from the minute of day `from` to the minute of day `to`, across midnight too. */
function countMinutesBetween(from: number, to: number): number {
  return (to - from + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
