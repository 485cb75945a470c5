import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_GRADES,
  FILTER_GRADES,
  type FilterGrade,
  type FilterState,
  type ProductFilter,
} from '../domain/filter';
import type { KeyValueStorage } from '../services/services';
import { attemptStorage, createStoredValue } from './persistence/storedValue';

export interface FilterStoreState extends FilterState {
  load(): Promise<void>;
  setQuery(query: string): void;
  setGrades(grades: FilterGrade[]): void;
  applyFilter(filter: ProductFilter): void;
}

export function createFilterStore(storage: KeyValueStorage): StoreApi<FilterStoreState> {
  const defaultValue: ProductFilter = { grades: DEFAULT_GRADES, hideLow: false };
  const stored = createStoredValue({
    storage,
    key: 'filter',
    schema: v.object({ grades: v.array(v.picklist(FILTER_GRADES)), hideLow: v.boolean() }),
    defaultValue,
  });

  return createStore<FilterStoreState>()((set, get) => ({
    ...defaultValue,
    query: '',
    async load() {
      await attemptStorage(stored.read().then(set));
    },
    setQuery: (query) => set({ query }),
    setGrades: (grades) => get().applyFilter({ grades, hideLow: get().hideLow }),
    applyFilter({ grades, hideLow }) {
      set({ grades, hideLow });
      void attemptStorage(stored.update(() => ({ grades, hideLow })));
    },
  }));
}
