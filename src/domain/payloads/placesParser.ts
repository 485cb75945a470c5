import * as v from 'valibot';

import { createPlaceIndex } from '../search/placeIndex';
import type { Place, PlaceIndex } from '../search/places';
import {
  getPosition,
  type PincodeTable,
  type PlaceTable,
  type Positions,
  type TownTable,
} from '../search/placeTables';
import type { Steps } from '../steps';
import { decodeDeltas, isValidColumn } from './integerColumns';
import { placesSchema, type PlacesRecord } from './placesFormat';

const UNITS_PER_DEGREE = 1e3;
const OFFSET_UNITS_PER_DEGREE = 200;

/** Reads the body of `GET /places`. Null when `payload` is corrupt or has an unknown format. */
export function* parsePlaces(payload: unknown): Steps<PlaceIndex | null> {
  yield;
  if (!v.is(placesSchema, payload)) return null;
  yield;
  const towns = parseTowns(payload);
  const pincodes = towns && parsePincodes(payload, towns);
  if (!pincodes) return null;
  yield;
  const neighbourhoods = parseNeighbourhoods(payload, pincodes);
  if (!neighbourhoods) return null;
  yield;
  return yield* createPlaceIndex({ towns, neighbourhoods, pincodes });
}

function parseTowns({ towns, states }: PlacesRecord): TownTable | null {
  const { stateIndexes, outletCounts } = towns;
  const names = splitNames(towns.names);
  const positions = parsePositions(towns, names.length);
  if (
    !positions ||
    !isValidColumn(stateIndexes, names.length, 0, states.length - 1) ||
    !isValidColumn(outletCounts, names.length, 0, Infinity)
  ) {
    return null;
  }
  const getState = (row: number): string => states[stateIndexes[row]];
  return {
    ...positions,
    names,
    weights: outletCounts,
    states,
    stateIndexes,
    getState,
    getPlace(row) {
      const [name, state] = [names[row], getState(row)];
      const position = getPosition(positions, row);
      return { id: `town:${state}:${name}`, kind: 'town', name, city: '', state, ...position };
    },
  };
}

function parsePincodes({ pincodes }: PlacesRecord, towns: TownTable): PincodeTable | null {
  const { townIndexes } = pincodes;
  const codes = decodeDeltas(pincodes.codeDeltas, 1);
  const positions = parsePositions(pincodes, codes.length);
  if (!positions) return null;
  if (townIndexes && !isValidColumn(townIndexes, codes.length, 0, towns.names.length - 1)) {
    return null;
  }
  return {
    ...positions,
    codes,
    getCity: (row) => (townIndexes ? towns.names[townIndexes[row]] : ''),
    getState: (row) => (townIndexes ? towns.getState(townIndexes[row]) : ''),
  };
}

function parseNeighbourhoods(record: PlacesRecord, pincodes: PincodeTable): PlaceTable | null {
  const {
    countsByPincode = [],
    weights = [],
    latOffsets = [],
    lngOffsets = [],
  } = record.neighbourhoods ?? {};
  const names = splitNames(record.neighbourhoods?.names ?? '');
  if (countsByPincode.length > pincodes.codes.length) return null;

  const pincodeRows = new Int32Array(names.length);
  const positions = { lats: new Float64Array(names.length), lngs: new Float64Array(names.length) };
  let row = 0;
  for (let pincodeRow = 0; pincodeRow < countsByPincode.length; pincodeRow++) {
    const endRow = row + countsByPincode[pincodeRow];
    if (endRow > names.length) return null;
    for (; row < endRow; row++) {
      const lat = pincodes.lats[pincodeRow] + latOffsets[row] / OFFSET_UNITS_PER_DEGREE;
      const lng = pincodes.lngs[pincodeRow] + lngOffsets[row] / OFFSET_UNITS_PER_DEGREE;
      // A missing value gives NaN, which fails these comparisons too.
      if (!(lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180 && weights[row] >= 0)) return null;
      pincodeRows[row] = pincodeRow;
      positions.lats[row] = lat;
      positions.lngs[row] = lng;
    }
  }
  if (row !== names.length) return null;

  const getState = (row: number): string => pincodes.getState(pincodeRows[row]);
  const getPlace = (row: number): Place => ({
    id: `neighbourhood:${pincodes.codes[pincodeRows[row]]}:${names[row]}`,
    kind: 'neighbourhood',
    name: names[row],
    city: pincodes.getCity(pincodeRows[row]),
    state: getState(row),
    ...getPosition(positions, row),
  });
  return { ...positions, names, weights, getState, getPlace };
}

function parsePositions(
  { latDeltas, lngDeltas }: { latDeltas: number[]; lngDeltas: number[] },
  rowCount: number,
): Positions | null {
  const lats = decodeDeltas(latDeltas, UNITS_PER_DEGREE);
  const lngs = decodeDeltas(lngDeltas, UNITS_PER_DEGREE);
  const isValid =
    isValidColumn(lats, rowCount, -90, 90) && isValidColumn(lngs, rowCount, -180, 180);
  return isValid ? { lats, lngs } : null;
}

function splitNames(column: string): string[] {
  return column === '' ? [] : column.split('\n');
}
