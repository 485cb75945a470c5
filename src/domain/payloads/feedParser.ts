import * as v from 'valibot';

import {
  createDateCheck,
  isOpeningHours,
  isProductRecord,
  isStationRecord,
  type ProductRecord,
  type StationRecord,
} from './feedRecords';
import { GRADES } from '../grade';
import { timestampSchema } from '../schemas';
import type { E20Changes, FeedMeta, Product, Station } from '../station';

export interface ParsedFeed {
  meta: FeedMeta;
  stations: Station[];
  e20Changes: E20Changes;
  /** Malformed or repeated records. Valid records that depend on one are not counted again. */
  droppedCount: number;
}

const recordListSchema = v.custom<unknown[]>(Array.isArray);
const recordListsSchema = v.object({ stations: recordListSchema, products: recordListSchema });

const feedSchema = v.object({
  meta: v.object({
    version: v.string(),
    generatedAt: timestampSchema,
    stationCount: v.number(),
  }),
  ...recordListsSchema.entries,
  e20Changes: v.fallback(
    v.object({ ...recordListsSchema.entries, removedStationIds: v.array(v.string()) }),
    { stations: [], products: [], removedStationIds: [] },
  ),
});

/**
 * Reads the body of `GET /stations`. Null when `payload` is unusable, or has no valid station
 * although it counts some.
 */
export function parseStationFeed(payload: unknown): ParsedFeed | null {
  const { success, output: feed } = v.safeParse(feedSchema, payload);
  if (!success) return null;

  const main = joinRecords(feed);
  if (main.stations.length === 0 && feed.meta.stationCount !== 0) return null;
  const changed = joinRecords(feed.e20Changes);
  return {
    meta: feed.meta,
    stations: main.stations,
    e20Changes: { stations: changed.stations, removedIds: feed.e20Changes.removedStationIds },
    droppedCount: main.droppedCount + changed.droppedCount,
  };
}

function joinRecords(
  records: v.InferOutput<typeof recordListsSchema>,
): Pick<ParsedFeed, 'stations' | 'droppedCount'> {
  const isDate = createDateCheck();
  let droppedCount = 0;
  const stationsById = new Map<string, Station>();
  for (const record of records.stations) {
    if (!isStationRecord(record, isDate) || stationsById.has(record.id)) droppedCount += 1;
    else stationsById.set(record.id, toStation(record));
  }
  for (const record of records.products) {
    if (!isProductRecord(record, isDate)) droppedCount += 1;
    else stationsById.get(record.stationId)?.products.push(toProduct(record));
  }

  const stations = [...stationsById.values()].filter(({ products }) => products.length > 0);
  for (const { products } of stations) {
    products.sort((a, b) => GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade));
  }
  return { stations, droppedCount };
}

function toStation(record: StationRecord): Station {
  return {
    id: record.id,
    name: record.name,
    brand: record.brand,
    lat: record.lat,
    lng: record.lng,
    address: record.address,
    city: record.city,
    state: record.state,
    pincode: record.pincode || null,
    phone: record.phone || null,
    // Unreadable hours do not cost the rider the station.
    openingHours: isOpeningHours(record.openingHours) ? record.openingHours : null,
    sourceName: record.sourceName,
    sourceConfirmedAt: record.sourceConfirmedAt,
    products: [],
  };
}

function toProduct(record: ProductRecord): Product {
  const price = record.pricePerLitre ?? 0;
  return {
    grade: record.grade,
    productName: record.productName,
    ethanolFree: record.ethanolFree,
    pricePerLitre: price > 0 ? price : null,
    priceUpdatedAt: record.priceUpdatedAt ?? null,
    lastVerifiedAt: record.lastVerifiedAt,
    riderConfirmedAt: record.riderConfirmedAt ?? null,
    riderUnavailableAt: record.riderUnavailableAt ?? null,
    areaWide: record.areaWide === true,
  };
}
