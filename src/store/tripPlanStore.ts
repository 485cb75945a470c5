import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { planTrip, type TripSources } from '../domain/trip/planTrip';
import type { TripPlan, TripRequest } from '../domain/trip/tripPlan';
import { runStepsInSlices } from './stepRunner';

interface PlanResult {
  request: TripRequest;
  /** Null when the planner threw. The trip is stored, so its form must stay usable then. */
  plan: TripPlan | null;
}

/** The one plan that the Trip tab, its map and its list of pumps share. */
export interface TripPlanState {
  /** Of the last request that was planned to the end. */
  result: PlanResult | null;
  /** Plans between frames, and abandons an earlier run. Does nothing for unchanged arguments. */
  updatePlan(request: TripRequest, sources: TripSources): Promise<void>;
}

export function createTripPlanStore(): StoreApi<TripPlanState> {
  let latestInput: object | null = null;

  return createStore<TripPlanState>()((set) => ({
    result: null,

    async updatePlan(request, sources) {
      const input = { request: JSON.stringify(request), ...sources };
      if (shallow(input, latestInput)) return;
      latestInput = input;
      try {
        const isCancelled = (): boolean => latestInput !== input;
        const plan = await runStepsInSlices(planTrip(request, sources), isCancelled);
        if (plan && !isCancelled()) set({ result: { request, plan } });
      } catch (error) {
        console.error('planTrip threw', error);
        set({ result: { request, plan: null } });
      }
    },
  }));
}
