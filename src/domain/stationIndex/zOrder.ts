import type { Coordinates } from '../geo';
import { toTypedArray } from './columns';

/** Cells of about 1 km, so that a row or column number fits in 16 bits. */
const CELLS_PER_DEGREE = 2 ** 15 / 360;

/** Sorts `points` along a Z-order curve, so that adjacent ones are usually close. Stable. */
export function sortByZOrder<T extends Coordinates>(points: T[]): T[] {
  const count = points.length;
  // The index is packed into the key, because a typed array sorts without a comparator.
  const keys = toTypedArray(
    Float64Array,
    points.map((point, index) => getZOrder(point) * count + index),
  );
  keys.sort();
  return points.map((_, index) => points[keys[index] % count]);
}

function getZOrder({ lat, lng }: Coordinates): number {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  const column = Math.floor((lng + 180) * CELLS_PER_DEGREE);
  return spreadBits(row) * 2 + spreadBits(column);
}

/** Inserts a zero bit before each of the 16 low bits of `value`. */
function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}
