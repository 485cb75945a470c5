import * as fc from 'fast-check';

import { createEntries, filterEntries, sortEntries } from '../../benchmarks/baseline/stations';
import { findMatchingProduct } from '../../src/domain/filter';
import { getBounds } from '../../src/domain/geo';
import { createStationIndex } from '../../src/domain/stationIndex/stationIndex';
import {
  filterArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
  stationsArbitrary,
} from './support/arbitraries';
import {
  createE20Blocks,
  createE20Station,
  createIndex,
  createStation,
  E85,
  getIds,
  PETROL,
  selectStations,
  TODAY,
  XP100,
} from './support/fixtures';

const ORIGIN = { lat: 13, lng: 77 };
const STATIONS = [
  createStation('iocl-1', { name: 'Ashoka', lat: 16 }),
  createStation('iocl-2', { name: 'Zenith', lat: 15, products: [E85, PETROL] }),
  createE20Station('iocl-3', { name: 'Émerald', lat: 14 }),
];

describe('getStation', () => {
  test('finds stations of both payloads', () => {
    const index = createIndex(STATIONS);
    expect(index.getStation('iocl-1')?.name).toBe('Ashoka');
    expect(index.getStation('iocl-3')?.name).toBe('Émerald');
  });

  test('matches the whole ID of an E20 station', () => {
    const ids = ['hpcl-1', 'iocl-11', 'iocl-1', 'iocl-21'];
    const index = createIndex(ids.map((id) => createE20Station(id)));
    expect(ids.map((id) => index.getStation(id)?.id)).toEqual(ids);
  });

  test.each(['iocl-2', 'hpcl-21', 'iocl-', '', 'iocl-21\n22'])('finds nothing for %p', (id) => {
    const index = createIndex([createE20Station('iocl-21'), createE20Station('iocl-22')]);
    expect(index.getStation(id)).toBeUndefined();
  });

  test('returns the same object on every call', () => {
    const index = createIndex(STATIONS);
    expect(index.getStation('iocl-3')).toBe(index.getStation('iocl-3'));
  });
});

test('a station in both payloads appears once, from the main feed', () => {
  const blocks = createE20Blocks([
    createE20Station('iocl-1', { name: 'Old', lat: 20 }),
    createE20Station('hpcl-1'),
  ]);
  const index = createStationIndex(
    [createStation('iocl-1', { name: 'New', products: [XP100, PETROL] })],
    blocks,
  );
  const matches = index
    .select({ grades: ['E20'], hideLow: false, query: '' }, TODAY)
    .listStations(null, 10);
  expect(matches.map(({ station }) => station.name)).toEqual(['Lakeview Fuels', 'New']);
  expect(index.getStation('iocl-1')?.name).toBe('New');
});

test('an empty selection has no stations, bounds or nearest station', () => {
  const selection = selectStations([]);
  expect(selection.count).toBe(0);
  expect(selection.listStations(ORIGIN, 10)).toEqual([]);
  expect(selection.getBounds()).toBeNull();
  expect(selection.listNearestSpecialty(ORIGIN, 1)).toEqual([]);
});

describe('listStations', () => {
  test('sorts by distance before it limits', () => {
    expect(getIds(selectStations(STATIONS).listStations(ORIGIN, 2))).toEqual(['iocl-3', 'iocl-2']);
  });

  test('sorts by folded name without an origin', () => {
    expect(getIds(selectStations(STATIONS).listStations(null, 10))).toEqual([
      'iocl-1',
      'iocl-3',
      'iocl-2',
    ]);
  });

  test('gives the matching product and the distance', () => {
    const [, match] = selectStations(STATIONS, { grades: ['E20'] }).listStations(ORIGIN, 10);
    expect(match).toEqual({
      station: STATIONS[1],
      product: PETROL,
      distanceKm: expect.closeTo(222.39, 2),
    });
  });
});

describe('listNearestSpecialty', () => {
  test('skips a nearer E20-only station', () => {
    expect(selectStations(STATIONS).listNearestSpecialty(ORIGIN, 1)[0]?.station.id).toBe('iocl-2');
  });

  test('obeys the filter', () => {
    expect(
      selectStations(STATIONS, { grades: ['XP100'] }).listNearestSpecialty(ORIGIN, 1)[0]?.station
        .id,
    ).toBe('iocl-1');
  });
});

test('the index returns what the plain baseline returns', () => {
  fc.assert(
    fc.property(
      stationsArbitrary,
      filterArbitrary,
      fc.option(positionArbitrary, { freq: 2 }),
      fc.integer({ min: 0, max: 80 }),
      (stations, filter, origin, limit) => {
        const selection = createIndex(stations, 150).select(filter, TODAY);
        const expected = sortEntries(filterEntries(createEntries(stations), filter, TODAY), origin);

        expect(selection.count).toBe(expected.length);
        expect(selection.getBounds()).toEqual(expected.length > 0 ? getBounds(expected) : null);
        expect(
          selection.listStations(origin, limit).map(({ station, product }) => [station, product]),
        ).toEqual(
          expected
            .slice(0, limit)
            .map((station) => [station, findMatchingProduct(station, filter, TODAY)]),
        );
        if (origin) {
          expect(selection.listNearestSpecialty(origin, 1)[0]?.station).toEqual(
            expected.find(({ products }) => products[0].grade !== 'E20'),
          );
        }
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});
