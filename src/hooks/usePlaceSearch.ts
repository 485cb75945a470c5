import { useEffect } from 'react';

import type { Coordinates } from '../domain/geo';
import type { Place, PlaceIndex } from '../domain/search/places';
import { getTermText } from '../domain/search/searchQuery';
import { type Stores, useStoreValue } from './useAppContext';

/** From this zoom, the map shows one city or a few districts. */
const MIN_LOCAL_ZOOM = 8;

/** Null until the places are loaded. Each time `isNeeded` becomes true, a failed load is tried again. */
export function usePlaceIndex(isNeeded: boolean): PlaceIndex | null {
  const load = useStoreValue('places', (state) => state.load);
  useEffect(() => {
    if (isNeeded) void load();
  }, [isNeeded, load]);
  return useStoreValue('places', (state) => state.value);
}

/** The point near which places rank higher: the area on the map, else the user's position. */
export function getSearchCentre({ preferences, location }: Stores): Coordinates | null {
  const viewport = preferences.getState().lastViewport;
  return viewport && viewport.zoom >= MIN_LOCAL_ZOOM ? viewport : location.getState().position;
}

/** The brand and product words of `query`, followed by the name of `place`. */
export function createPlaceQuery(query: string, place: Place): string {
  return `${getTermText(query)} ${place.name}`.trim();
}
