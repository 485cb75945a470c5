import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { coarsenViewport, type Viewport } from '../domain/geo';
import { LANGUAGE_PREFERENCES, type LanguagePreference } from '../domain/language';
import type { Grade } from '../domain/station';
import type { Vehicle } from '../domain/vehicle/vehicle';
import type { KeyValueStorage } from '../services/services';
import { attemptStorage, createStoredValue } from './persistence/storedValue';
import { rangeToVehicleMigration, vehicleEntries } from './persistence/storedVehicle';

const preferencesSchema = v.object({
  caveatsAcknowledged: v.fallback(v.boolean(), false),
  lastViewport: v.fallback(
    v.nullable(v.object({ lat: v.number(), lng: v.number(), zoom: v.number() })),
    null,
  ),
  appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  language: v.fallback(v.picklist(LANGUAGE_PREFERENCES), 'system'),
  ...vehicleEntries,
});

type Preferences = v.InferOutput<typeof preferencesSchema>;

export type Appearance = Preferences['appearance'];

export interface PreferencesState extends Preferences {
  load(): Promise<void>;
  acknowledgeCaveats(): void;
  /** Keeps only a coarse form of `viewport`, which after Near Me is the user's position. */
  saveViewport(viewport: Viewport): void;
  setAppearance(appearance: Appearance): void;
  setLanguage(language: LanguagePreference): void;
  updateVehicle(changes: Partial<Vehicle>): void;
  /** Null returns to the listed price. */
  setOwnPrice(grade: Grade, pricePerLitre: number | null): void;
}

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  const defaultValue = v.parse(preferencesSchema, {});
  const stored = createStoredValue({
    storage,
    key: 'preferences',
    schema: preferencesSchema,
    migrations: [rangeToVehicleMigration],
    defaultValue,
  });

  return createStore<PreferencesState>()((set, get) => {
    /** Takes effect at once, and lasts for the session even when the write fails. */
    function applyUpdate(getChanges: (current: Preferences) => Partial<Preferences>): void {
      set(getChanges);
      void attemptStorage(stored.update((current) => ({ ...current, ...getChanges(current) })));
    }

    function applyChanges(changes: Partial<Preferences>): void {
      applyUpdate(() => changes);
    }

    return {
      ...defaultValue,
      async load() {
        await attemptStorage(stored.read().then(set));
      },
      acknowledgeCaveats: () => applyChanges({ caveatsAcknowledged: true }),
      saveViewport(viewport) {
        const lastViewport = coarsenViewport(viewport);
        if (!shallow(lastViewport, get().lastViewport)) applyChanges({ lastViewport });
      },
      setAppearance: (appearance) => applyChanges({ appearance }),
      setLanguage: (language) => applyChanges({ language }),
      updateVehicle: (changes) =>
        applyUpdate(({ vehicle }) => ({ vehicle: { ...vehicle, ...changes } })),
      setOwnPrice: (grade, pricePerLitre) =>
        applyUpdate(({ ownPrices }) => ({ ownPrices: { ...ownPrices, [grade]: pricePerLitre } })),
    };
  });
}
