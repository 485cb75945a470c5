import type { Bounds, Coordinates } from '../geo';
import { getFuelCategory } from '../grade';
import type { FuelCategory, Station } from '../station';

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

/** Equal for all points that round to the same 0.00001°, the precision of the E20 payload. */
export function getStationMarkerKey(lat: number, lng: number): string {
  return `station:${Math.round(lat * 1e5)}:${Math.round(lng * 1e5)}`;
}

/** Its key equals that of the marker that the station index returns for the same coordinates. */
export function createStationMarker(station: Station): StationMarker {
  const { id, name, lat, lng, products } = station;
  return {
    kind: 'station',
    key: getStationMarkerKey(lat, lng),
    coordinates: { lat, lng },
    category: getFuelCategory(products[0].grade),
    stationIds: [id],
    name,
  };
}
