import { findMatchingProduct, type FilterState } from '../filter';
import { createRowFilter } from './columns';
import { createMainFeedBlock } from './mainFeedBlock';
import {
  filterByProducts,
  filterGroups,
  groupRows,
  type GroupedBlock,
  type RowGroup,
} from './rowGroup';
import { narrowGrades } from '../search/queryTerms';
import { parseQuery } from '../search/searchQuery';
import { searchGroups } from './textQuery/groupSearch';
import { type E20Changes, type IsoDate, NO_E20_CHANGES, type Station } from '../station';
import { getOutletId } from './stationBlock';
import {
  createStationSelection,
  type StationMatch,
  type StationSelection,
} from './stationSelection';

export { createE20Block } from './e20Block';
export type { GroupedBlock, StationMatch, StationSelection };

export const NEAR_ME_RADIUS_KM = 200;

export interface StationIndex {
  getStation(id: string): Station | undefined;
  select(filter: FilterState, today: IsoDate): StationSelection;
}

/**
 * `stations` and `e20Changes` override `e20Blocks`. Without `e20Blocks`, a changed E20 station can
 * be looked up but is not selected, so that a few E20-only stations are not mistaken for all.
 */
export function createStationIndex(
  stations: Station[],
  e20Blocks: GroupedBlock[],
  e20Changes: E20Changes = NO_E20_CHANGES,
): StationIndex {
  const mainBlocks = groupStations(stations);
  const changedBlocks = groupStations(e20Changes.stations);
  const groups = listGroups(mainBlocks);
  if (e20Blocks.length > 0) {
    const overriddenIds = [...stations, ...e20Changes.stations].map(({ id }) => id);
    groups.push(
      ...listGroups(changedBlocks),
      ...excludeStations(listGroups(e20Blocks), [...overriddenIds, ...e20Changes.removedIds]),
    );
  }

  return {
    getStation(id) {
      if (e20Changes.removedIds.includes(id)) return undefined;
      for (const { block } of [...mainBlocks, ...changedBlocks, ...e20Blocks]) {
        const row = block.outletIds
          .findRows(getOutletId(id))
          .find((candidate) => block.getId(candidate) === id);
        if (row !== undefined) return block.getStation(row);
      }
      return undefined;
    },
    select({ grades, hideLow, query: text }, today) {
      const query = parseQuery(text);
      const filter = { grades: narrowGrades(grades, query.grade), hideLow };
      const matchingGroups = filterByProducts(
        groups,
        (productSet) => findMatchingProduct(productSet, filter, today) !== undefined,
      );
      return createStationSelection(searchGroups(matchingGroups, query), filter, today);
    },
  };
}

function groupStations(stations: Station[]): GroupedBlock[] {
  return stations.length > 0 ? [groupRows(createMainFeedBlock(stations))] : [];
}

function listGroups(blocks: GroupedBlock[]): RowGroup[] {
  return blocks.flatMap(({ groups }) => groups);
}

/** Compares outlet IDs first, which saves building a full ID for every row. */
function excludeStations(groups: RowGroup[], stationIds: string[]): RowGroup[] {
  const ids = new Set(stationIds);
  const outletIds = new Set(stationIds.map(getOutletId));
  return filterGroups(groups, (block) => {
    const values = block.outletIds.getValues();
    const excludedRows = new Set<number>();
    for (let row = 0, rowCount = values.length; row < rowCount; row++) {
      if (outletIds.has(values[row]) && ids.has(block.getId(row))) excludedRows.add(row);
    }
    return excludedRows.size === 0 ? 'all' : createRowFilter((row) => !excludedRows.has(row));
  });
}
