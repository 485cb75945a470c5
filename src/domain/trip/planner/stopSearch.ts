import FlatQueue from 'flatqueue';

import type { Steps } from '../../steps';
import {
  createPumpEndpoint,
  createWaypointEndpoint,
  type PlanContext,
  type LegEndpoint,
} from './planContext';
import { buildSectionGraph, type NodeArc, type SectionGraph } from './sectionGraph';

/** A linked list, latest first. */
interface EndpointHistory {
  endpoint: LegEndpoint;
  previous: EndpointHistory | null;
}

/** One way to reach a node. */
interface Label {
  node: number;
  lengthKm: number;
  /** `lengthKm` plus the cost of the stops. */
  costKm: number;
  /** Since the last full tank. */
  usedKm: number;
  history: EndpointHistory;
}

/**
 * The endpoints of the cheapest route on which every leg fits, or null when every such route is more
 * than `slackKm` longer than the shortest road. `sectionKms` holds the shortest road from each
 * waypoint to the next.
 */
export function* searchStops(
  context: PlanContext,
  sectionKms: number[],
  slackKm: number,
): Steps<LegEndpoint[] | null> {
  const { waypoints } = context.request;
  const history = { endpoint: createWaypointEndpoint(waypoints[0]), previous: null };
  let labels: Label[] = [{ node: 0, lengthKm: 0, costKm: 0, usedKm: context.startUsedKm, history }];
  let maxKm = slackKm;
  for (const [section, sectionKm] of sectionKms.entries()) {
    const [start, end] = waypoints.slice(section);
    maxKm += sectionKm;
    const graph = yield* buildSectionGraph(context, start, end, sectionKm + slackKm);
    const isLast = section === sectionKms.length - 1;
    const arrivals = yield* searchSection(graph, labels, {
      maxKm,
      maxLegKm: context.maxLegKm,
      isLast,
    });
    if (arrivals.length === 0) return null;
    const endpoint = createWaypointEndpoint(end);
    labels = arrivals.map((label) => ({
      ...label,
      history: { endpoint, previous: label.history },
    }));
  }

  const endpoints: LegEndpoint[] = [];
  for (let link: EndpointHistory | null = labels[0].history; link; link = link.previous) {
    endpoints.unshift(link.endpoint);
  }
  return endpoints;
}

/**
 * A resource-constrained shortest path search. Labels leave the queue by ascending cost, so a later
 * one at the same node is of use only if it has more fuel left. Returns those that reach the end,
 * or only the cheapest when `isLast`.
 */
function* searchSection(
  { endNode, pumps, remainingKms, startArcs, getArcs }: SectionGraph,
  startLabels: Label[],
  { maxKm, maxLegKm, isLast }: { maxKm: number; maxLegKm: number; isLast: boolean },
): Steps<Label[]> {
  const nodeCount = remainingKms.length;
  const settledUsedKms = new Float64Array(nodeCount).fill(Infinity);
  // The cheapest label queued for each node, which rules out most others before they are queued.
  const queuedCostKms = new Float64Array(nodeCount).fill(Infinity);
  const queuedUsedKms = new Float64Array(nodeCount);
  const queue = new FlatQueue<Label>();

  function followArcs(from: Label, arcs: NodeArc[], history: EndpointHistory): void {
    const { lengthKm: fromKm, costKm: fromCostKm, usedKm: fromUsedKm } = from;
    for (let index = 0; index < arcs.length; index++) {
      const { target: node, lengthKm: arcKm } = arcs[index];
      let usedKm = fromUsedKm + arcKm;
      let costKm = fromCostKm + arcKm;
      if (usedKm > maxLegKm) continue;
      if (node > endNode) {
        usedKm = 0;
        costKm += pumps[node - endNode - 1].stopCostKm;
      }
      const lengthKm = fromKm + arcKm;
      if (usedKm >= settledUsedKms[node] || lengthKm + remainingKms[node] > maxKm) continue;
      if (costKm < queuedCostKms[node]) {
        queuedCostKms[node] = costKm;
        queuedUsedKms[node] = usedKm;
      } else if (usedKm >= queuedUsedKms[node]) continue;
      queue.push({ node, lengthKm, costKm, usedKm, history }, costKm);
    }
  }

  const arrivals: Label[] = [];
  for (const label of startLabels) followArcs(label, startArcs, label.history);
  for (let labelCount = 0; queue.length > 0; labelCount++) {
    if (labelCount % 256 === 0) yield;
    const label = queue.pop()!;
    const { node, usedKm, history } = label;
    if (usedKm >= settledUsedKms[node]) continue;
    settledUsedKms[node] = usedKm;
    if (node < endNode) {
      followArcs(label, getArcs(node), history);
    } else if (node > endNode) {
      const endpoint = createPumpEndpoint(pumps[node - endNode - 1]);
      followArcs(label, getArcs(node), { endpoint, previous: history });
    } else {
      arrivals.push(label);
      if (isLast) break;
    }
  }
  return arrivals;
}
