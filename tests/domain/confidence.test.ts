import {
  getAgeDays,
  getConfidence,
  getRiderConfirmationAgeDays,
} from '../../src/domain/confidence';
import { XP100 } from './support/fixtures';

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

test.each([
  [null, null],
  ['2026-10-30', 1],
  ['2026-10-17', 14],
  ['2026-10-16', null],
])('on 2026-10-31, riderConfirmedAt %s has age %s', (riderConfirmedAt, expected) => {
  expect(getRiderConfirmationAgeDays({ ...XP100, riderConfirmedAt }, '2026-10-31')).toBe(expected);
});
