import { getSelectionLabel, type MapMarker } from '../../../domain/markers/mapMarker';

/** The z-index of everything drawn on the map. */
export const Z_INDEX = { user: 1, waypoint: 2, selected: 3, specialty: 4, regular: 5, dot: 6 };

/** Markers do not overlap, but their touch targets do. The smaller marker receives the press. */
export function getMarkerZIndex(marker: MapMarker): number {
  if (marker.isDot) return Z_INDEX.dot;
  if (getSelectionLabel(marker) !== null) return Z_INDEX.selected;
  return marker.category === 'regular' ? Z_INDEX.regular : Z_INDEX.specialty;
}
