import { intersectsBounds, type Bounds, type Coordinates } from '../../geo';
import { countRows, getCentroid, getGroupBounds, type RowGroup } from '../rowGroup';
import { SPACING_POINTS, type Cluster } from './cluster';
import { Grid } from './grid';

const CELL_SIZE_POINTS = 100;
const MAX_CANDIDATE_COUNT = 12;

/**
 * One cluster of E20 stations for each grid cell that has some in `bounds`. There are too many to
 * cluster the whole country, so each cluster depends only on its own cell and the obstacles near it.
 * `findObstacles` returns the positions of the other markers within the given bounds.
 */
export function clusterRegularStations(
  regular: RowGroup[],
  bounds: Bounds,
  zoom: number,
  findObstacles: (bounds: Bounds) => Coordinates[],
): Cluster[] {
  const grid = new Grid(zoom, CELL_SIZE_POINTS);
  const cellBounds = grid.getCoveringBounds(bounds);
  const nearbyGroups = regular.filter((group) => intersectsBounds(group.bounds, cellBounds));
  if (nearbyGroups.length === 0) return [];
  const obstacles = findObstacles(grid.expandBounds(cellBounds, 0.5));
  const obstaclesByCell = grid.indexByNearbyCells(obstacles);

  const clusters: Cluster[] = [];
  grid.partitionGroups(nearbyGroups).forEach((groups, cellId) => {
    const clusterBounds = getGroupBounds(groups);
    if (!intersectsBounds(clusterBounds, bounds)) return;
    clusters.push({
      key: `regular:${zoom}:${cellId}`,
      coordinates: choosePosition(grid, cellId, groups, obstaclesByCell.get(cellId) ?? []),
      bounds: clusterBounds,
      groups: { ethanolFree: [], flex: [], regular: groups },
    });
  });
  return clusters;
}

/**
 * The cell's centroid when a marker there touches neither an obstacle nor the cell's edge.
 * Otherwise the candidate with the most clearance.
 */
function choosePosition(
  grid: Grid,
  cellId: number,
  groups: RowGroup[],
  obstacles: Coordinates[],
): Coordinates {
  const cell = grid.getCellBounds(cellId);

  /** Exact only above `minClearance`. */
  function getClearance(position: Coordinates, minClearance: number): number {
    let clearance = Math.min(SPACING_POINTS, 2 * grid.getEdgeDistancePoints(position, cell));
    for (const obstacle of obstacles) {
      if (clearance <= minClearance) break;
      clearance = Math.min(clearance, grid.getDistancePoints(position, obstacle));
    }
    return clearance;
  }

  let best = getCentroid(groups);
  let bestClearance = getClearance(best, -Infinity);
  if (bestClearance === SPACING_POINTS) return best;
  for (const candidate of listCandidates(groups)) {
    const clearance = getClearance(candidate, bestClearance);
    if (clearance === SPACING_POINTS) return candidate;
    if (clearance > bestClearance) {
      best = candidate;
      bestClearance = clearance;
    }
  }
  return best;
}

/** Centroids of a sample of the fuller `groups`: positions among many stations, not outliers. */
function listCandidates(groups: RowGroup[]): Coordinates[] {
  const meanRowCount = countRows(groups) / groups.length;
  const fullerGroups = groups.filter(({ rows }) => rows.length >= meanRowCount / 2);
  const step = Math.ceil(fullerGroups.length / MAX_CANDIDATE_COUNT);
  return fullerGroups.filter((_, index) => index % step === 0).map(({ centroid }) => centroid);
}
