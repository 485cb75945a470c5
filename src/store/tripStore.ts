import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Waypoint } from '../domain/trip/waypoint';

export const MAX_STOP_COUNT = 5;

export type WaypointRole = 'start' | 'stop' | 'destination';

/** Held in memory only, because a waypoint can be the user's position. */
export interface TripState {
  start: Waypoint | null;
  stops: Waypoint[];
  destination: Waypoint | null;
  /** Replaces the start or destination, or appends a stop. */
  setWaypoint(role: WaypointRole, waypoint: Waypoint): void;
  removeStop(stopIndex: number): void;
  reverseTrip(): void;
  clearTrip(): void;
}

export function createTripStore(): StoreApi<TripState> {
  return createStore<TripState>((set) => ({
    start: null,
    stops: [],
    destination: null,
    setWaypoint: (role, waypoint) =>
      set(({ stops }) =>
        role === 'stop' ? { stops: [...stops, waypoint] } : { [role]: waypoint },
      ),
    removeStop: (stopIndex) =>
      set(({ stops }) => ({ stops: stops.filter((_, index) => index !== stopIndex) })),
    reverseTrip: () =>
      set(({ start, stops, destination }) => ({
        start: destination,
        stops: [...stops].reverse(),
        destination: start,
      })),
    clearTrip: () => set({ start: null, stops: [], destination: null }),
  }));
}
