import * as fc from 'fast-check';
import { REPORT_REASONS } from '../../src/domain/submission/submission';
import { DAY_DURATION_MS, MINUTE_MS, START_TIME, advanceTime, installFakeTimers } from './harness';
import { createSimulation } from './outboxSimulation';

installFakeTimers();

const createAction = (type, argument = fc.constant(null)) =>
  fc.record({ type: fc.constant(type), argument });

const createSubmitAction = (type, ...choices) =>
  createAction(type, fc.tuple(fc.nat(5), fc.constantFrom(...choices)));

const delayArbitrary = fc.constantFrom(0, 5, 5_000, 40_000);
const actionArbitrary = fc.oneof(
  { arbitrary: createSubmitAction('report', ...REPORT_REASONS), weight: 2 },
  { arbitrary: createSubmitAction('answer', 'available', 'unavailable'), weight: 3 },
  createSubmitAction('find', 'XP100', 'E85'),
  { arbitrary: createAction('delete', fc.nat()), weight: 2 },
  createAction('undoAnswer'),
  createAction('undoDeletion'),
  createAction('retry', fc.nat()),
  createAction('restart'),
  createAction('resume'),
  createAction('setConnected', fc.boolean()),
  createAction('setServerStatus', fc.constantFrom(200, 400, 500, 'noConnection')),
  createAction('setServerDelay', delayArbitrary),
  createAction('setResponseLoss', fc.boolean()),
  createAction('setStorageFault', fc.constantFrom(null, null, 'failReads', 'failWrites')),
  createAction('changeClock', fc.integer({ min: -3 * DAY_DURATION_MS, max: 3 * DAY_DURATION_MS })),
);

/** Short waits place the next action between two steps of a storage operation or request. */
const waitArbitrary = fc.oneof(
  { arbitrary: fc.nat(12), weight: 3 },
  fc.constantFrom(5_995, 10_000, MINUTE_MS, 6 * MINUTE_MS),
);

const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, waitArbitrary), {
  maxLength: 50,
  size: 'max',
});

/** Runs random actions and faults, lets the app recover, and passes the result to `check`. */
function assertAfterFaults(check) {
  const property = fc.asyncProperty(delayArbitrary, stepsArbitrary, async (delayMs, steps) => {
    jest.clearAllTimers();
    jest.setSystemTime(new Date(START_TIME));
    const simulation = createSimulation();
    simulation.actions.setServerDelay(delayMs);
    for (const [{ type, argument }, waitMs] of steps) {
      void simulation.actions[type](argument);
      await advanceTime(waitMs);
    }
    await simulation.recover();
    check(simulation);
  });
  return fc.assert(property, { seed: 20270110, numRuns: 200 });
}

/** The answers that the opposite answer followed, and so may have replaced before they were sent. */
function listContradictedIds(answerTaps) {
  return answerTaps
    .filter((tap, index) =>
      answerTaps
        .slice(index)
        .some(({ stationId, kind }) => stationId === tap.stationId && kind !== tap.kind),
    )
    .map(({ localId }) => localId);
}

// Each test's last assertions guard against a generator that never reaches the cases under test.

test('every acknowledged submission that the user did not withdraw arrives', async () => {
  const deliveredCounts = { report: 0, find: 0, available: 0, unavailable: 0 };
  let restoredCount = 0;
  await assertAfterFaults(({ feed, history }) => {
    const withdrawnIds = new Set([
      ...history.possiblyDeletedIds,
      ...listContradictedIds(history.answerTaps),
    ]);
    for (const [localId, kind] of history.acknowledgedKinds) {
      if (withdrawnIds.has(localId)) continue;
      expect([...feed.submissions.keys()]).toContain(localId);
      deliveredCounts[kind]++;
    }
    restoredCount += history.restoredCount;
  });
  expect(Math.min(...Object.values(deliveredCounts))).toBeGreaterThan(50);
  expect(restoredCount).toBeGreaterThan(10);
});

test('a submission that the app calls deleted or undone never reaches the server', async () => {
  let deletedCount = 0;
  let undoneAnswerCount = 0;
  await assertAfterFaults(({ feed, history }) => {
    expect([...history.deletedIds].filter((localId) => feed.submissions.has(localId))).toEqual([]);
    deletedCount += history.deletedIds.size;
    undoneAnswerCount += history.undoneAnswerCount;
  });
  expect(deletedCount).toBeGreaterThan(20);
  expect(undoneAnswerCount).toBeGreaterThan(10);
});
