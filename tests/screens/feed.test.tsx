import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeStation,
  createServices,
  launchApp,
  omitStation,
  publishStations,
  relaunchApp,
  resumeAfterDays,
  setConnected,
} from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getButton,
  getCamera,
  getCheckbox,
  listMarkerLabels,
  openSheet,
  press,
  search,
  toggleCheckbox,
} from '../support/userActions';

const NO_DATA = 'Connect once to download station data';

const raiseKaveriPrice = () =>
  changeStation('Kaveri Fuels', ({ products: [xp100, ...others] }) => ({
    products: [{ ...xp100, pricePerLitre: 171.5 }, ...others],
  }));

describe('without a cache', () => {
  test('a slow download shows a loading state', async () => {
    const services = createServices();
    services.feedTransport.delayMs = 2_000;
    await launchApp(services);
    expect(screen.getByLabelText('Loading stations…')).toBeOnTheScreen();

    await advanceTime(2_000);

    expect(getButton('Near Me')).toBeOnTheScreen();
  });

  test('Retry reports a failure, and shows the map once the server answers', async () => {
    const services = createServices();
    services.feedTransport.status = 'noConnection';
    await launchApp(services);
    expectText(NO_DATA);

    await press('Retry');
    expectText('Couldn’t reach the server. Check your connection and try again.');

    services.feedTransport.status = 200;
    await press('Retry');
    expect(listMarkerLabels()).toContain('Brahmaputra Fuel Stop, No ethanol');
  });

  test('a failing server is not blamed on the connection', async () => {
    const services = createServices();
    services.feedTransport.status = 503;

    await launchApp(services);

    expectText('Our service has a problem');
    expectNoText(NO_DATA);
  });

  test('a server that hangs gives Retry after ten seconds', async () => {
    const services = createServices();
    Object.assign(services.feedTransport, { delayMs: 600_000, acceptsSockets: false });
    await launchApp(services);

    await advanceTime(10_000);

    expect(getButton('Retry')).toBeEnabled();
  });

  test('connecting downloads the data without a press', async () => {
    const services = createServices();
    services.network.set(false);
    await launchApp(services);
    expectText(NO_DATA);

    await setConnected(services, true);

    expect(getButton('Near Me')).toBeOnTheScreen();
  });

  test.each(['/station/iocl-900001', '/trip'])('%s asks for a connection', async (url) => {
    const services = createServices();
    services.network.set(false);

    await launchApp(services, url);

    expectText(NO_DATA);
  });
});

describe('with a cache', () => {
  test('an unusable response keeps the stations and blames the service', async () => {
    const services = await launchApp();
    services.feedTransport.overrides.set('/stations', () => new Response('<html>Wi-Fi</html>'));

    await relaunchApp(services);
    await press('Show list');

    expectText('Our service has a problem – saved data from 10 Jan 2027');
    expectText('13 stations · by name');
  });

  test.each([500, 503])(
    'Refresh says that the service has a problem on status %d',
    async (status) => {
      const { feedTransport } = await launchApp(createServices(), '/settings');
      feedTransport.status = status;

      await press(/^Refresh station data/);

      expectText('Our service has a problem. Your saved data is shown.');
    },
  );

  test('Refresh warns when the new data cannot be stored', async () => {
    const { feedTransport, storage } = await launchApp(createServices(), '/settings');
    storage.failWrites = true;
    feedTransport.publish(raiseKaveriPrice());

    await press(/^Refresh station data/);

    expectText(/^Couldn’t store the new data.*Free some space/);
  });

  test('the offline banner goes when the connection returns', async () => {
    const services = await launchApp();
    await setConnected(services, false);
    expectText(/^Offline/);

    await setConnected(services, true);

    expectNoText(/^Offline/);
  });

  test('resuming offline after two days ages the confidence', async () => {
    const services = await launchApp(createServices(), '/station/iocl-900009');
    expectText('High · verified 4 Jan 2027');
    await setConnected(services, false);

    await resumeAfterDays(services, 2);

    expectText('Medium · verified 4 Jan 2027');
  });

  test('resuming after two days fetches the current data', async () => {
    const services = createServices();
    services.feedTransport.acceptsSockets = false;
    await launchApp(services, '/station/iocl-900001');
    services.feedTransport.publish(raiseKaveriPrice());

    await resumeAfterDays(services, 2);

    expectText('₹171.50/L');
  });
});

describe('a live update', () => {
  test('changes the open card without moving the map', async () => {
    const services = await launchApp();
    await press('Near Me');
    const initialCamera = getCamera();

    await publishStations(services, raiseKaveriPrice());

    expectText('₹171.50/L');
    expect(getCamera()).toEqual(initialCamera);
  });

  test('changes the search results without moving the map', async () => {
    const services = await launchApp();
    await search('Bengaluru');
    const initialCamera = getCamera();

    await publishStations(services, omitStation('Hebbal Auto Centre'));

    expect(listMarkerLabels()).toHaveLength(2);
    expect(getCamera()).toEqual(initialCamera);
  });

  test('changes the count in the filter sheet without closing it or losing its draft', async () => {
    const services = await launchApp();
    await openSheet('Filters');
    await toggleCheckbox(/^E100/);

    await publishStations(services, omitStation('Kaveri Fuels'));

    expect(getButton('Show 11 stations')).toBeOnTheScreen();
    expect(getCheckbox(/^E100/)).not.toBeChecked();
  });

  test('that removes the open station says so, and leads back', async () => {
    const services = await launchApp(createServices(), '/station/iocl-900001');

    await publishStations(services, omitStation('Kaveri Fuels'));
    expectText('This station is no longer listed');

    await press('Back to stations');
    expect(getButton('Near Me')).toBeOnTheScreen();
  });
});
