import { filterGroups, type RowGroup, type RowPredicate } from '../rowGroup';
import type { StationBlock } from '../stationBlock';
import { findNamedState, getQueryWords } from '../../search/searchQuery';

/**
 * Keeps the rows in which every word of `query` matches the name, city or state.
 * A query that names a state keeps exactly that state's rows.
 */
export function searchGroups(groups: RowGroup[], query: string): RowGroup[] {
  const state = findNamedState(query);
  if (state !== undefined) return filterGroups(groups, (block) => matchState(block, state));

  // The longest word usually matches the fewest rows.
  const words = getQueryWords(query).sort((a, b) => b.length - a.length);
  if (words.length === 0) return groups;
  return filterGroups(groups, (block) => matchWords(block, words));
}

function matchState({ states }: StationBlock, state: string): RowPredicate | null {
  const stateIndex = states.findName(state);
  const { indexes } = states;
  return stateIndex === -1 ? null : (row) => indexes[row] === stateIndex;
}

/** Scans the name column for the first of `words`, and tests only the rows found for the others. */
function matchWords(
  block: StationBlock,
  [firstWord, ...otherWords]: string[],
): RowPredicate | null {
  const predicate = matchWord(block, firstWord);
  return (
    predicate &&
    otherWords.reduce((previous, word) => requireWord(block, word, previous), predicate)
  );
}

function matchWord(
  { count, foldedNames, cities, states }: StationBlock,
  word: string,
): RowPredicate | null {
  const nameMarks = new Uint8Array(count);
  foldedNames.markRows(word, nameMarks);
  const cityMarks = cities.markNames(word);
  const stateMarks = states.markNames(word);
  if (!cityMarks.includes(1) && !stateMarks.includes(1)) {
    return nameMarks.includes(1) ? (row) => nameMarks[row] === 1 : null;
  }
  const cityIndexes = cities.indexes;
  const stateIndexes = states.indexes;
  return (row) =>
    nameMarks[row] === 1 ||
    cityMarks[cityIndexes[row]] === 1 ||
    stateMarks[stateIndexes[row]] === 1;
}

function requireWord(
  { foldedNames, cities, states }: StationBlock,
  word: string,
  predicate: RowPredicate,
): RowPredicate {
  const cityMarks = cities.markNames(word);
  const stateMarks = states.markNames(word);
  return (row) =>
    predicate(row) &&
    (foldedNames.getValue(row).includes(word) ||
      cityMarks[cities.indexes[row]] === 1 ||
      stateMarks[states.indexes[row]] === 1);
}
