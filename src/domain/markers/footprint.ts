import type { Point } from '../mercator';
import { appendValue } from '../multimap';
import type { MapMarker } from './mapMarker';
import { DOT_DIAMETER, getMarkerSize, MAX_CLUSTER_DIAMETER } from './markerSize';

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

export function createFootprint(marker: MapMarker, point: Point): Footprint {
  if (marker.isDot) return createDotFootprint(marker, point);
  const { width, height } = getMarkerSize(marker);
  return {
    marker,
    x: point.x,
    y: point.y,
    radius: height / 2 + FULL_MARGIN,
    halfLength: (width - height) / 2,
  };
}

/** The footprint that `marker` would have as a dot. */
export function createDotFootprint(marker: MapMarker, { x, y }: Point): Footprint {
  return { marker, x, y, radius: DOT_DIAMETER / 2 + DOT_MARGIN, halfLength: 0 };
}

/** Footprints in horizontal bands, so that a search for overlaps reads only three bands. */
export class FootprintIndex {
  private readonly footprintsByBand = new Map<number, Footprint[]>();

  addFootprint(footprint: Footprint): void {
    appendValue(this.footprintsByBand, Math.floor(footprint.y / BAND_HEIGHT), footprint);
  }

  /** Another marker whose footprint overlaps `footprint`. */
  findOverlap({ marker, x, y, radius, halfLength }: Footprint): MapMarker | undefined {
    const band = Math.floor(y / BAND_HEIGHT);
    for (let offset = -1; offset <= 1; offset++) {
      const others = this.footprintsByBand.get(band + offset) ?? [];
      // A callback for each pair is slow on Hermes.
      for (let index = 0; index < others.length; index++) {
        const other = others[index];
        const minDistance = radius + other.radius;
        const gapX = (x < other.x ? other.x - x : x - other.x) - halfLength - other.halfLength;
        if (gapX >= minDistance || other.marker.key === marker.key) continue;
        const squaredDistance = (gapX > 0 ? gapX * gapX : 0) + (y - other.y) * (y - other.y);
        if (squaredDistance < minDistance * minDistance) return other.marker;
      }
    }
    return undefined;
  }
}
