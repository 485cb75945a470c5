import { getDistanceKm, type Coordinates } from '../../geo';
import type { RoadNetwork } from '../roadNetwork';
import type { LinePoint } from './polylineIndex';

/** Estimates the road from the straight line, where the network has none. */
export const OFF_HIGHWAY_FACTOR = 1.3;
/** The nearest highway may lead the wrong way, so those this much further away count too. */
export const ACCESS_SLACK_KM = 8;
/** Most pumps need only the first radius. Beyond the last, a position has no road. */
const SEARCH_RADII_KM = [5, 15, 35, 75];

/** A way between a site and an edge. */
export interface Access {
  edge: number;
  /** Along the edge. */
  edgeKm: number;
  offHighwayKm: number;
}

/** A way between a site and a junction. */
export interface JunctionLink {
  junction: number;
  lengthKm: number;
  access: Access;
  /** The junction's position along the edge of `access`. */
  endKm: number;
}

/** A start, via point, destination or pump, attached to the network. */
export interface Site {
  position: Coordinates;
  /** Null when no highway is within reach; the lists are then empty. */
  nearestPoint: LinePoint | null;
  accesses: Access[];
  /** The shortest for each junction. */
  links: JunctionLink[];
}

export function createSite(network: RoadNetwork, position: Coordinates): Site {
  const points = findAccessPoints(network, position);
  const site: Site = { position, nearestPoint: points[0] ?? null, accesses: [], links: [] };
  const { fromJunctions, toJunctions } = network.columns;
  for (const { line: edge, km: edgeKm, offsetKm } of points) {
    const access = { edge, edgeKm, offHighwayKm: OFF_HIGHWAY_FACTOR * offsetKm };
    const isFromBetter = addLink(site.links, fromJunctions[edge], 0, access);
    const isToBetter = addLink(site.links, toJunctions[edge], network.getLengthKm(edge), access);
    if (isFromBetter && isToBetter) site.accesses.push(access);
  }
  return site;
}

/** Nearest first. */
function findAccessPoints(network: RoadNetwork, position: Coordinates): LinePoint[] {
  for (const radiusKm of SEARCH_RADII_KM) {
    const points = network.index.findNearestPoints(position, radiusKm + ACCESS_SLACK_KM);
    let nearestKm = Infinity;
    for (const { offsetKm } of points) if (offsetKm < nearestKm) nearestKm = offsetKm;
    if (nearestKm > radiusKm) continue;
    return points
      .filter(({ offsetKm }) => offsetKm <= nearestKm + ACCESS_SLACK_KM)
      .sort((a, b) => a.offsetKm - b.offsetKm);
  }
  return [];
}

/** Returns whether `access` reaches its point sooner than the road from `junction` does. */
function addLink(links: JunctionLink[], junction: number, endKm: number, access: Access): boolean {
  const alongKm = Math.abs(endKm - access.edgeKm);
  const link = { junction, lengthKm: access.offHighwayKm + alongKm, access, endKm };
  let slot = 0;
  while (slot < links.length && links[slot].junction !== junction) slot++;
  const knownKm = slot < links.length ? links[slot].lengthKm : Infinity;
  if (link.lengthKm < knownKm) links[slot] = link;
  return access.offHighwayKm < knownKm + alongKm;
}

/** The way between two sites that passes no junction. */
export interface LocalWay {
  lengthKm: number;
  /** On one edge. Null for a way that does not use the highway. */
  accesses: [from: Access, to: Access] | null;
}

/** `lengthKm` is infinite when there is none. */
export function findLocalWay(from: Site, to: Site): LocalWay {
  const straightKm = getDistanceKm(from.position, to.position);
  const directKm = straightKm <= ACCESS_SLACK_KM ? OFF_HIGHWAY_FACTOR * straightKm : Infinity;
  let way: LocalWay = { lengthKm: directKm, accesses: null };
  for (const a of from.accesses) {
    for (const b of to.accesses) {
      if (a.edge !== b.edge) continue;
      const lengthKm = a.offHighwayKm + Math.abs(a.edgeKm - b.edgeKm) + b.offHighwayKm;
      if (lengthKm < way.lengthKm) way = { lengthKm, accesses: [a, b] };
    }
  }
  return way;
}
