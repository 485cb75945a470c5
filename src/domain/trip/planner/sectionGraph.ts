import { getDistanceKm, type Coordinates } from '../../geo';
import { appendValue } from '../../multimap';
import type { Steps } from '../../steps';
import { ACCESS_SLACK_KM, findLocalWay, type Access, type Site } from '../roads/site';
import type { FuelPump } from './fuelPumps';
import type { PlanContext } from './planContext';

export interface NodeArc {
  target: number;
  lengthKm: number;
}

/**
 * The network between two consecutive waypoints, with the pumps that a route could use. Its nodes
 * are the junctions, then the section's end, then `pumps`.
 */
export interface SectionGraph {
  endNode: number;
  pumps: FuelPump[];
  /** By node, the shortest road to the end; too high or infinite beyond the section's limit. */
  remainingKms: Float64Array;
  startArcs: NodeArc[];
  getArcs(node: number): NodeArc[];
}

/** Leaves out the pumps that no route of at most `maxKm` passes. */
export function* buildSectionGraph(
  { router, pumps: allPumps }: PlanContext,
  start: Coordinates,
  end: Coordinates,
  maxKm: number,
): Steps<SectionGraph> {
  const endNode = router.network.arcs.length;
  const remainingKms = new Float64Array(endNode + 1 + allPumps.length);
  remainingKms.set(router.getSearch(end).getJunctionKms(maxKm));
  const junctionArcs: NodeArc[][] = router.network.arcs.slice();
  const accessesByEdge = new Map<number, { node: number; access: Access }[]>();
  const sites: Site[] = [];
  const pumps: FuelPump[] = [];

  function addSite(site: Site): void {
    const node = endNode + sites.push(site) - 1;
    for (const { junction, lengthKm } of site.links) {
      // The network's own lists are shared between plans.
      if (junctionArcs[junction] === router.network.arcs[junction]) {
        junctionArcs[junction] = junctionArcs[junction].slice();
      }
      junctionArcs[junction].push({ target: node, lengthKm });
    }
    for (const access of site.accesses) {
      appendValue(accessesByEdge, access.edge, { node, access });
    }
  }

  function listHighwayArcs({ links, accesses }: Site): NodeArc[] {
    const arcs = links.map(({ junction, lengthKm }) => ({ target: junction, lengthKm }));
    for (const { edge, edgeKm, offHighwayKm } of accesses) {
      for (const { node, access } of accessesByEdge.get(edge) ?? []) {
        const lengthKm = offHighwayKm + Math.abs(access.edgeKm - edgeKm) + access.offHighwayKm;
        arcs.push({ target: node, lengthKm });
      }
    }
    return arcs;
  }

  const startSite = router.getSite(start);
  const getLocalArc = (from: Site, node: number): NodeArc => ({
    target: node,
    lengthKm: findLocalWay(from, sites[node - endNode]).lengthKm,
  });
  addSite(router.getSite(end));
  const directArcs = [getLocalArc(startSite, endNode)];
  for (let index = 0; index < allPumps.length; index++) {
    if (index % 64 === 0) yield;
    const { station } = allPumps[index];
    const startKm = getDistanceKm(start, station);
    if (startKm + getDistanceKm(station, end) > maxKm) continue;
    const remainingKm = router.getKm(end, station);
    if (startKm + remainingKm > maxKm) continue;
    const node = endNode + pumps.push(allPumps[index]);
    remainingKms[node] = remainingKm;
    addSite(router.getSite(station));
    if (startKm <= ACCESS_SLACK_KM) directArcs.push(getLocalArc(startSite, node));
  }
  const startArcs = [...listHighwayArcs(startSite), ...directArcs];

  function getArcs(node: number): NodeArc[] {
    if (node < endNode) return junctionArcs[node];
    const site = sites[node - endNode];
    const arcs = listHighwayArcs(site);
    arcs.push(getLocalArc(site, endNode));
    return arcs;
  }
  return { endNode, pumps, remainingKms, startArcs, getArcs };
}
