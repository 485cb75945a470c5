import type { FilterGrade } from '../filter';
import { foldText, splitWords, toLookupKey } from '../text';
import { BRAND_SPELLINGS, FILLER_WORDS, GRADE_SPELLINGS } from './queryTerms';
import { STATE_NAMES } from './stateNames';

/** What the text of the search field asks for. */
export interface SearchQuery {
  brand: string | null;
  grade: FilterGrade | null;
  /** The folded words that name `brand` and `grade`. */
  termWords: string[];
  /** The other folded words, without fillers. */
  words: string[];
  /** The folded official name of the state that all of `words` name. */
  state: string | null;
  /** The first of `words` that has six digits. */
  pincode: number | null;
}

type Term = Partial<Pick<SearchQuery, 'brand' | 'grade'>>;

const MIN_QUERY_LENGTH = 2;
const MAX_TERM_WORD_COUNT = 3;
const HIGHWAY_NUMBER = /\b(?:(n)ational highway|(s)tate highway|([ns]) ?h)[ -]*(?:no[ -]*)?(?=\d)/g;
/** A PIN code is often written in two halves: "560 042". */
const SPLIT_PINCODE = /\b(\d{3})[ -](\d{3})\b/;
const PINCODE = /^\d{6}$/;

const STATE_BY_LOOKUP_KEY = new Map(
  STATE_NAMES.flatMap((names) =>
    names.map((name) => [toLookupKey(name), foldText(names[0])] as const),
  ),
);

const TERM_BY_LOOKUP_KEY = new Map<string, Term>([
  ...Object.entries(BRAND_SPELLINGS).flatMap(([brand, spellings]) =>
    spellings.map((spelling) => [toLookupKey(spelling), { brand }] as const),
  ),
  ...Object.entries(GRADE_SPELLINGS).flatMap(([grade, spellings]) =>
    spellings.map((spelling) => [spelling, { grade: grade as FilterGrade }] as const),
  ),
]);

/** Text that is too short to start a search gives an empty query. */
export function parseQuery(text: string): SearchQuery {
  const typedWords =
    text.trim().length < MIN_QUERY_LENGTH
      ? []
      : splitWords(foldAddress(text).replace(SPLIT_PINCODE, '$1$2'));
  const terms: Term = {};
  const termWords: string[] = [];
  const words: string[] = [];
  while (typedWords.length > 0) {
    const { term, wordCount } = findLeadingTerm(typedWords);
    const leadingWords = typedWords.splice(0, wordCount);
    if (term) {
      Object.assign(terms, term);
      termWords.push(...leadingWords);
    } else if (!FILLER_WORDS.has(leadingWords[0])) {
      words.push(leadingWords[0]);
    }
  }
  const pincode = words.find((word) => PINCODE.test(word));
  return {
    brand: terms.brand ?? null,
    grade: terms.grade ?? null,
    termWords,
    words,
    state: STATE_BY_LOOKUP_KEY.get(words.join('')) ?? null,
    pincode: pincode === undefined ? null : Number(pincode),
  };
}

/** The brand and product words of `text`. */
export function getTermText(text: string): string {
  return parseQuery(text).termWords.join(' ');
}

export function isEmptyQuery({ termWords, words }: SearchQuery): boolean {
  return termWords.length === 0 && words.length === 0;
}

/** Also writes "N.H. 48", "NH-48" and "National Highway No. 48" as "nh48". */
export function foldAddress(text: string): string {
  return foldText(text).replace(HIGHWAY_NUMBER, '$1$2$3h');
}

/** The longest brand or grade that `words` start with. Without one, `wordCount` is 1. */
function findLeadingTerm(words: string[]): { term?: Term; wordCount: number } {
  for (let wordCount = MAX_TERM_WORD_COUNT; wordCount > 0; wordCount--) {
    const term = TERM_BY_LOOKUP_KEY.get(words.slice(0, wordCount).join(''));
    if (term) return { term, wordCount };
  }
  return { wordCount: 1 };
}
