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
  const wordMarks: Uint8Array[] = [];
  for (const word of words) {
    const marks = new Uint8Array(block.count);
    block.foldedNames.markRows(word, marks);
    markPlaceRows(block.cities, word, marks);
    markPlaceRows(block.states, word, marks);
    if (!marks.includes(1)) return null;
    wordMarks.push(marks);
  }
  const allMarks = wordMarks.reduce(intersectMarks);
  return (row) => allMarks[row] === 1;
}

function markPlaceRows(
  { values, indexes }: DictionaryColumn<PlaceName>,
  word: string,
  marks: Uint8Array,
): void {
  const matches = values.map((name) => name.text.includes(word) || hasAliasPrefix(name, word));
  if (!matches.includes(true)) return;
  for (let row = 0, rowCount = marks.length; row < rowCount; row++) {
    if (matches[indexes[row]]) marks[row] = 1;
  }
}

function intersectMarks(target: Uint8Array, marks: Uint8Array): Uint8Array {
  for (let row = 0, rowCount = marks.length; row < rowCount; row++) target[row] &= marks[row];
  return target;
}
