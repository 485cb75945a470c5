import type { SearchQuery } from '../../search/searchQuery';
import type { RowPredicate } from '../columns';
import { filterGroups, type RowGroup } from '../rowGroup';
import type { SearchColumns } from '../searchColumns';

type Condition = (columns: SearchColumns) => RowPredicate | null;

/**
 * Keeps the rows of the query's brand in which each of its words starts a word of the name, brand,
 * city, state or details. Words that name a state keep exactly that state's rows. The rows of
 * `groups` must ascend within each block.
 */
export function searchGroups(groups: RowGroup[], query: SearchQuery): RowGroup[] {
  return listConditions(query).reduce(
    (keptGroups, condition) =>
      filterGroups(keptGroups, (block) => condition(block.getSearchColumns())),
    groups,
  );
}

function listConditions({ brand, state, words }: SearchQuery): Condition[] {
  // The longest word usually leaves the fewest rows for the others.
  const conditions: Condition[] =
    state === null
      ? [...new Set(words)]
          .sort((a, b) => b.length - a.length)
          .map((word) => (columns) => matchWord(columns, word))
      : [({ states }) => states.matchLabel(state)];
  if (brand !== null) conditions.push(({ brands }) => brands.matchLabel(brand));
  return conditions;
}

function matchWord(
  { texts, cities, states, brands }: SearchColumns,
  word: string,
): RowPredicate | null {
  const predicates = [cities, states, brands, ...texts].flatMap(
    (column) => column.matchPrefix(word) ?? [],
  );
  if (predicates.length === 0) return null;
  return predicates.reduce((first, second) => (row) => first(row) || second(row));
}
