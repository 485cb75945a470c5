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

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Of latitude. */
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export const INDIA_VIEWPORT: Viewport = { lat: 22, lng: 82, zoom: 4 };

const MAX_COARSE_ZOOM = 10;

/** The haversine distance. */
export function getDistanceKm(a: Coordinates, b: Coordinates): number {
  const latSine = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The smallest bounds that contain `points`, which must not be empty. */
export function getBounds(points: Coordinates[]): Bounds {
  return mergeBounds(
    points.map(({ lat, lng }) => ({ south: lat, west: lng, north: lat, east: lng })),
  );
}

/** The smallest bounds that are centred on `center` and contain `target`. */
export function getCenteredBounds(center: Coordinates, target: Coordinates): Bounds {
  const mirroredTarget = { lat: 2 * center.lat - target.lat, lng: 2 * center.lng - target.lng };
  return getBounds([target, mirroredTarget]);
}

/** The smallest bounds that contain all of `boundsList`, which must not be empty. */
export function mergeBounds(boundsList: Bounds[]): Bounds {
  const merged = { ...boundsList[0] };
  for (const bounds of boundsList) extendBounds(merged, bounds);
  return merged;
}

/** Grows `target` in place until it contains `bounds`. */
export function extendBounds(target: Bounds, bounds: Bounds): void {
  if (bounds.south < target.south) target.south = bounds.south;
  if (bounds.west < target.west) target.west = bounds.west;
  if (bounds.north > target.north) target.north = bounds.north;
  if (bounds.east > target.east) target.east = bounds.east;
}

export function getCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** No point of `bounds` is further than this from its centre. */
export function getRadiusKm({ south, west, north, east }: Bounds): number {
  return (Math.hypot(north - south, east - west) / 2) * KM_PER_DEGREE;
}

export function containsPoint(bounds: Bounds, lat: number, lng: number): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function intersectsBounds(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;
}

/** Rounds `viewport` to 0.1° (about 11 km), so that a stored copy does not reveal a position. */
export function coarsenViewport({ lat, lng, zoom }: Viewport): Viewport {
  return {
    lat: Math.round(lat * 10) / 10,
    lng: Math.round(lng * 10) / 10,
    zoom: Math.min(zoom, MAX_COARSE_ZOOM),
  };
}
