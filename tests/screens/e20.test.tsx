import { screen } from '@testing-library/react-native';

import { MARKER_COLORS } from '../../src/theme/colors';
import { createStreamedResponse, getSecondVersionBody } from '../store/harness';
import {
  advanceTime,
  createServices,
  launchApp,
  relaunchApp,
  setConnected,
} from '../support/renderApp';
import {
  closeSheet,
  expectNoText,
  expectText,
  getButton,
  getMarkerColor,
  listMarkerLabels,
  listStationNames,
  navigateTo,
  openSheet,
  openStation,
  openTab,
  press,
  search,
  submitReport,
  toggleCheckbox,
} from '../support/userActions';

const DOWNLOAD = 'Download 0.1 MB';
const NETWORK_FAILURE = 'Couldn’t download. Check your connection and try again.';

async function launchWithOffer() {
  const services = await launchApp();
  await press('Show list');
  await toggleCheckbox('E20');
  return services;
}

async function launchWithE20() {
  const services = await launchWithOffer();
  await press(DOWNLOAD);
  return services;
}

async function removeDownload() {
  await openSheet('Remove from this phone');
  await closeSheet(() => press('Remove'));
}

/** Starts a download that stalls after the first half of the body. */
async function startStalledDownload({ feedTransport }) {
  const body = await getSecondVersionBody('/stations/e20');
  const stream = createStreamedResponse();
  feedTransport.overrides.set('/stations/e20', () => stream.response);
  await press(DOWNLOAD);
  stream.send(body.slice(0, Math.ceil(body.length / 2)));
  await advanceTime();
  feedTransport.overrides.clear();
  return stream;
}

describe('the download', () => {
  test('is offered with its size and storage, and does not start by itself', async () => {
    const { feedTransport } = await launchWithOffer();

    expectText('4 more stations list E20. They work offline, and take 0.1 MB of storage.');
    expect(getButton(DOWNLOAD)).toBeEnabled();
    expectText('12 stations · by name');
    expect(feedTransport.requests.map(({ path }) => path)).not.toContain('/stations/e20');
  });

  test('adds the E20-only stations', async () => {
    await launchWithE20();

    expectText('All petrol pumps downloaded');
    expectText('16 stations · by name');
    expectNoText('Add all petrol pumps?');
  });

  test('shows its progress while the app stays usable', async () => {
    await startStalledDownload(await launchWithOffer());

    await search('Kaveri');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
    expect(listStationNames()).toEqual(['Kaveri Fuels']);
  });

  test('can be cancelled', async () => {
    const services = await launchWithOffer();
    services.feedTransport.delayMs = 2_000;
    await press(DOWNLOAD);
    await advanceTime(3_000);

    await press('Cancel');
    await advanceTime(5_000);

    expect(getButton(DOWNLOAD)).toBeEnabled();
    expectText('12 stations · by name');
  });

  test('cannot be cancelled by the second tap of a double tap', async () => {
    await startStalledDownload(await launchWithOffer());

    expect(getButton('Cancel')).toBeDisabled();
  });

  test('can be retried after an interruption', async () => {
    const stream = await startStalledDownload(await launchWithOffer());
    stream.fail();
    await advanceTime();
    expectText(NETWORK_FAILURE);

    await press('Retry');

    expectText('16 stations · by name');
  });

  test('names a full disk as the cause', async () => {
    const { files } = await launchWithOffer();
    files.failWrites = true;

    await press(DOWNLOAD);

    expectText('Couldn’t store the download. Free some space on your phone and try again.');
  });

  test.each(['/e20-data', '/'])('shows no error on %s offline before a request', async (url) => {
    const services = await launchWithOffer();
    await setConnected(services, false);

    await relaunchApp(services, url);

    expectText('This download needs a connection. You’ll see its size first.');
    expectNoText(NETWORK_FAILURE);
  });

  test('shows its size once the connection returns', async () => {
    const services = await launchApp();
    await setConnected(services, false);
    await navigateTo('/e20-data');

    await setConnected(services, true);

    expect(getButton(DOWNLOAD)).toBeEnabled();
  });

  test('does not show the failure of an earlier visit', async () => {
    await setConnected(await launchApp(), false);
    await navigateTo('/e20-data');
    await press('Check download size');
    expectText(NETWORK_FAILURE);

    await press('Back');
    await navigateTo('/e20-data');

    expectNoText(NETWORK_FAILURE);
  });

  test('names a failing server as the cause', async () => {
    const { feedTransport } = await launchWithOffer();
    feedTransport.status = 503;

    await press(DOWNLOAD);

    expectText('Couldn’t download: our service has a problem. Try again in a few minutes.');
  });

  test('can be declined', async () => {
    await launchWithOffer();

    await press('Not now');

    expectNoText('Add all petrol pumps?');
  });
});

describe('after the download', () => {
  test('an offline relaunch shows E20 stations on the map', async () => {
    const services = await launchWithE20();
    await setConnected(services, false);

    await relaunchApp(services);
    await search('Leh');

    expect(listMarkerLabels()).toEqual(['Indus Valley Filling Point, Regular petrol']);
  });

  test('a marker has the colour of its station’s best matching grade', async () => {
    await launchWithE20();
    await toggleCheckbox('XP100');
    await toggleCheckbox(/^E85/);
    await press('Show map');

    await search('Bengaluru');

    expect([/^Kaveri/, /^Hebbal/, /^Ulsoor/].map(getMarkerColor)).toEqual([
      MARKER_COLORS.ethanolFree,
      MARKER_COLORS.flex,
      MARKER_COLORS.regular,
    ]);
  });

  test('an E20 station can be searched, opened and reported', async () => {
    const { feedTransport } = await launchWithE20();

    await search('Hassan');
    expect(listStationNames()).toEqual(['Hemavathi Fuels', 'Malnad Service Station']);
    await openStation('Hemavathi Fuels');
    expectText('₹102.92/L');
    await submitReport('Closed permanently');

    expect([...feedTransport.submissions.values()]).toMatchObject([{ stationId: 'nayara-900015' }]);
  });

  test('Near Me skips a closer station that lists only E20', async () => {
    await launchWithE20();
    await toggleCheckbox('XP100');

    await press('Near Me');

    expect(listStationNames()).toEqual(['Kaveri Fuels']);
  });

  test('a link to an E20 station opens while E20 is off', async () => {
    const services = await launchWithE20();
    await toggleCheckbox('All');

    await relaunchApp(services, '/station/hpcl-900017');

    expectText('Indus Valley Filling Point');
  });

  test('removal asks first, and Keep keeps the data', async () => {
    await launchWithE20();
    await navigateTo('/e20-data');

    await openSheet('Remove from this phone');
    expectText('Remove all petrol pumps?');
    await closeSheet(() => press('Keep'));

    expectText('4 stations');
  });

  test('Settings removes the data', async () => {
    const { files } = await launchWithE20();
    await openTab('Settings');
    await press(/^All petrol pumps/);
    expectText('4 stations');

    await removeDownload();

    expect(getButton(DOWNLOAD)).toBeOnTheScreen();
    expect([...files.entries.keys()].filter((fileName) => fileName.includes('e20'))).toEqual([]);
    await press('Back');
    await openTab('Stations');
    expectText('12 stations · by name');
  });
});

describe('an E20 station without the download', () => {
  const STATION_URL = '/station/nayara-900015';

  async function saveThenRemoveDownload() {
    const services = await launchWithE20();
    await navigateTo(STATION_URL);
    await press('Save station');
    await navigateTo('/e20-data');
    await removeDownload();
    return services;
  }

  test.each(['/saved', STATION_URL])(
    'keeps its address and Directions on %s, if saved',
    async (url) => {
      const services = await saveThenRemoveDownload();
      await relaunchApp(services, url);

      await press('Directions');

      expectText('Nayara · 15 Main Road, Hassan, Karnataka 573201');
      expectNoText(/may have closed/);
      expect(services.linking.calls).toMatchObject([
        { destination: { lat: 13.0072, lng: 76.0962 } },
      ]);
    },
  );

  test('offers the download in Saved', async () => {
    await relaunchApp(await saveThenRemoveDownload(), '/saved');

    await press('Get the download');

    expect(getButton(DOWNLOAD)).toBeEnabled();
  });

  test('opens from a link once the offered download is done', async () => {
    await launchApp(createServices(), STATION_URL);
    expectText('This station isn’t on this phone');

    await press(DOWNLOAD);

    expectText('Hemavathi Fuels');
  });

  test('is called no longer listed when the main feed says that it closed', async () => {
    const services = createServices();
    const e20Changes = { stations: [], products: [], removedStationIds: ['nayara-900015'] };
    const payload = { ...JSON.parse(await getSecondVersionBody('/stations')), e20Changes };
    services.feedTransport.overrides.set('/stations', () => Response.json(payload));

    await launchApp(services, STATION_URL);

    expectText('This station is no longer listed');
  });

  test('is called no longer listed when the download lacks it too', async () => {
    await launchApp(createServices(), '/station/nayara-1');

    await press(DOWNLOAD);

    expectText('This station is no longer listed');
  });
});
