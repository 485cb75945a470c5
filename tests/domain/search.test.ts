import sharedRules from '../../server/internal/sharedrules/testdata/rules.json';
import { STATE_NAMES } from '../../src/domain/search/stateNames';
import type { Station } from '../../src/domain/station';
import {
  createE20Station,
  createStation,
  E85,
  getIds,
  POWER_100,
  selectStations,
} from './support/fixtures';

const RECORDS = [
  { name: 'Café Fuels', city: 'Bengaluru', state: 'Karnataka' },
  { name: 'Goalpara Auto', city: 'Goalpara', state: 'Assam' },
  { name: 'K.P.Harbour Point', city: 'Panaji', state: 'Goa' },
  { name: 'Punjab Service Station', city: 'Navi Mumbai', state: 'Maharashtra' },
  { name: 'Ring Road Fuels', city: 'New Delhi', state: 'Delhi' },
  { name: 'Temple Motors', city: 'Puri', state: 'Odisha' },
  { name: 'Wheatfield Fuels', city: 'Patiala', state: 'Punjab' },
];

function searchCities(stations: Station[], query: string) {
  return selectStations(stations, { query })
    .listStations(null, 50)
    .map(({ station }) => station.city);
}

describe.each([
  ['main-feed', createStation],
  ['E20', createE20Station],
])('among %s stations', (_, create) => {
  const stations = RECORDS.map((record, index) => create(`iocl-${index}`, record));

  test.each([
    ['ignores case and accents', 'CAFE', ['Bengaluru']],
    ['ignores accents in the query', 'témple', ['Puri']],
    ['ignores full stops', 'kp', ['Panaji']],
    ['starts a word after initials', 'harbour', ['Panaji']],
    ['does not match inside a word', 'field', []],
    ['ignores words that describe the search', 'petrol pump near Puri', ['Puri']],
    ['needs every word, in any order', 'karnataka, fuels beng', ['Bengaluru']],
    ['finds nothing when one word fails', 'fuels panaji', []],
    ['does not match across two stations', 'fuelsgoal', []],
    ['takes punctuation literally', '.*', []],
    ['accepts an old city name', 'Bangalore', ['Bengaluru']],
    ['accepts a partly typed old name', 'banga', ['Bengaluru']],
    ['accepts an old name of one word of the city', 'bombay', ['Navi Mumbai']],
    ['does not match the middle of an old name', 'galore', []],
    ['accepts an old state name', 'orissa', ['Puri']],
    ['keeps only the state for Goa', 'Goa', ['Panaji']],
    ['keeps only the state for Punjab', ' punjab ', ['Patiala']],
    ['treats a state name among other words as text', 'punjab service', ['Navi Mumbai']],
    ['accepts a city in Devanagari', 'नई दिल्ली', ['New Delhi']],
    ['accepts a partly typed Devanagari name', 'बेंग', ['Bengaluru']],
    ['accepts either spelling of a nasal', 'मुम्बई', ['Navi Mumbai']],
    ['accepts a mix of scripts', 'fuels पंजाब', ['Patiala']],
  ])('search %s', (_, query, expectedCities) => {
    expect(searchCities(stations, query)).toEqual(expectedCities);
  });

  test('one character does not start a search', () => {
    expect(searchCities(stations, 'z ')).toHaveLength(7);
  });

  test('two characters start a search', () => {
    expect(searchCities(stations, 'zz')).toHaveLength(0);
  });
});

describe.each([
  ['main-feed', createStation],
  ['E20', createE20Station],
])('brand words among %s stations', (_, create) => {
  const stations = [
    create('iocl-1', { brand: 'IndianOil', city: 'Pune' }),
    create('hpcl-2', { brand: 'HP', city: 'Patna', name: 'Indian Oil Traders' }),
    create('bpcl-3', { brand: 'Bharat Petroleum', city: 'Visakhapatnam', name: 'H.P. Motors' }),
  ];

  test.each([
    ['indian oil', ['Pune']],
    ['IOCL', ['Pune']],
    ['इंडियन ऑयल', ['Pune']],
    ['hp', ['Patna']],
    ['hindus', ['Patna']],
    ['bpcl vizag', ['Visakhapatnam']],
    ['bpcl pune', []],
    ['hp karnataka', ['Patna']],
    ['Patna', ['Patna']],
  ])('%p finds %j', (query, expectedCities) => {
    expect(searchCities(stations, query)).toEqual(expectedCities);
  });
});

describe('in the main feed', () => {
  const stations = [
    createStation('iocl-1', { city: 'Pune', address: 'NH-48, Wakad', pincode: '411057' }),
    createStation('iocl-2', { city: 'Satara', address: 'National Highway No. 48' }),
    createStation('hpcl-3', {
      city: 'Pune',
      address: 'Plot 48, N.H. 65',
      products: [POWER_100, E85],
    }),
  ];
  const searchIds = (query: string, filter = {}) =>
    getIds(selectStations(stations, { query, ...filter }).listStations(null, 50));

  test.each([
    ['wakad', ['iocl-1']],
    ['NH48', ['iocl-1', 'iocl-2']],
    ['nh 65', ['hpcl-3']],
    ['411 057', ['iocl-1']],
    ['xp100 pune', ['iocl-1']],
    ['pune xp 100', ['iocl-1']],
    ['ethanol free petrol satara', ['iocl-2']],
    ['pow', ['hpcl-3']],
  ])('%p finds %j', (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  test('a product word chooses the product that a row shows', () => {
    const [{ product }] = selectStations(stations, { query: 'e85' }).listStations(null, 1);

    expect(product.productName).toBe('E85');
  });

  test.each([
    ['xp100', ['E0'], ['iocl-1', 'iocl-2']],
    ['e0', ['Power 100'], ['hpcl-3']],
    ['xp100', ['E85'], []],
  ])('%p narrows the selected grades %j', (query, grades, expectedIds) => {
    expect(searchIds(query, { grades })).toEqual(expectedIds);
  });
});

test('each of the 36 states and territories is found by its Devanagari name', () => {
  const stations = STATE_NAMES.map(([state], index) =>
    createStation(`iocl-${index}`, { city: state, state }),
  );
  const results = STATE_NAMES.map((names) =>
    searchCities(stations, names.find((name) => /\p{Script=Devanagari}/u.test(name)) ?? ''),
  );
  expect(results).toHaveLength(36);
  expect(results).toEqual(STATE_NAMES.map(([state]) => [state]));
});

describe('names that the server rewrites', () => {
  const rewrites = Object.entries(sharedRules.cityVariants)
    .flatMap(([city, variants]) => variants.map((variant) => [variant, city]))
    // "Greater Mumbai" is a district. As an alias, it would list all of Mumbai for "greater".
    .filter(([variant, city]) => !variant.includes(city));

  test.each(rewrites)('%s finds %s', (variant, city) => {
    const state = city === 'Puducherry' ? city : 'Goa';
    expect(searchCities([createStation('iocl-1', { city, state })], variant)).toEqual([city]);
  });
});

test.each([
  ['sambhajinagar', ['Chhatrapati Sambhajinagar']],
  ['aurangabad', ['Aurangabad', 'Chhatrapati Sambhajinagar']],
  ['औरंगाबाद', ['Aurangabad', 'Chhatrapati Sambhajinagar']],
])('among a renamed city and a town with its old name, %s finds %j', (query, expectedCities) => {
  const stations = [
    createStation('iocl-1', { city: 'Aurangabad', state: 'Bihar' }),
    createStation('iocl-2', { city: 'Chhatrapati Sambhajinagar', state: 'Maharashtra' }),
  ];
  expect(searchCities(stations, query)).toEqual(expectedCities);
});

test('a line feed in a main-feed name does not shift later rows', () => {
  const stations = [
    createStation('iocl-1', { name: 'Two\nLines' }),
    createStation('iocl-2', { name: 'Temple Motors', city: 'Puri' }),
  ];
  expect(searchCities(stations, 'temple')).toEqual(['Puri']);
});
