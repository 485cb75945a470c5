import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { GRADES } from '../domain/grade';
import { createSavedStation, getContact, type SavedStation } from '../domain/savedStation';
import { createListSchema } from '../domain/schemas';
import type { Station } from '../domain/station';
import type { StationIndex } from '../domain/stationIndex/stationIndex';
import type { KeyValueStorage } from '../services/services';
import { createListEditor, type RemovalOutcome } from './persistence/storedList';
import { attemptStorage, createStoredValue } from './persistence/storedValue';

/** An action that resolves to false changed nothing, because storage failed. */
export interface SavedState {
  /** Newest first. */
  stations: SavedStation[];
  load(): Promise<void>;
  save(station: Station): Promise<boolean>;
  remove(id: string): Promise<RemovalOutcome<SavedStation>>;
  /** Copies the current address, position and phone of each saved station that `index` holds. */
  updateContacts(index: StationIndex): Promise<boolean>;
}

const savedStationSchema = v.object({
  id: v.string(),
  name: v.string(),
  brand: v.string(),
  city: v.string(),
  state: v.string(),
  products: v.array(v.object({ grade: v.picklist(GRADES), productName: v.string() })),
  contact: v.nullable(
    v.object({
      address: v.string(),
      pincode: v.nullable(v.string()),
      phone: v.nullable(v.string()),
      lat: v.number(),
      lng: v.number(),
    }),
  ),
});

/** Format 1 had no `contact`. */
const migrateFormat1 = createListSchema(
  v.pipe(
    v.looseObject({}),
    v.transform((entry) => ({ ...entry, contact: null })),
  ),
);

function updateContact(entry: SavedStation, station: Station | undefined): SavedStation {
  const contact = station ? getContact(station) : entry.contact;
  return shallow(contact, entry.contact) ? entry : { ...entry, contact };
}

export function createSavedStore(storage: KeyValueStorage): StoreApi<SavedState> {
  return createStore<SavedState>()((set) => {
    const stored = createStoredValue<SavedStation[]>({
      storage,
      key: 'saved',
      schema: createListSchema(savedStationSchema),
      migrations: [migrateFormat1],
      defaultValue: [],
      onCommit: (stations) => set({ stations }),
    });

    const { prepend, remove } = createListEditor(stored, ({ id }) => id);

    return {
      stations: [],

      async load() {
        await attemptStorage(stored.read());
      },

      save: (station) => prepend(createSavedStation(station)),
      remove,

      updateContacts: (index) =>
        attemptStorage(
          stored.update((stations) => {
            const updated = stations.map((entry) =>
              updateContact(entry, index.getStation(entry.id)),
            );
            return shallow(updated, stations) ? stations : updated;
          }),
        ),
    };
  });
}
