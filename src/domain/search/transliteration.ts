const CONSONANTS = indexLetters(
  'कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह',
  'k kh g gh n ch chh j jh n t th d dh n t th d dh n p ph b bh m y r l l v sh sh s h',
);
const VOWELS = indexLetters(
  'अआइईउऊऋएऐओऔऑािीुूृेैोौॉ',
  'a a i i u u ri e ai o au o a i i u u ri e ai o au o',
);
const VOWEL_SIGNS = 'ािीुूृेैोौॉ';
const VIRAMA = '्';
const ANUSVARA = 'ं';
/** Stands for the vowel that a consonant has by default. */
const SCHWA = '@';
/** It is silent at the end of a word, and between a vowel's consonant and a consonant's vowel. */
const FINAL_SCHWA = /@$/;
const MEDIAL_SCHWA = /([aeiou@][^aeiou@]h?)@(?=[^aeiou@]h?[aeiou@])/g;

/** The usual Latin spelling of a folded Devanagari word. Other characters are kept. */
export function transliterate(word: string): string {
  const letters = [...word].map((letter, index, all) => {
    const next = all[index + 1] ?? ' ';
    if (letter === VIRAMA) return '';
    if (letter === ANUSVARA) return 'पफबभम'.includes(next) ? 'm' : 'n';
    const consonant = CONSONANTS.get(letter);
    if (!consonant) return VOWELS.get(letter) ?? letter;
    return next === VIRAMA || VOWEL_SIGNS.includes(next) ? consonant : consonant + SCHWA;
  });
  if (letters.join('') === word) return word;
  return letters
    .join('')
    .replace(FINAL_SCHWA, '')
    .replace(MEDIAL_SCHWA, '$1')
    .replaceAll(SCHWA, 'a');
}

function indexLetters(letters: string, spellings: string): Map<string, string> {
  return new Map(spellings.split(' ').map((spelling, index) => [letters[index], spelling]));
}
