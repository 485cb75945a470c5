import { containsPoint, intersectsBounds, type Bounds } from '../../geo';
import { FUEL_CATEGORIES } from '../../grade';
import {
  createStationMarker,
  getStationMarkerKey,
  type StationMarker,
} from '../../markers/mapMarker';
import type { RowGroup, RowReference } from '../rowGroup';
import type { GroupsByCategory } from './cluster';

/** The rows of `groups` inside `bounds`. */
export function* iterateRows(groups: RowGroup[], bounds: Bounds): Generator<RowReference> {
  for (const { block, rows, bounds: groupBounds } of groups) {
    if (!intersectsBounds(groupBounds, bounds)) continue;
    const { lats, lngs } = block;
    for (const row of rows) {
      if (containsPoint(bounds, lats[row], lngs[row])) yield { block, row };
    }
  }
}

/** Whether the rows of `groups` inside `bounds` need at most `limit` station markers. */
export function fitsMarkerLimit(groups: RowGroup[], bounds: Bounds, limit: number): boolean {
  const keys = new Set<string>();
  for (const { block, row } of iterateRows(groups, bounds)) {
    keys.add(getStationMarkerKey(block.lats[row], block.lngs[row]));
    if (keys.size > limit) return false;
  }
  return true;
}

/** One marker for each position inside `bounds`, in the colour of its best station. */
export function createStationMarkers(groups: GroupsByCategory, bounds: Bounds): StationMarker[] {
  const markersByKey = new Map<string, StationMarker>();
  for (const category of FUEL_CATEGORIES) {
    for (const { block, row } of iterateRows(groups[category], bounds)) {
      const marker = createStationMarker(block.getStation(row), category);
      const existingMarker = markersByKey.get(marker.key);
      if (existingMarker) existingMarker.stationIds.push(...marker.stationIds);
      else markersByKey.set(marker.key, marker);
    }
  }
  return [...markersByKey.values()];
}
