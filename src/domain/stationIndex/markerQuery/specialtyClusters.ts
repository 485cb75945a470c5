import { extendBounds, intersectsBounds, type Bounds } from '../../geo';
import { countRows, getCentroid, getGroupBounds, type RowGroup } from '../rowGroup';
import { SPACING_POINTS, type Cluster } from './cluster';
import { Grid } from './grid';

/** A cell affects only its neighbours, so one this far outside the view all but never affects it. */
const MARGIN_CELL_COUNT = 6;

/**
 * Clusters the specialty stations in and around `bounds`, so that panning changes no cluster.
 * From the fullest grid cell down, a cell joins the nearest cluster that its marker would touch,
 * or else starts one at its centroid.
 */
export function clusterSpecialtyStations(
  ethanolFree: RowGroup[],
  flex: RowGroup[],
  bounds: Bounds,
  zoom: number,
): Cluster[] {
  const grid = new Grid(zoom, SPACING_POINTS);
  const area = grid.expandBounds(bounds, MARGIN_CELL_COUNT);
  const [ethanolFreeByCell, flexByCell] = [ethanolFree, flex].map((groups) =>
    grid.partitionGroups(groups.filter((group) => intersectsBounds(group.bounds, area))),
  );
  const cells = [...new Set([...ethanolFreeByCell.keys(), ...flexByCell.keys()])]
    .filter((cellId) => intersectsBounds(grid.getCellBounds(cellId), area))
    .map((cellId) =>
      createCell(cellId, ethanolFreeByCell.get(cellId) ?? [], flexByCell.get(cellId) ?? [], zoom),
    )
    .sort((a, b) => b.rowCount - a.rowCount || a.cellId - b.cellId);

  const clustersByCell = new Map<number, Cluster>();
  for (const { cellId, cluster } of cells) {
    let nearest: Cluster | undefined;
    let nearestDistance = SPACING_POINTS;
    for (const neighborId of grid.getNeighborIds(cellId)) {
      const neighbor = clustersByCell.get(neighborId);
      if (!neighbor) continue;
      const distance = grid.getDistancePoints(cluster.coordinates, neighbor.coordinates);
      if (distance < nearestDistance) {
        nearest = neighbor;
        nearestDistance = distance;
      }
    }
    if (nearest) mergeCluster(nearest, cluster);
    else clustersByCell.set(cellId, cluster);
  }
  return [...clustersByCell.values()];
}

function createCell(
  cellId: number,
  ethanolFree: RowGroup[],
  flex: RowGroup[],
  zoom: number,
): { cellId: number; rowCount: number; cluster: Cluster } {
  const groups = ethanolFree.concat(flex);
  const cluster = {
    key: `specialty:${zoom}:${cellId}`,
    coordinates: getCentroid(groups),
    bounds: getGroupBounds(groups),
    groups: { ethanolFree, flex, regular: [] },
  };
  return { cellId, rowCount: countRows(groups), cluster };
}

/** `target` keeps its coordinates: moving it could make it touch another cluster. */
function mergeCluster(target: Cluster, source: Cluster): void {
  extendBounds(target.bounds, source.bounds);
  target.groups.ethanolFree.push(...source.groups.ethanolFree);
  target.groups.flex.push(...source.groups.flex);
}
