import { foldText } from '../../src/domain/text';

test.each([
  ['case and accents', 'CAFÉ Bélā', 'cafe bela'],
  ['full stops and apostrophes', "H.P. Mary's", 'hp marys'],
  ['an ampersand', 'Ram & Sons', 'ram and sons'],
  ['Devanagari digits', '५६००४२', '560042'],
  ['the nukta', 'मिज़ोरम', 'मिजोरम'],
  ['the chandrabindu', 'राँची', 'रांची'],
  ['a half nasal', 'मुम्बई', 'मुंबई'],
])('foldText normalises %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('foldText keeps Devanagari vowel signs and conjuncts', () => {
  expect(foldText('दिल्ली चेन्नई पुणे')).toBe('दिल्ली चेन्नई पुणे');
});
