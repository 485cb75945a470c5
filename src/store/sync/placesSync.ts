import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/services';
import { type FeedState, isRefreshSuccess } from '../feedStore';
import type { PlacesState } from '../placesStore';

/** Revalidates the places file after each successful refresh of the main feed. */
export function startPlacesSync(
  feed: StoreApi<FeedState>,
  places: StoreApi<PlacesState>,
): Unsubscribe {
  return feed.subscribe((state, previous) => {
    if (isRefreshSuccess(state, previous)) void places.getState().refreshIfDue();
  });
}
