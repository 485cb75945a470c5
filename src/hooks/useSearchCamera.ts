import { useEffect, useEffectEvent } from 'react';

import { isEmptyQuery, parseQuery } from '../domain/search/searchQuery';
import { getResultBounds } from '../domain/search/stationSearch';
import type { StationFinder } from './useStationFinder';
import type { StationSearch } from './useStationSearch';

const CAMERA_FIT_DELAY_MS = 400;

/** Once typing pauses, fits the search's result into the map. */
export function useSearchCamera(
  search: StationSearch,
  isMapVisible: boolean,
  { request, setCameraBounds }: StationFinder,
): void {
  const { query, selection, suggestions, hasChosenOrigin } = search;
  const fitResults = useEffectEvent(() => {
    // A card that opened during the delay keeps the camera. Near Me's can precede the cleared `query`.
    if (request) return;
    const bounds = getResultBounds(search);
    if (bounds) setCameraBounds(bounds);
  });
  const isEmpty = selection.count === 0;
  const placeId = suggestions[0]?.place.id;
  useEffect(() => {
    // The card of the nearest station moves the camera to a chosen place.
    if (!isMapVisible || hasChosenOrigin || isEmptyQuery(parseQuery(query))) return;
    const timer = setTimeout(fitResults, CAMERA_FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, placeId, isEmpty, hasChosenOrigin, isMapVisible]);
}
