import { distance } from 'fastest-levenshtein';

/** Letters that stand for one sound in Indian names written in Latin script. */
const EQUIVALENT_LETTERS = [
  ['e', 'i'],
  ['y', 'i'],
  ['o', 'u'],
  ['v', 'b'],
  ['w', 'b'],
  ['z', 'j'],
  ['q', 'k'],
  ['f', 'p'],
  ['x', 'ks'],
];
const INNER_H = /\Bh/g;
/** The first of a doubled letter, and the final vowel of Gokarna, which is also written Gokarn. */
const SILENT_LETTERS = /([a-z])(?=\1)|\Ba$/gm;
const LETTER_A = 'a'.charCodeAt(0);

/**
 * Gives the spelling variants of a name one key: Velachery and Velacheri, Thiruvallur and
 * Tiruvalur, Indira Nagar and Indiranagar. The key of a prefix is a prefix of the key.
 * `foldedText` can be a column of names joined by line feeds.
 */
export function toSpellingKey(foldedText: string): string {
  return EQUIVALENT_LETTERS.reduce(
    (text, [letter, replacement]) => text.replaceAll(letter, replacement),
    foldedText.replaceAll(' ', '').replace(INNER_H, ''),
  ).replace(SILENT_LETTERS, '');
}

/** One bit for each letter that `key` contains. */
export function getLetterMask(key: string): number {
  let mask = 0;
  for (let index = 0, length = key.length; index < length; index++) {
    mask |= 1 << (key.charCodeAt(index) - LETTER_A);
  }
  return mask;
}

/** The Levenshtein distance, except that two swapped adjacent letters are one typo. */
export function countTypos(a: string, b: string): number {
  const editCount = distance(a, b);
  if (editCount !== 2 || a.length !== b.length) return editCount;
  let index = 0;
  while (a[index] === b[index]) index++;
  return a.slice(0, index) + a[index + 1] + a[index] + a.slice(index + 2) === b ? 1 : 2;
}
