import {
  createRowFilter,
  listRows,
  TextColumn,
  type RowFilter,
  type RowPredicate,
} from '../columns';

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

  /** Keeps the rows that have `label`. Null when no row can. */
  filterByLabel(label: string): RowFilter | null {
    const { labels, indexes } = this;
    if (!labels.includes(label)) return null;
    const matchesByLabel = labels.map((other) => other === label);
    return createRowFilter((row) => matchesByLabel[indexes[row]]);
  }

  /** Tests whether `prefix` starts a word of a row's label, or the row passes `alternative`. Null when no row can. */
  matchPrefix(prefix: string, alternative: RowPredicate | null = null): RowPredicate | null {
    const { labels, indexes } = this;
    const filterLabels = this.searchTexts.filterByPrefix(prefix);
    if (!filterLabels) return alternative;
    const matchesByLabel = new Uint8Array(labels.length);
    for (const index of filterLabels(listRows(0, labels.length))) matchesByLabel[index] = 1;
    return (row) =>
      matchesByLabel[indexes[row]] === 1 || (alternative !== null && alternative(row));
  }
}
