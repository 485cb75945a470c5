import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createEvidenceLookup, getEvidenceKey } from '../domain/submission/answers';
import type { Submission } from '../domain/submission/submission';
import { planTrip, type TripSources } from '../domain/trip/planTrip';
import type { TripPlan, TripRequest } from '../domain/trip/tripPlan';
import { runStepsInSlices } from './stepRunner';

interface PlanResult {
  request: TripRequest;
  /** Null when the planner threw. The trip is stored, so its form must stay usable then. */
  plan: TripPlan | null;
}

/** Only values from the stores, so that every screen of the trip passes the same ones. */
interface PlanSources extends Omit<TripSources, 'getEvidence'> {
  submissions: readonly Submission[];
}

/** The one plan that the Trip tab, its map and its list of pumps share. */
export interface TripPlanState {
  /** Of the last request that was planned to the end. */
  result: PlanResult | null;
  /** Plans between frames, and abandons an earlier run. Does nothing for unchanged inputs. */
  updatePlan(request: TripRequest, sources: PlanSources): Promise<void>;
}

export function createTripPlanStore(): StoreApi<TripPlanState> {
  let latestInput: object | null = null;

  return createStore<TripPlanState>()((set) => ({
    result: null,

    async updatePlan(request, { submissions, ...sources }) {
      const evidenceKey = getEvidenceKey(submissions, request.fuel);
      const input = { request: JSON.stringify(request), evidenceKey, ...sources };
      if (shallow(input, latestInput)) return;
      latestInput = input;
      try {
        const isCancelled = (): boolean => latestInput !== input;
        const getEvidence = createEvidenceLookup(submissions, sources.today);
        const steps = planTrip(request, { ...sources, getEvidence });
        const plan = await runStepsInSlices(steps, isCancelled);
        if (plan && !isCancelled()) set({ result: { request, plan } });
      } catch (error) {
        console.error('planTrip threw', error);
        set({ result: { request, plan: null } });
      }
    },
  }));
}
