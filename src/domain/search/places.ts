import * as v from 'valibot';

import type { Coordinates } from '../geo';

/** Trips and recent places store this shape. */
export const placeSchema = v.object({
  id: v.string(),
  kind: v.picklist(['state', 'town', 'neighbourhood', 'pincode']),
  /** A PIN code's name is its six digits. */
  name: v.string(),
  /** The city or district of a neighbourhood or PIN code. Otherwise empty. */
  city: v.string(),
  /** Empty for a state. */
  state: v.string(),
  lat: v.number(),
  lng: v.number(),
});

export type Place = v.InferOutput<typeof placeSchema>;

export interface PlaceMatch {
  place: Place;
  /** `similar`: a spelling variant or a typo. `partial`: only some words of the query name the place. */
  quality: 'exact' | 'prefix' | 'similar' | 'partial';
}

export interface PlaceIndex {
  /** Ranked by match, size and distance from `near`. Brand and product words are ignored. */
  findMatches(query: string, limit: number, near?: Coordinates | null): PlaceMatch[];
  /** The places of `findMatches`. */
  search(query: string, limit: number, near?: Coordinates | null): Place[];
}
