import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/services';
import type { SavedState } from '../savedStore';
import type { StationIndexState } from '../stationIndexStore';

/** Keeps the saved stations' contacts current, for the time when their data is not on the phone. */
export function startSavedSync(
  stationIndex: StoreApi<StationIndexState>,
  saved: StoreApi<SavedState>,
): Unsubscribe {
  return stationIndex.subscribe(({ index }) => void saved.getState().updateContacts(index));
}
