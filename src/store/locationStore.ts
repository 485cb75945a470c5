import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationResult, LocationService, UserPosition } from '../services/services';
import { coalesceCalls } from './concurrency';

/** After this long the user may be in another town, and distances from the position mislead. */
const MAX_POSITION_AGE_MS = 15 * 60 * 1000;

export interface LocationState {
  /** Held in memory only. */
  position: UserPosition | null;
  locatedAtMs: number;
  isLocating: boolean;
  /** Asks for permission if needed. */
  locate(): Promise<LocationResult>;
  /** Updates `position` without a dialog, if permission was granted earlier, or drops a stale one. */
  refreshPosition(): Promise<void>;
}

export function createLocationStore(location: LocationService): StoreApi<LocationState> {
  return createStore<LocationState>()((set, get) => ({
    position: null,
    locatedAtMs: 0,
    isLocating: false,

    locate: coalesceCalls(async () => {
      set({ isLocating: true });
      const result = await location.requestPosition();
      if (result.status === 'found') set({ position: result.position, locatedAtMs: Date.now() });
      if (result.status === 'denied' || result.status === 'blocked') set({ position: null });
      set({ isLocating: false });
      return result;
    }),

    async refreshPosition() {
      // Closing Android's permission dialog resumes the app while `locate` is pending.
      if (get().isLocating) return;
      const previousPosition = get().position;
      const position = await location.getPermittedPosition();
      if (get().position !== previousPosition) return;
      if (position) set({ position, locatedAtMs: Date.now() });
      else if (Date.now() - get().locatedAtMs > MAX_POSITION_AGE_MS) set({ position: null });
    },
  }));
}
