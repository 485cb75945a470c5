import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Place } from '../domain/search/places';
import { createTripPlanStore, type TripPlanState } from './tripPlanStore';

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress(): void };
  /** Replaces the default, for an action that expires. */
  durationMs?: number;
}

interface OverlayState {
  toast: ToastMessage | null;
  openSheetCount: number;
}

interface OriginState {
  /** The town or PIN code that distances are measured from, in place of the user's position. */
  place: Place | null;
}

/** State that several screens share and that is never persisted. */
export interface UiStores {
  overlay: StoreApi<OverlayState>;
  origin: StoreApi<OriginState>;
  tripPlan: StoreApi<TripPlanState>;
}

export function createUiStores(): UiStores {
  return {
    overlay: createStore<OverlayState>(() => ({ toast: null, openSheetCount: 0 })),
    origin: createStore<OriginState>(() => ({ place: null })),
    tripPlan: createTripPlanStore(),
  };
}
