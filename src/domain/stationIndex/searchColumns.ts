import { appendAliases } from '../search/aliases';
import { getBrandSearchText } from '../search/queryTerms';
import { foldAddress } from '../search/searchQuery';
import { foldText } from '../text';
import { createDictionaryColumn, GROUP_SIZE, TextColumn } from './columns';
import { LabelColumn } from './textQuery/labelColumn';

/** Each string holds one value per row, joined by line feeds. */
interface SearchSource {
  rowCount: number;
  names: string;
  cities: string;
  /** The address, PIN code and products, which only the main feed offers to a search. */
  details?: string;
  states: { values: string[]; indexes: ArrayLike<number> };
  brands: { values: string[]; indexes: ArrayLike<number> };
}

/** A block's folded text, for searching and for sorting by name. */
export interface SearchColumns {
  names: TextColumn;
  /** For each run of `GROUP_SIZE` rows, the name that sorts first. */
  minNames: string[];
  /** Each row's name, and its details where the block has them. */
  texts: TextColumn;
  cities: LabelColumn;
  states: LabelColumn;
  brands: LabelColumn;
}

export function createSearchColumns(source: SearchSource): SearchColumns {
  const { rowCount, details } = source;
  const names = new TextColumn(foldText(source.names), rowCount);
  const minNames: string[] = [];
  for (let start = 0; start < rowCount; start += GROUP_SIZE) {
    minNames.push(names.getMinValue(start, Math.min(start + GROUP_SIZE, rowCount)));
  }
  const cities = createDictionaryColumn(source.cities.split('\n'), (city) => city);
  const foldedCities = foldText(cities.values.join('\n')).split('\n');
  const states = createDictionaryColumn(source.states.indexes, (stateIndex) =>
    foldText(source.states.values[stateIndex]),
  );
  return {
    names,
    minNames,
    texts: details === undefined ? names : appendDetails(names, details),
    cities: new LabelColumn({ ...cities, values: foldedCities }, appendAliases),
    states: new LabelColumn(states, appendAliases),
    brands: new LabelColumn(source.brands, getBrandSearchText),
  };
}

function appendDetails(names: TextColumn, details: string): TextColumn {
  const texts = foldAddress(details)
    .split('\n')
    .map((detail, row) => `${names.getValue(row)} ${detail}`);
  return new TextColumn(texts.join('\n'), texts.length);
}
