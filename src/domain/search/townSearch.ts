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
 * least one a word of the name. Exact names come first, then the towns with most outlets.
 */
export function searchTowns(towns: TownColumns, words: string[], limit: number): number[] {
  const { names, states, stateIndexes, outletCounts } = towns;
  const matches: { row: number; isExact: boolean }[] = [];
  names.forEach((name, row) => {
    if (!words.some((word) => hasPrefix(name, word))) return;
    const state = states[stateIndexes[row]];
    if (words.every((word) => hasPrefix(name, word) || hasPrefix(state, word))) {
      matches.push({ row, isExact: isNamedInFull(name, words) });
    }
  });
  return matches
    .sort(
      (a, b) => Number(b.isExact) - Number(a.isExact) || outletCounts[b.row] - outletCounts[a.row],
    )
    .slice(0, limit)
    .map(({ row }) => row);
}

function hasPrefix(name: PlaceName, word: string): boolean {
  return (
    (name.text.includes(word) && splitWords(name.text).some((part) => part.startsWith(word))) ||
    hasAliasPrefix(name, word)
  );
}

function isNamedInFull({ text }: PlaceName, words: string[]): boolean {
  return [text, ...getAliases(text)].some((spelling) =>
    splitWords(spelling).every((part) => words.includes(part)),
  );
}
