import { mergeBounds, type Bounds, type Coordinates } from '../geo';
import type { RowGroup } from '../rowGroup';
import type { FuelCategory } from '../station';

/** The width of a marker. */
export const MARKER_SIZE_POINTS = 40;

/** A selection's rows by the category of their matching product. */
export type GroupsByCategory = Record<FuelCategory, RowGroup[]>;

export interface Cluster {
  key: string;
  coordinates: Coordinates;
  bounds: Bounds;
  groups: GroupsByCategory;
}

export function getGroupBounds(groups: RowGroup[]): Bounds {
  return mergeBounds(groups.map(({ bounds }) => bounds));
}

export function getCentroid(groups: RowGroup[]): Coordinates {
  let rowCount = 0;
  let latSum = 0;
  let lngSum = 0;
  for (const { rows, centroid } of groups) {
    rowCount += rows.length;
    latSum += centroid.lat * rows.length;
    lngSum += centroid.lng * rows.length;
  }
  return { lat: latSum / rowCount, lng: lngSum / rowCount };
}
