import * as v from 'valibot';

import { decodeDeltas, isValidColumn } from '../payloads/integerColumns';
import type { Coordinates } from '../geo';
import { integerColumnSchema } from '../schemas';
import { createPlaceName } from './placeName';
import { getQueryWords } from './searchQuery';
import { searchTowns } from './townSearch';
import { foldText } from '../text';

export interface Place extends Coordinates {
  id: string;
  kind: 'town' | 'pincode';
  /** A PIN code's name is its six digits. */
  name: string;
  /** Empty for a PIN code. */
  state: string;
}

export interface PlaceIndex {
  /** The PIN code that `query` spells in full, or towns: exact names first, then by outlet count. */
  search(query: string, limit: number): Place[];
}

const UNITS_PER_DEGREE = 1e3;
const PINCODE_PATTERN = /^\d{6}$/;

/** `Places` in server/openapi.yaml. */
const placesSchema = v.object({
  formatVersion: v.literal(1),
  states: v.array(v.string()),
  towns: v.object({
    names: v.string(),
    stateIndexes: integerColumnSchema,
    outletCounts: integerColumnSchema,
    latDeltas: integerColumnSchema,
    lngDeltas: integerColumnSchema,
  }),
  pincodes: v.object({
    codeDeltas: integerColumnSchema,
    latDeltas: integerColumnSchema,
    lngDeltas: integerColumnSchema,
  }),
});

type PlacesRecord = v.InferOutput<typeof placesSchema>;

/** Reads the body of `GET /places`. Null when `payload` is corrupt or has an unknown format. */
export function parsePlaces(payload: unknown): PlaceIndex | null {
  if (!v.is(placesSchema, payload)) return null;
  const findTowns = parseTowns(payload);
  const findPincode = parsePincodes(payload);
  if (!findTowns || !findPincode) return null;

  return {
    search(query, limit) {
      // A PIN code is often written in two halves: "560 042".
      const digits = foldText(query).replace(/\s/g, '');
      return PINCODE_PATTERN.test(digits)
        ? findPincode(digits).slice(0, limit)
        : findTowns(getQueryWords(query), limit);
    },
  };
}

function parseTowns({
  towns,
  states,
}: PlacesRecord): ((words: string[], limit: number) => Place[]) | null {
  const { stateIndexes, outletCounts } = towns;
  const names = towns.names === '' ? [] : towns.names.split('\n');
  const getPosition = parsePositions(towns, names.length);
  if (
    !getPosition ||
    !isValidColumn(stateIndexes, names.length, 0, states.length - 1) ||
    !isValidColumn(outletCounts, names.length, 0, Infinity)
  ) {
    return null;
  }

  const columns = {
    names: foldText(towns.names).split('\n', names.length).map(createPlaceName),
    states: states.map(foldText).map(createPlaceName),
    stateIndexes,
    outletCounts,
  };
  return (words, limit) =>
    searchTowns(columns, words, limit).map((row) => {
      const name = names[row];
      const state = states[stateIndexes[row]];
      return { id: `town:${state}:${name}`, kind: 'town', name, state, ...getPosition(row) };
    });
}

function parsePincodes({ pincodes }: PlacesRecord): ((digits: string) => Place[]) | null {
  const codes = decodeDeltas(pincodes.codeDeltas, 1);
  const getPosition = parsePositions(pincodes, codes.length);
  if (!getPosition) return null;

  return (name) => {
    const row = codes.indexOf(Number(name));
    if (row === -1) return [];
    return [{ id: `pincode:${name}`, kind: 'pincode', name, state: '', ...getPosition(row) }];
  };
}

function parsePositions(
  { latDeltas, lngDeltas }: { latDeltas: number[]; lngDeltas: number[] },
  rowCount: number,
): ((row: number) => Coordinates) | null {
  const lats = decodeDeltas(latDeltas, UNITS_PER_DEGREE);
  const lngs = decodeDeltas(lngDeltas, UNITS_PER_DEGREE);
  const isValid =
    isValidColumn(lats, rowCount, -90, 90) && isValidColumn(lngs, rowCount, -180, 180);
  return isValid ? (row) => ({ lat: lats[row], lng: lngs[row] }) : null;
}
