import { isWordBoundary } from '../text';

/** The rows of a block are summarised in runs of this length. */
export const GROUP_SIZE = 64;

export type RowPredicate = (row: number) => boolean;

/** Returns some of `rows`, in their order. */
export type RowFilter = (rows: number[]) => number[];

/** The rows from `start` up to `end`. */
export function listRows(start: number, end: number): number[] {
  const rows: number[] = [];
  for (let row = start; row < end; row++) rows.push(row);
  return rows;
}

/** On Hermes, `Array.prototype.filter` is three times slower. */
export function createRowFilter(predicate: RowPredicate): RowFilter {
  return (rows) => {
    const keptRows: number[] = [];
    for (let index = 0, rowCount = rows.length; index < rowCount; index++) {
      if (predicate(rows[index])) keptRows.push(rows[index]);
    }
    return keptRows;
  };
}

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
   * Keeps the rows in which `prefix`, which must not be empty, starts a word, and those that pass
   * `alternative`. Null when there are none. The filter scans the text once, so rows must ascend.
   */
  filterByPrefix(prefix: string, alternative: RowPredicate | null = null): RowFilter | null {
    const { text } = this;
    let nextOffset = findWordStart(text, prefix, 0);
    if (nextOffset === Infinity) return alternative && createRowFilter(alternative);
    return (rows) => {
      const { offsets } = this;
      const keptRows: number[] = [];
      let matchOffset = nextOffset;
      for (let index = 0, rowCount = rows.length; index < rowCount; index++) {
        const row = rows[index];
        const endOffset = offsets[row + 1];
        if (matchOffset < endOffset) {
          const startOffset = offsets[row];
          if (matchOffset < startOffset) matchOffset = findWordStart(text, prefix, startOffset);
          if (matchOffset < endOffset) {
            keptRows.push(row);
            continue;
          }
        }
        if (alternative !== null && alternative(row)) keptRows.push(row);
      }
      nextOffset = matchOffset;
      return keptRows;
    };
  }
}

/** The first offset from `startOffset` on at which `prefix` starts a word, or Infinity. */
function findWordStart(text: string, prefix: string, startOffset: number): number {
  let offset = text.indexOf(prefix, startOffset);
  while (offset > 0 && !isWordBoundary(text.charCodeAt(offset - 1))) {
    offset = text.indexOf(prefix, offset + 1);
  }
  return offset === -1 ? Infinity : offset;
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

/** On Hermes, passing `values` to the constructor is 15 times slower. */
export function toTypedArray<Column extends { set(values: ArrayLike<number>): void }>(
  ColumnType: new (length: number) => Column,
  values: ArrayLike<number>,
): Column {
  const column = new ColumnType(values.length);
  column.set(values);
  return column;
}
