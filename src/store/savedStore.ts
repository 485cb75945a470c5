import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { GRADES } from '../domain/grade';
import { createSavedStation, type SavedStation } from '../domain/savedStation';
import { createListSchema } from '../domain/schemas';
import type { Station } from '../domain/station';
import type { KeyValueStorage } from '../services/services';
import { attemptStorage, createStoredValue } from './persistence/storedValue';

/** An action that resolves to false or null changed nothing, because storage failed. */
export interface SavedState {
  /** Newest first. */
  stations: SavedStation[];
  load(): Promise<void>;
  save(station: Station): Promise<boolean>;
  /** `undo` restores the entry at its former index. */
  remove(id: string): Promise<{ undo(): Promise<boolean> } | null>;
}

const savedStationSchema = v.object({
  id: v.string(),
  name: v.string(),
  brand: v.string(),
  city: v.string(),
  state: v.string(),
  products: v.array(v.object({ grade: v.picklist(GRADES), productName: v.string() })),
});

/** Returns `stations` itself when it already holds `entry.id`. */
function insertEntry(stations: SavedStation[], entry: SavedStation, index: number): SavedStation[] {
  if (stations.some(({ id }) => id === entry.id)) return stations;
  return [...stations.slice(0, index), entry, ...stations.slice(index)];
}

export function createSavedStore(storage: KeyValueStorage): StoreApi<SavedState> {
  return createStore<SavedState>()((set) => {
    const stored = createStoredValue<SavedStation[]>({
      storage,
      key: 'saved',
      schema: createListSchema(savedStationSchema),
      defaultValue: [],
      onCommit: (stations) => set({ stations }),
    });

    async function restoreEntry(formerStations: SavedStation[], id: string): Promise<boolean> {
      const index = formerStations.findIndex((entry) => entry.id === id);
      if (index === -1) return true;
      return attemptStorage(
        stored.update((stations) => insertEntry(stations, formerStations[index], index)),
      );
    }

    return {
      stations: [],

      async load() {
        await attemptStorage(stored.read());
      },

      save: (station) =>
        attemptStorage(
          stored.update((stations) => insertEntry(stations, createSavedStation(station), 0)),
        ),

      async remove(id) {
        try {
          const stations = await stored.read();
          await stored.update((current) => current.filter((entry) => entry.id !== id));
          return { undo: () => restoreEntry(stations, id) };
        } catch {
          return null;
        }
      },
    };
  });
}
