import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStationIndex, type StationIndex } from '../domain/stationIndex/stationIndex';
import type { DatasetState } from './datasetStore';
import type { E20State } from './e20Store';

export interface StationIndexState {
  index: StationIndex;
}

/** Rebuilds the index whenever `dataset.stations` or `e20.blocks` changes. */
export function createStationIndexStore(
  dataset: StoreApi<DatasetState>,
  e20: StoreApi<E20State>,
): StoreApi<StationIndexState> {
  function buildState(): StationIndexState {
    return { index: createStationIndex(dataset.getState().stations, e20.getState().blocks) };
  }

  const store = createStore<StationIndexState>()(buildState);
  dataset.subscribe((state, previous) => {
    if (state.stations !== previous.stations) store.setState(buildState());
  });
  e20.subscribe((state, previous) => {
    if (state.blocks !== previous.blocks) store.setState(buildState());
  });
  return store;
}
