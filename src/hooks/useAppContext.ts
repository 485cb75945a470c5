import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Services } from '../services/services';
import type { AppStores } from '../store/appStores';
import type { UiStores } from '../store/uiStores';

export type Stores = AppStores & UiStores;

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext is null: render this component inside AppProviders');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** The stores themselves, for calling actions without subscribing. */
export function useStores(): Stores {
  return useAppContext().stores;
}

/** Subscribes to the part of store `name` that `selector` returns. */
export function useStoreValue<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useStores()[name], selector);
}
