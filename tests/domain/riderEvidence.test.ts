import { getRiderEvidence } from '../../src/domain/riderEvidence';
import { XP100 } from './support/fixtures';

const TODAY = '2026-10-31';

test.each([
  [null, null, null],
  ['2026-10-17', null, { kind: 'available', ageDays: 14, isOwn: false }],
  ['2026-10-16', null, null],
  [null, '2026-10-28', { kind: 'unavailable', ageDays: 3, isOwn: false }],
  [null, '2026-10-27', null],
  ['2026-10-31', '2026-10-31', { kind: 'unavailable', ageDays: 0, isOwn: false }],
  ['2026-10-25', '2026-10-27', null],
])('confirmed %s and reported out %s is %j', (riderConfirmedAt, riderUnavailableAt, expected) => {
  expect(getRiderEvidence({ ...XP100, riderConfirmedAt, riderUnavailableAt }, TODAY)).toEqual(
    expected,
  );
});

test.each([
  ['2026-10-31', { kind: 'available', ageDays: 0, isOwn: true }],
  ['2026-10-30', { kind: 'available', ageDays: 1, isOwn: true }],
  ['2026-10-29', { kind: 'unavailable', ageDays: 1, isOwn: false }],
])('against a report of 2026-10-30, the user’s confirmation of %s gives %j', (date, expected) => {
  const product = { ...XP100, riderUnavailableAt: '2026-10-30' };
  expect(getRiderEvidence(product, TODAY, { kind: 'available', date })).toEqual(expected);
});
