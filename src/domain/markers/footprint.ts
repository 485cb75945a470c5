import type { Point } from '../mercator';
import type { MapMarker } from './mapMarker';
import { getMarkerSize, MAX_CLUSTER_DIAMETER } from './markerSize';

/** The empty space around a marker. A dot has more, so that a finger can tell two dots apart. */
const FULL_MARGIN = 1;
const DOT_MARGIN = 3;
/** No two footprints that overlap are further apart vertically. */
const BAND_HEIGHT = MAX_CLUSTER_DIAMETER + 2 * FULL_MARGIN;

/** The screen area that `marker` occupies: all points within `radius` of a horizontal segment. */
export interface Footprint extends Point {
  marker: MapMarker;
  radius: number;
  halfLength: number;
}

export function createFootprint(marker: MapMarker, { x, y }: Point): Footprint {
  const { width, height } = getMarkerSize(marker);
  const radius = height / 2 + (marker.isDot ? DOT_MARGIN : FULL_MARGIN);
  return { marker, x, y, radius, halfLength: (width - height) / 2 };
}

/** Footprints in horizontal bands, so that a search for overlaps reads only three bands. */
export class FootprintIndex {
  private readonly footprintsByBand = new Map<number, Footprint[]>();

  addFootprint(footprint: Footprint): void {
    const band = Math.floor(footprint.y / BAND_HEIGHT);
    const footprints = this.footprintsByBand.get(band);
    if (footprints) footprints.push(footprint);
    else this.footprintsByBand.set(band, [footprint]);
  }

  /** Another marker whose footprint overlaps `footprint`. */
  findOverlap(footprint: Footprint): MapMarker | undefined {
    const band = Math.floor(footprint.y / BAND_HEIGHT);
    for (let offset = -1; offset <= 1; offset++) {
      const overlap = this.footprintsByBand
        .get(band + offset)
        ?.find((other) => isOverlapping(footprint, other));
      if (overlap) return overlap.marker;
    }
    return undefined;
  }
}

function isOverlapping(a: Footprint, b: Footprint): boolean {
  const minDistance = a.radius + b.radius;
  const gapX = (a.x < b.x ? b.x - a.x : a.x - b.x) - a.halfLength - b.halfLength;
  if (gapX >= minDistance || a.marker.key === b.marker.key) return false;
  return Math.hypot(Math.max(0, gapX), a.y - b.y) < minDistance;
}
