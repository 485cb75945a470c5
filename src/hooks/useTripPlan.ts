import { useMemo } from 'react';

import { planTrip, type TripPlan } from '../domain/trip/trip';
import type { Waypoint } from '../domain/trip/waypoint';
import { getRangeKm } from '../domain/vehicle/vehicle';
import { useStoreValue } from './useAppContext';
import { useStationSelection } from './useStationSelection';

export interface Trip {
  /** The start, the stops and the destination. */
  waypoints: Waypoint[];
  plan: TripPlan;
}

/** Null until the trip has a start and a destination. */
export function useTripPlan(): Trip | null {
  const { start, stops, destination } = useStoreValue('trip', (state) => state);
  const rangeKm = useStoreValue('preferences', (state) => getRangeKm(state.vehicle));
  const selection = useStationSelection({ query: '' });
  return useMemo(() => {
    if (!start || !destination) return null;
    const waypoints = [start, ...stops, destination];
    return { waypoints, plan: planTrip(selection, waypoints, rangeKm) };
  }, [start, stops, destination, selection, rangeKm]);
}
