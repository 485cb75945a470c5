import type { Bounds, Coordinates } from '../geo';
import type { FuelCategory, Station } from '../station';

/** From this zoom, stations have their own markers wherever the marker limit allows. */
export const MIN_UNCLUSTERED_ZOOM = 10;

interface BaseMarker {
  /** Stable across pans at one zoom level. */
  key: string;
  coordinates: Coordinates;
  /** That of the product that matched the filter. */
  category: FuelCategory;
  /** True where there is no room for a full marker. */
  isDot: boolean;
}

/** One station, followed by any others that are too close to it for a marker of their own. */
export interface StationMarker extends BaseMarker {
  kind: 'station';
  stationIds: string[];
  name: string;
  /** The name of the selected station's product. Null on every other marker. */
  selectionLabel: string | null;
}

export interface ClusterMarker extends BaseMarker {
  kind: 'cluster';
  stationCount: number;
  bounds: Bounds;
}

export type MapMarker = StationMarker | ClusterMarker;

export function getSelectionLabel(marker: MapMarker): string | null {
  return marker.kind === 'station' ? marker.selectionLabel : null;
}

export function countMarkerStations(marker: MapMarker): number {
  return marker.kind === 'station' ? marker.stationIds.length : marker.stationCount;
}

export function compareMarkerKeys(a: { key: string }, b: { key: string }): number {
  return a.key < b.key ? -1 : 1;
}

/** Equal for all points that round to the same 0.00001°, the precision of the E20 payload. */
export function getStationMarkerKey(lat: number, lng: number): string {
  return `station:${Math.round(lat * 1e5)}:${Math.round(lng * 1e5)}`;
}

export function createStationMarker(station: Station, category: FuelCategory): StationMarker {
  const { id, name, lat, lng } = station;
  return {
    kind: 'station',
    key: getStationMarkerKey(lat, lng),
    coordinates: { lat, lng },
    category,
    isDot: false,
    stationIds: [id],
    name,
    selectionLabel: null,
  };
}
