import {
  DAY_DURATION_MS,
  KAVERI,
  MINUTE_MS,
  advanceTime,
  awaitWithTimers,
  installFakeTimers,
  launchApp,
  launchOfflineApp,
  listRequests,
  loseResponses,
  relaunchApp,
  relaunchOffline,
  resumeAfter,
  setConnected,
} from './harness';

installFakeTimers();

async function submitReport(app, reason = 'wrong_price') {
  const { outcome } = await app.outbox
    .getState()
    .submitReport({ station: KAVERI, reason, product: KAVERI.products[0], note: ' Now ₹170 ' });
  await advanceTime();
  return outcome;
}

async function launchWithReport(status, delayMs = 0) {
  const app = await launchApp();
  Object.assign(app.server, { status, delayMs });
  await submitReport(app);
  return app;
}

const getNewest = (app) => app.outbox.getState().submissions[0];
const deleteNewest = (app) => app.outbox.getState().deleteSubmission(getNewest(app).localId);
const countPosts = (app) => listRequests(app.services, '/reports').length;

describe('submitting', () => {
  test('an online report is sent once', async () => {
    const app = await launchApp();
    expect(await submitReport(app)).toBe('sending');
    await advanceTime(DAY_DURATION_MS);
    expect(getNewest(app)).toMatchObject({ status: 'sent', attempts: 1 });
    expect(countPosts(app)).toBe(1);
  });

  test('a note is stored trimmed', async () => {
    expect(getNewest(await launchWithReport(200)).note).toBe('Now ₹170');
  });

  test('the outcome resolves when the report is on disk, before the server responds', async () => {
    const app = await launchApp();
    app.server.delayMs = 20_000;
    await app.outbox
      .getState()
      .submitReport({ station: KAVERI, reason: 'other', product: null, note: null });
    expect(app.services.storage.entries.get('outbox')).toContain('"status":"queued"');
  });

  test('a failed write is reported, and nothing is listed or sent', async () => {
    const app = await launchApp();
    app.services.storage.failWrites = true;
    expect(await submitReport(app)).toBe('storageFailed');
    expect([getNewest(app), countPosts(app)]).toEqual([undefined, 0]);
  });

  test('a double tap stores one report', async () => {
    const app = await launchApp();
    expect(await Promise.all([submitReport(app), submitReport(app)])).toEqual([
      'sending',
      'limited',
    ]);
  });

  test('a product is found once in 24 hours at a station', async () => {
    const { submitFind } = (await launchApp()).outbox.getState();
    const outcomes = [];
    for (const productName of ['E85', 'E85', 'Power 100']) {
      outcomes.push((await submitFind({ station: KAVERI, productName, note: null })).outcome);
    }
    expect(outcomes).toEqual(['sending', 'limited', 'sending']);
  });

  test('the sent history stays bounded', async () => {
    const app = await launchApp();
    for (let day = 0; day < 110; day++) {
      await submitReport(app);
      jest.setSystemTime(Date.now() + DAY_DURATION_MS);
    }
    expect(app.outbox.getState().submissions).toHaveLength(101);
  });
});

describe('retrying', () => {
  test('time offline uses no attempts', async () => {
    const app = await launchOfflineApp();
    expect(await submitReport(app)).toBe('queuedOffline');
    await advanceTime(DAY_DURATION_MS);
    expect(getNewest(app)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  test('a reconnect sends oldest first', async () => {
    const app = await launchOfflineApp();
    await submitReport(app);
    await submitReport(app, 'other');
    await setConnected(app, true);
    const reasons = listRequests(app.services, '/reports').map(({ body }) => body.reason);
    expect(reasons).toEqual(['wrong_price', 'other']);
  });

  test('a launch uses no attempt before connectivity is known', async () => {
    const firstRun = await launchOfflineApp();
    await submitReport(firstRun);
    firstRun.services.network.subscribe = (listener) => {
      const timer = setTimeout(() => listener(false), 50);
      return () => clearTimeout(timer);
    };
    expect(getNewest(await relaunchApp(firstRun)).attempts).toBe(0);
  });

  test('losing the connection during a request uses no attempt', async () => {
    const app = await launchWithReport(200, 5_000);
    await setConnected(app, false);
    await advanceTime(5_000);
    expect(getNewest(app)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  test('a 500 is retried after 1, 5, 30 and 30 minutes, then fails', async () => {
    const app = await launchWithReport(500);
    const retryMinutes = [];
    for (let minute = 1; minute <= 120; minute++) {
      const previousCount = countPosts(app);
      await advanceTime(MINUTE_MS);
      if (countPosts(app) > previousCount) retryMinutes.push(minute);
    }
    expect(retryMinutes).toEqual([1, 6, 36, 66]);
    expect(getNewest(app)).toMatchObject({ status: 'failed', attempts: 5 });
  });

  test.each([
    ['fails at once', { status: 'noConnection' }],
    ['times out', { delayMs: 60_000 }],
  ])('a report outlasts a day in which every request %s', async (_, fault) => {
    const app = await launchApp();
    Object.assign(app.server, fault);
    await submitReport(app);
    await advanceTime(DAY_DURATION_MS);
    Object.assign(app.server, { status: 200, delayMs: 0 });
    await advanceTime(2 * MINUTE_MS);
    expect(getNewest(app)).toMatchObject({ status: 'sent', attempts: 1 });
  });

  test('a report past the server’s daily limit stays queued', async () => {
    const app = await launchApp();
    app.server.overrides.set('/reports', () =>
      Response.json({ code: 'limit_reached' }, { status: 503 }),
    );
    await submitReport(app);
    await advanceTime(DAY_DURATION_MS);
    expect(getNewest(app)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  test.each([
    ['a newer report', (app) => submitReport(app, 'other')],
    ['a refresh', (app) => app.feed.getState().refresh()],
    ['a request for the E20 size', (app) => app.e20.getState().fetchDownloadInfo()],
  ])('after one 503, the success of %s sends the report', async (_, makeRequest) => {
    const app = await launchWithReport(503);
    app.server.status = 200;
    await makeRequest(app);
    await advanceTime();
    expect(app.outbox.getState().submissions.at(-1).status).toBe('sent');
  });

  test('successful refreshes cannot use up the attempts of a report', async () => {
    const app = await launchApp();
    app.server.overrides.set('/reports', () => new Response(null, { status: 503 }));
    await submitReport(app);
    for (let count = 0; count < 10; count++) await awaitWithTimers(app.feed.getState().refresh());
    expect(getNewest(app)).toMatchObject({ status: 'queued', attempts: 1 });
  });

  test('a 4xx fails at once', async () => {
    const app = await launchWithReport(400);
    expect(getNewest(app).status).toBe('failed');
  });

  test('a manual retry sends a failed report', async () => {
    const app = await launchWithReport(400);
    app.server.status = 200;
    await app.outbox.getState().retrySubmission(getNewest(app).localId);
    await advanceTime();
    expect(getNewest(app)).toMatchObject({ status: 'sent', attempts: 1 });
  });

  test('a reconnect ends the retry delay', async () => {
    const app = await launchWithReport(500);
    await setConnected(app, false);
    await setConnected(app, true);
    expect(countPosts(app)).toBe(2);
  });

  test('a resume sends only what is due', async () => {
    const app = await launchWithReport(500);
    await resumeAfter(app, 30_000);
    expect(countPosts(app)).toBe(1);
    await resumeAfter(app, 30_000);
    expect(countPosts(app)).toBe(2);
  });

  test('the retry delay continues across a relaunch', async () => {
    const app = await relaunchApp(await launchWithReport(500));
    expect(countPosts(app)).toBe(1);
    await advanceTime(MINUTE_MS);
    expect(countPosts(app)).toBe(2);
  });

  test('a reconnect, a timer and a manual retry that coincide send once', async () => {
    const app = await launchWithReport(500);
    await setConnected(app, false);
    await advanceTime(59_000);
    Object.assign(app.server, { status: 200, delayMs: 5_000 });
    app.services.network.set(true);
    void app.outbox.getState().retrySubmission(getNewest(app).localId);
    await advanceTime(DAY_DURATION_MS);
    expect([getNewest(app).status, countPosts(app)]).toEqual(['sent', 2]);
  });

  test('a result that cannot be stored is resent a minute later, not in a loop', async () => {
    const app = await launchWithReport(200, 1_000);
    app.services.storage.failWrites = true;
    await advanceTime(30_000);
    expect(countPosts(app)).toBe(1);
    app.services.storage.failWrites = false;
    await advanceTime(MINUTE_MS);
    expect([getNewest(app).status, app.server.submissions.size]).toEqual(['sent', 1]);
  });
});

describe('deleting', () => {
  test('a report deleted as the connection returns is never sent', async () => {
    const app = await launchOfflineApp();
    await submitReport(app);
    const deletion = deleteNewest(app);
    await setConnected(app, true);
    expect([(await deletion).outcome, countPosts(app)]).toEqual(['deleted', 0]);
  });

  test('deleting a report that the server refused lifts its limit', async () => {
    const app = await launchWithReport(400);
    await deleteNewest(app);
    expect(await submitReport(app)).toBe('sending');
  });

  test('a sent report cannot be deleted', async () => {
    const app = await launchWithReport(200);
    expect([(await deleteNewest(app)).outcome, getNewest(app).status]).toEqual([
      'alreadySent',
      'sent',
    ]);
  });

  test('a report deleted during its request is shown as sent when that succeeds', async () => {
    const app = await launchWithReport(200, 5_000);
    expect((await deleteNewest(app)).outcome).toBe('mayHaveBeenSent');
    await advanceTime(5_000);
    expect(getNewest(app).status).toBe('sent');
  });

  test('a report whose request was cut by process termination may have been sent', async () => {
    const firstRun = await launchWithReport(200, 5_000);
    expect((await deleteNewest(await relaunchOffline(firstRun))).outcome).toBe('mayHaveBeenSent');
  });

  async function deleteAfterLostResponse() {
    const app = await launchApp();
    const lossSpy = loseResponses(app.server);
    await submitReport(app);
    const deletion = await deleteNewest(app);
    lossSpy.mockRestore();
    return { app, deletion };
  }

  test('a report whose response was lost may have been sent', async () => {
    expect((await deleteAfterLostResponse()).deletion.outcome).toBe('mayHaveBeenSent');
  });

  test('a report that may have been sent keeps its limit', async () => {
    const { app } = await deleteAfterLostResponse();
    expect([await submitReport(app), app.server.submissions.size]).toEqual(['limited', 1]);
  });

  test('a report that may have been sent loses its note', async () => {
    const { app } = await deleteAfterLostResponse();
    expect(app.services.storage.entries.get('outbox')).not.toContain('₹170');
  });

  test('undo restores a report that may have been sent, with its note', async () => {
    const { app, deletion } = await deleteAfterLostResponse();
    await deletion.undo();
    expect(getNewest(app)).toMatchObject({ status: 'queued', note: 'Now ₹170' });
  });

  test('undo restores a report at its former index', async () => {
    const app = await launchOfflineApp();
    for (const reason of ['wrong_price', 'other', 'wrong_location'])
      await submitReport(app, reason);
    const { submissions, deleteSubmission } = app.outbox.getState();
    await (await deleteSubmission(submissions[1].localId)).undo();
    expect(app.outbox.getState().submissions).toEqual(submissions);
  });
});

describe('stored data', () => {
  test('a read failure at launch never overwrites stored reports', async () => {
    const firstRun = await launchOfflineApp();
    await submitReport(firstRun);
    firstRun.services.storage.failReads = true;
    const app = await relaunchApp(firstRun);
    expect(await submitReport(app, 'other')).toBe('storageFailed');
    app.services.storage.failReads = false;
    await submitReport(app, 'other');
    const reasons = app.outbox.getState().submissions.map(({ reason }) => reason);
    expect(reasons).toEqual(['other', 'wrong_price']);
  });

  test('one corrupt entry does not cost the others', async () => {
    const firstRun = await launchOfflineApp();
    await submitReport(firstRun);
    await submitReport(firstRun, 'other');
    const { entries } = firstRun.services.storage;
    entries.set('outbox', entries.get('outbox').replace('"other"', '42'));
    const { submissions } = (await relaunchApp(firstRun)).outbox.getState();
    expect(submissions.map(({ reason }) => reason)).toEqual(['wrong_price']);
  });
});
