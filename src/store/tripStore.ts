import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '../domain/geo';
import { createListSchema } from '../domain/schemas';
import { placeSchema } from '../domain/search/places';
import { EMPTY_DRAFT, MAX_VIA_COUNT, type TripDraft } from '../domain/trip/tripDraft';
import type { StopSwap } from '../domain/trip/tripPlan';
import type { Waypoint } from '../domain/trip/waypoint';
import type { KeyValueStorage } from '../services/services';
import { attemptStorage, createStoredValue } from './persistence/storedValue';

export type WaypointRole = 'start' | 'stop' | 'destination';

export const waypointSchema = v.union([v.object({ kind: v.literal('userPosition') }), placeSchema]);

export const swapsSchema = createListSchema(
  v.object({ stationId: v.string(), replacementId: v.string() }),
);

const draftSchema = v.object({
  start: v.nullable(waypointSchema),
  vias: v.array(waypointSchema),
  destination: v.nullable(waypointSchema),
  startTankShare: v.pipe(v.number(), v.gtValue(0), v.maxValue(1)),
  swaps: swapsSchema,
});

/** Each change takes effect at once, and lasts for the session even when the write fails. */
export interface TripState {
  draft: TripDraft;
  /**
   * Where "My location" is, in memory only. It does not follow the rider, because the plan assumes
   * the fuel that was in the tank there.
   */
  userPosition: Coordinates | null;
  load(): Promise<void>;
  replaceDraft(draft: TripDraft, userPosition?: Coordinates | null): void;
  /** Replaces the start or destination, or appends a via point. */
  setWaypoint(role: WaypointRole, waypoint: Waypoint): void;
  removeVia(viaIndex: number): void;
  /** Exchanges the via points at `viaIndex` and `viaIndex + 1`. */
  exchangeVias(viaIndex: number): void;
  reverseTrip(): void;
  setStartTankShare(startTankShare: number): void;
  swapStop(swap: StopSwap): void;
  setUserPosition(userPosition: Coordinates): void;
}

export function createTripStore(storage: KeyValueStorage): StoreApi<TripState> {
  const stored = createStoredValue<TripDraft>({
    storage,
    key: 'trip',
    schema: draftSchema,
    defaultValue: EMPTY_DRAFT,
  });

  return createStore<TripState>()((set, get) => {
    function changeDraft(changes: Partial<TripDraft>): void {
      const draft = { ...get().draft, ...changes };
      set({ draft });
      void attemptStorage(stored.update(() => draft));
    }

    /** Swaps belong to the stops of one route. */
    function changeRoute(changes: Partial<TripDraft>): void {
      changeDraft({ ...changes, swaps: [] });
    }

    return {
      draft: EMPTY_DRAFT,
      userPosition: null,

      async load() {
        await attemptStorage(stored.read().then((draft) => set({ draft })));
      },

      replaceDraft(draft, userPosition = null) {
        set({ userPosition });
        changeDraft(draft);
      },

      setWaypoint(role, waypoint) {
        const vias = [...get().draft.vias, waypoint].slice(0, MAX_VIA_COUNT);
        changeRoute(role === 'stop' ? { vias } : { [role]: waypoint });
      },

      removeVia: (viaIndex) =>
        changeRoute({ vias: get().draft.vias.filter((_, index) => index !== viaIndex) }),

      exchangeVias(viaIndex) {
        const vias = [...get().draft.vias];
        vias.splice(viaIndex + 1, 0, ...vias.splice(viaIndex, 1));
        changeRoute({ vias });
      },

      reverseTrip() {
        const { start, vias, destination } = get().draft;
        changeRoute({ start: destination, vias: [...vias].reverse(), destination: start });
      },

      setStartTankShare: (startTankShare) => changeDraft({ startTankShare }),
      swapStop: (swap) => changeDraft({ swaps: [...get().draft.swaps, swap] }),
      setUserPosition: ({ lat, lng }) => set({ userPosition: { lat, lng } }),
    };
  });
}
