import { containsPoint, type Coordinates, type VisibleRegion } from '../geo';
import { TILE_SIZE } from '../mercator';
import type { RoutePump } from './tripPlan';

/** In points on the screen. */
const DOT_SPACING = 24;
const MAX_DOT_COUNT = 100;

/**
 * Moves ascending `positions`, from 0 to 1, until neighbours are `minGap` apart. `minGap` must
 * leave room for all of them.
 */
export function spreadPositions(positions: number[], minGap: number): number[] {
  const spread = [...positions];
  for (let index = 1; index < spread.length; index++) {
    spread[index] = Math.max(spread[index], spread[index - 1] + minGap);
  }
  for (let index = spread.length - 1; index >= 0; index--) {
    spread[index] = Math.min(spread[index], (spread[index + 1] ?? 1 + minGap) - minGap);
  }
  return spread;
}

/**
 * The pumps of `region` that get a dot on the map: one for each grid cell, stable across pans, and
 * none that would touch the symbol at one of `occupiedPoints`.
 */
export function thinPumps(
  pumps: RoutePump[],
  occupiedPoints: Coordinates[],
  { viewport, bounds }: VisibleRegion,
): RoutePump[] {
  const cellDegrees = (DOT_SPACING * 360) / (TILE_SIZE * 2 ** Math.floor(viewport.zoom));
  const pumpsByCell = new Map<string, RoutePump>();
  for (const pump of pumps) {
    const { lat, lng } = pump.station;
    const cell = `${Math.floor(lat / cellDegrees)}:${Math.floor(lng / cellDegrees)}`;
    const isTouching = (point: Coordinates): boolean =>
      Math.hypot(point.lat - lat, point.lng - lng) < cellDegrees / 2;
    if (!pumpsByCell.has(cell) && !occupiedPoints.some(isTouching)) pumpsByCell.set(cell, pump);
  }
  return [...pumpsByCell.values()]
    .filter(({ station }) => containsPoint(bounds, station.lat, station.lng))
    .slice(0, MAX_DOT_COUNT);
}
