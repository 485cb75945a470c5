import type { E20Changes } from '../../src/domain/station';
import { createStationIndex } from '../../src/domain/stationIndex/stationIndex';
import { createE20Blocks, createE20Station, getIds, TODAY } from './support/fixtures';

const DOWNLOADED = [createE20Station('iocl-1'), createE20Station('hpcl-1')];

function createChangedIndex(changes: Partial<E20Changes>, blocks = createE20Blocks(DOWNLOADED)) {
  const index = createStationIndex([], blocks, { stations: [], removedIds: [], ...changes });
  const matches = index
    .select({ grades: ['E20'], hideLow: false, query: '' }, TODAY)
    .listStations(null, 10);
  return { index, matches, listedIds: getIds(matches).sort() };
}

test('a removed station is not listed, unlike another brand’s with its outlet ID', () => {
  expect(createChangedIndex({ removedIds: ['iocl-1'] }).listedIds).toEqual(['hpcl-1']);
});

test('a removed station cannot be looked up', () => {
  expect(createChangedIndex({ removedIds: ['iocl-1'] }).index.getStation('iocl-1')).toBeUndefined();
});

test('a corrected station replaces its downloaded row', () => {
  const corrected = createE20Station('iocl-1', { name: 'Zenith Fuels', lat: 14 });

  const { index, matches } = createChangedIndex({ stations: [corrected] });

  expect(matches.map(({ station }) => station)).toEqual([DOWNLOADED[1], corrected]);
  expect(index.getStation('iocl-1')).toBe(corrected);
});

test('a station that left the main feed joins the download', () => {
  expect(createChangedIndex({ stations: [createE20Station('iocl-2')] }).listedIds).toEqual([
    'hpcl-1',
    'iocl-1',
    'iocl-2',
  ]);
});

test('without a download, a changed station can be looked up but is not listed', () => {
  const { index, listedIds } = createChangedIndex({ stations: [createE20Station('iocl-2')] }, []);

  expect(index.getStation('iocl-2')?.id).toBe('iocl-2');
  expect(listedIds).toEqual([]);
});
