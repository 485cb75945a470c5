import type { Steps } from '../steps';
import { findPincode } from './pincodeSearch';
import { indexPlaceNames, type PlaceRows } from './placeNames';
import type { PlaceIndex } from './places';
import { findNamedPlaces } from './placeSearch';
import {
  createStateTable,
  type PincodeTable,
  type PlaceTable,
  type TownTable,
} from './placeTables';
import { parseQuery } from './searchQuery';

interface PlaceTables {
  towns: TownTable;
  neighbourhoods: PlaceTable;
  pincodes: PincodeTable;
}

const MAX_TOWN_BONUS = 3;
/** This many of the largest towns can qualify another name, as in "Indiranagar Bengaluru". */
const REGION_TOWN_COUNT = 1_500;

export function* createPlaceIndex({
  towns,
  neighbourhoods,
  pincodes,
}: PlaceTables): Steps<PlaceIndex> {
  const stateRows = selectAllRows(createStateTable(towns), getTownScore);
  const townRows = selectAllRows(towns, getTownScore);
  yield;
  const sortedWeights = new Float64Array(towns.weights.length);
  sortedWeights.set(towns.weights);
  const minRegionWeight = sortedWeights.sort()[sortedWeights.length - REGION_TOWN_COUNT] ?? 0;
  const largeTownRows = townRows.rows.filter((row) => towns.weights[row] > minRegionWeight);
  yield;
  const names = {
    regions: yield* indexPlaceNames([stateRows, { ...townRows, rows: largeTownRows }]),
    all: yield* indexPlaceNames([stateRows, townRows, selectAllRows(neighbourhoods, Math.log2)]),
  };

  const findMatches: PlaceIndex['findMatches'] = (query, limit, near = null) => {
    const { words, pincode } = parseQuery(query);
    const place = pincode === null ? null : findPincode(pincodes, pincode);
    if (place) return [{ place, quality: 'exact' }];
    return words.length > 0 ? findNamedPlaces(names, words, limit, near) : [];
  };
  return {
    findMatches,
    search: (query, limit, near) => findMatches(query, limit, near).map(({ place }) => place),
  };
}

/** A town that several outlets name goes before any neighbourhood of its name, and one that a single outlet names does not. */
function getTownScore(outletCount: number): number {
  const size = Math.log2(outletCount);
  return size + Math.min(MAX_TOWN_BONUS, size + 0.5);
}

function selectAllRows(table: PlaceTable, getScore: PlaceRows['getScore']): PlaceRows {
  return { table, rows: table.names.map((_, row) => row), getScore };
}
