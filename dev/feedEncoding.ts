/** Encodes stations as the server's three payloads (server/openapi.yaml), for stand-ins and tests. */
import type { components } from '../src/api/schema';
import { countDaysBetween, toEpochDay } from '../src/domain/calendar';
import { getConfidence } from '../src/domain/confidence';
import type { Coordinates } from '../src/domain/geo';
import type { FeedMeta, Station } from '../src/domain/station';

type Schemas = components['schemas'];
type PayloadMeta = Pick<FeedMeta, 'version' | 'generatedAt'>;

/** It is left out of `GET /places` unless a station has its PIN code. */
export interface Neighbourhood extends Coordinates {
  name: string;
  pincode: string;
  weight: number;
}

const E20_BLOCK_SIZE = 2048;

/** The body of `GET /stations`, with every one of `stations`. */
export function encodeStationFeed(stations: Station[], meta: PayloadMeta): Schemas['StationFeed'] {
  return {
    meta: { version: meta.version, generatedAt: meta.generatedAt, stationCount: stations.length },
    stations: stations.map(({ products, pincode, openingHours, ...station }) => ({
      ...station,
      ...(pincode !== null && { pincode }),
      ...(openingHours !== null && { openingHours }),
      confidence: getConfidence(products[0].lastVerifiedAt, meta.generatedAt.slice(0, 10)),
    })),
    products: stations.flatMap((station) =>
      station.products.map(({ riderConfirmedAt, riderUnavailableAt, areaWide, ...product }) => ({
        stationId: station.id,
        ...product,
        ...(riderConfirmedAt !== null && { riderConfirmedAt }),
        ...(riderUnavailableAt !== null && { riderUnavailableAt }),
        ...(areaWide && { areaWide }),
      })),
    ),
  };
}

/** The body of `GET /stations/e20`. `stations` keep their order and must list only E20 products. */
export function encodeE20Payload(
  stations: Station[],
  meta: PayloadMeta,
  blockSize = E20_BLOCK_SIZE,
): string {
  const sourceKeys = listDistinct(stations.map(getSourceKey));
  const header: Schemas['E20Header'] = {
    formatVersion: 1,
    version: meta.version,
    generatedAt: meta.generatedAt,
    stationCount: stations.length,
    blockCount: Math.ceil(stations.length / blockSize),
    sources: sourceKeys.map((sourceKey) => JSON.parse(sourceKey)),
    states: listDistinct(stations.map(({ state }) => state)),
    productNames: listDistinct(
      stations.flatMap(({ products }) => products.map(({ productName }) => productName)),
    ),
  };
  const blocks = Array.from({ length: header.blockCount }, (_, index) =>
    encodeE20Block(stations.slice(index * blockSize, (index + 1) * blockSize), header, sourceKeys),
  );
  return [header, ...blocks].map((line) => `${JSON.stringify(line)}\n`).join('');
}

/** The body of `GET /places`: the median position of the stations of each town and PIN code. */
export function encodePlaces(
  stations: Station[],
  version: string,
  neighbourhoods: Neighbourhood[] = [],
): Schemas['Places'] {
  const towns = groupStations(stations, ({ city, state }) => city && `${state}\n${city}`);
  const pincodes = groupStations(stations, ({ city, pincode }) => city && pincode);
  const states = listDistinct(towns.map(([{ state }]) => state));
  return {
    formatVersion: 1,
    version,
    states,
    towns: {
      names: towns.map(([{ city }]) => city).join('\n'),
      stateIndexes: towns.map(([{ state }]) => states.indexOf(state)),
      outletCounts: towns.map((town) => town.length),
      ...encodeCoordinates(towns.map(getMedianPosition), 1e3),
    },
    pincodes: {
      codeDeltas: encodeDeltas(pincodes.map(([{ pincode }]) => Number(pincode))),
      townIndexes: pincodes.map(([station]) => towns.findIndex((town) => town.includes(station))),
      ...encodeCoordinates(pincodes.map(getMedianPosition), 1e3),
    },
    neighbourhoods: encodeNeighbourhoods(neighbourhoods, pincodes),
  };
}

function encodeNeighbourhoods(
  neighbourhoods: Neighbourhood[],
  pincodes: Station[][],
): Schemas['NeighbourhoodColumns'] {
  const groups = pincodes.map((stations) =>
    neighbourhoods
      .filter(({ pincode }) => pincode === stations[0].pincode)
      .map((neighbourhood) => ({ ...neighbourhood, centre: getMedianPosition(stations) })),
  );
  const rows = groups.flat();
  return {
    countsByPincode: groups.map((group) => group.length),
    names: rows.map(({ name }) => name).join('\n'),
    weights: rows.map(({ weight }) => weight),
    latOffsets: rows.map(({ lat, centre }) => Math.round((lat - centre.lat) * 200)),
    lngOffsets: rows.map(({ lng, centre }) => Math.round((lng - centre.lng) * 200)),
  };
}

function encodeE20Block(
  stations: Station[],
  header: Schemas['E20Header'],
  sourceKeys: string[],
): Schemas['E20Block'] {
  const joinColumn = (getValue: (station: Station) => string): string =>
    stations.map(getValue).join('\n');
  const products = stations.flatMap(({ products, sourceConfirmedAt }) =>
    products.map((product) => ({ ...product, sourceConfirmedAt })),
  );
  return {
    count: stations.length,
    sourceIndexes: stations.map((station) => sourceKeys.indexOf(getSourceKey(station))),
    outletIds: joinColumn(({ id }) => id.slice(getIdPrefix(id).length)),
    names: joinColumn(({ name }) => name),
    addresses: joinColumn(({ address }) => address),
    cities: joinColumn(({ city }) => city),
    stateIndexes: stations.map(({ state }) => header.states.indexOf(state)),
    pincodes: joinColumn(({ pincode }) => pincode ?? ''),
    phones: joinColumn(({ phone }) => phone?.replace('+91', '') ?? ''),
    ...encodeCoordinates(stations, 1e5),
    confirmedDays: stations.map(({ sourceConfirmedAt }) => toEpochDay(sourceConfirmedAt)),
    productCounts: stations.map((station) => station.products.length),
    productNameIndexes: products.map(({ productName }) => header.productNames.indexOf(productName)),
    pricesPaise: products.map(({ pricePerLitre }) => Math.round((pricePerLitre ?? 0) * 100)),
    verifiedDayOffsets: products.map(({ lastVerifiedAt, sourceConfirmedAt }) =>
      countDaysBetween(lastVerifiedAt, sourceConfirmedAt),
    ),
    priceDayOffsets: products.map(({ priceUpdatedAt, sourceConfirmedAt }) =>
      countDaysBetween(priceUpdatedAt ?? sourceConfirmedAt, sourceConfirmedAt),
    ),
  };
}

function getIdPrefix(stationId: string): string {
  return stationId.slice(0, stationId.indexOf('-') + 1);
}

function getSourceKey({ id, brand, sourceName }: Station): string {
  return JSON.stringify({ idPrefix: getIdPrefix(id), brand, sourceName });
}

export function encodeCoordinates(
  points: Coordinates[],
  unitsPerDegree: number,
): { latDeltas: number[]; lngDeltas: number[] } {
  return {
    latDeltas: encodeDeltas(points.map(({ lat }) => Math.round(lat * unitsPerDegree))),
    lngDeltas: encodeDeltas(points.map(({ lng }) => Math.round(lng * unitsPerDegree))),
  };
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

/** Groups in key order, without the stations whose key is empty. */
function groupStations(
  stations: Station[],
  getKey: (station: Station) => string | null,
): Station[][] {
  const groups = new Map<string, Station[]>();
  for (const station of stations) {
    const key = getKey(station);
    if (key) groups.set(key, [...(groups.get(key) ?? []), station]);
  }
  return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group);
}

function getMedianPosition(points: Coordinates[]): Coordinates {
  return {
    lat: getMedian(points.map(({ lat }) => lat)),
    lng: getMedian(points.map(({ lng }) => lng)),
  };
}

function getMedian(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
}

function listDistinct(values: string[]): string[] {
  return [...new Set(values)];
}
