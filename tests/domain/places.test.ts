import * as fc from 'fast-check';

import { encodePlaces } from '../../dev/feedEncoding';
import { createMutationArbitrary, PROPERTY_OPTIONS } from './support/arbitraries';
import { loadPlaces, PLACES_PAYLOAD } from './support/placeFixtures';

const places = loadPlaces();

function listLabels(query: string, near = null) {
  return places
    .search(query, 10, near)
    .map(({ name, city, state }) => [name, city || state].filter(Boolean).join(', '));
}

test.each([
  [
    'puts an exact name first',
    'hassan',
    ['Hassan, Karnataka', 'Hassanpur, Bihar', 'Hassanpur, Haryana'],
  ],
  [
    'orders prefix matches by size',
    'HAS',
    ['Hassanpur, Bihar', 'Hassanpur, Haryana', 'Hassan, Karnataka'],
  ],
  ['narrows by state', 'hassanpur, haryana', ['Hassanpur, Haryana']],
  ['accepts a partly typed state', 'hassanpur har', ['Hassanpur, Haryana']],
  ['matches a later word of the name', 'rural', ['Bengaluru Rural, Karnataka']],
  ['accepts an old name', 'bangalore', ['Bengaluru, Karnataka']],
  ['accepts Devanagari', 'बेंगलुरु कर्नाटक', ['Bengaluru, Karnataka']],
  ['transliterates other Devanagari names', 'अंधेरी', ['Andheri, Mumbai']],
  ['offers a city with two names once, under the one typed', 'kochi', ['Kochi, Kerala']],
  [
    'offers a renamed city and the town with its old name',
    'Aurangabad',
    ['Chhatrapati Sambhajinagar, Maharashtra', 'Aurangabad, Bihar'],
  ],
  ['puts a state before a town that starts with its name', 'Goa', ['Goa', 'Goalpara, Assam']],
  ['puts a state before a village of its name', 'Kerala', ['Kerala', 'Kerala, Gujarat']],
  [
    'ignores the spaces in a name',
    'indira nagar',
    ['Indiranagar, Bengaluru', 'Indira Nagar, Lucknow'],
  ],
  ['takes the words of a name in any order', 'layout hsr', ['HSR Layout, Bengaluru']],
  ['narrows a neighbourhood by its city', 'indiranagar lucknow', ['Indira Nagar, Lucknow']],
  ['accepts the city first', 'bangalore indiranagar', ['Indiranagar, Bengaluru']],
  ['accepts a city and a state', 'andheri mumbai maharashtra', ['Andheri, Mumbai']],
  ['ignores brand and product words', 'hp xp100 andheri', ['Andheri, Mumbai']],
  ['does not match inside a word', 'pur', []],
  ['starts at two characters', 'h', []],
  ['does not take a repeated letter for a typo of a short name', 'gggg', []],
])('place search %s', (_, query, expected) => {
  expect(listLabels(query)).toEqual(expected);
});

test.each([
  ['a spelling variant', 'velachery', 'Velacheri'],
  ['a partly typed variant', 'vellach', 'Velacheri'],
  ['a dropped short vowel', 'hydrabad', 'Hyderabad'],
  ['a misspelling that an outlet gives as its city', 'hyderbad', 'Hyderabad'],
  ['an added letter', 'lonavalka', 'Lonavala'],
  ['swapped letters in an old name', 'gurgoan', 'Gurugram'],
  ['a wrong first letter', 'nucknow', 'Lucknow'],
  ['two typos', 'hydrabd', 'Hyderabad'],
  ['a typo that is as close to a small town', 'mumbia', 'Mumbai'],
  ['a typo in the name and in its city', 'andehri mumbia', 'Andheri'],
])('place search forgives %s', (_, query, expectedName) => {
  expect(places.findMatches(query, 1)).toMatchObject([
    { place: { name: expectedName }, quality: 'similar' },
  ]);
});

test('an exact name is not followed by names that only resemble it', () => {
  expect(listLabels('mumbra')).toEqual(['Mumbra, Maharashtra']);
});

test.each([
  ['andheri bus depot', 'Andheri'],
  ['unknown colony lucknow', 'Lucknow'],
  ['sector 17 gurgaon', 'Gurugram'],
  ['sector 47 lucknow', 'Lucknow'],
  ['andheri depot mumbai', 'Andheri'],
])('%p offers %s, which some of its words name', (query, name) => {
  expect(places.findMatches(query, 1)).toMatchObject([{ place: { name }, quality: 'partial' }]);
});

test('a nearby place goes before a larger one of its name', () => {
  expect(listLabels('indiranagar', { lat: 26.8, lng: 80.9 })).toEqual([
    'Indira Nagar, Lucknow',
    'Indiranagar, Bengaluru',
  ]);
});

test.each([
  [
    'hassan',
    {
      id: 'town:Karnataka:Hassan',
      kind: 'town',
      name: 'Hassan',
      city: '',
      state: 'Karnataka',
      lat: 13.007,
      lng: 76.096,
    },
  ],
  [
    'hsr layout',
    {
      id: 'neighbourhood:560044:HSR Layout',
      kind: 'neighbourhood',
      name: 'HSR Layout',
      city: 'Bengaluru',
      state: 'Karnataka',
      lat: 12.91,
      lng: 77.645,
    },
  ],
  [
    'goa',
    { id: 'state:Goa', kind: 'state', name: 'Goa', city: '', state: '', lat: 15.5, lng: 73.83 },
  ],
])('%p gives a whole place', (query, expected) => {
  expect(places.search(query, 1)).toEqual([expected]);
});

test.each(['560040', '560 040', '५६००४०', 'Vijayanagar 560040'])(
  '%p finds its PIN code',
  (query) => {
    expect(places.search(query, 5)).toEqual([
      {
        id: 'pincode:560040',
        kind: 'pincode',
        name: '560040',
        city: 'Bengaluru',
        state: 'Karnataka',
        lat: 12.98,
        lng: 77.6,
      },
    ]);
  },
);

test.each([
  ['between the adjacent codes of its city', '560042', 12.98, 77.61],
  ['at the last code of its city, not the first of the next', '560999', 12.98, 77.62],
  ['in its region, when its first three digits are unknown', '574101', 13.007, 76.096],
])('a PIN code without an outlet lies %s', (_, name, lat, lng) => {
  expect(places.search(name, 1)).toMatchObject([{ name, lat, lng: expect.closeTo(lng) }]);
});

test.each(['56004', '5600421', '990001', '000000'])('%p finds no PIN code', (query) => {
  expect(places.search(query, 5)).toEqual([]);
});

test('a payload without places finds nothing', () => {
  expect(loadPlaces(encodePlaces([], 'v1')).search('hassan', 10)).toEqual([]);
});

const { towns, pincodes, neighbourhoods } = PLACES_PAYLOAD;

test.each([
  ['an unknown formatVersion', { formatVersion: 2 }],
  ['a state index out of range', { states: ['Bihar'] }],
  ['town columns of unequal length', { towns: { ...towns, names: 'Hassan' } }],
  ['PIN columns of unequal length', { pincodes: { ...pincodes, latDeltas: [] } }],
  [
    'a town index out of range',
    { pincodes: { ...pincodes, townIndexes: pincodes.townIndexes.map(() => 99) } },
  ],
  [
    'neighbourhood columns of unequal length',
    { neighbourhoods: { ...neighbourhoods, latOffsets: [0] } },
  ],
  [
    'neighbourhoods without a PIN code',
    { neighbourhoods: { ...neighbourhoods, countsByPincode: [1] } },
  ],
])('parsePlaces returns null for %s', (_, overrides) => {
  expect(loadPlaces({ ...PLACES_PAYLOAD, ...overrides })).toBeNull();
});

test('a corrupted payload gives null or places with valid coordinates', () => {
  fc.assert(
    fc.property(
      createMutationArbitrary(PLACES_PAYLOAD),
      fc.constantFrom('ha', 'indiranagar', '560042'),
      (payload, query) => {
        const found = loadPlaces(payload ?? null)?.search(query, 10) ?? [];
        expect(found.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)).toBe(
          true,
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
