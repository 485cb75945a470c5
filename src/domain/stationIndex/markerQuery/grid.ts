import { RADIANS_PER_DEGREE, type Bounds, type Coordinates } from '../../geo';
import { TILE_SIZE } from '../../mercator';
import { appendValue } from '../../multimap';
import { createRowGroup, type RowGroup } from '../rowGroup';

const MAX_OVERHANG_CELLS = 0.5;

/**
 * Cells of equal size in degrees, fixed to the globe, so that panning never changes a cell's rows.
 * On screen a cell is `cellSizePoints` wide and at least as high.
 */
export class Grid {
  private readonly degreesPerPoint: number;
  private readonly cellSize: number;
  private readonly columnCount: number;

  constructor(zoom: number, cellSizePoints: number) {
    this.degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
    this.cellSize = cellSizePoints * this.degreesPerPoint;
    this.columnCount = Math.floor(360 / this.cellSize) + 1;
  }

  private getCellId(lat: number, lng: number): number {
    const { cellSize } = this;
    return (
      Math.floor((lat + 90) / cellSize) * this.columnCount + Math.floor((lng + 180) / cellSize)
    );
  }

  getCellBounds(cellId: number): Bounds {
    const south = Math.floor(cellId / this.columnCount) * this.cellSize - 90;
    const west = (cellId % this.columnCount) * this.cellSize - 180;
    return { south, west, north: south + this.cellSize, east: west + this.cellSize };
  }

  getNeighborIds(cellId: number): number[] {
    const below = cellId - this.columnCount;
    const above = cellId + this.columnCount;
    return [below - 1, below, below + 1, cellId - 1, cellId + 1, above - 1, above, above + 1];
  }

  /** Lists each of `positions` under the four cells that lie within half a cell of it. */
  indexByNearbyCells(positions: Coordinates[]): Map<number, Coordinates[]> {
    const positionsByCell = new Map<number, Coordinates[]>();
    for (const position of positions) {
      const below = this.getCellId(
        position.lat - this.cellSize / 2,
        position.lng - this.cellSize / 2,
      );
      const above = below + this.columnCount;
      for (const cellId of [below, below + 1, above, above + 1])
        appendValue(positionsByCell, cellId, position);
    }
    return positionsByCell;
  }

  /** The area of all the cells that can have a row inside `bounds`. */
  getCoveringBounds(bounds: Bounds): Bounds {
    const { south, west, north, east } = this.expandBounds(bounds, MAX_OVERHANG_CELLS);
    const { cellSize } = this;
    const roundDown = (degrees: number, origin: number): number =>
      Math.floor((degrees - origin) / cellSize) * cellSize + origin;
    return {
      south: roundDown(south, -90),
      west: roundDown(west, -180),
      north: roundDown(north, -90) + cellSize,
      east: roundDown(east, -180) + cellSize,
    };
  }

  expandBounds({ south, west, north, east }: Bounds, cellCount: number): Bounds {
    const margin = cellCount * this.cellSize;
    return {
      south: south - margin,
      west: west - margin,
      north: north + margin,
      east: east + margin,
    };
  }

  /** The distance on a Web Mercator screen between two nearby positions. */
  getDistancePoints(a: Coordinates, b: Coordinates): number {
    const latScale = Math.cos(((a.lat + b.lat) / 2) * RADIANS_PER_DEGREE);
    return Math.hypot(a.lng - b.lng, (a.lat - b.lat) / latScale) / this.degreesPerPoint;
  }

  /** No edge of `cell` is nearer than this on screen to a position inside it. */
  getEdgeDistancePoints({ lat, lng }: Coordinates, cell: Bounds): number {
    const degrees = Math.min(lat - cell.south, cell.north - lat, lng - cell.west, cell.east - lng);
    return degrees / this.degreesPerPoint;
  }

  /**
   * The rows of `groups` by cell ID. A small group goes whole to the cell of its centroid, without
   * a read of its rows, so a cell's rows can lie up to `MAX_OVERHANG_CELLS` outside it.
   */
  partitionGroups(groups: RowGroup[]): Map<number, RowGroup[]> {
    const maxSize = MAX_OVERHANG_CELLS * this.cellSize;
    const groupsByCell = new Map<number, RowGroup[]>();
    for (const group of groups) {
      const { bounds, centroid } = group;
      if (bounds.north - bounds.south > maxSize || bounds.east - bounds.west > maxSize) {
        this.splitGroup(group, groupsByCell);
      } else {
        appendValue(groupsByCell, this.getCellId(centroid.lat, centroid.lng), group);
      }
    }
    return groupsByCell;
  }

  /** Adds one group for each run of rows in a cell. Adjacent rows usually share their cell. */
  private splitGroup({ block, rows }: RowGroup, groupsByCell: Map<number, RowGroup[]>): void {
    const { lats, lngs } = block;
    for (let start = 0, end = 1; start < rows.length; start = end++) {
      const cellId = this.getCellId(lats[rows[start]], lngs[rows[start]]);
      const { south, west, north, east } = this.getCellBounds(cellId);
      for (; end < rows.length; end++) {
        const lat = lats[rows[end]];
        const lng = lngs[rows[end]];
        if (lat <= south || lat >= north || lng <= west || lng >= east) break;
      }
      appendValue(groupsByCell, cellId, createRowGroup(block, rows.slice(start, end)));
    }
  }
}
