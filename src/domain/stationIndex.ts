import { findMatchingProduct, type FilterState } from './filter';
import { createMainFeedBlock } from './mainFeedBlock';
import { filterGroups } from './rowGroup';
import { searchGroups } from './search/stationSearch';
import type { IsoDate, Station } from './station';
import type { StationBlock } from './stationBlock';
import {
  createStationSelection,
  filterByListing,
  type StationMatch,
  type StationSelection,
} from './stationSelection';

export type { StationMatch, StationSelection };

export const NEAR_ME_RADIUS_KM = 200;

export interface StationIndex {
  getStation(id: string): Station | undefined;
  select(filter: FilterState, today: IsoDate): StationSelection;
}

/** A station that is in both `stations` and `e20Blocks` appears once, from `stations`. */
export function createStationIndex(stations: Station[], e20Blocks: StationBlock[]): StationIndex {
  const mainBlocks = stations.length > 0 ? [createMainFeedBlock(stations)] : [];
  const mainIds = new Set(stations.map(({ id }) => id));
  const groups = [
    ...mainBlocks.flatMap((block) => block.groups),
    ...filterGroups(
      e20Blocks.flatMap((block) => block.groups),
      (block) => {
        const ids = block.ids.getValues();
        return ids.some((id) => mainIds.has(id)) ? (row) => !mainIds.has(ids[row]) : 'all';
      },
    ),
  ];

  return {
    getStation(id) {
      for (const block of [...mainBlocks, ...e20Blocks]) {
        const row = block.ids.findRow(id);
        if (row !== undefined) return block.getStation(row);
      }
      return undefined;
    },
    select(filter, today) {
      const matchingGroups = filterByListing(
        groups,
        (listing) => findMatchingProduct(listing, filter, today) !== undefined,
      );
      return createStationSelection(searchGroups(matchingGroups, filter.query), filter, today);
    },
  };
}
