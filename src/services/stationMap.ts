import type { ComponentType, ReactElement, Ref } from 'react';

import type { Bounds, Coordinates, Viewport, VisibleRegion } from '../domain/geo';
import type { MapMarker } from '../domain/markers/mapMarker';
import type { MapRoute } from './mapRoute';

/** Camera commands. A command issued before the map is ready runs once it is. */
export interface StationMapHandle {
  /** Shows all of `bounds` inside the padding, at no more than `maxZoom`. */
  fitBounds(bounds: Bounds, maxZoom: number): void;
}

export interface StationMapProps {
  ref?: Ref<StationMapHandle>;
  initialViewport: Viewport;
  /** False while another screen covers the map's screen. */
  isScreenFocused: boolean;
  markers: MapMarker[];
  userPosition: Coordinates | null;
  /** Each is drawn as a dot. */
  waypoints: Coordinates[];
  route?: MapRoute;
  /** Heights, in points, that floating controls cover. */
  padding: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  renderMarker(marker: MapMarker): ReactElement;
  getMarkerLabel(marker: MapMarker): string;
  onMarkerPress(marker: MapMarker): void;
  onBackgroundPress(): void;
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onRegionChange(region: VisibleRegion): void;
}

export type StationMap = ComponentType<StationMapProps>;
