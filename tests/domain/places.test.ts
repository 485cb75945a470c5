import * as fc from 'fast-check';

import { encodePlaces } from '../../dev/feedEncoding';
import { parsePlaces } from '../../src/domain/search/places';
import { createMutationArbitrary, PROPERTY_OPTIONS } from './support/arbitraries';
import { createStation } from './support/fixtures';

const TOWNS = [
  {
    outletCount: 1,
    city: 'Hassan',
    state: 'Karnataka',
    pincode: '573201',
    lat: 13.007,
    lng: 76.096,
  },
  {
    outletCount: 2,
    city: 'Hassanpur',
    state: 'Haryana',
    pincode: '121107',
    lat: 27.97,
    lng: 77.49,
  },
  { outletCount: 3, city: 'Hassanpur', state: 'Bihar', pincode: '848205', lat: 25.74, lng: 86.2 },
  {
    outletCount: 4,
    city: 'Bengaluru',
    state: 'Karnataka',
    pincode: '560042',
    lat: 12.98,
    lng: 77.61,
  },
  {
    outletCount: 5,
    city: 'Bengaluru Rural',
    state: 'Karnataka',
    pincode: '562110',
    lat: 13.2,
    lng: 77.7,
  },
  { outletCount: 1, city: 'Kochi', state: 'Kerala', pincode: '682001', lat: 9.96, lng: 76.24 },
  { outletCount: 2, city: 'Ernakulam', state: 'Kerala', pincode: '682011', lat: 9.98, lng: 76.28 },
];
const PAYLOAD = encodePlaces(
  TOWNS.flatMap(({ outletCount, ...town }) =>
    Array(outletCount).fill(createStation('iocl-1', town)),
  ),
  'v1',
);

function searchPlaces(query: string, limit = 10) {
  return parsePlaces(PAYLOAD)?.search(query, limit);
}

test.each([
  [
    'puts an exact name first',
    'hassan',
    ['Hassan, Karnataka', 'Hassanpur, Bihar', 'Hassanpur, Haryana'],
  ],
  [
    'orders prefix matches by outlet count',
    'HAS',
    ['Hassanpur, Bihar', 'Hassanpur, Haryana', 'Hassan, Karnataka'],
  ],
  ['narrows by state', 'hassan, karnataka', ['Hassan, Karnataka']],
  ['accepts the state first, partly typed', 'har hassanpur', ['Hassanpur, Haryana']],
  ['matches a later word of the name', 'rural', ['Bengaluru Rural, Karnataka']],
  [
    'puts an old name before a prefix match',
    'bangalore',
    ['Bengaluru, Karnataka', 'Bengaluru Rural, Karnataka'],
  ],
  ['accepts Devanagari', 'बेंगलुरु कर्नाटक', ['Bengaluru, Karnataka', 'Bengaluru Rural, Karnataka']],
  ['puts a name before an alias', 'kochi', ['Kochi, Kerala', 'Ernakulam, Kerala']],
  ['does not match inside a word', 'pur', []],
  ['offers no town for a state alone', 'karnataka', []],
  ['starts at two characters', 'h', []],
])('town search %s', (_, query, expected) => {
  expect(searchPlaces(query)?.map(({ name, state }) => `${name}, ${state}`)).toEqual(expected);
});

test('town search sorts before it limits', () => {
  expect(searchPlaces('hassan', 1)).toEqual([
    {
      id: 'town:Karnataka:Hassan',
      kind: 'town',
      name: 'Hassan',
      state: 'Karnataka',
      lat: 13.007,
      lng: 76.096,
    },
  ]);
});

test.each(['560042', '560 042', '५६००४२'])('%p finds its PIN code', (query) => {
  expect(searchPlaces(query)).toEqual([
    { id: 'pincode:560042', kind: 'pincode', name: '560042', state: '', lat: 12.98, lng: 77.61 },
  ]);
});

test.each(['56004', '5600421', '560043'])('%p finds no PIN code', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test('a payload without places finds nothing', () => {
  expect(parsePlaces(encodePlaces([], 'v1'))?.search('hassan', 10)).toEqual([]);
});

test.each([
  ['an unknown formatVersion', { formatVersion: 2 }],
  ['a state index out of range', { states: ['Bihar'] }],
  ['town columns of unequal length', { towns: { ...PAYLOAD.towns, names: 'Hassan' } }],
  ['PIN columns of unequal length', { pincodes: { ...PAYLOAD.pincodes, latDeltas: [] } }],
])('parsePlaces returns null for %s', (_, overrides) => {
  expect(parsePlaces({ ...PAYLOAD, ...overrides })).toBeNull();
});

test('a corrupted payload gives null or places with valid coordinates', () => {
  fc.assert(
    fc.property(
      createMutationArbitrary(PAYLOAD),
      fc.constantFrom('ha', '560042'),
      (payload, query) => {
        const places = parsePlaces(payload)?.search(query, 10) ?? [];
        expect(places.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)).toBe(
          true,
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
