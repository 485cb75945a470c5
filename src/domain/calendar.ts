import type { IsoDate } from './station';

export const DAY_DURATION_MS = 24 * 60 * 60 * 1000;
const INDIAN_UTC_OFFSET_MS = 330 * 60 * 1000;

export function toIndianDate(timestampMs: number): IsoDate {
  return fromEpochDay(Math.floor((timestampMs + INDIAN_UTC_OFFSET_MS) / DAY_DURATION_MS));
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
