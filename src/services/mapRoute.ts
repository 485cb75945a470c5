import type { ReactElement } from 'react';

import type { Coordinates } from '../domain/geo';

export interface RouteLine {
  key: string;
  path: Coordinates[];
  color: string;
  width: number;
  /** Google Maps on iOS draws every line solid, so a dashed line needs its own colour too. */
  isDashed: boolean;
}

export interface RoutePin {
  /** A pin is drawn once, so `key` must change whenever `symbol` or `zIndex` does. */
  key: string;
  coordinates: Coordinates;
  /** A view of a fixed size, centred on `coordinates`. */
  symbol: ReactElement;
  /** Among the route's pins, which all cover the waypoints' dots. From 0. */
  zIndex: number;
  label: string;
  onPress?(): void;
}

/** A road and the points on it. Later lines cover earlier ones. */
export interface MapRoute {
  lines: RouteLine[];
  pins: RoutePin[];
}
