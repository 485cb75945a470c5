import {
  changeStation,
  createServices,
  launchApp,
  omitStation,
  publishStations,
  relaunchApp,
  setConnected,
} from '../support/renderApp';
import {
  expectText,
  getButton,
  listStationNames,
  navigateTo,
  openStation,
  openTab,
  press,
  pressToastAction,
  search,
} from '../support/userActions';

const STORAGE_FAILURE = 'Couldn’t save the change. Free some space on your phone and try again.';

async function launchWithSavedStation() {
  const services = await launchApp(createServices(), '/station/iocl-900001');
  await press('Save station');
  await press('Back');
  await openTab('Saved');
  return services;
}

test('the empty tab leads to the stations', async () => {
  await launchApp(createServices(), '/saved');
  expectText('No saved stations yet');

  await press('Find stations');

  expect(getButton('Near Me')).toBeOnTheScreen();
});

test('a saved station survives an offline relaunch, and opens its detail', async () => {
  const services = await launchWithSavedStation();
  await setConnected(services, false);

  await relaunchApp(services, '/saved');
  await openStation('Kaveri Fuels');

  expect(getButton('Remove from saved')).toBeOnTheScreen();
});

test('a removal can be undone', async () => {
  await launchWithSavedStation();

  await press('Remove Kaveri Fuels from saved');
  expectText('No saved stations yet');
  await pressToastAction('Undo');

  expect(listStationNames()).toEqual(['Kaveri Fuels']);
});

test('a double tap on Remove removes one station, and names it', async () => {
  await launchWithSavedStation();
  await navigateTo('/station/hpcl-900002');
  await press('Save station');
  await press('Back');

  await press('Remove Lalbagh Service Station from saved');
  await press('Remove Kaveri Fuels from saved');

  expect(listStationNames()).toEqual(['Kaveri Fuels']);
  expectText('Removed Lalbagh Service Station from saved');
});

test('distances are said to be from the user’s location after Near Me', async () => {
  await launchWithSavedStation();
  await openTab('Stations');
  await press('Near Me');

  await openTab('Saved');

  expectText('Straight-line distances from your location');
});

test('distances are said to be from the town that was searched', async () => {
  await launchWithSavedStation();
  await openTab('Stations');
  await search('Hassan');
  await press(/Hassan, Karnataka/);

  await openTab('Saved');

  expectText('Straight-line distances from Hassan');
});

test('a station that stops listing its fuel says so', async () => {
  const services = await launchWithSavedStation();

  await publishStations(
    services,
    changeStation('Kaveri Fuels', ({ products: [xp100, ...others] }) => ({
      products: [{ ...xp100, grade: 'E85', productName: 'E85', ethanolFree: false }, ...others],
    })),
  );

  expectText('No longer lists XP100');
});

test('a station that leaves the feed stays, with a warning', async () => {
  const services = await launchWithSavedStation();

  await publishStations(services, omitStation('Kaveri Fuels'));

  expectText('Kaveri Fuels');
  expectText('It may have closed, or stopped listing XP100.');
});

test('a save that cannot be stored is reported and does not look saved', async () => {
  const { storage } = await launchApp(createServices(), '/station/iocl-900001');
  storage.failWrites = true;

  await press('Save station');

  expectText(STORAGE_FAILURE);
  expect(getButton('Save station')).toBeOnTheScreen();
});
