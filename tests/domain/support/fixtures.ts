import { encodeE20Payload } from '../../../dev/feedEncoding';
import { parseE20Block, parseE20Header } from '../../../src/domain/payloads/e20Parser';
import { FILTER_GRADES, type FilterState } from '../../../src/domain/filter';
import type { Product, Station } from '../../../src/domain/station';
import { createStationIndex } from '../../../src/domain/stationIndex/stationIndex';

export const TODAY = '2026-10-10';
export const META = { version: 'v1', generatedAt: '2026-10-10T06:00:00Z' };

export const PETROL: Product = {
  grade: 'E20',
  productName: 'Petrol',
  ethanolFree: false,
  pricePerLitre: 102.92,
  priceUpdatedAt: TODAY,
  lastVerifiedAt: TODAY,
  riderConfirmedAt: null,
  riderUnavailableAt: null,
  areaWide: false,
};
export const XP100: Product = { ...PETROL, grade: 'E0', productName: 'XP100', ethanolFree: true };
export const POWER_100: Product = { ...XP100, productName: 'Power 100' };
export const E85: Product = { ...PETROL, grade: 'E85', productName: 'E85' };

export function createStation(id: string, overrides: Partial<Station> = {}): Station {
  return {
    id,
    name: 'Lakeview Fuels',
    brand: 'IndianOil',
    lat: 13,
    lng: 77,
    address: '1 Lake Road',
    city: 'Bengaluru',
    state: 'Karnataka',
    pincode: '560001',
    phone: '+919000000001',
    openingHours: null,
    sourceName: 'Test locator',
    sourceConfirmedAt: TODAY,
    products: [XP100],
    ...overrides,
  };
}

export function createE20Station(id: string, overrides: Partial<Station> = {}): Station {
  return createStation(id, { products: [PETROL], ...overrides });
}

export function createE20Blocks(stations: Station[], blockSize?: number) {
  const [headerLine, ...blockLines] = encodeE20Payload(stations, META, blockSize)
    .trimEnd()
    .split('\n');
  const header = parseE20Header(headerLine);
  return blockLines.map((line) => parseE20Block(line, header));
}

/** Sends each of `stations` through the payload that the server would put it in. */
export function createIndex(stations: Station[], blockSize?: number) {
  const isE20Only = ({ products }: Station) => products[0].grade === 'E20';
  return createStationIndex(
    stations.filter((station) => !isE20Only(station)),
    createE20Blocks(stations.filter(isE20Only), blockSize),
  );
}

/** By default every grade is selected, E20 too. */
export function selectStations(stations: Station[], filter: Partial<FilterState> = {}) {
  return createIndex(stations).select(
    { grades: [...FILTER_GRADES], hideLow: false, query: '', ...filter },
    TODAY,
  );
}

export function getIds(matches: { station: Station }[]) {
  return matches.map(({ station }) => station.id);
}
