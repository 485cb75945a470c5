import { getCenter, getDistanceKm, getRadiusKm, type Coordinates } from '../geo';
import { GROUP_SIZE } from './columns';
import type { RowGroup, RowReference } from './rowGroup';
import type { StationBlock } from './stationBlock';

interface Ordering<Key> {
  getKey(block: StationBlock, row: number): Key;
  /** No row of `group` has a smaller key. */
  getLowerBound(group: RowGroup): Key;
}

interface RankedRow<Key> extends RowReference {
  key: Key;
}

export function rankByName(groups: RowGroup[], limit: number): RowReference[] {
  return rankRows(groups, limit, {
    getKey: (block, row) => block.getSearchColumns().names.getValue(row),
    getLowerBound: ({ block, rows }) =>
      block.getSearchColumns().minNames[Math.floor(rows[0] / GROUP_SIZE)],
  });
}

export function rankByDistance(
  groups: RowGroup[],
  origin: Coordinates,
  limit: number,
): RowReference[] {
  return rankRows(groups, limit, {
    getKey: ({ lats, lngs }, row) => getDistanceKm(origin, { lat: lats[row], lng: lngs[row] }),
    getLowerBound: ({ bounds }) => getDistanceKm(origin, getCenter(bounds)) - getRadiusKm(bounds),
  });
}

/** The tie-breaker of every ordering, so that a longer page starts with the shorter one. */
function compareIds(a: RowReference, b: RowReference): number {
  return compareKeys(a.block.getId(a.row), b.block.getId(b.row));
}

/**
 * The first `limit` rows of a full sort. Visits groups by ascending lower bound and stops at the
 * first one that cannot hold a row of the result.
 */
function rankRows<Key extends number | string>(
  groups: RowGroup[],
  limit: number,
  { getKey, getLowerBound }: Ordering<Key>,
): RowReference[] {
  if (limit < 1) return [];
  const queue = groups
    .map((group) => ({ group, lowerBound: getLowerBound(group) }))
    .sort((a, b) => compareKeys(a.lowerBound, b.lowerBound));

  let candidates: RankedRow<Key>[] = [];
  let maxKey: Key | undefined;
  for (const { group, lowerBound } of queue) {
    if (maxKey !== undefined && lowerBound > maxKey) break;
    const { block, rows } = group;
    for (const row of rows) {
      const key = getKey(block, row);
      if (maxKey === undefined || key <= maxKey) candidates.push({ block, row, key });
    }
    if (candidates.length >= 2 * limit) {
      candidates = sortAndLimit(candidates, limit);
      maxKey = candidates[limit - 1].key;
    }
  }
  return sortAndLimit(candidates, limit);
}

function sortAndLimit<Key>(rows: RankedRow<Key>[], limit: number): RankedRow<Key>[] {
  return rows.sort((a, b) => compareKeys(a.key, b.key) || compareIds(a, b)).slice(0, limit);
}

function compareKeys<Key>(a: Key, b: Key): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
