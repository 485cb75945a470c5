import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStationIndex, type StationIndex } from '../domain/stationIndex/stationIndex';
import type { FeedState } from './feedStore';
import type { E20State } from './e20Store';

export interface StationIndexState {
  index: StationIndex;
}

/** Rebuilds the index whenever the feed is replaced or `e20.blocks` changes. */
export function createStationIndexStore(
  feed: StoreApi<FeedState>,
  e20: StoreApi<E20State>,
): StoreApi<StationIndexState> {
  function buildState(): StationIndexState {
    const { stations, e20Changes } = feed.getState();
    return { index: createStationIndex(stations, e20.getState().blocks, e20Changes) };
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
