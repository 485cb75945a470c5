import { isWordBoundary } from '../text';

/** One string per row, held as one string: 100,000 separate strings cost far more memory. */
export class TextColumn {
  private cachedOffsets: Int32Array | undefined;

  /** `text` must hold `rowCount` values joined by line feeds. */
  constructor(
    private readonly text: string,
    private readonly rowCount: number,
  ) {}

  /** Where each row starts, then where a further row would. Most columns are never read. */
  private get offsets(): Int32Array {
    return (this.cachedOffsets ??= findRowOffsets(this.text, this.rowCount));
  }

  getValue(row: number): string {
    const { text, offsets } = this;
    return text.slice(offsets[row], offsets[row + 1] - 1);
  }

  getValues(): string[] {
    return this.text.split('\n');
  }

  /** The value that sorts first among the rows from `start` up to `end`. */
  getMinValue(start: number, end: number): string {
    const { text, offsets } = this;
    let minValue = this.getValue(start);
    let minCode = text.charCodeAt(offsets[start]);
    for (let row = start + 1; row < end; row++) {
      // The first character rules out most rows without a substring.
      const code = text.charCodeAt(offsets[row]);
      if (code > minCode || this.getValue(row) >= minValue) continue;
      minValue = this.getValue(row);
      minCode = code;
    }
    return minValue;
  }

  /** The rows that equal `value`. */
  findRows(value: string): number[] {
    if (!`\n${this.text}\n`.includes(`\n${value}\n`)) return [];
    return this.getValues().flatMap((candidate, row) => (candidate === value ? [row] : []));
  }

  /**
   * Sets `marks[row]` to 1 for each row with a word that starts with `prefix`, which must not be
   * empty. Returns whether there is such a row.
   */
  markRows(prefix: string, marks: Uint8Array): boolean {
    const { text } = this;
    let offset = text.indexOf(prefix);
    if (offset === -1) return false;
    const { offsets } = this;
    let nextRow = 1;
    let isFound = false;
    while (offset !== -1) {
      if (offset > 0 && !isWordBoundary(text.charCodeAt(offset - 1))) {
        offset = text.indexOf(prefix, offset + 1);
        continue;
      }
      while (offsets[nextRow] <= offset) nextRow++;
      marks[nextRow - 1] = 1;
      isFound = true;
      offset = text.indexOf(prefix, offsets[nextRow]);
    }
    return isFound;
  }
}

function findRowOffsets(text: string, rowCount: number): Int32Array {
  const offsets = new Int32Array(rowCount + 1);
  for (let row = 1, offset = 0; row < rowCount; row++) {
    offset = text.indexOf('\n', offset) + 1;
    offsets[row] = offset;
  }
  offsets[rowCount] = text.length + 1;
  return offsets;
}

/** A column with few distinct values: row `r` holds `values[indexes[r]]`. */
export interface DictionaryColumn<T> {
  values: T[];
  indexes: Int32Array;
}

/** Calls `createValue` once for each distinct key, with the first row that has it. */
export function createDictionaryColumn<K extends number | string, T>(
  keys: ArrayLike<K>,
  createValue: (key: K, row: number) => T,
): DictionaryColumn<T> {
  const values: T[] = [];
  const indexes = new Int32Array(keys.length);
  const indexByKey = new Map<K, number>();
  let previousKey: K | undefined;
  let index = 0;
  for (let row = 0, rowCount = keys.length; row < rowCount; row++) {
    const key = keys[row];
    // Adjacent rows usually share their key, which saves the lookup.
    if (key !== previousKey) {
      index = indexByKey.get(key) ?? values.length;
      if (index === values.length) {
        values.push(createValue(key, row));
        indexByKey.set(key, index);
      }
      previousKey = key;
    }
    indexes[row] = index;
  }
  return { values, indexes };
}
