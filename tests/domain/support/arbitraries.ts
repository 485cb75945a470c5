import * as fc from 'fast-check';

import { FILTER_GRADES } from '../../../src/domain/filter';
import { createStation, E85, PETROL, POWER_100, TODAY, XP100 } from './fixtures';

export const PROPERTY_OPTIONS = { seed: 20261003, numRuns: 100 };

const NAME_WORDS = ['Sri', 'Sai', 'Café', 'Punjab', 'H.P.', 'Fuels', 'Station', 'Goa', '&', 'श्री'];
const LOCALITIES = [
  { city: 'Bengaluru', state: 'Karnataka' },
  { city: 'Bengaluru Rural', state: 'Karnataka' },
  { city: 'Navi Mumbai', state: 'Maharashtra' },
  { city: 'Goalpara', state: 'Assam' },
  { city: 'Panaji', state: 'Goa' },
  { city: 'Patiala', state: 'Punjab' },
  { city: '', state: '' },
];
const QUERY_WORDS = [
  ...NAME_WORDS,
  'cafe',
  'hp',
  'a',
  'an',
  'banga',
  'bombay',
  'कर्ना',
  'गोवा',
  'zz',
];
const XP95 = { ...PETROL, productName: 'XP95' };

/** Around one city, at a spread from 10 m to 1,000 km, so that every zoom meets crowding. */
export const positionArbitrary = fc
  .record({
    spread: fc.constantFrom(0, 0.01, 1, 10, 100, 1000),
    north: fc.integer({ min: -1000, max: 1000 }),
    east: fc.integer({ min: -1000, max: 1000 }),
  })
  .map(({ spread, north, east }) => ({
    lat: (2_100_000 + Math.round(north * spread)) / 1e5,
    lng: (7_900_000 + Math.round(east * spread)) / 1e5,
  }));

const productsArbitrary = fc
  .tuple(
    fc.oneof(
      fc.subarray([XP100, POWER_100, E85, PETROL], { minLength: 1 }),
      fc.subarray([PETROL, XP95], { minLength: 1 }),
    ),
    fc.array(fc.constantFrom(TODAY, '2026-09-10', '2026-09-09'), { minLength: 4, maxLength: 4 }),
  )
  .map(([products, dates]) =>
    products.map((product, index) => ({ ...product, lastVerifiedAt: dates[index] })),
  );

/** Ordered from south to north, so that adjacent rows are close together, as in the E20 payload. */
export const stationsArbitrary = fc
  .array(
    fc.record({
      position: positionArbitrary,
      nameWords: fc.array(fc.constantFrom(...NAME_WORDS), { maxLength: 3 }),
      locality: fc.constantFrom(...LOCALITIES),
      products: productsArbitrary,
    }),
    { maxLength: 700, size: 'max' },
  )
  .map((records) =>
    records
      .map(({ position, nameWords, locality, products }, index) =>
        createStation(`iocl-${index}`, {
          ...position,
          ...locality,
          name: nameWords.join(' '),
          products,
        }),
      )
      .sort((a, b) => a.lat - b.lat),
  );

export const filterArbitrary = fc.record({
  grades: fc.oneof(fc.constant([...FILTER_GRADES]), fc.subarray([...FILTER_GRADES])),
  hideLow: fc.boolean(),
  query: fc
    .array(fc.constantFrom(...QUERY_WORDS), { maxLength: 2 })
    .map((words) => words.join(' ')),
});

export const viewportArbitrary = fc
  .tuple(positionArbitrary, fc.integer({ min: 20, max: 180 }))
  .map(([position, zoomTenths]) => ({ ...position, zoom: zoomTenths / 10 }));

/** Copies of `payload` in which one value, at any depth, is replaced by arbitrary JSON. */
export function createMutationArbitrary(payload: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.oneof(fc.jsonValue(), fc.integer(), fc.constant(undefined));
  if (typeof payload !== 'object' || payload === null || Object.keys(payload).length === 0) {
    return replacement;
  }
  const mutations = Object.entries(payload).map(([key, value]) =>
    createMutationArbitrary(value).map((mutatedValue) =>
      Object.assign(Array.isArray(payload) ? [] : {}, payload, { [key]: mutatedValue }),
    ),
  );
  return fc.oneof(replacement, ...mutations);
}
