import { filterGroups, type RowGroup, type RowPredicate } from '../rowGroup';
import type { StationBlock } from '../stationBlock';
import { hasAliasPrefix, type PlaceName } from './placeName';
import { findNamedState, getQueryWords } from './searchQuery';

/**
 * Keeps the rows in which every word of `query` matches the name, city or state.
 * A query that names a state keeps exactly that state's rows.
 */
export function searchGroups(groups: RowGroup[], query: string): RowGroup[] {
  const state = findNamedState(query);
  if (state !== undefined) return filterGroups(groups, (block) => matchState(block, state));

  const words = getQueryWords(query);
  if (words.length === 0) return groups;
  return filterGroups(groups, (block) => matchWords(block, words));
}

function matchState({ states }: StationBlock, state: string): RowPredicate | null {
  const stateIndex = states.values.findIndex(({ text }) => text === state);
  const { indexes } = states;
  return stateIndex === -1 ? null : (row) => indexes[row] === stateIndex;
}

function matchWords(block: StationBlock, words: string[]): RowPredicate | null {
  let matchesAll: RowPredicate | null = null;
  for (const word of words) {
    const matchesWord = matchWord(block, word);
    if (!matchesWord) return null;
    matchesAll = matchesAll ? combinePredicates(matchesAll, matchesWord) : matchesWord;
  }
  return matchesAll;
}

function matchWord(block: StationBlock, word: string): RowPredicate | null {
  const matchesPlace = (name: PlaceName): boolean =>
    name.text.includes(word) || hasAliasPrefix(name, word);
  const cityMatches = block.cities.values.map(matchesPlace);
  const stateMatches = block.states.values.map(matchesPlace);
  const nameRows = block.foldedNames.findRows(word);
  if (nameRows.length === 0 && !cityMatches.includes(true) && !stateMatches.includes(true)) {
    return null;
  }

  const nameMatches = new Uint8Array(block.count);
  for (const row of nameRows) nameMatches[row] = 1;
  const cityIndexes = block.cities.indexes;
  const stateIndexes = block.states.indexes;
  return (row) =>
    nameMatches[row] === 1 || cityMatches[cityIndexes[row]] || stateMatches[stateIndexes[row]];
}

function combinePredicates(first: RowPredicate, second: RowPredicate): RowPredicate {
  return (row) => first(row) && second(row);
}
