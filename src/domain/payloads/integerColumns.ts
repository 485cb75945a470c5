/** Well below any engine's limit on the arguments of one call. */
const MAX_ARGUMENT_COUNT = 20_000;

/** The running sums of `deltas`, each divided by `divisor`. */
export function decodeDeltas(deltas: number[], divisor: number): Float64Array {
  const values = new Float64Array(deltas.length);
  let sum = 0;
  for (let row = 0, rowCount = deltas.length; row < rowCount; row++) {
    sum += deltas[row];
    values[row] = sum / divisor;
  }
  return values;
}

/** Whether `column` has `length` values, each from `min` to `max`. */
export function isValidColumn(
  column: number[] | Float64Array,
  length: number,
  min: number,
  max: number,
): boolean {
  if (column.length !== length) return false;
  if (length > MAX_ARGUMENT_COUNT) return column.every((value) => value >= min && value <= max);
  // Far faster than a loop without a JIT.
  const values = column as number[];
  return Math.min.apply(null, values) >= min && Math.max.apply(null, values) <= max;
}
