import type { SearchQuery } from '../../search/searchQuery';
import type { RowFilter } from '../columns';
import { filterGroups, type RowGroup } from '../rowGroup';
import type { SearchColumns } from '../searchColumns';

type Condition = (columns: SearchColumns) => RowFilter | null;

/**
 * Keeps the rows of the query's brand in which each of its words starts a word of the name, brand,
 * city, state or details. Words that name a state keep exactly that state's rows. The rows of
 * `groups` must ascend within each block.
 */
export function searchGroups(groups: RowGroup[], query: SearchQuery): RowGroup[] {
  const conditions = listConditions(query);
  if (conditions.length === 0) return groups;
  return filterGroups(groups, (block) => {
    const filters: RowFilter[] = [];
    for (const condition of conditions) {
      const filter = condition(block.getSearchColumns());
      if (!filter) return null;
      filters.push(filter);
    }
    return filters.reduce((first, second) => (rows) => second(first(rows)));
  });
}

function listConditions({ brand, state, words }: SearchQuery): Condition[] {
  // The brand costs least to test, and the longest word usually leaves the fewest rows for the others.
  const conditions: Condition[] =
    state === null
      ? [...new Set(words)]
          .sort((a, b) => b.length - a.length)
          .map((word) => (columns) => filterByWord(columns, word))
      : [({ states }) => states.filterByLabel(state)];
  if (brand !== null) conditions.unshift(({ brands }) => brands.filterByLabel(brand));
  return conditions;
}

function filterByWord(
  { texts, cities, states, brands }: SearchColumns,
  word: string,
): RowFilter | null {
  const hasLabel = brands.matchPrefix(word, states.matchPrefix(word, cities.matchPrefix(word)));
  return texts.filterByPrefix(word, hasLabel);
}
