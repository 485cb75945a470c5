import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStationIndex, type StationIndex } from '../domain/stationIndex/stationIndex';
import type { FeedState } from './feedStore';
import type { E20State } from './e20Store';

export interface StationIndexState {
  index: StationIndex;
}

/** Rebuilds the index whenever `feed.stations` or `e20.blocks` changes. */
export function createStationIndexStore(
  feed: StoreApi<FeedState>,
  e20: StoreApi<E20State>,
): StoreApi<StationIndexState> {
  function buildState(): StationIndexState {
    return { index: createStationIndex(feed.getState().stations, e20.getState().blocks) };
  }

  const store = createStore<StationIndexState>()(buildState);
  feed.subscribe((state, previous) => {
    if (state.stations !== previous.stations) store.setState(buildState());
  });
  e20.subscribe((state, previous) => {
    if (state.blocks !== previous.blocks) store.setState(buildState());
  });
  return store;
}
