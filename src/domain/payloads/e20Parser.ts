import * as v from 'valibot';

import { fromEpochDay } from '../calendar';
import { createDictionaryColumn } from '../stationIndex/columns';
import { E20Columns } from './e20Columns';
import { e20BlockSchema, e20HeaderSchema, type E20Header } from './e20Format';
import type { Listing } from '../filter';
import { createStationBlock, type StationBlock } from '../stationIndex/stationBlock';

/** Reads the first line of `GET /stations/e20`. Throws on corrupt input or an unknown format. */
export function parseE20Header(line: string): E20Header {
  return parseLine(e20HeaderSchema, line);
}

/** Reads one later line of `GET /stations/e20`. Throws on corrupt input. */
export function parseE20Block(line: string, header: E20Header): StationBlock {
  const record = parseLine(e20BlockSchema, line);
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

/** The message of `v.parse` does not name the invalid field. */
function parseLine<Output>(schema: v.GenericSchema<unknown, Output>, line: string): Output {
  const result = v.safeParse(schema, JSON.parse(line));
  if (!result.success) throw new Error(`Invalid E20 line: ${v.summarize(result.issues)}`);
  return result.output;
}

/** No filter reads an E20 product's name, so a station's latest product stands for all of them. */
function createListing(verifiedDay: number): { products: Listing[] } {
  const lastVerifiedAt = fromEpochDay(verifiedDay);
  return { products: [{ grade: 'E20', productName: '', ethanolFree: false, lastVerifiedAt }] };
}
