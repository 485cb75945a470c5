import { en } from '../../src/i18n/locales/en';
import { hi } from '../../src/i18n/locales/hi';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** The sorted matches of `pattern` in each message, by key. */
function findMatches(messages: object, pattern: RegExp) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, [...new Set(text.match(pattern))].sort()]),
  );
}

const listKeys = (messages: object) =>
  flattenMessages(messages)
    .map(([key]) => key)
    .sort();

test('both locales have the same keys', () => {
  expect(listKeys(hi)).toEqual(listKeys(en));
});

test('each message has the same placeholders in both locales', () => {
  const placeholder = /{{.*?}}/g;

  expect(findMatches(hi, placeholder)).toEqual(findMatches(en, placeholder));
});

test('product names stay in Latin script', () => {
  const productName = /\b(XP\d+|(Power|Speed) \d+|E\d+)\b/g;

  expect(findMatches(hi, productName)).toEqual(findMatches(en, productName));
});

test('no message is blank', () => {
  expect(flattenMessages({ en, hi }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('each plural message has both forms', () => {
  const listStems = (suffix: string) =>
    listKeys(en)
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});
