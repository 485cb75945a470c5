import type { Place } from '../domain/search/places';
import type { UserPosition } from '../services/services';
import type { MapArea } from '../store/uiStores';
import { useStoreValue } from './useAppContext';

export type Origin = Place | MapArea | UserPosition;

/** The point that distances are measured from: the chosen place, else the user's position. */
export function useOrigin(): Origin | null {
  const place = useStoreValue('origin', (state) => state.place);
  const position = useStoreValue('location', (state) => state.position);
  return place ?? position;
}

export function isPlace(origin: Origin): origin is Place | MapArea {
  return 'kind' in origin;
}
