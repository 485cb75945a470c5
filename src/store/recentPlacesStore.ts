import { createStore, type StoreApi } from 'zustand/vanilla';
import { createListSchema } from '../domain/schemas';
import { placeSchema, type Place } from '../domain/search/places';
import type { KeyValueStorage } from '../services/services';
import { attemptStorage, createStoredValue } from './persistence/storedValue';

const MAX_PLACE_COUNT = 5;

/** No action rejects. `places` changes only when storage has. */
export interface RecentPlacesState {
  /** The newest first. */
  places: Place[];
  load(): Promise<void>;
  /** Puts `newPlaces` first. */
  add(newPlaces: Place[]): Promise<void>;
  /** Resolves to whether the places are gone from storage. */
  clear(): Promise<boolean>;
}

export function createRecentPlacesStore(storage: KeyValueStorage): StoreApi<RecentPlacesState> {
  return createStore<RecentPlacesState>()((set) => {
    const stored = createStoredValue<Place[]>({
      storage,
      key: 'recentPlaces',
      schema: createListSchema(placeSchema),
      defaultValue: [],
      onCommit: (places) => set({ places }),
    });
    return {
      places: [],
      async load() {
        await attemptStorage(stored.read());
      },
      async add(newPlaces) {
        const isOther = ({ id }: Place): boolean => newPlaces.every((place) => place.id !== id);
        await attemptStorage(
          stored.update((places) =>
            [...newPlaces, ...places.filter(isOther)].slice(0, MAX_PLACE_COUNT),
          ),
        );
      },
      clear: () => attemptStorage(stored.update(() => [])),
    };
  });
}
