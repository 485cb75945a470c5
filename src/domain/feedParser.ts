import * as z from 'zod/mini';

import { GRADES } from './grade';
import type { DatasetMeta, Product, Station } from './station';

export interface ParsedFeed {
  meta: DatasetMeta;
  stations: Station[];
  /** Malformed or repeated records. Valid records that depend on one are not counted again. */
  droppedCount: number;
}

const feedSchema = z.object({
  meta: z.object({
    version: z.string(),
    generatedAt: z.iso.datetime({ offset: true }),
    stationCount: z.number(),
  }),
  stations: z.array(z.unknown()),
  products: z.array(z.unknown()),
});

const stationSchema = z.object({
  id: z.string().check(z.minLength(1)),
  name: z.string(),
  brand: z.string(),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lng: z.number().check(z.gte(-180), z.lte(180)),
  address: z.string(),
  city: z.string(),
  state: z.string(),
  pincode: z.nullish(z.string()),
  phone: z.nullish(z.string()),
  sourceName: z.string(),
  sourceConfirmedAt: z.iso.date(),
});

const productSchema = z.object({
  stationId: z.string(),
  grade: z.enum(GRADES),
  productName: z.string(),
  ethanolFree: z.boolean(),
  pricePerLitre: z.nullish(z.number()),
  priceUpdatedAt: z.nullish(z.iso.date()),
  lastVerifiedAt: z.iso.date(),
  riderConfirmedAt: z.nullish(z.iso.date()),
});

/** Reads the body of `GET /stations`. Null when `payload` is unusable or has no valid station. */
export function parseStationFeed(payload: unknown): ParsedFeed | null {
  const feed = feedSchema.safeParse(payload).data;
  if (!feed) return null;

  let droppedCount = 0;
  const stationsById = new Map<string, Station>();
  for (const record of feed.stations) {
    const station = stationSchema.safeParse(record).data;
    if (!station || stationsById.has(station.id)) droppedCount += 1;
    else stationsById.set(station.id, toStation(station));
  }
  for (const record of feed.products) {
    const product = productSchema.safeParse(record).data;
    if (!product) droppedCount += 1;
    else stationsById.get(product.stationId)?.products.push(toProduct(product));
  }

  const stations = [...stationsById.values()].filter(({ products }) => products.length > 0);
  for (const { products } of stations) {
    products.sort((a, b) => GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade));
  }
  return stations.length > 0 ? { meta: feed.meta, stations, droppedCount } : null;
}

function toStation(record: z.infer<typeof stationSchema>): Station {
  return { ...record, pincode: record.pincode || null, phone: record.phone || null, products: [] };
}

function toProduct(record: z.infer<typeof productSchema>): Product {
  const price = record.pricePerLitre ?? 0;
  return {
    grade: record.grade,
    productName: record.productName,
    ethanolFree: record.ethanolFree,
    pricePerLitre: price > 0 ? price : null,
    priceUpdatedAt: record.priceUpdatedAt ?? null,
    lastVerifiedAt: record.lastVerifiedAt,
    riderConfirmedAt: record.riderConfirmedAt ?? null,
  };
}
