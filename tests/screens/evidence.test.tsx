import { screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, View } from 'react-native';

import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import {
  advanceTime,
  createServices,
  KAVERI_URL,
  launchApp,
  launchOnKaveri,
  relaunchApp,
  resumeAfterDays,
  setConnected,
} from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getButton,
  getStationLink,
  listStationNames,
  openMyReports,
  openTab,
  press,
  pressToastAction,
  search,
} from '../support/userActions';

const UNDO_DURATION_MS = 6_000;
const GOT_IT = /^I got it: XP100/;
const WAS_OUT = /^It was out: XP100/;

/** Another rider reported the first product of each of `names` as out today. */
function launchWithOutages(names: string[], url = '/') {
  const stations = createFixtureStations('2027-01-10').map((station) => {
    const [first, ...others] = station.products;
    const riderUnavailableAt = names.includes(station.name) ? '2027-01-10' : null;
    return { ...station, products: [{ ...first, riderUnavailableAt }, ...others] };
  });
  return launchApp(createServices({ feedTransport: createMemoryFeed({ stations }) }), url);
}

describe('answering', () => {
  test('only specialty products can be answered', async () => {
    await launchApp(createServices(), '/station/bpcl-900003');

    const labels = screen
      .getAllByRole('button', { name: /^It was out/ })
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(['It was out: Speed 100', 'It was out: E85']);
  });

  test.each([
    [GOT_IT, { grade: 'E0' }],
    [WAS_OUT, { grade: 'E0', reason: 'grade_not_available', productName: 'XP100', note: null }],
  ])('one press on %s sends it after a few seconds', async (name, fields) => {
    const { feedTransport } = await launchOnKaveri();

    await press(name);
    expectText('Thanks');
    await advanceTime(UNDO_DURATION_MS);

    expect([...feedTransport.submissions.values()]).toEqual([
      {
        localId: expect.any(String),
        stationId: 'iocl-900001',
        createdAt: expect.any(String),
        ...fields,
      },
    ]);
  });

  test.each([GOT_IT, WAS_OUT])('Undo after a double tap on %s sends nothing', async (name) => {
    const { feedTransport } = await launchOnKaveri();
    await press(name);
    await press(name);

    await pressToastAction('Undo');
    expectText('Undone. Nothing was sent.');
    await advanceTime(60_000);

    expectText('Been here? Tell other riders.');
    expect(feedTransport.submissions.size).toBe(0);
  });

  test.each([
    ['below the screen is scrolled into view', 100, [[{ y: 188 }]]],
    ['in view is left where it is', -200, []],
  ])('the next nearest station %s', async (_, overflow, expectedScrolls) => {
    await launchOnKaveri();
    const top = Dimensions.get('window').height + overflow - 300;
    jest
      .mocked(View.prototype.measureInWindow)
      .mockImplementationOnce((report) => report(0, top, 390, 300));
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await press(WAS_OUT);
    await advanceTime(1_000);

    expect(scrollTo.mock.calls).toEqual(expectedScrolls);
  });

  test('Undo is gone once the answer is sent', async () => {
    await launchOnKaveri();
    await press(WAS_OUT);

    await advanceTime(UNDO_DURATION_MS);

    expectNoText('Undo');
  });

  test('a later answer replaces the earlier one', async () => {
    await launchOnKaveri();
    await press(WAS_OUT);
    expectText('You said it was out today · unverified');
    await advanceTime(60_000);

    await press(GOT_IT);

    expectText('You got it today · unverified');
    expectNoText(/was out today|^Next nearest/);
  });

  test('Undo brings the earlier answer back', async () => {
    await launchOnKaveri();
    await press(GOT_IT);
    await advanceTime(60_000);
    await press(WAS_OUT);

    await pressToastAction('Undo');

    expect(getButton('I got it: XP100 · your answer')).toBeOnTheScreen();
  });

  test('an offline answer waits in My reports', async () => {
    await setConnected(await launchOnKaveri(), false);

    await press(GOT_IT);

    expectText('Saved, will send when online');
    await openMyReports();
    expectText('I got it · XP100 · 10 Jan 2027');
    expectText('Queued');
  });

  test('a failed answer is shown as not sent, with the reason, and Retry sends it', async () => {
    const services = await launchOnKaveri();
    services.feedTransport.overrides.set(
      '/confirmations',
      () => new Response(null, { status: 400 }),
    );
    await press(GOT_IT);
    await advanceTime(UNDO_DURATION_MS);

    await relaunchApp(services, KAVERI_URL);
    expectText('Not sent: I got it · XP100');
    expectText('The server didn’t accept it.');
    expectNoText(/You got it/);

    services.feedTransport.overrides.clear();
    await press('Retry');
    expectText('You got it today · unverified');
  });
});

describe('after "It was out"', () => {
  test('directions to the next nearest pump with that fuel are offered, also offline', async () => {
    const services = await launchOnKaveri();
    await setConnected(services, false);
    await press(WAS_OUT);

    await press('Go there: Lalbagh Service Station');

    expect(services.linking.calls).toMatchObject([{ destination: { lat: 12.9507, lng: 77.5848 } }]);
  });

  test('a pump that is reported out too is not the one offered', async () => {
    await launchWithOutages(['Lalbagh Service Station'], KAVERI_URL);

    await press(WAS_OUT);

    expect(getButton('Go there: Hebbal Auto Centre')).toBeOnTheScreen();
  });

  test('the only pump with a fuel says that there is no other', async () => {
    await launchApp(createServices(), '/station/iocl-900012');

    await press('It was out: Ethanol 100');

    expectText('No other station with E100 was found');
  });

  test('Near Me shows the user’s own answer before it is sent', async () => {
    await setConnected(await launchOnKaveri(), false);
    await press(WAS_OUT);
    await press('Back');

    await press('Near Me');

    expect(getStationLink('Kaveri Fuels')).toHaveTextContent(/you said it was out today/);
  });
});

describe('another rider’s report', () => {
  const EVIDENCE = /a rider says it’s out today · unverified/;

  test('is on the row, which keeps its confidence', async () => {
    await launchWithOutages(['Kaveri Fuels']);
    await press('Show list');

    await search('Kaveri');

    expect(getStationLink('Kaveri Fuels')).toHaveTextContent(
      /High · a rider says it’s out today · unverified/,
    );
  });

  test('is on the card, and does not hide the station from Near Me', async () => {
    await launchWithOutages(['Kaveri Fuels']);

    await press('Near Me');

    expect(listStationNames()).toEqual(['Kaveri Fuels']);
    expectText(EVIDENCE);
  });

  test('is on a saved station', async () => {
    await launchWithOutages(['Kaveri Fuels'], KAVERI_URL);
    await press('Save station');
    await press('Back');

    await openTab('Saved');

    expectText(EVIDENCE);
  });

  test('is on an alternative', async () => {
    await launchWithOutages(['Lalbagh Service Station'], KAVERI_URL);

    expect(getStationLink('Lalbagh Service Station')).toHaveTextContent(EVIDENCE);
  });

  test('is on the detail for three days', async () => {
    const services = await launchWithOutages(['Kaveri Fuels'], KAVERI_URL);
    expectText('A rider says it’s out today · unverified');

    await resumeAfterDays(services, 3);
    expectText('A rider said it was out 3 days ago · unverified');

    await resumeAfterDays(services, 1);
    expectNoText(/rider said/);
  });
});

describe('another rider’s confirmation', () => {
  test('is on the row, which keeps its confidence', async () => {
    await launchApp();
    await press('Show list');

    await search('Lalbagh');

    expect(getStationLink('Lalbagh Service Station')).toHaveTextContent(
      /Medium · a rider got it yesterday · unverified/,
    );
  });

  test('is on the detail for 14 days', async () => {
    const services = await launchApp(createServices(), '/station/hpcl-900002');

    await resumeAfterDays(services, 13);
    expectText('A rider got it 14 days ago · unverified');

    await resumeAfterDays(services, 1);
    expectNoText(/rider got it/);
  });
});
