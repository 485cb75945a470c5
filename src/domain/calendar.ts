import type { IsoDate } from './station';

const DAY_MS = 24 * 60 * 60 * 1000;
const INDIAN_UTC_OFFSET_MS = 330 * 60 * 1000;

export function toIndianDate(timestampMs: number): IsoDate {
  return fromEpochDay(Math.floor((timestampMs + INDIAN_UTC_OFFSET_MS) / DAY_MS));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** `epochDay` counts days from 1970-01-01. */
export function fromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}
