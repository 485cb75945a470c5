import { getCenter, getRadiusKm, type Coordinates } from '../geo';
import { compareIds } from './ranking';
import { filterGroups, type RowGroup, type RowReference } from './rowGroup';
import type { TripLeg } from '../trip/tripLeg';

/** One pass of the route by a station. */
export interface CorridorRow extends RowReference {
  position: Coordinates;
  legIndex: number;
  routeKm: number;
  offsetKm: number;
}

/** The rows of `groups` within `radiusKm` of `legs`, and each pass by them, in travel order. */
export function findCorridor(
  groups: RowGroup[],
  legs: TripLeg[],
  radiusKm: number,
): { groups: RowGroup[]; corridorRows: CorridorRow[] } {
  const nearbyGroups = groups.filter(({ bounds }) => {
    const center = getCenter(bounds);
    const maxOffsetKm = radiusKm + getRadiusKm(bounds);
    return legs.some((leg) => leg.projectPosition(center).offsetKm <= maxOffsetKm);
  });

  const corridorRows: CorridorRow[] = [];
  const corridorGroups = filterGroups(nearbyGroups, (block) => (row) => {
    const rowCorridorRows = findCorridorRows({ block, row }, legs, radiusKm);
    for (const corridorRow of rowCorridorRows) corridorRows.push(corridorRow);
    return rowCorridorRows.length > 0;
  });
  corridorRows.sort((a, b) => a.routeKm - b.routeKm || a.offsetKm - b.offsetKm || compareIds(a, b));
  return { groups: corridorGroups, corridorRows };
}

/**
 * A station near a stop is within `radiusKm` of the legs on both sides: that is one pass, on the nearer
 * leg. A station that the route passes again later, as on a return trip, appears again.
 */
function findCorridorRows(
  { block, row }: RowReference,
  legs: TripLeg[],
  radiusKm: number,
): CorridorRow[] {
  const position = { lat: block.lats[row], lng: block.lngs[row] };
  const corridorRows: CorridorRow[] = [];
  let legStartKm = 0;
  for (let legIndex = 0; legIndex < legs.length; legIndex++) {
    const { alongKm, offsetKm } = legs[legIndex].projectPosition(position);
    const routeKm = legStartKm + alongKm;
    legStartKm += legs[legIndex].lengthKm;
    if (offsetKm > radiusKm) continue;

    const corridorRow = { block, row, position, legIndex, routeKm, offsetKm };
    const previous = corridorRows.at(-1);
    if (!previous || routeKm - previous.routeKm > 2 * radiusKm) corridorRows.push(corridorRow);
    else if (offsetKm < previous.offsetKm) corridorRows[corridorRows.length - 1] = corridorRow;
  }
  return corridorRows;
}
