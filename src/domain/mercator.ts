import { type Coordinates, RADIANS_PER_DEGREE } from './geo';

/** The width of the world at zoom 0, in points. */
export const TILE_SIZE = 256;

export interface Point {
  x: number;
  y: number;
}

/** The Web Mercator position of `coordinates`, in points from the world's north-west corner. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}
