import { getAgeDays, getConfidence } from '../../src/domain/confidence';

test.each([
  ['2026-10-31', 'high'],
  ['2026-10-24', 'high'],
  ['2026-10-23', 'medium'],
  ['2026-10-01', 'medium'],
  ['2026-09-30', 'low'],
])('on 2026-10-31, a product verified on %s has %s confidence', (lastVerifiedAt, expected) => {
  expect(getConfidence(lastVerifiedAt, '2026-10-31')).toBe(expected);
});

test('a date after today has age zero', () => {
  expect(getAgeDays('2026-11-05', '2026-10-31')).toBe(0);
});
