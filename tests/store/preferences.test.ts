import { createStandInServices } from '../../dev/standIns/standInServices';
import { advanceTime, installFakeTimers, launchApp, relaunchApp } from './harness';

installFakeTimers();

async function relaunchAfterWrites(app) {
  await advanceTime();
  return relaunchApp(app);
}

test('preferences survive a relaunch', async () => {
  const app = await launchApp();
  const preferences = app.preferences.getState();
  preferences.acknowledgeCaveats();
  preferences.setAppearance('dark');
  preferences.setLanguage('hi');
  preferences.updateVehicle({ fuelType: 'flex', tankLitres: 13 });
  preferences.saveViewport({ lat: 12.97531, lng: 77.60573, zoom: 14 });
  expect((await relaunchAfterWrites(app)).preferences.getState()).toMatchObject({
    caveatsAcknowledged: true,
    appearance: 'dark',
    language: 'hi',
    vehicle: { fuelType: 'flex', tankLitres: 13, mileageKmPerLitre: 25 },
    lastViewport: { lat: 13, lng: 77.6, zoom: 10 },
  });
});

test('a pan within the same coarse viewport writes nothing', async () => {
  const app = await launchApp();
  const writeSpy = jest.spyOn(app.services.storage, 'setItem');
  app.preferences.getState().saveViewport({ lat: 12.97, lng: 77.6, zoom: 14 });
  app.preferences.getState().saveViewport({ lat: 12.98, lng: 77.61, zoom: 13 });
  await advanceTime();
  expect(writeSpy).toHaveBeenCalledTimes(1);
});

test('an invalid stored field falls back to its default, and the others stay', async () => {
  const services = createStandInServices();
  services.storage.entries.set(
    'preferences',
    '{"formatVersion":1,"value":{"rangeKm":-1,"language":"hi"}}',
  );
  expect((await launchApp(services)).preferences.getState()).toMatchObject({
    vehicle: { tankLitres: 10, mileageKmPerLitre: 25 },
    language: 'hi',
  });
});

test('a change after a read failure at launch keeps the other stored preferences', async () => {
  const firstRun = await launchApp();
  firstRun.preferences.getState().setLanguage('hi');
  await advanceTime();
  firstRun.services.storage.failReads = true;
  const app = await relaunchApp(firstRun);
  app.services.storage.failReads = false;
  app.preferences.getState().acknowledgeCaveats();
  expect((await relaunchAfterWrites(app)).preferences.getState()).toMatchObject({
    language: 'hi',
    caveatsAcknowledged: true,
  });
});

test('on a full disk a change lasts for the session', async () => {
  const app = await launchApp();
  app.services.storage.failWrites = true;
  app.preferences.getState().acknowledgeCaveats();
  await advanceTime();
  expect(app.preferences.getState().caveatsAcknowledged).toBe(true);
});

test('grades and hideLow survive a relaunch', async () => {
  const app = await launchApp();
  const filter = app.filter.getState();
  filter.applyFilter({ grades: ['E85'], hideLow: true });
  filter.setGrades(['XP100']);
  expect((await relaunchAfterWrites(app)).filter.getState()).toMatchObject({
    grades: ['XP100'],
    hideLow: true,
  });
});

test('the query does not survive a relaunch', async () => {
  const app = await launchApp();
  app.filter.getState().setQuery('Hassan');
  app.filter.getState().setGrades(['XP100']);
  expect((await relaunchAfterWrites(app)).filter.getState().query).toBe('');
});
