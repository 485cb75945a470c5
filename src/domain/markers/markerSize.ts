import type { MapMarker } from './mapMarker';

export const DOT_DIAMETER = 12;
export const MAX_CLUSTER_DIAMETER = 42;

const STATION_DIAMETERS = { ethanolFree: 30, flex: 30, regular: 22 };
const SELECTED_HEIGHT = 36;
/** The selected marker's width without its label, and the width of each character of the label. */
const SELECTED_BASE_WIDTH = 42;
const CHARACTER_WIDTH = 9;
const MAX_SELECTED_WIDTH = 160;

export interface MarkerSize {
  width: number;
  height: number;
}

/** The size as drawn, in points. Only the selected marker is wider than it is high. */
export function getMarkerSize(marker: MapMarker): MarkerSize {
  if (marker.kind === 'station' && marker.selectionLabel !== null) {
    const width = SELECTED_BASE_WIDTH + CHARACTER_WIDTH * marker.selectionLabel.length;
    return { width: Math.min(width, MAX_SELECTED_WIDTH), height: SELECTED_HEIGHT };
  }
  const diameter = getDiameter(marker);
  return { width: diameter, height: diameter };
}

function getDiameter(marker: MapMarker): number {
  if (marker.isDot) return DOT_DIAMETER;
  if (marker.kind === 'station') return STATION_DIAMETERS[marker.category];
  return Math.min(MAX_CLUSTER_DIAMETER, 26 + 2 * Math.round(3 * Math.log10(marker.stationCount)));
}
