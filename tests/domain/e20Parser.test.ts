import * as fc from 'fast-check';

import { encodeE20Payload } from '../../dev/feedEncoding';
import { parseE20Block, parseE20Header } from '../../src/domain/payloads/e20Parser';
import { createStationIndex } from '../../src/domain/stationIndex/stationIndex';
import { createMutationArbitrary, PROPERTY_OPTIONS } from './support/arbitraries';
import { createE20Station, META, PETROL, TODAY } from './support/fixtures';

const STATIONS = [
  createE20Station('iocl-1', {
    lat: 12.97561,
    products: [
      { ...PETROL, lastVerifiedAt: '2026-10-01', priceUpdatedAt: '2026-09-30' },
      { ...PETROL, productName: 'XP95', pricePerLitre: null, priceUpdatedAt: null },
    ],
  }),
  createE20Station('nayara-1', {
    brand: 'Nayara',
    address: '',
    city: '',
    state: '',
    pincode: null,
    phone: null,
  }),
];
const [HEADER_LINE, BLOCK_LINE] = encodeE20Payload(STATIONS, META).split('\n');
const HEADER = parseE20Header(HEADER_LINE);

function listStations(blockLine: string) {
  return createStationIndex([], [parseE20Block(blockLine, HEADER)])
    .select({ grades: ['E20'], hideLow: false, query: '' }, TODAY)
    .listStations(null, 10)
    .map(({ station }) => station);
}

test('reads the header', () => {
  expect(HEADER).toMatchObject({ version: 'v1', stationCount: 2, blockCount: 1 });
});

test('rejects an unknown formatVersion', () => {
  expect(() => parseE20Header(JSON.stringify({ ...HEADER, formatVersion: 2 }))).toThrow(
    'formatVersion',
  );
});

test('restores every field of a station', () => {
  expect(listStations(BLOCK_LINE)).toEqual(STATIONS);
});

test('rejects a truncated line', () => {
  expect(() => parseE20Block(BLOCK_LINE.slice(0, -20), HEADER)).toThrow('JSON');
});

test.each([
  [{ count: 2049 }, 'count'],
  [{ names: 'Only One' }, 'names has 1 values, expected 2'],
  [{ phones: '1\n2\n3' }, 'phones has 3 values, expected 2'],
  [{ sourceIndexes: [0, 2] }, 'sourceIndexes'],
  [{ stateIndexes: [0] }, 'stateIndexes'],
  [{ latDeltas: [9_000_000, 1] }, 'latDeltas'],
  [{ lngDeltas: [7_700_000, null] }, 'lngDeltas'],
  [{ productCounts: [3, 0] }, 'productCounts'],
  [{ pricesPaise: [1, 2] }, 'pricesPaise'],
  [{ pricesPaise: [1, 2, 0.5] }, 'pricesPaise'],
  [{ confirmedDays: [0, 1e9] }, 'confirmedDays'],
])('rejects a block with %j', (overrides, message) => {
  const line = JSON.stringify({ ...JSON.parse(BLOCK_LINE), ...overrides });
  expect(() => parseE20Block(line, HEADER)).toThrow(message);
});

test('a corrupted block is rejected when parsed, or else lists all its stations', () => {
  fc.assert(
    fc.property(createMutationArbitrary(JSON.parse(BLOCK_LINE)), (record) => {
      const line = String(JSON.stringify(record));
      try {
        parseE20Block(line, HEADER);
      } catch {
        return;
      }
      expect(listStations(line)).toHaveLength(2);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
