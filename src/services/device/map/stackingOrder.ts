import type { MapMarker } from '../../../domain/markers/mapMarker';

/** The z-index of everything drawn on the map. Rarer fuels cover commoner ones. */
export const Z_INDEX = { user: 1, waypoint: 2, regular: 3, flex: 4, ethanolFree: 5, selected: 6 };

export function getMarkerZIndex(marker: MapMarker, isSelected: boolean): number {
  return Z_INDEX[isSelected ? 'selected' : marker.category];
}
