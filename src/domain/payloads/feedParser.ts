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
import type { FeedMeta, Product, Station } from '../station';

export interface ParsedFeed {
  meta: FeedMeta;
  stations: Station[];
  /** Malformed or repeated records. Valid records that depend on one are not counted again. */
  droppedCount: number;
}

const feedSchema = v.object({
  meta: v.object({
    version: v.string(),
    generatedAt: timestampSchema,
    stationCount: v.number(),
  }),
  stations: v.custom<unknown[]>(Array.isArray),
  products: v.custom<unknown[]>(Array.isArray),
});

/** Reads the body of `GET /stations`. Null when `payload` is unusable or has no valid station. */
export function parseStationFeed(payload: unknown): ParsedFeed | null {
  const { success, output: feed } = v.safeParse(feedSchema, payload);
  if (!success) return null;

  const isDate = createDateCheck();
  let droppedCount = 0;
  const stationsById = new Map<string, Station>();
  for (const record of feed.stations) {
    if (!isStationRecord(record, isDate) || stationsById.has(record.id)) droppedCount += 1;
    else stationsById.set(record.id, toStation(record));
  }
  for (const record of feed.products) {
    if (!isProductRecord(record, isDate)) droppedCount += 1;
    else stationsById.get(record.stationId)?.products.push(toProduct(record));
  }

  const stations = [...stationsById.values()].filter(({ products }) => products.length > 0);
  for (const { products } of stations) {
    products.sort((a, b) => GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade));
  }
  return stations.length > 0 ? { meta: feed.meta, stations, droppedCount } : null;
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
