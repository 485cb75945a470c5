/** Latin accents, the Devanagari nukta, zero-width joiners and the typographic apostrophe. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u093c\u2019\u200c\u200d]/g;
/** The chandrabindu, and a half nasal before a stop: मुम्बई is also spelled मुंबई. */
const NASAL_SPELLINGS = /\u0901|[ङञणनम]\u094d(?=[क-घच-झट-ढत-धप-भ])/g;
const ANUSVARA = '\u0902';
const DEVANAGARI_DIGITS = /[\u0966-\u096f]/g;
const DEVANAGARI_ZERO = 0x966;
const TWO_LETTERS = /^[a-z]{2}$/;
const WORD_SEPARATORS = /[\s,/()-]+/;
const IRREGULAR_SEPARATORS = /[ ,/()-]{2,}|[,/()-]/g;
const DIGIT_ZERO = 0x30;

/**
 * Reduces `text` to the form that search compares. Devanagari vowel signs, which are combining
 * marks like accents, are kept. So are line feeds: one call folds a whole column.
 * On Hermes, a pattern is four times slower directly after `toLowerCase`, which returns UTF-16.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replaceAll('.', foldFullStop)
    .replaceAll("'", '')
    .replaceAll('&', 'and')
    .replace(NASAL_SPELLINGS, ANUSVARA)
    .replace(DEVANAGARI_DIGITS, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/**
 * A full stop ends a word where more than an initial follows: "M.G.Road" is "mg road". On Hermes, a
 * pattern with a lookahead would cost more than the rest of the fold.
 */
function foldFullStop(_stop: string, offset: number, text: string): string {
  return TWO_LETTERS.test(text.slice(offset + 1, offset + 3)) ? ' ' : '';
}

/** Also leaves one space between the words of each line. */
export function foldWords(text: string): string {
  return foldText(text).replace(IRREGULAR_SEPARATORS, ' ');
}

/** Whether a word can start after the character with this code: white space or ASCII punctuation. */
export function isWordBoundary(characterCode: number): boolean {
  return characterCode < DIGIT_ZERO;
}

export function splitWords(text: string): string[] {
  return text.split(WORD_SEPARATORS).filter((word) => word !== '');
}

/** Folds `text` and removes its word separators: "Tamil Nadu" and "tamilnadu" give one key. */
export function toLookupKey(text: string): string {
  return splitWords(foldText(text)).join('');
}
