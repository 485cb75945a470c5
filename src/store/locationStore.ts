import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationResult, LocationService, UserPosition } from '../services/services';
import { coalesceCalls } from './concurrency';

export interface LocationState {
  /** Held in memory only. */
  position: UserPosition | null;
  isLocating: boolean;
  /** Asks for permission if needed. */
  locate(): Promise<LocationResult>;
  /** Updates `position` without a dialog, if permission was granted earlier. */
  refreshPosition(): Promise<void>;
}

export function createLocationStore(location: LocationService): StoreApi<LocationState> {
  return createStore<LocationState>()((set, get) => ({
    position: null,
    isLocating: false,

    locate: coalesceCalls(async () => {
      set({ isLocating: true });
      const result = await location.requestPosition();
      if (result.status === 'found') set({ position: result.position });
      if (result.status === 'denied' || result.status === 'blocked') set({ position: null });
      set({ isLocating: false });
      return result;
    }),

    async refreshPosition() {
      // Closing Android's permission dialog resumes the app while `locate` is pending.
      if (get().isLocating) return;
      const previousPosition = get().position;
      const position = await location.getPermittedPosition();
      if (position && get().position === previousPosition) set({ position });
    },
  }));
}
