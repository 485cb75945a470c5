import type { FilterableProduct } from '../filter';
import type { Station } from '../station';
import type { DictionaryColumn, TextColumn } from './columns';
import type { SearchColumns } from './searchColumns';

/** Stations in the columnar form that the index queries, one row each. */
export interface StationBlock {
  count: number;
  /** Unique only within a brand. */
  outletIds: TextColumn;
  lats: Float64Array;
  lngs: Float64Array;
  /** Rows that every filter treats alike share one value. */
  productSets: DictionaryColumn<{ products: FilterableProduct[] }>;
  getId(row: number): string;
  /** Returns the same object on every call for a row. */
  getStation(row: number): Station;
  /** Returns the same object on every call. */
  getSearchColumns(): SearchColumns;
}

/** The part of a station ID after its brand code and hyphen. */
export function getOutletId(stationId: string): string {
  return stationId.slice(stationId.indexOf('-') + 1);
}
