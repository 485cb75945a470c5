import { MarkerListMap } from '../../dev/maps/MarkerListMap';
import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import {
  changeStation,
  createServices,
  launchApp,
  omitStation,
  relaunchApp,
  renderApp,
  resumeAfterDays,
  setConnected,
} from '../support/renderApp';
import { createTripServices, planTrip, TRIP_STATIONS } from '../support/tripFixture';
import {
  chooseOption,
  closeSheet,
  expectNoText,
  expectText,
  getButton,
  getCheckbox,
  openSheet,
  openTab,
  press,
  pressToastAction,
} from '../support/userActions';

const launchOnSettings = (services = createServices()) => launchApp(services, '/settings');

describe('Refresh station data', () => {
  const REFRESH = /^Refresh station data.*10 Jan 2027/;

  test('says when the data is current', async () => {
    await launchOnSettings();

    await press(REFRESH);

    expectText('You already have the latest data');
  });

  test('says when the data changed', async () => {
    const { feedTransport } = await launchOnSettings();
    feedTransport.sockets.clear();
    feedTransport.publish(omitStation('Kaveri Fuels'));

    await press(REFRESH);

    expectText('Station data updated');
  });

  test('says when the server is unreachable', async () => {
    await setConnected(await launchOnSettings(), false);

    await press(REFRESH);

    expectText('Couldn’t reach the server. Check your connection and try again.');
  });
});

describe('the privacy policy', () => {
  test('opens on the server', async () => {
    const { linking } = await launchApp(createServices(), '/privacy');

    await press('Full policy and contact');

    expect(linking.calls).toEqual([
      { kind: 'webPage', url: 'https://feed.invalid/privacy?lang=en' },
    ]);
  });

  test('has an address to copy on a phone without a browser', async () => {
    const { linking, copiedTexts } = await launchApp(createServices(), '/privacy');
    linking.isAvailable = false;

    await press('Full policy and contact');
    await pressToastAction('Copy');

    expect(copiedTexts).toEqual(['https://feed.invalid/privacy?lang=en']);
  });
});

test('no count of unreadable records is shown when there are none', async () => {
  await launchOnSettings();

  expectNoText(/unreadable/);
});

test('records without coordinates are dropped and counted', async () => {
  const stations = changeStation('Kaveri Fuels', () => ({ lat: undefined }));
  await launchOnSettings(createServices({ feedTransport: createMemoryFeed({ stations }) }));

  expectText('1 unreadable record skipped');
  await openTab('Stations');
  await press('Show list');
  expectText('12 stations · by name');
});

test('the dark appearance reaches the map, and survives a relaunch', async () => {
  const StationMap = jest.fn(MarkerListMap);
  const services = await launchOnSettings(createServices({ StationMap }));

  await openSheet(/^Appearance/);
  await closeSheet(() => chooseOption('Dark'));
  await relaunchApp(services);

  expect(StationMap.mock.lastCall?.[0].colorScheme).toBe('dark');
});

test.each([
  ['Before you go', 'Not affiliated with any oil company or government body.'],
  ['Privacy', /^Google Maps draws the map/],
  ['Open-source notices', '@gorhom/bottom-sheet'],
])('"%s" opens its page', async (title, expectedText) => {
  await launchOnSettings();

  await press(title);

  expectText(expectedText);
});

describe('Hindi', () => {
  test('follows the device language from the first screen, with Latin product names', async () => {
    await renderApp(createServices({ getDeviceLanguages: () => ['ta', 'hi', 'en'] }));

    await press('ठीक है');
    await press('मेरे पास');

    expectText('1.5 किमी');
    expectText('ज़्यादा भरोसा · 2 दिन पहले जाँचा गया');
    expect(getCheckbox('XP100')).toBeOnTheScreen();
  });

  test('can be selected on an English device, and survives a relaunch', async () => {
    const services = await launchOnSettings();

    await openSheet(/^Language/);
    await closeSheet(() => chooseOption('हिन्दी'));
    expectText('भाषा');

    await relaunchApp(services);
    expect(getButton('मेरे पास')).toBeOnTheScreen();
  });

  test('follows a change of the device language on resume', async () => {
    const getDeviceLanguages = jest.fn(() => ['en']);
    const services = await launchApp(createServices({ getDeviceLanguages }));
    getDeviceLanguages.mockReturnValue(['hi']);

    await resumeAfterDays(services, 0);

    expect(getButton('मेरे पास')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('a deep link on a fresh install opens its station after the caveats', async () => {
    await renderApp(createServices(), '/station/iocl-900001');

    await press('Got it');

    expectText('Availability is not guaranteed. Confirm at the pump.');
  });

  test('an unknown route leads back to the stations', async () => {
    await launchApp(createServices(), '/no/such/page');
    expectText('This page doesn’t exist');

    await press('Back to stations');

    expect(getButton('Near Me')).toBeOnTheScreen();
  });

  test('a screen that throws shows the error screen, which leads back to the stations', async () => {
    const StationMap = jest.fn(MarkerListMap).mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    jest.mocked(console.error).mockImplementation(() => undefined);
    await launchApp(createServices({ StationMap }));
    expectText('Something went wrong');
    jest.mocked(console.error).mockClear();
    StationMap.mockImplementation(MarkerListMap);

    await press('Back to stations');

    expect(getButton('Near Me')).toBeOnTheScreen();
  });

  test('the error screen leads back from a pushed screen that keeps throwing', async () => {
    function StationMap(props) {
      if (props.route) throw new Error('Simulated render failure');
      return <MarkerListMap {...props} />;
    }
    const services = createTripServices(TRIP_STATIONS, { StationMap });
    await planTrip('Bengaluru', 'Hyderabad', { services });
    jest.mocked(console.error).mockImplementation(() => undefined);
    await press('Map');
    expectText('Something went wrong');

    await press('Back to stations');

    jest.mocked(console.error).mockClear();
    expect(getButton('Near Me')).toBeOnTheScreen();
  });
});
