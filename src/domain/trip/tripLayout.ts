import { containsPoint, type Coordinates, type VisibleRegion } from '../geo';
import { type Point, projectCoordinates, TILE_SIZE, unprojectPoint } from '../mercator';
import type { RoutePump } from './tripPlan';

/** In points on the screen. */
const DOT_SPACING = 24;
const MAX_DOT_COUNT = 100;

/** In points on the screen. The label's text wraps within this size. */
export const GAP_LABEL_SIZE = { width: 140, height: 64 };
export const STOP_PIN_SIZE = 48;
/** Along a stretch, from 0 to 1. Best first. */
const LABEL_PATH_SHARES = [0.5, 0.35, 0.65, 0.2, 0.8];
/**
 * In units of the distance at which a label touches a pin, with x growing away from the pins. Best
 * first: on the road, then beside it.
 */
const LABEL_OFFSETS: Point[] = [
  ...[0, 0.25, 0.5, 0.75, 1, -0.5, -1].map((x) => ({ x, y: 0 })),
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];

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

/**
 * The centre of the label of the stretch along `path`: the best position on or beside the road that
 * is clear of the pins at `occupiedPoints`, and between the screen's sides if possible.
 */
export function positionGapLabel(
  path: Coordinates[],
  occupiedPoints: Coordinates[],
  { viewport: { zoom }, bounds }: VisibleRegion,
): Coordinates {
  const clearanceX = (GAP_LABEL_SIZE.width + STOP_PIN_SIZE) / 2;
  const clearanceY = (GAP_LABEL_SIZE.height + STOP_PIN_SIZE) / 2;
  const pins = occupiedPoints.map((point) => projectCoordinates(point, zoom));
  const anchors = LABEL_PATH_SHARES.map((share) =>
    projectCoordinates(path[Math.floor(path.length * share)], zoom),
  );
  // The stops of a plan that avoids the stretch mark its road, which the label should not cover.
  const direction = pins.reduce((sum, pin) => sum + pin.x - anchors[0].x, 0) > 0 ? -1 : 1;
  const candidates = LABEL_OFFSETS.flatMap((offset) =>
    anchors.map(({ x, y }) => ({
      x: x + direction * offset.x * clearanceX,
      y: y + offset.y * clearanceY,
    })),
  );
  const isClear = ({ x, y }: Point): boolean =>
    pins.every(
      (pin) =>
        Math.round(Math.abs(pin.x - x)) >= clearanceX ||
        Math.round(Math.abs(pin.y - y)) >= clearanceY,
    );
  const getLng = (x: number): number => unprojectPoint({ x, y: 0 }, zoom).lng;
  const isInView = ({ x }: Point): boolean =>
    getLng(x - GAP_LABEL_SIZE.width / 2) >= bounds.west &&
    getLng(x + GAP_LABEL_SIZE.width / 2) <= bounds.east;
  const clearCandidates = candidates.filter(isClear);
  return unprojectPoint(
    clearCandidates.find(isInView) ?? clearCandidates[0] ?? candidates[0],
    zoom,
  );
}
