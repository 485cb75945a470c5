import {
  DAY_DURATION_MS,
  STATIONS,
  advanceTime,
  awaitWithTimers,
  createStreamedResponse,
  findKey,
  getSecondVersionBody,
  installFakeTimers,
  launchApp,
  launchOfflineApp,
  listRequests,
  relaunchApp,
  relaunchOffline,
  resumeAfter,
} from './harness';

installFakeTimers();

const downloadE20 = (app) => awaitWithTimers(app.e20.getState().download());
const findE20Station = (app) => app.stationIndex.getState().index.getStation('shell-900014');
const countDownloads = (app) => listRequests(app.services, '/stations/e20').length;
const listE20Files = (app) =>
  [...app.services.files.entries].filter(([name]) => name.startsWith('e20.'));

async function selectE20(app) {
  app.filter.getState().setGrades(['E20']);
  await advanceTime();
}

async function launchWithE20() {
  const app = await launchApp();
  await selectE20(app);
  await downloadE20(app);
  return app;
}

async function relaunchWithE20Off(app) {
  app.filter.getState().setGrades(['E0']);
  await advanceTime();
  return relaunchApp(app);
}

/** Publishes v2, starts its download, and delivers the header and the first of two blocks. */
async function startPartialUpdate(app) {
  const stream = createStreamedResponse();
  const [header, firstBlock, lastBlock] = (await getSecondVersionBody('/stations/e20')).split(
    /(?<=\n)/,
  );
  app.server.overrides.set('/stations/e20', () => stream.response);
  app.server.publish(STATIONS);
  const fetchSpy = jest.spyOn(app.server, 'fetch');
  const outcome = app.e20.getState().download();
  stream.send(header + firstBlock);
  await advanceTime();
  fetchSpy.mock.calls
    .find(([url]) => url.endsWith('/e20'))[1]
    .signal.addEventListener('abort', stream.fail);
  return { stream, lastBlock, outcome };
}

describe('the first download', () => {
  test('selecting E20 downloads nothing', async () => {
    const app = await launchApp();
    await selectE20(app);
    expect([app.e20.getState().status, countDownloads(app)]).toEqual(['absent', 0]);
  });

  test.each([
    ['prefetchDownloadInfo', { kind: 'idle' }],
    ['fetchDownloadInfo', { kind: 'failed', cause: 'network' }],
  ])('%s without a connection leaves the transfer as %j', async (action, expected) => {
    const app = await launchOfflineApp();
    await app.e20.getState()[action]();
    expect(app.e20.getState().transfer).toEqual(expected);
  });

  test('a relaunch deletes the files of a terminated download', async () => {
    const firstRun = await launchApp();
    await startPartialUpdate(firstRun);
    expect(listE20Files(firstRun)).toHaveLength(2);
    expect(listE20Files(await relaunchOffline(firstRun))).toEqual([]);
  });

  test('progress is the share of the published uncompressed size', async () => {
    const app = await launchApp();
    const body = Buffer.from(await getSecondVersionBody('/stations/e20'));
    const stream = createStreamedResponse();
    app.server.overrides.set('/stations/e20', () => stream.response);
    void app.e20.getState().download();
    stream.send(body.subarray(0, Math.ceil(body.length / 2)));
    await advanceTime();
    expect(app.e20.getState().transfer).toEqual({ kind: 'downloading', progress: 0.5 });
  });

  test('the stations join the index', async () => {
    const app = await launchWithE20();
    expect(findE20Station(app)).toEqual(STATIONS[13]);
  });

  test('the stations are available offline after a relaunch', async () => {
    const app = await launchWithE20();
    expect(findE20Station(await relaunchOffline(app))).toEqual(STATIONS[13]);
  });
});

describe('stored data', () => {
  test('with E20 off, start-up reads no file', async () => {
    const firstRun = await launchWithE20();
    const readSpy = jest.spyOn(firstRun.services.files, 'readText');
    const app = await relaunchWithE20Off(firstRun);
    expect(app.e20.getState()).toMatchObject({ status: 'stored', stored: { stationCount: 4 } });
    expect(readSpy).not.toHaveBeenCalled();
  });

  test('repeated loads read each file once', async () => {
    const app = await relaunchWithE20Off(await launchWithE20());
    const readSpy = jest.spyOn(app.services.files, 'readText');
    const { load } = app.e20.getState();
    await awaitWithTimers(Promise.all([load(), load()]));
    await awaitWithTimers(load());
    expect(readSpy).toHaveBeenCalledTimes(3);
  });

  test('load yields to the event loop after a line, with the next file already requested', async () => {
    const app = await relaunchWithE20Off(await launchWithE20());
    const readSpy = jest.spyOn(app.services.files, 'readText');
    const stateAtFirstTimer = new Promise((resolve) =>
      setTimeout(() => resolve([app.e20.getState().status, readSpy.mock.calls.length]), 0),
    );
    await awaitWithTimers(app.e20.getState().load());
    expect(await stateAtFirstTimer).toEqual(['loading', 2]);
  });

  async function relaunchWithCorruptFile() {
    const firstRun = await launchWithE20();
    const { entries } = firstRun.services.files;
    entries.set(findKey(entries, /^e20\..*\.2$/), '{"count":');
    return relaunchApp(firstRun);
  }

  test('a corrupt file counts as absent', async () => {
    expect((await relaunchWithCorruptFile()).e20.getState().status).toBe('absent');
  });

  test('after a corrupt file the same version is downloaded again', async () => {
    expect(await downloadE20(await relaunchWithCorruptFile())).toBe('updated');
  });

  test('remove deletes the files and the stations', async () => {
    const app = await launchWithE20();
    await app.e20.getState().remove();
    expect([listE20Files(app), findE20Station(app)]).toEqual([[], undefined]);
    expect((await relaunchApp(app)).e20.getState().status).toBe('absent');
  });

  test('remove during an update cancels it', async () => {
    const app = await launchWithE20();
    const { outcome } = await startPartialUpdate(app);
    await awaitWithTimers(app.e20.getState().remove());
    expect([await outcome, app.e20.getState().status, listE20Files(app)]).toEqual([
      'cancelled',
      'absent',
      [],
    ]);
  });
});

describe('updates', () => {
  test('the current version is not downloaded again', async () => {
    const app = await launchWithE20();
    expect([await downloadE20(app), countDownloads(app)]).toEqual(['current', 1]);
  });

  test('a new version is downloaded automatically only after a week', async () => {
    const app = await launchWithE20();
    app.server.publish(STATIONS.slice(0, 16));
    await resumeAfter(app, 6.9 * DAY_DURATION_MS);
    expect(app.e20.getState().stored.stationCount).toBe(4);
    await resumeAfter(app, 0.1 * DAY_DURATION_MS);
    expect(app.e20.getState().stored.stationCount).toBe(3);
  });

  test('with E20 off there is no automatic download', async () => {
    const app = await relaunchWithE20Off(await launchWithE20());
    app.server.publish(STATIONS);
    await resumeAfter(app, 30 * DAY_DURATION_MS);
    expect(countDownloads(app)).toBe(1);
  });

  test('week-old blocks that a trip reads with E20 off are downloaded again', async () => {
    const app = await relaunchWithE20Off(await launchWithE20());
    app.server.publish(STATIONS.slice(0, 16));
    await resumeAfter(app, 7 * DAY_DURATION_MS);
    await awaitWithTimers(app.e20.getState().load());
    await advanceTime();
    expect(app.e20.getState().stored.stationCount).toBe(3);
  });

  async function launchWithFailedWeeklyUpdate() {
    const app = await launchWithE20();
    app.server.publish(STATIONS);
    app.server.overrides.set('/stations/e20', () => new Response(null, { status: 500 }));
    await resumeAfter(app, 7 * DAY_DURATION_MS);
    return app;
  }

  test('a failed automatic download is not shown', async () => {
    const app = await launchWithFailedWeeklyUpdate();
    expect(app.e20.getState().transfer).toEqual({ kind: 'idle' });
  });

  test('a failed automatic download is not repeated that week', async () => {
    const app = await launchWithFailedWeeklyUpdate();
    await resumeAfter(app, DAY_DURATION_MS);
    expect(countDownloads(app)).toBe(2);
  });

  const networkFailure = { kind: 'failed', cause: 'network' };
  const serverFailure = { kind: 'failed', cause: 'server' };

  test.each([
    ['a lost connection', 'failed', networkFailure, ({ stream }) => stream.fail()],
    ['a truncated body', 'failed', serverFailure, ({ stream }) => stream.close()],
    ['a corrupt block', 'failed', serverFailure, ({ stream }) => stream.send('{"count":2}\n')],
    [
      'a block beyond blockCount',
      'failed',
      serverFailure,
      ({ stream, lastBlock }) => stream.send(lastBlock + lastBlock),
    ],
    ['a stall', 'failed', networkFailure, () => advanceTime(30_000)],
    ['cancel', 'cancelled', { kind: 'idle' }, (_, app) => app.e20.getState().cancel()],
    [
      'a full disk',
      'failed',
      { kind: 'failed', cause: 'storage' },
      ({ stream, lastBlock }, app) => {
        app.services.files.failWrites = true;
        stream.send(lastBlock);
      },
    ],
  ])(
    '%s leaves the previous data working',
    async (_, expectedOutcome, expectedTransfer, interrupt) => {
      const app = await launchWithE20();
      const previousFiles = listE20Files(app);
      const update = await startPartialUpdate(app);
      await interrupt(update, app);
      expect(await awaitWithTimers(update.outcome)).toBe(expectedOutcome);
      expect(app.e20.getState()).toMatchObject({ status: 'ready', transfer: expectedTransfer });
      expect(listE20Files(app)).toEqual(previousFiles);
      expect(findE20Station(await relaunchOffline(app))).toEqual(STATIONS[13]);
    },
  );

  test('process termination during an update leaves the previous data working', async () => {
    const app = await launchWithE20();
    await startPartialUpdate(app);
    expect(findE20Station(await relaunchOffline(app))).toEqual(STATIONS[13]);
  });
});
