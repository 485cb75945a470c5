import {
  DAY_DURATION_MS,
  KAVERI,
  MINUTE_MS,
  advanceTime,
  installFakeTimers,
  launchApp,
  launchOfflineApp,
  listRequests,
  relaunchApp,
  resumeAfter,
  setConnected,
} from './harness';

installFakeTimers();

async function submitReport(app, reason = 'wrong_price') {
  const outcome = await app.outbox
    .getState()
    .submitReport({ station: KAVERI, reason, grade: 'E0', note: ' Now ₹170 ' });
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
      .submitReport({ station: KAVERI, reason: 'other', grade: null, note: null });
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

  test('a confirmation is allowed again after midnight in India', async () => {
    const app = await launchApp();
    const confirm = () =>
      app.outbox.getState().submitConfirmation({ station: KAVERI, grade: 'E0' });
    expect([await confirm(), await confirm()]).toEqual(['sending', 'limited']);
    await advanceTime(DAY_DURATION_MS / 2);
    expect(await confirm()).toBe('sending');
    await advanceTime();
    expect(listRequests(app.services, '/confirmations')).toHaveLength(2);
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
    expect([await deletion, countPosts(app)]).toEqual([true, 0]);
  });

  test('deleting a report lifts its limit', async () => {
    const app = await launchWithReport(400);
    await deleteNewest(app);
    expect(await submitReport(app)).toBe('sending');
  });

  test.each([
    ['is being sent', 5_000],
    ['was sent', 0],
  ])('a report that %s cannot be deleted', async (_, delayMs) => {
    const app = await launchWithReport(200, delayMs);
    expect(await deleteNewest(app)).toBe(false);
    expect(app.outbox.getState().submissions).toHaveLength(1);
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
