import { TextColumn } from '../columns';

/** The city, state or brand of each row of a block. A search scans only the distinct labels. */
export class LabelColumn {
  readonly labels: string[];
  /** For each row, the index of its label in `labels`. */
  readonly indexes: ArrayLike<number>;
  private readonly searchTexts: TextColumn;

  /** `getSearchText` returns the folded words by which a label is found. */
  constructor(
    { values, indexes }: { values: string[]; indexes: ArrayLike<number> },
    getSearchText: (label: string) => string,
  ) {
    this.labels = values;
    this.indexes = indexes;
    this.searchTexts = new TextColumn(values.map(getSearchText).join('\n'), values.length);
  }

  /** For each of `labels`, 1 if `word` starts one of its words. Null when there is no such label. */
  markLabels(word: string): Uint8Array | null {
    const marks = new Uint8Array(this.labels.length);
    return this.searchTexts.markRows(word, marks) ? marks : null;
  }
}
