import { containsPoint, intersectsBounds, type Bounds, type Coordinates } from '../geo';
import type { RowGroup, RowReference } from './rowGroup';

/** A station's position, which costs far less to read than the station. */
export interface StationLocation extends Coordinates, RowReference {}

export function listLocations(groups: RowGroup[], bounds: Bounds): StationLocation[] {
  const locations: StationLocation[] = [];
  for (const { block, rows } of groups.filter((group) => intersectsBounds(group.bounds, bounds))) {
    for (const row of rows) {
      const lat = block.lats[row];
      const lng = block.lngs[row];
      if (containsPoint(bounds, lat, lng)) locations.push({ block, row, lat, lng });
    }
  }
  return locations;
}
