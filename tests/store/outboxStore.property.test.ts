import * as fc from 'fast-check';
import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createStandInServices } from '../../dev/standIns/standInServices';
import { createControlledSignal } from '../../dev/standIns/controlledSignal';
import { REPORT_REASONS } from '../../src/domain/submission/submission';
import { createAppStores, loadAppStores, startAppStores } from '../../src/store/appStores';
import {
  DAY_DURATION_MS,
  MINUTE_MS,
  START_TIME,
  STATIONS,
  advanceTime,
  installFakeTimers,
} from './harness';

installFakeTimers();

const STORAGE_LATENCY_MS = 2;

const createAction = (type, argument = fc.constant(null)) =>
  fc.record({ type: fc.constant(type), argument });

const delayArbitrary = fc.constantFrom(0, 5, 5_000, 40_000);
const submitAction = createAction(
  'submit',
  fc.tuple(fc.nat(5), fc.constantFrom(...REPORT_REASONS)),
);
const actionArbitrary = fc.oneof(
  { arbitrary: submitAction, weight: 3 },
  { arbitrary: createAction('delete', fc.nat()), weight: 2 },
  createAction('retry', fc.nat()),
  createAction('restart'),
  createAction('resume'),
  createAction('setConnected', fc.boolean()),
  createAction('setServerStatus', fc.constantFrom(200, 400, 500, 'noConnection')),
  createAction('setServerDelay', delayArbitrary),
  createAction('setStorageFault', fc.constantFrom(null, null, 'failReads', 'failWrites')),
  createAction('changeClock', fc.integer({ min: -3 * DAY_DURATION_MS, max: 3 * DAY_DURATION_MS })),
);

/** Short waits place the next action between two steps of a storage operation or request. */
const waitArbitrary = fc.oneof(
  { arbitrary: fc.nat(12), weight: 3 },
  fc.constantFrom(10_000, MINUTE_MS, 6 * MINUTE_MS),
);

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** A device whose storage operations take time, so that a restart can interrupt any of them. */
function createSimulation() {
  const network = createControlledSignal();
  const feed = createMemoryFeed({ isConnected: network.get });
  const disk = createMemoryStorage();
  const acknowledgedNotes = new Set();
  /** A deletion cut short by a restart has an unknown result. */
  const possiblyDeletedNotes = new Set();
  /** The server's request and submission counts when each deletion was acknowledged. */
  const deletionOffsets = new Map();
  let noteCount = 0;
  let current;

  function startProcess() {
    const app = { termination: new AbortController(), isLoaded: false, stop() {} };
    const { signal } = app.termination;
    const hangIfTerminated = () => (signal.aborted ? new Promise(() => {}) : undefined);
    const addLatency =
      (operation) =>
      async (...args) => {
        await waitForDuration(STORAGE_LATENCY_MS).then(hangIfTerminated);
        const result = await operation(...args);
        await waitForDuration(STORAGE_LATENCY_MS).then(hangIfTerminated);
        return result;
      };
    app.services = createStandInServices({
      network,
      storage: { ...disk, getItem: addLatency(disk.getItem), setItem: addLatency(disk.setItem) },
      feedTransport: {
        baseUrl: feed.baseUrl,
        openSocket: () => () => {},
        fetch: (url, init) =>
          feed.fetch(url, { ...init, signal: AbortSignal.any([init.signal, signal]) }),
      },
    });
    app.stores = createAppStores(app.services);
    void loadAppStores(app.stores).then(() => {
      app.stop = startAppStores(app.stores, app.services);
      app.isLoaded = true;
    });
    current = app;
  }

  const getOutbox = () => current.stores.outbox.getState();
  const pickSubmission = (index) => getOutbox().submissions[index % getOutbox().submissions.length];

  const actions = {
    async submit([stationIndex, reason]) {
      if (!current.isLoaded) return;
      const note = `note ${noteCount++}`;
      const station = STATIONS[stationIndex];
      const outcome = await getOutbox().submitReport({ station, reason, grade: null, note });
      if (outcome === 'sending' || outcome === 'queuedOffline') acknowledgedNotes.add(note);
    },
    async delete(index) {
      const submission = pickSubmission(index);
      if (!submission || possiblyDeletedNotes.has(submission.note)) return;
      possiblyDeletedNotes.add(submission.note);
      if (await getOutbox().deleteSubmission(submission.localId)) {
        deletionOffsets.set(submission.note, [feed.requests.length, feed.submissions.size]);
      } else {
        possiblyDeletedNotes.delete(submission.note);
      }
    },
    retry: (index) => getOutbox().retrySubmission(pickSubmission(index)?.localId),
    restart() {
      current.termination.abort();
      current.stop();
      startProcess();
    },
    resume: () => [false, true].forEach(current.services.lifecycle.set),
    setConnected: network.set,
    setServerStatus: (status) => (feed.status = status),
    setServerDelay: (delayMs) => (feed.delayMs = delayMs),
    setStorageFault: (fault) =>
      Object.assign(disk, { failReads: fault === 'failReads', failWrites: fault === 'failWrites' }),
    changeClock: (offsetMs) => jest.setSystemTime(Date.now() + offsetMs),
  };

  /** Removes every fault, restarts, and retries every unsent report by hand. */
  async function recover() {
    actions.setStorageFault(null);
    Object.assign(feed, { status: 200, delayMs: 0 });
    actions.restart();
    network.set(true);
    await advanceTime(MINUTE_MS);
    for (const { localId } of getOutbox().submissions) void getOutbox().retrySubmission(localId);
    await advanceTime(MINUTE_MS);
  }

  startProcess();
  return { actions, recover, feed, acknowledgedNotes, possiblyDeletedNotes, deletionOffsets };
}

test('under failures, restarts and clock changes no report is lost or sent after deletion', async () => {
  let deliveredCount = 0;
  let deletedCount = 0;
  const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, waitArbitrary), {
    maxLength: 40,
    size: 'max',
  });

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

    const { feed, acknowledgedNotes, possiblyDeletedNotes, deletionOffsets } = simulation;
    const storedNotes = [...feed.submissions.values()].map(({ note }) => note);
    const expectedNotes = [...acknowledgedNotes].filter((note) => !possiblyDeletedNotes.has(note));
    expect(storedNotes).toEqual(expect.arrayContaining(expectedNotes));
    expect(new Set(storedNotes).size).toBe(storedNotes.length);
    for (const [note, [requestCount, storedCount]] of deletionOffsets) {
      const laterRequests = feed.requests.slice(requestCount);
      expect(storedNotes.slice(storedCount)).not.toContain(note);
      expect(laterRequests.filter(({ body }) => body?.note === note)).toEqual([]);
    }
    deliveredCount += expectedNotes.length;
    deletedCount += deletionOffsets.size;
  });

  await fc.assert(property, { seed: 20270110, numRuns: 200 });
  // Guards against a generator that never reaches the cases under test.
  expect(deliveredCount).toBeGreaterThan(100);
  expect(deletedCount).toBeGreaterThan(20);
});
