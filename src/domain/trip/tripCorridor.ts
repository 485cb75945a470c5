import { getCenter, getRadiusKm, type Coordinates } from '../geo';
import { compareIds } from '../stationIndex/ranking';
import { filterGroups, type RowGroup, type RowReference } from '../stationIndex/rowGroup';
import type { TripLeg } from './tripLeg';

/** One pass of the route by a station. */
export interface Visit extends RowReference {
  position: Coordinates;
  legIndex: number;
  routeKm: number;
  offsetKm: number;
}

/** The rows of `groups` within `radiusKm` of `legs`, and the visits to them in travel order. */
export function findCorridor(
  groups: RowGroup[],
  legs: TripLeg[],
  radiusKm: number,
): { groups: RowGroup[]; visits: Visit[] } {
  const nearbyGroups = groups.filter(({ bounds }) => {
    const center = getCenter(bounds);
    const maxOffsetKm = radiusKm + getRadiusKm(bounds);
    return legs.some((leg) => leg.projectPosition(center).offsetKm <= maxOffsetKm);
  });

  const visits: Visit[] = [];
  const corridorGroups = filterGroups(nearbyGroups, (block) => (row) => {
    const rowVisits = findVisits({ block, row }, legs, radiusKm);
    for (const visit of rowVisits) visits.push(visit);
    return rowVisits.length > 0;
  });
  visits.sort((a, b) => a.routeKm - b.routeKm || a.offsetKm - b.offsetKm || compareIds(a, b));
  return { groups: corridorGroups, visits };
}

/**
 * A station near a stop is within `radiusKm` of the legs on both sides: that is one visit, on the nearer
 * leg. A station that the route passes again later, as on a return trip, is visited again.
 */
function findVisits({ block, row }: RowReference, legs: TripLeg[], radiusKm: number): Visit[] {
  const position = { lat: block.lats[row], lng: block.lngs[row] };
  const visits: Visit[] = [];
  let legStartKm = 0;
  for (let legIndex = 0; legIndex < legs.length; legIndex++) {
    const { alongKm, offsetKm } = legs[legIndex].projectPosition(position);
    const routeKm = legStartKm + alongKm;
    legStartKm += legs[legIndex].lengthKm;
    if (offsetKm > radiusKm) continue;

    const visit = { block, row, position, legIndex, routeKm, offsetKm };
    const previous = visits.at(-1);
    if (!previous || routeKm - previous.routeKm > 2 * radiusKm) visits.push(visit);
    else if (offsetKm < previous.offsetKm) visits[visits.length - 1] = visit;
  }
  return visits;
}
