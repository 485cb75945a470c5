export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A camera position. `zoom` is the Web Mercator zoom level for 256-point tiles. */
export interface Viewport extends Coordinates {
  zoom: number;
}

export interface VisibleRegion {
  viewport: Viewport;
  bounds: Bounds;
}
