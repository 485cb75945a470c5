import type { DictionaryColumn } from '../columns';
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

  // The longest word usually matches the fewest rows.
  const words = getQueryWords(query).sort((a, b) => b.length - a.length);
  if (words.length === 0) return groups;
  return filterGroups(groups, (block) => matchWords(block, words));
}

function matchState({ states }: StationBlock, state: string): RowPredicate | null {
  const stateIndex = states.values.findIndex(({ text }) => text === state);
  const { indexes } = states;
  return stateIndex === -1 ? null : (row) => indexes[row] === stateIndex;
}

/** Scans whole columns for the first of `words`, and tests only the rows found for the others. */
function matchWords(
  block: StationBlock,
  [firstWord, ...otherWords]: string[],
): RowPredicate | null {
  const marks = new Uint8Array(block.count);
  block.foldedNames.markRows(firstWord, marks);
  markPlaceRows(block.cities, firstWord, marks);
  markPlaceRows(block.states, firstWord, marks);
  if (!marks.includes(1)) return null;
  if (otherWords.length === 0) return (row) => marks[row] === 1;
  return (row) => marks[row] === 1 && matchesRow(block, row, otherWords);
}

function markPlaceRows(
  { values, indexes }: DictionaryColumn<PlaceName>,
  word: string,
  marks: Uint8Array,
): void {
  const matches = values.map((name) => matchesPlace(name, word));
  if (!matches.includes(true)) return;
  for (let row = 0, rowCount = marks.length; row < rowCount; row++) {
    if (matches[indexes[row]]) marks[row] = 1;
  }
}

function matchesRow(
  { foldedNames, cities, states }: StationBlock,
  row: number,
  words: string[],
): boolean {
  const name = foldedNames.getValue(row);
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    const isMatch =
      name.includes(word) ||
      matchesPlace(cities.values[cities.indexes[row]], word) ||
      matchesPlace(states.values[states.indexes[row]], word);
    if (!isMatch) return false;
  }
  return true;
}

function matchesPlace(name: PlaceName, word: string): boolean {
  return name.text.includes(word) || hasAliasPrefix(name, word);
}
