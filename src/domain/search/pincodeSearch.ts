import { getBounds, getCenter } from '../geo';
import type { Place } from './places';
import { getPosition, type PincodeTable } from './placeTables';

/** Codes with the same first three digits lie in one city or a few districts; two, in one region. */
const AREA_CODE_COUNTS = [1_000, 10_000];

/**
 * The place of the six-digit `code`. A code that the table lacks stands between the codes of its
 * area that are nearest by number. Null when no code shares its first two digits.
 */
export function findPincode(pincodes: PincodeTable, code: number): Place | null {
  const { codes } = pincodes;
  const nextRow = findFirstRowFrom(codes, code);
  const adjacentRows = codes[nextRow] === code ? [nextRow] : [nextRow - 1, nextRow];
  const rows = AREA_CODE_COUNTS.map((count) =>
    adjacentRows.filter((row) => Math.floor(codes[row] / count) === Math.floor(code / count)),
  ).find((areaRows) => areaRows.length > 0);
  if (!rows) return null;
  const [row] = rows;
  return {
    id: `pincode:${code}`,
    kind: 'pincode',
    name: String(code),
    city: pincodes.getCity(row),
    state: pincodes.getState(row),
    ...getCenter(getBounds(rows.map((other) => getPosition(pincodes, other)))),
  };
}

/** The first row whose code is at least `code`. */
function findFirstRowFrom(codes: Float64Array, code: number): number {
  let [low, high] = [0, codes.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (codes[middle] < code) low = middle + 1;
    else high = middle;
  }
  return low;
}
