import {
  KAVERI,
  advanceTime,
  installFakeTimers,
  launchApp,
  relaunchApp,
  resumeAfter,
} from './harness';

installFakeTimers();

const BENGALURU = { lat: 12.97531, lng: 77.60573, isApproximate: false };
const MYSURU = { lat: 12.29581, lng: 76.63942, isApproximate: true };

async function launchAndLocate() {
  const app = await launchApp();
  await app.location.getState().locate();
  return app;
}

test('start-up does not ask for permission', async () => {
  const app = await launchApp();
  expect([app.location.getState().position, app.services.location.isPermitted]).toEqual([
    null,
    false,
  ]);
});

test('with earlier permission, start-up fills the position', async () => {
  const app = await relaunchApp(await launchAndLocate());
  expect(app.location.getState().position).toEqual(BENGALURU);
});

test('a resume updates the position', async () => {
  const app = await launchAndLocate();
  app.services.location.set({ status: 'found', position: MYSURU });
  await resumeAfter(app, 0);
  expect(app.location.getState().position).toEqual(MYSURU);
});

test.each([
  ['denied', null],
  ['blocked', null],
  ['timeout', BENGALURU],
  ['servicesOff', BENGALURU],
])('after the result %s the position is %j', async (status, position) => {
  const app = await launchAndLocate();
  app.services.location.set({ status });
  expect(await app.location.getState().locate()).toEqual({ status });
  expect(app.location.getState()).toMatchObject({ position, isLocating: false });
});

test.each([
  [1, BENGALURU],
  [60, null],
])('after %i minutes, a resume without a position leaves %j', async (minuteCount, position) => {
  const app = await launchAndLocate();
  app.services.location.set({ status: 'timeout' });
  await resumeAfter(app, minuteCount * 60_000);
  expect(app.location.getState().position).toEqual(position);
});

test('a late silent position does not overwrite a newer one', async () => {
  const app = await launchApp();
  app.services.location.getPermittedPosition = () =>
    new Promise((resolve) => setTimeout(() => resolve(MYSURU), 1_000));
  await resumeAfter(app, 0);
  await app.location.getState().locate();
  await advanceTime(1_000);
  expect(app.location.getState().position).toEqual(BENGALURU);
});

test('after Near Me and a report, no storage value or request holds the position', async () => {
  const app = await launchAndLocate();
  const station = { ...KAVERI, origin: BENGALURU };
  app.preferences.getState().saveViewport({ ...BENGALURU, zoom: 14 });
  await app.outbox.getState().submitReport({ station, reason: 'other', grade: null, note: null });
  await app.saved.getState().save(station);
  await advanceTime();
  const { storage, files } = app.services;
  const recordedText = JSON.stringify([
    [...storage.entries],
    [...files.entries],
    app.server.requests,
  ]);
  expect(recordedText).toContain('"reason":"other"');
  expect(recordedText).not.toMatch(/12\.975|77\.60[56]/);
  expect(app.server.requests.flatMap(({ headers }) => Object.keys(headers))).toEqual([
    'content-type',
  ]);
});
