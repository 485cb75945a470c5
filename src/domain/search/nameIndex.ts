import { appendValue } from '../multimap';
import { countTypos, getLetterMask, toSpellingKey } from './spelling';

/** How a name fits the words typed, best first. */
export type NameFit =
  /** The name, but for its spaces and the order of its words. */
  | 'whole'
  /** Its first words: "andheri" for Andheri East. */
  | 'leadingWords'
  /** Its last words: "kashmir" for Jammu and Kashmir. */
  | 'laterWords'
  | 'variant'
  | 'prefix'
  /** Each word typed starts one of its words. */
  | 'wordStarts'
  | 'variantPrefix'
  | 'oneTypo'
  | 'variantTypo'
  /** The name of only some of the words typed. */
  | 'partial'
  | 'twoTypos';

/** `entry` is the name's position among all the names added. */
type FitListener = (entry: number, fit: NameFit) => void;

/** A shorter query is a variant or a typo of too many names. */
const MIN_INEXACT_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 6;
/** A shorter spelling key, such as "k" for "qqqq", is one edit from unrelated names. */
const MIN_TYPO_KEY_LENGTH = 3;

/** Finds names by their start, their spelling variants and their typos. */
export class NameIndex {
  private readonly names: string[] = [];
  private readonly keys: string[] = [];
  private readonly letterMasks: number[] = [];
  private readonly entriesByInitial = new Map<string, number[]>();
  private readonly entriesByKeyLength = new Map<number, number[]>();
  private readonly multiWordEntries: number[] = [];

  /** `newNames` must be folded, with one space between words. */
  addNames(newNames: string[]): void {
    const { names, keys, letterMasks } = this;
    const newKeys = toSpellingKey(newNames.join('\n')).split('\n');
    newNames.forEach((name, index) => {
      const key = newKeys[index];
      const entry = names.push(name) - 1;
      keys.push(key);
      letterMasks.push(getLetterMask(key));
      appendValue(this.entriesByInitial, key[0], entry);
      appendValue(this.entriesByKeyLength, key.length, entry);
      if (name.includes(' ')) this.multiWordEntries.push(entry);
    });
  }

  /** Equal for the spelling variants of a name. */
  getKey(entry: number): string {
    return this.keys[entry];
  }

  /** Reports the names that start with `words`, in any spelling. */
  findByStart(words: string[], onFit: FitListener): void {
    const { names, keys } = this;
    const text = words.join(' ');
    const letters = words.join('');
    const key = toSpellingKey(text);
    const entries = this.entriesByInitial.get(key[0]) ?? [];
    for (let index = 0, count = entries.length; index < count; index++) {
      const entry = entries[index];
      if (!keys[entry].startsWith(key)) continue;
      const name = names[entry];
      if (name.startsWith(text) && name !== text) {
        onFit(entry, name[text.length] === ' ' ? 'leadingWords' : 'prefix');
        continue;
      }
      const nameLetters = name.replaceAll(' ', '');
      if (nameLetters.startsWith(letters)) {
        onFit(entry, nameLetters === letters ? 'whole' : 'prefix');
      } else if (keys[entry] === key) {
        if (letters.length >= MIN_INEXACT_LENGTH) onFit(entry, 'variant');
      } else if (key.length >= MIN_INEXACT_LENGTH) {
        onFit(entry, 'variantPrefix');
      }
    }
  }

  /** Reports the names of several words in which each of `words` starts a word, and one a later word. */
  findByLaterWords(words: string[], onFit: FitListener): void {
    const { names, multiWordEntries } = this;
    const text = words.join(' ');
    const wordStarts = words.map((word) => ` ${word}`);
    const longestWord = words.reduce((a, b) => (b.length > a.length ? b : a));
    const rarestText = words.length === 1 ? wordStarts[0] : longestWord;
    for (let index = 0, count = multiWordEntries.length; index < count; index++) {
      const entry = multiWordEntries[index];
      const name = names[entry];
      if (name.length < text.length || !name.includes(rarestText)) continue;
      const paddedName = ` ${name}`;
      if (!wordStarts.every((wordStart) => paddedName.includes(wordStart))) continue;
      if (name.length === text.length) onFit(entry, 'whole');
      else onFit(entry, name.endsWith(` ${text}`) ? 'laterWords' : 'wordStarts');
    }
  }

  /** Reports the names that differ from `words` by one or two typos, besides spelling variants. */
  findByTypos(words: string[], onFit: FitListener): void {
    const { names, keys } = this;
    const text = words.join(' ');
    const { length } = words.join('');
    // Sector 17 is not a misspelling of Sector 47.
    if (length < MIN_INEXACT_LENGTH || /\d/.test(text)) return;
    const maxTypoCount = length < MIN_TWO_TYPO_LENGTH ? 1 : 2;
    const key = toSpellingKey(text);
    const sameInitialEntries = this.entriesByInitial.get(key[0]) ?? [];
    // Two typos that include the first letter make another name.
    const otherEntries = [-1, 0, 1]
      .flatMap((offset) =>
        this.prefilterEntries(this.entriesByKeyLength.get(key.length + offset) ?? [], key, 1),
      )
      .filter((entry) => keys[entry][0] !== key[0] && keys[entry].endsWith(key.slice(2)));
    for (const entry of [
      ...this.prefilterEntries(sameInitialEntries, key, maxTypoCount),
      ...otherEntries,
    ]) {
      const fit = classifyTypos(text, key, names[entry], keys[entry]);
      if (fit && (fit !== 'twoTypos' || maxTypoCount === 2)) onFit(entry, fit);
    }
  }

  /** Rules out, by their length and letters, most entries that are over `maxEditCount` edits from `key`. */
  private prefilterEntries(entries: number[], key: string, maxEditCount: number): number[] {
    const { keys, letterMasks } = this;
    const mask = getLetterMask(key);
    const keyLength = key.length;
    const candidates: number[] = [];
    for (let index = 0, count = entries.length; index < count; index++) {
      const entry = entries[index];
      // Each letter that only the key has takes an edit, and so does each one by which it is shorter.
      let surplus = mask & ~letterMasks[entry];
      let editCount = keys[entry].length - keyLength;
      if (editCount < 0) editCount = 0;
      for (; surplus !== 0; surplus &= surplus - 1) editCount++;
      if (editCount > maxEditCount) continue;
      // Likewise the other way round.
      surplus = letterMasks[entry] & ~mask;
      editCount = keyLength - keys[entry].length;
      if (editCount < 0) editCount = 0;
      for (; surplus !== 0; surplus &= surplus - 1) editCount++;
      if (editCount <= maxEditCount) candidates.push(entry);
    }
    return candidates;
  }
}

function classifyTypos(text: string, key: string, name: string, nameKey: string): NameFit | null {
  const keyTypoCount = countTypos(key, nameKey);
  if (keyTypoCount === 0 || keyTypoCount > 2) return null;
  // A short "a" between consonants is often left out: Lonavala and Lonavla.
  if (keyTypoCount === 1 && key.length !== nameKey.length && key[0] === nameKey[0]) {
    if (key.replaceAll('a', '') === nameKey.replaceAll('a', '')) return 'variant';
  }
  // One typo can make two in the key, as when it parts a doubled letter.
  if (countTypos(text, name) === 1) return 'oneTypo';
  if (key.length < MIN_TYPO_KEY_LENGTH) return null;
  if (keyTypoCount === 1) return 'variantTypo';
  // Two typos that include the first letter make another name.
  return key[0] === nameKey[0] ? 'twoTypos' : null;
}
