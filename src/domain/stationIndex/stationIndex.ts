import { findMatchingProduct, type FilterState } from '../filter';
import { createMainFeedBlock } from './mainFeedBlock';
import {
  filterByListing,
  filterGroups,
  groupRows,
  type GroupedBlock,
  type RowGroup,
} from './rowGroup';
import { narrowGrades } from '../search/queryTerms';
import { parseQuery } from '../search/searchQuery';
import { searchGroups } from './textQuery/groupSearch';
import type { IsoDate, Station } from '../station';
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

/** A station that is in both `stations` and `e20Blocks` appears once, from `stations`. */
export function createStationIndex(stations: Station[], e20Blocks: GroupedBlock[]): StationIndex {
  const mainBlocks = stations.length > 0 ? [groupRows(createMainFeedBlock(stations))] : [];
  const groups = [
    ...mainBlocks.flatMap(({ groups }) => groups),
    ...excludeStations(
      e20Blocks.flatMap(({ groups }) => groups),
      stations,
    ),
  ];

  return {
    getStation(id) {
      for (const { block } of [...mainBlocks, ...e20Blocks]) {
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
      const matchingGroups = filterByListing(
        groups,
        (listing) => findMatchingProduct(listing, filter, today) !== undefined,
      );
      return createStationSelection(searchGroups(matchingGroups, query), filter, today);
    },
  };
}

/** Compares outlet IDs first, which saves building a full ID for every row. */
function excludeStations(groups: RowGroup[], stations: Station[]): RowGroup[] {
  if (groups.length === 0) return groups;
  const ids = new Set(stations.map(({ id }) => id));
  const outletIds = new Set(stations.map(({ id }) => getOutletId(id)));
  return filterGroups(groups, (block) => {
    const values = block.outletIds.getValues();
    const excludedRows = new Set<number>();
    for (let row = 0, rowCount = values.length; row < rowCount; row++) {
      if (outletIds.has(values[row]) && ids.has(block.getId(row))) excludedRows.add(row);
    }
    return excludedRows.size === 0 ? 'all' : (row) => !excludedRows.has(row);
  });
}
