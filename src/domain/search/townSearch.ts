import { splitWords } from '../text';
import { getAliases, hasAliasPrefix, type PlaceName } from './placeName';

interface TownColumns {
  names: PlaceName[];
  states: PlaceName[];
  stateIndexes: number[];
  outletCounts: number[];
}

/**
 * The rows of the towns for which each of `words` starts a word of the name or the state, and at
 * least one a word of the name. Ordered by rank, then by outlet count.
 */
export function searchTowns(towns: TownColumns, words: string[], limit: number): number[] {
  const { names, states, stateIndexes, outletCounts } = towns;
  const matches: { row: number; rank: number }[] = [];
  names.forEach((name, row) => {
    if (!words.some((word) => hasPrefix(name, word))) return;
    const state = states[stateIndexes[row]];
    if (words.every((word) => hasPrefix(name, word) || hasPrefix(state, word))) {
      matches.push({ row, rank: getRank(name, words) });
    }
  });
  return matches
    .sort((a, b) => a.rank - b.rank || outletCounts[b.row] - outletCounts[a.row])
    .slice(0, limit)
    .map(({ row }) => row);
}

function hasPrefix(name: PlaceName, word: string): boolean {
  return (
    (name.text.includes(word) && splitWords(name.text).some((part) => part.startsWith(word))) ||
    hasAliasPrefix(name, word)
  );
}

/** 0 when `words` spell out the name, 1 when they spell out an alias, otherwise 2. */
function getRank({ text }: PlaceName, words: string[]): number {
  const isSpelledOut = (spelling: string): boolean =>
    splitWords(spelling).every((part) => words.includes(part));
  if (isSpelledOut(text)) return 0;
  return getAliases(text).some(isSpelledOut) ? 1 : 2;
}
