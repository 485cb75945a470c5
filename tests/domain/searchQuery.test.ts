import { parseQuery } from '../../src/domain/search/searchQuery';
import { transliterate } from '../../src/domain/search/transliteration';

test.each([
  ['xp 100', 'XP100'],
  ['e0', 'E0'],
  ['EO petrol', 'E0'],
  ['power100', 'Power 100'],
  ['e 85', 'E85'],
  ['e-100', 'E100'],
  ['स्पीड १००', 'Speed 100'],
  ['ई20 पेट्रोल', 'E20'],
  ['power', null],
  ['petrol', null],
  ['leo', null],
])('the grade in %p is %p', (text, expected) => {
  expect(parseQuery(text).grade).toBe(expected);
});

test('a query is split into brand, grade and other words', () => {
  expect(parseQuery('Indian Oil XP 100 pump in Tamil Nadu')).toEqual({
    brand: 'IndianOil',
    grade: 'XP100',
    termWords: ['indian', 'oil', 'xp', '100'],
    words: ['tamil', 'nadu'],
    state: 'tamil nadu',
    pincode: null,
  });
});

test.each([
  ['अंधेरी', 'andheri'],
  ['कोथरूड', 'kothrud'],
  ['लाजपत', 'lajpat'],
  ['चेंबूर', 'chembur'],
  ['sector', 'sector'],
])('%s is transliterated as %s', (word, expected) => {
  expect(transliterate(word)).toBe(expected);
});
