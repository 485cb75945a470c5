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
  sourceName: string;
  sourceConfirmedAt: IsoDate;
  /** Non-empty, best grade first. */
  products: Product[];
}

export interface FeedMeta {
  version: string;
  generatedAt: string;
  stationCount: number;
}
