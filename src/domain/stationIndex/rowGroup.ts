import type { FilterableProduct } from '../filter';
import { mergeBounds, type Bounds, type Coordinates } from '../geo';
import { createRowFilter, GROUP_SIZE, listRows, type RowFilter } from './columns';
import type { StationBlock } from './stationBlock';

/** One station of the index. */
export interface RowReference {
  block: StationBlock;
  row: number;
}

/**
 * A few rows of one block, with a summary. Every query runs over a flat list of groups, and skips
 * or counts a whole group from its summary wherever it can.
 */
export interface RowGroup {
  block: StationBlock;
  /** Not empty, and all from one run of `GROUP_SIZE` rows. */
  rows: number[];
  bounds: Bounds;
  centroid: Coordinates;
}

/** A block, and row groups that hold each of its rows once. */
export interface GroupedBlock {
  block: StationBlock;
  groups: RowGroup[];
}

export function groupRows(block: StationBlock): GroupedBlock {
  const groups: RowGroup[] = [];
  for (let start = 0; start < block.count; start += GROUP_SIZE) {
    const end = Math.min(start + GROUP_SIZE, block.count);
    groups.push(createRowGroup(block, listRows(start, end)));
  }
  return { block, groups };
}

export function createRowGroup(block: StationBlock, rows: number[]): RowGroup {
  const { lats, lngs } = block;
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  let latSum = 0;
  let lngSum = 0;
  for (let index = 0, rowCount = rows.length; index < rowCount; index++) {
    const row = rows[index];
    const lat = lats[row];
    const lng = lngs[row];
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    latSum += lat;
    lngSum += lng;
  }
  const centroid = { lat: latSum / rows.length, lng: lngSum / rows.length };
  return { block, rows, bounds: { south, west, north, east }, centroid };
}

/**
 * Keeps the rows that pass their block's filter. `createFilter` runs once for each run of groups
 * from one block. It returns null to drop all the block's rows and 'all' to keep them.
 */
export function filterGroups(
  groups: RowGroup[],
  createFilter: (block: StationBlock) => RowFilter | 'all' | null,
): RowGroup[] {
  const keptGroups: RowGroup[] = [];
  let block: StationBlock | undefined;
  let filter: RowFilter | 'all' | null = null;
  for (const group of groups) {
    if (group.block !== block) {
      block = group.block;
      filter = createFilter(block);
    }
    if (filter === null) continue;
    const rows = filter === 'all' ? group.rows : filter(group.rows);
    if (rows.length === group.rows.length) keptGroups.push(group);
    else if (rows.length > 0) keptGroups.push(createRowGroup(block, rows));
  }
  return keptGroups;
}

/** Keeps the rows whose products pass `predicate`, which runs once for each distinct product set. */
export function filterByProducts(
  groups: RowGroup[],
  predicate: (productSet: { products: FilterableProduct[] }) => boolean,
): RowGroup[] {
  return filterGroups(groups, ({ productSets: { values, indexes } }) => {
    const matches = values.map(predicate);
    if (!matches.includes(true)) return null;
    return matches.includes(false) ? createRowFilter((row) => matches[indexes[row]]) : 'all';
  });
}

export function countRows(groups: RowGroup[]): number {
  return groups.reduce((rowCount, { rows }) => rowCount + rows.length, 0);
}

/** `groups` must not be empty. */
export function getGroupBounds(groups: RowGroup[]): Bounds {
  return mergeBounds(groups.map(({ bounds }) => bounds));
}

/** `groups` must not be empty. */
export function getCentroid(groups: RowGroup[]): Coordinates {
  let rowCount = 0;
  let latSum = 0;
  let lngSum = 0;
  for (const { rows, centroid } of groups) {
    rowCount += rows.length;
    latSum += centroid.lat * rows.length;
    lngSum += centroid.lng * rows.length;
  }
  return { lat: latSum / rowCount, lng: lngSum / rowCount };
}
