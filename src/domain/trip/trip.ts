import { getDistanceKm, type Coordinates } from '../geo';
import type { Product, Station } from '../station';
import {
  findCorridor,
  type CorridorRow,
  type StationSelection,
} from '../stationIndex/stationSelection';
import { TripLeg } from './tripLeg';

export const CORRIDOR_KM = 25;

export interface TripPump {
  /** Unique within a plan, unlike the station's ID. */
  readonly key: string;
  readonly station: Station;
  readonly product: Product;
  /** Along the legs, from the start to the point nearest the pump. */
  routeKm: number;
  offsetKm: number;
  /** In straight lines from the previous pump or the start, through any stops between them. */
  gapKm: number;
  exceedsRange: boolean;
}

export interface TripPlan {
  totalKm: number;
  /** Distinct stations. */
  pumpCount: number;
  /** In travel order. A station that the route passes twice, as on a return trip, appears twice. */
  pumps: TripPump[];
  /** From the last pump, or from the start when there is none, to the destination. */
  finalGapKm: number;
  finalGapExceedsRange: boolean;
  longestGapKm: number;
  longGapCount: number;
  /** Only the corridor's stations. */
  selection: StationSelection;
}

type RoutePoint = Pick<CorridorRow, 'position' | 'legIndex'>;

/** Lists the stations of `selection` within `CORRIDOR_KM` of the legs between `waypoints`. */
export function planTrip(
  selection: StationSelection,
  waypoints: Coordinates[],
  rangeKm: number,
): TripPlan {
  if (waypoints.length < 2) {
    throw new RangeError(`waypoints has ${waypoints.length} points, expected at least 2`);
  }
  const legs = waypoints.slice(1).map((end, index) => new TripLeg(waypoints[index], end));
  const { groups, corridorRows } = findCorridor(selection.groups, legs, CORRIDOR_KM);

  const start = { position: waypoints[0], legIndex: 0 };
  const destination = { position: waypoints[legs.length], legIndex: legs.length - 1 };
  const points: RoutePoint[] = [start, ...corridorRows, destination];
  const gapsKm = points.slice(1).map((point, index) => getGapKm(points[index], point, legs));
  const finalGapKm = gapsKm[corridorRows.length];
  const corridorSelection = selection.narrowTo(groups);

  return {
    totalKm: legs.reduce((totalKm, { lengthKm }) => totalKm + lengthKm, 0),
    pumpCount: corridorSelection.count,
    pumps: corridorRows.map(
      (corridorRow, index) => new LazyPump(selection, corridorRow, gapsKm[index], rangeKm),
    ),
    finalGapKm,
    finalGapExceedsRange: finalGapKm > rangeKm,
    longestGapKm: gapsKm.reduce((longestKm, gapKm) => Math.max(longestKm, gapKm)),
    longGapCount: gapsKm.filter((gapKm) => gapKm > rangeKm).length,
    selection: corridorSelection,
  };
}

function getGapKm(from: RoutePoint, to: RoutePoint, legs: TripLeg[]): number {
  let gapKm = 0;
  let { position } = from;
  for (let legIndex = from.legIndex; legIndex < to.legIndex; legIndex++) {
    gapKm += getDistanceKm(position, legs[legIndex].end);
    position = legs[legIndex].end;
  }
  return gapKm + getDistanceKm(position, to.position);
}

/** With E20 a trip has thousands of pumps, so each station is built only when its row is drawn. */
class LazyPump implements TripPump {
  readonly routeKm: number;
  readonly offsetKm: number;
  readonly exceedsRange: boolean;

  constructor(
    private readonly selection: StationSelection,
    private readonly corridorRow: CorridorRow,
    readonly gapKm: number,
    rangeKm: number,
  ) {
    this.routeKm = corridorRow.routeKm;
    this.offsetKm = corridorRow.offsetKm;
    this.exceedsRange = gapKm > rangeKm;
  }

  get key(): string {
    const { legIndex, block, row } = this.corridorRow;
    return `${legIndex}:${block.getId(row)}`;
  }

  get station(): Station {
    return this.corridorRow.block.getStation(this.corridorRow.row);
  }

  get product(): Product {
    return this.selection.getMatch(this.corridorRow, null).product;
  }
}
