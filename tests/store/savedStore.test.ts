import {
  KAVERI,
  LALBAGH,
  STATIONS,
  advanceTime,
  installFakeTimers,
  launchApp,
  relaunchApp,
  resumeAfter,
} from './harness';

installFakeTimers();

const listIds = (app) => app.saved.getState().stations.map(({ id }) => id);

async function launchWithSaved(...stations) {
  const app = await launchApp();
  await Promise.all(stations.map(app.saved.getState().save));
  return app;
}

test('saved stations survive a relaunch, newest first', async () => {
  const app = await relaunchApp(await launchWithSaved(KAVERI, LALBAGH));
  expect(listIds(app)).toEqual(['hpcl-900002', 'iocl-900001']);
});

test('a station saved twice is listed once', async () => {
  expect(listIds(await launchWithSaved(KAVERI, KAVERI))).toEqual(['iocl-900001']);
});

test('undo restores a station at its former index', async () => {
  const app = await launchWithSaved(...STATIONS.slice(0, 3));
  const removal = await app.saved.getState().remove('hpcl-900002');
  expect(listIds(app)).toEqual(['bpcl-900003', 'iocl-900001']);
  expect(await removal.undo()).toBe(true);
  expect(listIds(await relaunchApp(app))).toEqual(['bpcl-900003', 'hpcl-900002', 'iocl-900001']);
});

test('undo after saving the station again adds no duplicate', async () => {
  const app = await launchWithSaved(KAVERI);
  const removal = await app.saved.getState().remove(KAVERI.id);
  await app.saved.getState().save(KAVERI);
  await removal.undo();
  expect(listIds(app)).toEqual(['iocl-900001']);
});

test('the second of two simultaneous removals finds nothing', async () => {
  const { remove } = (await launchWithSaved(KAVERI, LALBAGH)).saved.getState();
  expect(await Promise.all([remove(KAVERI.id), remove(KAVERI.id)])).toMatchObject([
    { entry: { name: 'Kaveri Fuels' } },
    'absent',
  ]);
});

test('a bookmark follows a corrected position', async () => {
  const app = await launchWithSaved(KAVERI);
  app.server.publish([{ ...KAVERI, lat: 12.99 }, ...STATIONS.slice(1)]);
  await advanceTime(3_100);
  expect(app.saved.getState().stations[0].contact.lat).toBe(12.99);
});

test('a failed write is reported and changes nothing', async () => {
  const app = await launchWithSaved(KAVERI);
  app.services.storage.failWrites = true;
  const { save, remove } = app.saved.getState();
  expect([await save(LALBAGH), await remove(KAVERI.id)]).toEqual([false, 'storageFailed']);
  expect(listIds(app)).toEqual(['iocl-900001']);
});

async function relaunchWithReadFailure() {
  const firstRun = await launchWithSaved(KAVERI);
  firstRun.services.storage.failReads = true;
  return relaunchApp(firstRun);
}

test('a read failure at launch overwrites nothing', async () => {
  const app = await relaunchWithReadFailure();
  expect(await app.saved.getState().save(LALBAGH)).toBe(false);
  expect(app.services.storage.entries.get('saved')).toContain('iocl-900001');
});

test('a resume repeats a read that failed at launch', async () => {
  const app = await relaunchWithReadFailure();
  app.services.storage.failReads = false;
  await resumeAfter(app, 0);
  expect(listIds(app)).toEqual(['iocl-900001']);
});
