import { DEFAULT_GRADES } from '../../src/domain/filter';
import {
  findSubmittedPlace,
  getResultBounds,
  searchStations,
} from '../../src/domain/search/stationSearch';
import { createIndex, createStation, TODAY } from './support/fixtures';
import { loadPlaces } from './support/placeFixtures';

const places = loadPlaces();
const stations = createIndex([
  createStation('iocl-1', { address: 'HSR Layout', pincode: '560040', lat: 12.92, lng: 77.64 }),
  createStation('iocl-2', {
    name: 'Indiranagar Motors',
    address: 'Lucknow Road',
    lat: 12.97,
    lng: 77.64,
  }),
  createStation('iocl-3', { name: 'Mumbra Fuels', city: 'Lucknow', lat: 26.85, lng: 80.95 }),
]);

const search = (query: string) =>
  searchStations({
    stations,
    places,
    filter: { grades: DEFAULT_GRADES, hideLow: false, query },
    today: TODAY,
    near: null,
  });

test.each([
  ['a neighbourhood in an address', 'hsr layout', 'HSR Layout', 3],
  ['a PIN code that a station has', '560040', '560040', 3],
  ['a town without a station', 'hassan', 'Hassan', 3],
  ['a neighbourhood in a station’s name', 'indiranagar', undefined, 1],
  ['a town with stations', 'lucknow', undefined, 2],
  ['a state without a station', 'goa', undefined, 0],
  ['a town among other words', 'unknown fuels hassan', undefined, 0],
])('%s, %p, is listed from %p with %d stations', (_, query, placeName, count) => {
  const { typedPlace, selection } = search(query);

  expect([typedPlace?.name, selection.count]).toEqual([placeName, count]);
});

test.each([
  ['lucknow', 'Lucknow'],
  ['unknown fuels hassan', 'Hassan'],
  ['mumbra', undefined],
  ['luck', undefined],
])('the Search key takes %p to %p', (query, placeName) => {
  expect(findSubmittedPlace(search(query))?.name).toBe(placeName);
});

test('the map leaves out a distant road that is named after the town', () => {
  expect(getResultBounds(search('lucknow'))).toEqual({
    south: 26.85,
    north: 26.85,
    west: 80.95,
    east: 80.95,
  });
});
