import type { Bounds, Coordinates } from '../../geo';
import type { RowGroup } from '../rowGroup';
import type { FuelCategory } from '../../station';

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
