import { fromEpochDay } from './calendar';
import { createDictionaryColumn } from './columns';
import { E20Columns } from './e20Columns';
import { e20BlockSchema, e20HeaderSchema, type E20Header } from './e20Format';
import type { Listing } from './filter';
import { createStationBlock, type StationBlock } from './stationBlock';

export type { E20Header };

/** Reads the first line of `GET /stations/e20`. Throws on corrupt input or an unknown format. */
export function parseE20Header(line: string): E20Header {
  return e20HeaderSchema.parse(JSON.parse(line));
}

/** Reads one later line of `GET /stations/e20`. Throws on corrupt input. */
export function parseE20Block(line: string, header: E20Header): StationBlock {
  const record = e20BlockSchema.parse(JSON.parse(line));
  const columns = new E20Columns(record, header);
  return createStationBlock(
    {
      count: record.count,
      outletIds: columns.outletIds,
      lats: columns.lats,
      lngs: columns.lngs,
      listings: createDictionaryColumn(columns.getLatestVerifiedDays(), createListing),
      getId: (row) => columns.getId(row),
      getStation: (row) => columns.getStation(row),
    },
    {
      names: record.names,
      cities: record.cities,
      states: { values: header.states, indexes: columns.stateIndexes },
    },
  );
}

/** No filter reads an E20 product's name, so a station's latest product stands for all of them. */
function createListing(verifiedDay: number): { products: Listing[] } {
  const lastVerifiedAt = fromEpochDay(verifiedDay);
  return { products: [{ grade: 'E20', productName: '', ethanolFree: false, lastVerifiedAt }] };
}
