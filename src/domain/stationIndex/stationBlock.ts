import { createDictionaryColumn, TextColumn, type DictionaryColumn } from './columns';
import type { Listing } from '../filter';
import { LabelColumn } from './textQuery/labelColumn';
import { appendAliases } from '../search/aliases';
import { getBrandSearchText } from '../search/queryTerms';
import type { Station } from '../station';
import { foldText } from '../text';

/** What a payload supplies to the index, one row per station. */
interface StationRows {
  count: number;
  /** Unique only within a brand. */
  outletIds: TextColumn;
  lats: Float64Array;
  lngs: Float64Array;
  /** Rows that every filter treats alike share one value. */
  listings: DictionaryColumn<{ products: Listing[] }>;
  getId(row: number): string;
  /** Returns the same object on every call for a row. */
  getStation(row: number): Station;
  /** Further folded text that a search reads: the address, PIN code and products. */
  getDetails?(): TextColumn;
}

interface SearchSource {
  /** Joined by line feeds. */
  names: string;
  /** Joined by line feeds. */
  cities: string;
  states: { values: string[]; indexes: ArrayLike<number> };
  brands: { values: string[]; indexes: ArrayLike<number> };
}

/** Stations in the columnar form that the index queries, for the main feed and E20 alike. */
export interface StationBlock extends StationRows {
  foldedNames: TextColumn;
  /** Folded. */
  cities: LabelColumn;
  /** Folded. */
  states: LabelColumn;
  brands: LabelColumn;
}

/** The part of a station ID after its brand code and hyphen. */
export function getOutletId(stationId: string): string {
  return stationId.slice(stationId.indexOf('-') + 1);
}

export function createStationBlock(rows: StationRows, source: SearchSource): StationBlock {
  const cities = createDictionaryColumn(foldText(source.cities).split('\n'), (city) => city);
  const states = createDictionaryColumn(source.states.indexes, (stateIndex) =>
    foldText(source.states.values[stateIndex]),
  );
  return {
    ...rows,
    foldedNames: new TextColumn(foldText(source.names), rows.count),
    cities: new LabelColumn(cities, appendAliases),
    states: new LabelColumn(states, appendAliases),
    brands: new LabelColumn(source.brands, getBrandSearchText),
  };
}
