import type { Bounds, Coordinates } from '../geo';
import type { PolylineIndex, Polylines } from './roads/polylineIndex';
import { interpolatePoint, type RoutePoint } from './roads/route';

/** What `GET /roads` holds. An edge is a line, whose `kms` start from 0. */
export interface RoadColumns extends Polylines {
  fromJunctions: number[];
  toJunctions: number[];
  names: string[];
  /** For the segment that ends at each vertex. */
  nameIndexes: number[];
}

/** An edge as seen from one of its junctions. */
export interface Arc {
  edge: number;
  /** The other junction. */
  target: number;
  lengthKm: number;
  /** The first junction's position along the edge: 0 or `lengthKm`. */
  startKm: number;
}

/** The highways, as a graph of junctions and two-way edges. */
export class RoadNetwork {
  /** By junction. */
  readonly arcs: Arc[][] = [];

  constructor(
    readonly columns: RoadColumns,
    readonly index: PolylineIndex,
  ) {
    columns.fromJunctions.forEach((from, edge) => {
      const to = columns.toJunctions[edge];
      const lengthKm = this.getLengthKm(edge);
      while (this.arcs.length <= Math.max(from, to)) this.arcs.push([]);
      this.arcs[from].push({ edge, target: to, lengthKm, startKm: 0 });
      this.arcs[to].push({ edge, target: from, lengthKm, startKm: lengthKm });
    });
  }

  getLengthKm(edge: number): number {
    return this.columns.kms[this.columns.lineStarts[edge + 1] - 1];
  }

  /** Of the segment that ends at `vertex`. */
  getRoadName(vertex: number): string | null {
    return this.columns.names[this.columns.nameIndexes[vertex]] || null;
  }

  /** The roads that may cross `bounds`, each in full. */
  listLines(bounds: Bounds): Coordinates[][] {
    return this.index
      .findLines(bounds)
      .map((edge) => this.traceEdge(edge, 0, this.getLengthKm(edge)));
  }

  /** The part of `edge` between two distances along it, in either direction, measured from `fromKm`. */
  traceEdge(edge: number, fromKm: number, toKm: number): RoutePoint[] {
    const { lats, lngs, kms, lineStarts } = this.columns;
    const isForward = fromKm <= toKm;
    const step = isForward ? 1 : -1;
    const last = isForward ? lineStarts[edge + 1] - 1 : lineStarts[edge];
    const getPoint = (vertex: number): RoutePoint => ({
      lat: lats[vertex],
      lng: lngs[vertex],
      km: (kms[vertex] - fromKm) * step,
      roadName: this.getRoadName(isForward ? vertex : vertex + 1),
      isOffHighway: false,
    });

    let vertex = isForward ? lineStarts[edge] + 1 : lineStarts[edge + 1] - 2;
    while (vertex !== last && (kms[vertex] - fromKm) * step <= 0) vertex += step;
    const points = [interpolatePoint(getPoint(vertex - step), getPoint(vertex), 0)];
    for (; vertex !== last && (toKm - kms[vertex]) * step > 0; vertex += step) {
      points.push(getPoint(vertex));
    }
    points.push(
      interpolatePoint(getPoint(vertex - step), getPoint(vertex), (toKm - fromKm) * step),
    );
    return points;
  }
}
