import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { createTripRequest, listWaypoints } from '../domain/trip/tripDraft';
import type { RoutePlan, TripPlan, TripRequest } from '../domain/trip/tripPlan';
import type { Waypoint } from '../domain/trip/waypoint';
import { useStores, useStoreValue } from './useAppContext';

export interface PlannedTrip<Plan extends TripPlan = TripPlan> {
  status: 'planned';
  /** The start, the via points and the destination. */
  waypoints: Waypoint[];
  request: TripRequest;
  plan: Plan;
}

export type RouteTrip = PlannedTrip<RoutePlan>;

export type Trip = { status: 'incomplete' | 'needsPosition' | 'planning' | 'failed' } | PlannedTrip;

export function isRouteTrip(trip: Trip): trip is RouteTrip {
  return trip.status === 'planned' && trip.plan.kind === 'route';
}

/** A plan stays on screen while a swap or new data is applied, but never under another trip. */
function isSameTrip(a: TripRequest, b: TripRequest): boolean {
  return JSON.stringify({ ...a, swaps: [] }) === JSON.stringify({ ...b, swaps: [] });
}

/** The current trip with its plan. Loads the roads, and the E20 stations once a plan needs them. */
export function useTrip(): Trip {
  const { e20 } = useStores();
  const draft = useStoreValue('trip', (state) => state.draft);
  const request = useTripRequest();
  const result = useStoreValue('tripPlan', (state) => state.result);
  usePlanning(request);

  const currentResult = request && result && isSameTrip(request, result.request) ? result : null;
  const plan = currentResult?.plan;

  const needsE20Data = plan?.kind === 'route' && plan.verdict === 'needsE20Data';
  useEffect(() => {
    if (needsE20Data) void e20.getState().load();
  }, [needsE20Data, e20]);

  return useMemo(() => {
    const waypoints = listWaypoints(draft);
    if (!waypoints) return { status: 'incomplete' };
    if (!request) return { status: 'needsPosition' };
    if (plan === null) return { status: 'failed' };
    return plan ? { status: 'planned', waypoints, request, plan } : { status: 'planning' };
  }, [draft, request, plan]);
}

/** Takes "My location" from the first position that is known after the trip is opened. */
function useTripRequest(): TripRequest | null {
  const { draft, userPosition, setUserPosition } = useStoreValue('trip', (state) => state);
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  const position = useStoreValue('location', (state) => state.position);
  useEffect(() => {
    if (position && !userPosition) setUserPosition(position);
  }, [position, userPosition, setUserPosition]);
  const origin = userPosition ?? position;
  return useMemo(() => createTripRequest(draft, vehicle, origin), [draft, vehicle, origin]);
}

/** Plans only while the screen is focused: the Trip tab stays mounted behind the other screens. */
function usePlanning(request: TripRequest | null): void {
  const updatePlan = useStoreValue('tripPlan', (state) => state.updatePlan);
  const hasFeed = useStoreValue('feed', (state) => state.status === 'ready');
  const stations = useStoreValue('stationIndex', (state) => state.index);
  const hasE20Data = useStoreValue('e20', (state) => state.status === 'ready');
  const today = useStoreValue('clock', (state) => state.today);
  const submissions = useStoreValue('outbox', (state) => state.submissions);
  const roads = useStoreValue('roads', (state) => state.value);
  const loadRoads = useStoreValue('roads', (state) => state.load);

  const hasRequest = request !== null;
  useEffect(() => {
    if (hasFeed && hasRequest) void loadRoads();
  }, [hasFeed, hasRequest, loadRoads]);

  useFocusEffect(
    useCallback(() => {
      if (hasFeed && request)
        void updatePlan(request, { roads, stations, hasE20Data, today, submissions });
    }, [hasFeed, request, roads, stations, hasE20Data, today, submissions, updatePlan]),
  );
}
