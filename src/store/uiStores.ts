import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Bounds, Coordinates } from '../domain/geo';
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
  /** From the screen's bottom edge to the top of the focused screen's card. Null without one. */
  cardClearance: number | null;
}

/** The part of the map that the list shows. Its coordinates are the map's centre. */
export interface MapArea extends Coordinates {
  kind: 'mapArea';
  name: string;
  bounds: Bounds;
}

interface OriginState {
  /** The place that distances are measured from, in place of the user's position. */
  place: Place | MapArea | null;
  /** Whether `place` follows the search field's text. Otherwise the user has chosen it. */
  isTyped: boolean;
}

/** State that several screens share and that is never persisted. */
export interface UiStores {
  overlay: StoreApi<OverlayState>;
  origin: StoreApi<OriginState>;
  tripPlan: StoreApi<TripPlanState>;
}

export function createUiStores(): UiStores {
  return {
    overlay: createStore<OverlayState>(() => ({
      toast: null,
      openSheetCount: 0,
      cardClearance: null,
    })),
    tripPlan: createTripPlanStore(),
    origin: createStore<OriginState>(() => ({ place: null, isTyped: true })),
  };
}

/** Does nothing once another toast has replaced `toast`. */
export function dismissToast(overlay: UiStores['overlay'], toast: ToastMessage): void {
  if (overlay.getState().toast === toast) overlay.setState({ toast: null });
}
