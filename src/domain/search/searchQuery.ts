import { foldText, splitWords, toLookupKey } from '../text';
import { STATE_NAMES } from './stateNames';

const MIN_QUERY_LENGTH = 2;

const STATE_BY_LOOKUP_KEY = new Map(
  STATE_NAMES.flatMap((names) =>
    names.map((name) => [toLookupKey(name), foldText(names[0])] as const),
  ),
);

/** The distinct folded words of `query`; none when it is too short to start a search. */
export function getQueryWords(query: string): string[] {
  return query.trim().length < MIN_QUERY_LENGTH ? [] : [...new Set(splitWords(foldText(query)))];
}

/** The folded official name of the state that the whole of `text` names. */
export function findNamedState(text: string): string | undefined {
  return STATE_BY_LOOKUP_KEY.get(toLookupKey(text));
}
