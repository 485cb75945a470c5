import * as z from 'zod/mini';

const MAX_ARGUMENT_COUNT = 8192;

/** Checks a whole column at once: `z.array(z.int())` is too slow for a million values. */
export const integerColumnSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isInteger),
  'expected an array of integers',
);

/** One string per row, held as one string: 100,000 separate strings cost far more memory. */
export class TextColumn {
  /** The offset of each row in `text`, then the offset at which a further row would start. */
  private readonly offsets: Int32Array;

  /** Throws unless `text` holds `rowCount` values joined by line feeds. */
  constructor(
    private readonly text: string,
    rowCount: number,
  ) {
    const offsets = new Int32Array(rowCount + 1);
    let row = 0;
    for (let end = text.indexOf('\n'); end !== -1; end = text.indexOf('\n', end + 1)) {
      offsets[++row] = end + 1;
    }
    if (row + 1 !== rowCount) {
      throw new Error(`text column has ${row + 1} values, expected ${rowCount}`);
    }
    offsets[rowCount] = text.length + 1;
    this.offsets = offsets;
  }

  getValue(row: number): string {
    return this.text.slice(this.offsets[row], this.offsets[row + 1] - 1);
  }

  getValues(): string[] {
    return this.text.split('\n');
  }

  /** The first row that equals `value`. */
  findRow(value: string): number | undefined {
    const offset = value.includes('\n') ? -1 : `\n${this.text}\n`.indexOf(`\n${value}\n`);
    return offset === -1 ? undefined : this.offsets.indexOf(offset);
  }

  /** Sets `marks[row]` to 1 for each row that contains `substring`, which must not be empty. */
  markRows(substring: string, marks: Uint8Array): void {
    const { text, offsets } = this;
    let nextRow = 1;
    let offset = text.indexOf(substring);
    while (offset !== -1) {
      while (offsets[nextRow] <= offset) nextRow++;
      marks[nextRow - 1] = 1;
      offset = text.indexOf(substring, offsets[nextRow]);
    }
  }
}

/** A column with few distinct values: row `r` holds `values[indexes[r]]`. */
export interface DictionaryColumn<T> {
  values: T[];
  indexes: Int32Array;
}

/** Calls `createValue` once for each distinct key, with the first row that has it. */
export function createDictionaryColumn<K, T>(
  keys: ArrayLike<K>,
  createValue: (key: K, row: number) => T,
): DictionaryColumn<T> {
  const values: T[] = [];
  const indexes = new Int32Array(keys.length);
  const indexByKey = new Map<K, number>();
  for (let row = 0; row < keys.length; row++) {
    const key = keys[row];
    let index = indexByKey.get(key);
    if (index === undefined) {
      index = values.push(createValue(key, row)) - 1;
      indexByKey.set(key, index);
    }
    indexes[row] = index;
  }
  return { values, indexes };
}

/** The running sums of `deltas`, each divided by `divisor`. */
export function decodeDeltas(deltas: number[], divisor: number): Float64Array {
  const values = new Float64Array(deltas.length);
  let sum = 0;
  for (let row = 0; row < deltas.length; row++) {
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
  // The native functions are far faster than a loop, but take a limited number of arguments.
  for (let start = 0; start < length; start += MAX_ARGUMENT_COUNT) {
    const values = column.slice(start, start + MAX_ARGUMENT_COUNT) as number[];
    if (Math.min.apply(null, values) < min || Math.max.apply(null, values) > max) return false;
  }
  return true;
}
