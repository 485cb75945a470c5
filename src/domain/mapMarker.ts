import type { Bounds, Coordinates } from './geo';
import type { FuelCategory } from './station';

interface BaseMarker {
  /** Stable across pans at one zoom level. */
  key: string;
  coordinates: Coordinates;
  category: FuelCategory;
}

/** One station, or several at the same coordinates, best grade first. */
export interface StationMarker extends BaseMarker {
  kind: 'station';
  stationIds: string[];
  name: string;
}

export interface ClusterMarker extends BaseMarker {
  kind: 'cluster';
  stationCount: number;
  bounds: Bounds;
}

export type MapMarker = StationMarker | ClusterMarker;
