import { isSpecialty } from './grade';
import type { Product, Station } from './station';

export type StationContact = Pick<Station, 'address' | 'pincode' | 'phone' | 'lat' | 'lng'>;

/** A bookmark. It holds enough to describe and reach a station that is not on the phone. */
export interface SavedStation extends Pick<Station, 'id' | 'name' | 'brand' | 'city' | 'state'> {
  /** The station's E0 and flex-fuel products when it was saved. */
  products: Pick<Product, 'grade' | 'productName'>[];
  /** As last seen. Null for a bookmark of the first release whose station has not been seen since. */
  contact: StationContact | null;
}

export function getContact({ address, pincode, phone, lat, lng }: Station): StationContact {
  return { address, pincode, phone, lat, lng };
}

export function createSavedStation(station: Station): SavedStation {
  const { id, name, brand, city, state } = station;
  const products = station.products
    .filter(({ grade }) => isSpecialty(grade))
    .map(({ grade, productName }) => ({ grade, productName }));
  return { id, name, brand, city, state, products, contact: getContact(station) };
}

/** The names of the products of `saved` that `station`, its current record, no longer lists. */
export function listRemovedProducts(saved: SavedStation, station: Station): string[] {
  const listedNames = new Set(station.products.map(({ productName }) => productName));
  return saved.products
    .map(({ productName }) => productName)
    .filter((productName) => !listedNames.has(productName));
}
