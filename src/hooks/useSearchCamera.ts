import { useEffect, useEffectEvent } from 'react';

import { type Bounds, getCenteredBounds } from '../domain/geo';
import { isEmptyQuery, parseQuery } from '../domain/search/searchQuery';
import type { StationSearch } from './useStationSearch';

const CAMERA_FIT_DELAY_MS = 400;

/** Once typing pauses, fits the matching stations, or the typed place and its nearest station. */
export function useSearchCamera(
  { query, selection, typedPlace, hasChosenOrigin }: StationSearch,
  isMapVisible: boolean,
  setCameraBounds: (bounds: Bounds) => void,
): void {
  const fitResults = useEffectEvent(() => {
    const nearest = typedPlace && selection.listStations(typedPlace, 1).at(0);
    const bounds = typedPlace
      ? getCenteredBounds(typedPlace, nearest?.station ?? typedPlace)
      : selection.getBounds();
    if (bounds) setCameraBounds(bounds);
  });
  const isEmpty = selection.count === 0;
  useEffect(() => {
    // The card of the nearest station moves the camera to a chosen place.
    if (!isMapVisible || hasChosenOrigin || isEmptyQuery(parseQuery(query))) return;
    const timer = setTimeout(fitResults, CAMERA_FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, typedPlace?.id, isEmpty, hasChosenOrigin, isMapVisible]);
}
