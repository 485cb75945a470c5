import { isSpecialty } from './grade';
import type { Product, Station } from './station';

/** A bookmark. It holds enough to describe a station that has left the feed. */
export interface SavedStation extends Pick<Station, 'id' | 'name' | 'brand' | 'city' | 'state'> {
  /** The station's E0 and flex-fuel products when it was saved. */
  products: Pick<Product, 'grade' | 'productName'>[];
}

export type SavedStatus =
  { kind: 'listed' } | { kind: 'missing' } | { kind: 'fuelRemoved'; productNames: string[] };

export function createSavedStation(station: Station): SavedStation {
  const { id, name, brand, city, state } = station;
  const products = station.products
    .filter(({ grade }) => isSpecialty(grade))
    .map(({ grade, productName }) => ({ grade, productName }));
  return { id, name, brand, city, state, products };
}

/** Compares `saved` with `station`, the feed's current record for the same ID. */
export function getSavedStatus(saved: SavedStation, station: Station | undefined): SavedStatus {
  if (!station) return { kind: 'missing' };
  const listedNames = new Set(station.products.map(({ productName }) => productName));
  const productNames = saved.products
    .map(({ productName }) => productName)
    .filter((productName) => !listedNames.has(productName));
  return productNames.length > 0 ? { kind: 'fuelRemoved', productNames } : { kind: 'listed' };
}
