import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createListSchema } from '../domain/schemas';
import { getTripKey, listWaypoints, type SavedTrip } from '../domain/trip/tripDraft';
import type { KeyValueStorage } from '../services/services';
import { createListEditor, type ListEditor } from './persistence/storedList';
import { attemptStorage, createStoredValue } from './persistence/storedValue';
import { swapsSchema, type TripState, waypointSchema } from './tripStore';

/** The editor's key is `getTripKey` of the waypoints. */
export interface SavedTripsState extends ListEditor<SavedTrip> {
  /** Newest first. */
  trips: SavedTrip[];
  load(): Promise<void>;
}

const savedTripSchema = v.object({
  waypoints: v.pipe(v.array(waypointSchema), v.minLength(2)),
  swaps: swapsSchema,
});

/** While a saved trip is the current one in `trip`, it follows the rider's swaps of stops. */
export function createSavedTripsStore(
  storage: KeyValueStorage,
  trip: StoreApi<TripState>,
): StoreApi<SavedTripsState> {
  return createStore<SavedTripsState>()((set, get) => {
    const stored = createStoredValue<SavedTrip[]>({
      storage,
      key: 'savedTrips',
      schema: createListSchema(savedTripSchema),
      defaultValue: [],
      onCommit: (trips) => set({ trips }),
    });

    trip.subscribe(({ draft }, { draft: previous }) => {
      const key = getTripKey(listWaypoints(draft) ?? []);
      const isSameTrip = key === getTripKey(listWaypoints(previous) ?? []);
      const isCurrent = ({ waypoints }: SavedTrip): boolean => getTripKey(waypoints) === key;
      if (!isSameTrip || draft.swaps === previous.swaps || !get().trips.some(isCurrent)) return;
      void attemptStorage(
        stored.update((trips) =>
          trips.map((saved) => (isCurrent(saved) ? { ...saved, swaps: draft.swaps } : saved)),
        ),
      );
    });

    return {
      trips: [],
      async load() {
        await attemptStorage(stored.read());
      },
      ...createListEditor(stored, ({ waypoints }) => getTripKey(waypoints)),
    };
  });
}
