import type { Bounds, Coordinates } from '../../geo';
import { MAX_CLUSTER_DIAMETER } from '../../markers/markerSize';
import type { RowGroup } from '../rowGroup';
import type { FuelCategory } from '../../station';

/** Clusters whose centres are this many points apart need no further layout. */
export const SPACING_POINTS = MAX_CLUSTER_DIAMETER + 3;

/** A selection's rows by the category of their matching product. */
export type GroupsByCategory = Record<FuelCategory, RowGroup[]>;

export interface Cluster {
  key: string;
  coordinates: Coordinates;
  bounds: Bounds;
  groups: GroupsByCategory;
}
