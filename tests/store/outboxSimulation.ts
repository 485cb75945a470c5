import { createControlledSignal } from '../../dev/standIns/controlledSignal';
import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createStandInServices } from '../../dev/standIns/standInServices';
import { createAppStores, loadAppStores, startAppStores } from '../../src/store/appStores';
import { MINUTE_MS, STATIONS, advanceTime } from './harness';

const STORAGE_LATENCY_MS = 2;

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** A device whose storage operations take time, so that a restart can interrupt any of them. */
export function createSimulation() {
  const network = createControlledSignal();
  const feed = createMemoryFeed({ isConnected: network.get });
  const disk = createMemoryStorage();
  const history = {
    /** The kind of each submission that the app acknowledged, by `localId`. */
    acknowledgedKinds: new Map(),
    /** Deleted by the user. A deletion cut short by a restart has an unknown result. */
    possiblyDeletedIds: new Set(),
    /** Reported to the user as deleted before anything was stored on the server. */
    deletedIds: new Set(),
    answerTaps: [],
    undoneAnswerCount: 0,
    restoredCount: 0,
  };
  let isLosingResponses = false;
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
        async fetch(url, init) {
          const response = await feed.fetch(url, {
            ...init,
            signal: AbortSignal.any([init.signal, signal]),
          });
          if (isLosingResponses) throw new TypeError('Network request failed');
          return response;
        },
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
  const listVisible = () => getOutbox().submissions.filter(({ status }) => status !== 'deleted');
  const pickSubmission = (index) => listVisible()[index % listVisible().length];

  function recordResult(kind, { localId }) {
    if (!localId) return;
    history.acknowledgedKinds.set(localId, kind);
  }

  /** Resolves to the outcome. Like a toast, only the latest deletion of a process can be undone. */
  async function deleteSubmission(localId) {
    const app = current;
    if (!localId || history.possiblyDeletedIds.has(localId)) return null;
    history.possiblyDeletedIds.add(localId);
    const { outcome, undo } = await getOutbox().deleteSubmission(localId);
    if (outcome === 'deleted') history.deletedIds.add(localId);
    if (undo) app.lastDeletion = { localId, undo };
    else history.possiblyDeletedIds.delete(localId);
    return outcome;
  }

  const actions = {
    async report([stationIndex, reason]) {
      if (!current.isLoaded) return;
      const input = { station: STATIONS[stationIndex], reason, product: null, note: 'A note' };
      recordResult('report', await getOutbox().submitReport(input));
    },
    async find([stationIndex, productName]) {
      if (!current.isLoaded) return;
      const input = { station: STATIONS[stationIndex], productName, note: null };
      recordResult('find', await getOutbox().submitFind(input));
    },
    async answer([stationIndex, kind]) {
      if (!current.isLoaded) return;
      const app = current;
      const station = STATIONS[stationIndex];
      const product = station.products[0];
      const tap = { stationId: station.id, kind, localId: null };
      history.answerTaps.push(tap);
      const result = await getOutbox().submitAnswer({ station, product, kind });
      recordResult(kind, result);
      tap.localId = app.lastAnswerId = result.localId;
    },
    async undoAnswer() {
      if ((await deleteSubmission(current.lastAnswerId)) === 'deleted') history.undoneAnswerCount++;
    },
    delete: (index) => deleteSubmission(pickSubmission(index)?.localId),
    async undoDeletion() {
      const { lastDeletion } = current;
      current.lastDeletion = null;
      if (!lastDeletion) return;
      history.deletedIds.delete(lastDeletion.localId);
      if (!(await lastDeletion.undo())) return;
      history.possiblyDeletedIds.delete(lastDeletion.localId);
      history.restoredCount++;
    },
    retry: (index) => getOutbox().retrySubmission(pickSubmission(index)?.localId),
    setResponseLoss: (isLosing) => (isLosingResponses = isLosing),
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
    actions.setResponseLoss(false);
    Object.assign(feed, { status: 200, delayMs: 0 });
    actions.restart();
    network.set(true);
    await advanceTime(MINUTE_MS);
    for (const { localId } of listVisible()) void getOutbox().retrySubmission(localId);
    await advanceTime(MINUTE_MS);
  }

  startProcess();
  return { actions, recover, feed, history };
}
