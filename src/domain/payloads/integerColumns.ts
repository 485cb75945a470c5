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
  column: ArrayLike<number>,
  length: number,
  min: number,
  max: number,
): boolean {
  if (column.length !== length) return false;
  for (let row = 0; row < length; row++) {
    const value = column[row];
    if (value < min || value > max) return false;
  }
  return true;
}
