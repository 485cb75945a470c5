import { TextColumn, type DictionaryColumn } from '../columns';
import type { PlaceName } from '../../search/placeName';

/** The city or state of each row of a block. A search scans only the distinct names. */
export class PlaceColumn {
  /** For each row, the index of its name among the distinct names. */
  readonly indexes: Int32Array;
  private readonly nameCount: number;
  private readonly texts: TextColumn;
  private readonly aliasTexts: TextColumn;

  constructor({ values, indexes }: DictionaryColumn<PlaceName>) {
    this.indexes = indexes;
    this.nameCount = values.length;
    this.texts = new TextColumn(values.map(({ text }) => text).join('\n'), values.length);
    this.aliasTexts = new TextColumn(
      values.map(({ aliasText }) => aliasText).join('\n'),
      values.length,
    );
  }

  /** The index of `foldedName` among the distinct names, or -1. */
  findName(foldedName: string): number {
    return this.texts.getValues().indexOf(foldedName);
  }

  /** For each distinct name, 1 if it contains `word` or has an alias that `word` starts. */
  markNames(word: string): Uint8Array {
    const marks = new Uint8Array(this.nameCount);
    this.texts.markRows(word, marks);
    this.aliasTexts.markRows(` ${word}`, marks);
    return marks;
  }
}
