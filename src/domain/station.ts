import type { Coordinates } from './geo';

/** An Indian calendar day, `YYYY-MM-DD`. */
export type IsoDate = string;

export type Grade = 'E0' | 'E20' | 'E85' | 'E100';

/** The colour group of a grade: green, blue or grey. */
export type FuelCategory = 'ethanolFree' | 'flex' | 'regular';

export type Confidence = 'high' | 'medium' | 'low';

export interface Product {
  grade: Grade;
  productName: string;
  ethanolFree: boolean;
  pricePerLitre: number | null;
  priceUpdatedAt: IsoDate | null;
  lastVerifiedAt: IsoDate;
  riderConfirmedAt: IsoDate | null;
  riderUnavailableAt: IsoDate | null;
  /** The brand lists the product across the station's city, which does not prove stock. */
  areaWide: boolean;
}

/**
 * The listed hours of every day, each as `HH:MM` in Indian time. Equal times mean 24 hours; an
 * earlier `closesAt` is on the next day.
 */
export interface OpeningHours {
  opensAt: string;
  closesAt: string;
}

export interface Station extends Coordinates {
  id: string;
  name: string;
  brand: string;
  address: string;
  city: string;
  state: string;
  pincode: string | null;
  phone: string | null;
  openingHours: OpeningHours | null;
  sourceName: string;
  sourceConfirmedAt: IsoDate;
  /** Non-empty, best grade first. */
  products: Product[];
}

/** The recent changes to stations outside the main feed. They override the E20 download. */
export interface E20Changes {
  stations: Station[];
  removedIds: string[];
}

export const NO_E20_CHANGES: E20Changes = { stations: [], removedIds: [] };

export interface FeedMeta {
  version: string;
  generatedAt: string;
  stationCount: number;
}

/** The date of the price of `product`, if it has a price and that is older than the listing. */
export function getOlderPriceDate(product: Product): IsoDate | null {
  const { pricePerLitre, priceUpdatedAt, lastVerifiedAt } = product;
  const isOlder = priceUpdatedAt !== null && priceUpdatedAt < lastVerifiedAt;
  return pricePerLitre !== null && isOlder ? priceUpdatedAt : null;
}
