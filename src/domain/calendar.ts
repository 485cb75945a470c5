import type { IsoDate } from './station';

export const MINUTE_DURATION_MS = 60 * 1000;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_DURATION_MS = MINUTES_PER_DAY * MINUTE_DURATION_MS;
const INDIAN_UTC_OFFSET_MS = 330 * MINUTE_DURATION_MS;

export function toIndianDate(timestampMs: number): IsoDate {
  return fromEpochDay(Math.floor((timestampMs + INDIAN_UTC_OFFSET_MS) / DAY_DURATION_MS));
}

/** The whole minutes since midnight in India. */
export function toIndianMinuteOfDay(timestampMs: number): number {
  return Math.floor((timestampMs + INDIAN_UTC_OFFSET_MS) / MINUTE_DURATION_MS) % MINUTES_PER_DAY;
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  const epochDay = toEpochDay(text);
  return Number.isInteger(epochDay) && fromEpochDay(epochDay) === text;
}

/** The number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / DAY_DURATION_MS;
}

export function fromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * DAY_DURATION_MS).toISOString().slice(0, 10);
}
