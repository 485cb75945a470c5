import { TextColumn, type RowPredicate } from '../columns';

/** The city, state or brand of each row of a block. A search scans only the distinct labels. */
export class LabelColumn {
  private readonly labels: string[];
  /** For each row, the index of its label in `labels`. */
  private readonly indexes: ArrayLike<number>;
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

  /** Tests whether a row has `label`. Null when no row can. */
  matchLabel(label: string): RowPredicate | null {
    if (!this.labels.includes(label)) return null;
    return this.matchRows(this.labels.map((other) => other === label));
  }

  /** Tests whether `prefix` starts a word of a row's label. Null when it starts none. */
  matchPrefix(prefix: string): RowPredicate | null {
    const hasPrefix = this.searchTexts.matchPrefix(prefix);
    return hasPrefix && this.matchRows(this.labels.map((_, index) => hasPrefix(index)));
  }

  private matchRows(matchesByLabel: boolean[]): RowPredicate {
    const { indexes } = this;
    return (row) => matchesByLabel[indexes[row]];
  }
}
