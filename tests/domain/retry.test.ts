import {
  getTimeUntilDueMs,
  recordAttempt,
  requeueSubmission,
} from '../../src/domain/submission/retry';

const queued = { status: 'queued', attempts: 0, backoffStartMs: null };

test.each([
  [0, 60_000],
  [1, 300_000],
  [2, 1_800_000],
  [3, 1_800_000],
])('a failure after %d earlier attempts delays the next by %d ms', (attempts, expectedMs) => {
  const submission = recordAttempt({ ...queued, attempts }, 'unavailable', 5000);
  expect(getTimeUntilDueMs(submission, 5000)).toBe(expectedMs);
});

test('the fifth failure is final', () => {
  expect(recordAttempt({ ...queued, attempts: 4 }, 'unavailable', 5000)).toEqual({
    status: 'failed',
    attempts: 5,
    backoffStartMs: null,
  });
});

test('a clock set back makes a delayed submission due', () => {
  expect(getTimeUntilDueMs(recordAttempt(queued, 'unavailable', 5000), 4999)).toBe(0);
});

test.each(['sent', 'failed'])('a %s submission is never due', (status) => {
  expect(getTimeUntilDueMs({ ...queued, status }, 0)).toBe(Infinity);
});

test('a manual retry leaves a sent submission sent', () => {
  expect(requeueSubmission({ ...queued, status: 'sent' }).status).toBe('sent');
});
