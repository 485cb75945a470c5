import type { TFunction } from 'i18next';

import { toIndianDate } from '../domain/calendar';
import type { IsoDate, Station } from '../domain/station';
import { getAreaName } from '../domain/stationArea';

const BYTES_PER_MEGABYTE = 1_000_000;

export function formatPrice(pricePerLitre: number): string {
  return `₹${pricePerLitre.toFixed(2)}`;
}

/** In whole rupees: "₹1,23,456". On Hermes, `en-IN` digit groups depend on the phone's locale data. */
export function formatRupees(amount: number): string {
  return `₹${String(Math.round(amount)).replace(/\B(?=(\d\d)*\d{3}$)/g, ',')}`;
}

/** Hermes for Android builds a formatter through Java, which is too slow for every call. */
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Formats in UTC, because the `Asia/Kolkata` time zone can throw on Hermes for iOS. */
export function formatDate(date: IsoDate, language: string, { hasYear = true } = {}): string {
  const key = `${language}:${hasYear}`;
  const formatter =
    dateFormatters.get(key) ??
    new Intl.DateTimeFormat(`${language}-IN`, {
      day: 'numeric',
      month: 'short',
      year: hasYear ? 'numeric' : undefined,
      timeZone: 'UTC',
    });
  dateFormatters.set(key, formatter);
  return formatter.format(new Date(date));
}

/** Omits the year when it is that of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate, language: string): string {
  return formatDate(date, language, { hasYear: date.slice(0, 4) !== today.slice(0, 4) });
}

/** The Indian calendar day of an ISO date-time. */
export function formatTimestamp(timestamp: string, language: string): string {
  return formatDate(toIndianDate(Date.parse(timestamp)), language);
}

export function formatDistance(distanceKm: number, t: TFunction): string {
  const scale = distanceKm < 10 ? 10 : 1;
  return t('units.km', { value: Math.round(distanceKm * scale) / scale });
}

export function formatSize(byteCount: number, t: TFunction): string {
  return t('units.megabytes', { value: Math.max(byteCount / BYTES_PER_MEGABYTE, 0.1).toFixed(1) });
}

export function formatAge(ageDays: number, t: TFunction): string {
  if (ageDays === 0) return t('age.today');
  if (ageDays === 1) return t('age.yesterday');
  return t('age.days', { count: ageDays });
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with middle dots. */
export function joinPhrases(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatLocality({ city, state }: Pick<Station, 'city' | 'state'>): string {
  return [...new Set([city, state])].filter(Boolean).join(', ');
}

export function formatAddress(
  station: Pick<Station, 'address' | 'city' | 'state' | 'pincode'>,
): string {
  const address = [station.address, formatLocality(station)].filter(Boolean).join(', ');
  return [address, station.pincode].filter(Boolean).join(' ');
}

/** The neighbourhood or road with the city and state. Without either, the PIN code stands in. */
export function formatArea(station: Station): string {
  const areaName = getAreaName(station);
  return formatAddress({
    ...station,
    address: areaName,
    pincode: areaName ? null : station.pincode,
  });
}

/** Groups the ten digits of an Indian E.164 number: "+91 90000 00001". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
