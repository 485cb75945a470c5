import {
  DAY_DURATION_MS,
  advanceTime,
  installFakeTimers,
  launchOfflineApp,
  resumeAfter,
} from './harness';

installFakeTimers();

test('today changes at midnight in India', async () => {
  const app = await launchOfflineApp();
  await advanceTime(Date.parse('2027-01-10T18:29:59.999Z') - Date.now());
  expect(app.clock.getState().today).toBe('2027-01-10');
  await advanceTime(1);
  expect(app.clock.getState().today).toBe('2027-01-11');
});

test('today is recomputed on resume', async () => {
  const app = await launchOfflineApp();
  await resumeAfter(app, 3 * DAY_DURATION_MS);
  expect(app.clock.getState().today).toBe('2027-01-13');
});

test('the minute of the day follows Indian time', async () => {
  const app = await launchOfflineApp();
  await advanceTime(Date.parse('2027-01-10T16:30:00Z') - Date.now());
  expect(app.clock.getState().minuteOfDay).toBe(22 * 60);
});
