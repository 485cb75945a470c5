import {
  getTimeUntilDueMs,
  recordAttempt,
  requeueSubmission,
} from '../../src/domain/submission/retry';

const queued = {
  status: 'queued',
  attempts: 0,
  delay: null,
  lastFailure: null,
  mayBeStored: false,
};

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
  expect(recordAttempt({ ...queued, attempts: 4 }, 'unavailable', 5000)).toMatchObject({
    status: 'failed',
    attempts: 5,
    lastFailure: 'unavailable',
  });
});

test.each([
  ['unreachable', 60_000],
  ['limitReached', 600_000],
])('%s uses no attempt, and delays the next by %d ms', (result, durationMs) => {
  expect(recordAttempt({ ...queued, attempts: 4 }, result, 5000)).toMatchObject({
    status: 'queued',
    attempts: 4,
    delay: { startMs: 5000, durationMs },
  });
});

test('a failure ahead of the schedule changes neither the attempts nor the delay', () => {
  const delayed = recordAttempt(queued, 'unavailable', 5000);
  expect(recordAttempt(delayed, 'unavailable', 6000)).toEqual(delayed);
});

test.each([
  ['unreachable', true],
  ['unavailable', true],
  ['limitReached', false],
  ['rejected', false],
])('after a first attempt that is %s, mayBeStored is %s', (result, expected) => {
  expect(recordAttempt(queued, result, 5000).mayBeStored).toBe(expected);
});

test('a clock set back makes a delayed submission due', () => {
  expect(getTimeUntilDueMs(recordAttempt(queued, 'unavailable', 5000), 4999)).toBe(0);
});

test.each(['sent', 'failed', 'deleted'])('a %s submission is never due', (status) => {
  expect(getTimeUntilDueMs({ ...queued, status }, 0)).toBe(Infinity);
});

test('a manual retry leaves a sent submission sent', () => {
  expect(requeueSubmission({ ...queued, status: 'sent' }).status).toBe('sent');
});
