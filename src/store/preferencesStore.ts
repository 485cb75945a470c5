import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { coarsenViewport, type Viewport } from '../domain/geo';
import type { KeyValueStorage } from '../services/services';
import { attemptStorage, createStoredValue } from './persistence/storedValue';

const preferencesSchema = z.object({
  caveatsAcknowledged: z.catch(z.boolean(), false),
  lastViewport: z.catch(
    z.nullable(z.object({ lat: z.number(), lng: z.number(), zoom: z.number() })),
    null,
  ),
  appearance: z.catch(z.enum(['system', 'light', 'dark']), 'system'),
  language: z.catch(z.enum(['system', 'en', 'hi']), 'system'),
  rangeKm: z.catch(z.number().check(z.positive()), 250),
});

type Preferences = z.infer<typeof preferencesSchema>;

export type Appearance = Preferences['appearance'];
export type LanguagePreference = Preferences['language'];

export interface PreferencesState extends Preferences {
  load(): Promise<void>;
  acknowledgeCaveats(): void;
  /** Keeps only a coarse form of `viewport`, which after Near Me is the user's position. */
  saveViewport(viewport: Viewport): void;
  setAppearance(appearance: Appearance): void;
  setLanguage(language: LanguagePreference): void;
  setRangeKm(rangeKm: number): void;
}

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  const defaultValue = preferencesSchema.parse({});
  const stored = createStoredValue({
    storage,
    key: 'preferences',
    formatVersion: 1,
    schema: preferencesSchema,
    defaultValue,
  });

  return createStore<PreferencesState>()((set, get) => {
    /** Takes effect at once, and lasts for the session even when the write fails. */
    function applyChanges(changes: Partial<Preferences>): void {
      set(changes);
      void attemptStorage(stored.update((current) => ({ ...current, ...changes })));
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
      setRangeKm: (rangeKm) => applyChanges({ rangeKm }),
    };
  });
}
