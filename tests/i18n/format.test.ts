import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import { createI18n, resolveLanguage } from '../../src/i18n/createI18n';
import {
  formatAddress,
  formatAge,
  formatDate,
  formatDistance,
  formatLocality,
  formatPrice,
  formatRupees,
  formatShortDate,
  formatSize,
  formatTimestamp,
} from '../../src/i18n/format';

const { t } = createI18n('en');

test('a price has two decimals', () => {
  expect([168, 84.5, 167.35].map(formatPrice)).toEqual(['₹168.00', '₹84.50', '₹167.35']);
});

test('an amount has whole rupees, in Indian digit groups', () => {
  expect([999.4, 999.5, 48_000, 123_456].map(formatRupees)).toEqual([
    '₹999',
    '₹1,000',
    '₹48,000',
    '₹1,23,456',
  ]);
});

test.each([
  [0.49, '0.5 km'],
  [9.94, '9.9 km'],
  [9.96, '10 km'],
  [42.29, '42 km'],
])('a distance of %d km reads "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm, t)).toBe(expected);
});

test.each([
  [800, '0.1 MB'],
  [3_260_000, '3.3 MB'],
])('a size of %d bytes reads "%s"', (byteCount, expected) => {
  expect(formatSize(byteCount, t)).toBe(expected);
});

test.each([
  ['en', ['today', 'yesterday', '40 days ago']],
  ['hi', ['आज', 'कल', '40 दिन पहले']],
] as const)('ages in %s', (language, expected) => {
  expect([0, 1, 40].map((ageDays) => formatAge(ageDays, createI18n(language).t))).toEqual(expected);
});

test('a date is day first, in the given language', () => {
  expect(formatDate('2027-03-05', 'en')).toBe('5 Mar 2027');
  expect(formatDate('2027-03-05', 'hi')).toBe('5 मार्च 2027');
});

test('a short date has a year only when that is not the current one', () => {
  expect(formatShortDate('2027-01-05', '2027-01-10', 'en')).toBe('5 Jan');
  expect(formatShortDate('2026-12-25', '2027-01-10', 'en')).toBe('25 Dec 2026');
});

test.each([
  ['DateTimeFormat', (day: number) => formatDate(`2027-03-0${day}`, 'en')],
  ['NumberFormat', (distanceKm: number) => formatDistance(distanceKm, t)],
  ['NumberFormat', (count: number) => t('stations.count', { count })],
] as const)('a second value reuses the Intl.%s of the first', (constructorName, formatValue) => {
  formatValue(2);
  const constructorSpy = jest.spyOn(Intl, constructorName);

  formatValue(3);

  expect(constructorSpy).not.toHaveBeenCalled();
  constructorSpy.mockRestore();
});

test('a timestamp changes its date at Indian midnight', () => {
  expect(formatTimestamp('2027-01-09T18:29:59Z', 'en')).toBe('9 Jan 2027');
  expect(formatTimestamp('2027-01-09T18:30:00Z', 'en')).toBe('10 Jan 2027');
});

test('a count takes its plural form and separator', () => {
  expect([1, 97_512].map((count) => t('stations.count', { count }))).toEqual([
    '1 station',
    '97,512 stations',
  ]);
});

test('a locality omits a repeated or blank part', () => {
  expect(formatLocality({ city: 'Delhi', state: 'Delhi' })).toBe('Delhi');
  expect(formatLocality({ city: '', state: 'Goa' })).toBe('Goa');
});

test('an address without a street or PIN code has no stray separator', () => {
  const [station] = createFixtureStations('2027-01-10');

  expect(formatAddress({ ...station, address: '', pincode: null })).toBe('Bengaluru, Karnataka');
});

test.each([
  ['system', ['ta', 'hi', 'en'], 'hi'],
  ['system', ['ta'], 'en'],
  ['en', ['hi'], 'en'],
] as const)('preference %s on a device with %j selects %s', (preference, languages, expected) => {
  expect(resolveLanguage(preference, [...languages])).toBe(expected);
});
