/** Type guards for the records of `GET /stations`. Without a JIT, a schema is far slower. */
import { isIsoDate } from '../calendar';
import { GRADES } from '../grade';
import type { Grade, OpeningHours, Product, Station } from '../station';

type WithOptional<T, Key extends keyof T> = Omit<T, Key> & Partial<Pick<T, Key>>;

export type StationRecord = WithOptional<
  Omit<Station, 'products'>,
  'pincode' | 'phone' | 'openingHours'
>;

export type ProductRecord = WithOptional<
  Product & { stationId: string },
  'pricePerLitre' | 'priceUpdatedAt' | 'riderConfirmedAt' | 'riderUnavailableAt' | 'areaWide'
>;

const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export type DateCheck = (value: unknown) => boolean;

/** Remembers the valid dates, because a feed repeats a few of them thousands of times. */
export function createDateCheck(): DateCheck {
  const validDates = new Set<unknown>();
  return (value) => {
    if (validDates.has(value)) return true;
    const isValid = typeof value === 'string' && isIsoDate(value);
    if (isValid) validDates.add(value);
    return isValid;
  };
}

export function isStationRecord(record: unknown, isDate: DateCheck): record is StationRecord {
  return (
    isObject(record) &&
    typeof record.id === 'string' &&
    record.id !== '' &&
    typeof record.name === 'string' &&
    typeof record.brand === 'string' &&
    isAngle(record.lat, 90) &&
    isAngle(record.lng, 180) &&
    typeof record.address === 'string' &&
    typeof record.city === 'string' &&
    typeof record.state === 'string' &&
    typeof (record.pincode ?? '') === 'string' &&
    typeof (record.phone ?? '') === 'string' &&
    typeof record.sourceName === 'string' &&
    isDate(record.sourceConfirmedAt)
  );
}

export function isProductRecord(record: unknown, isDate: DateCheck): record is ProductRecord {
  return (
    isObject(record) &&
    typeof record.stationId === 'string' &&
    GRADES.includes(record.grade as Grade) &&
    typeof record.productName === 'string' &&
    typeof record.ethanolFree === 'boolean' &&
    Number.isFinite(record.pricePerLitre ?? 0) &&
    isDate(record.lastVerifiedAt) &&
    isOptionalDate(record.priceUpdatedAt, isDate) &&
    isOptionalDate(record.riderConfirmedAt, isDate) &&
    isOptionalDate(record.riderUnavailableAt, isDate)
  );
}

export function isOpeningHours(value: unknown): value is OpeningHours {
  return isObject(value) && isClockTime(value.opensAt) && isClockTime(value.closesAt);
}

function isClockTime(value: unknown): boolean {
  return typeof value === 'string' && CLOCK_TIME_PATTERN.test(value);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isAngle(value: unknown, maxDegrees: number): boolean {
  return typeof value === 'number' && Math.abs(value) <= maxDegrees;
}

function isOptionalDate(value: unknown, isDate: DateCheck): boolean {
  return value === undefined || value === null || isDate(value);
}
