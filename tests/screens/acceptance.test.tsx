import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { MARKER_COLORS } from '../../src/theme/colors';
import {
  createServices,
  launchApp,
  relaunchApp,
  renderApp,
  setConnected,
} from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getButton,
  getCamera,
  getMarkerColor,
  listMarkerLabels,
  listStationNames,
  navigateTo,
  openMyReports,
  press,
  search,
  submitReport,
  toggleCheckbox,
} from '../support/userActions';

const XP100_STATIONS = [
  'Café Lumière Fuels',
  'Chamundi Petroleum',
  'Kaveri Fuels',
  'Mandovi Motors',
  'Penna Highway Fuels',
];

test('acceptance check 1: a fresh install shows the caveats, then the map with coloured markers', async () => {
  await renderApp();
  expectText('Confirm at the pump');
  expectText('Unofficial');
  expect(listMarkerLabels()).toEqual([]);

  await press('Got it');

  expect(getMarkerColor(/^Deccan/)).toBe(MARKER_COLORS.ethanolFree);
});

test('acceptance check 2: Near Me centres the map and shows the closest station with its distance', async () => {
  await launchApp();

  await press('Near Me');

  const [lat, lng] = getCamera().center.split(',').map(Number);
  expect([lat, lng]).toEqual([expect.closeTo(12.9753, 3), expect.closeTo(77.6057, 3)]);
  expect(listStationNames()).toEqual(['Kaveri Fuels']);
  expectText('1.5 km');
});

test('acceptance check 3: Near Me without permission shows the fallback and focuses the search field', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  await launchApp(createServices({ location: createFakeLocation({ status: 'denied' }) }));

  await press('Near Me');

  expectText('Location off – search a city instead');
  expect(focus.mock.contexts.map(({ props }) => props.role)).toEqual(['searchbox']);
});

test('acceptance check 4: the XP100 filter leaves only XP100 stations on the map and the list', async () => {
  await launchApp();

  await toggleCheckbox('XP100');

  const markedStationCounts = listMarkerLabels().map((label) => parseInt(label) || 1);
  expect(markedStationCounts.reduce((total, count) => total + count)).toBe(5);
  await press('Show list');
  expect(listStationNames()).toEqual(XP100_STATIONS);
});

test('acceptance check 5: a state name limits the list, and nonsense shows the empty message', async () => {
  await launchApp();
  await press('Show list');

  await search('Maharashtra');
  expect(listStationNames()).toEqual(['Punjab Service Station', 'Sahyadri Flex Point']);

  await search('qzxv');
  expect(listStationNames()).toEqual([]);
  expectText('No stations match. Try fewer grades or a wider search.');
});

test('acceptance check 6: a null price reads "Price not listed"', async () => {
  await launchApp(createServices(), '/station/iocl-900005');

  expect(screen.getAllByText('Price not listed')).toHaveLength(2);
  expectNoText(/₹/);
});

test('acceptance check 7: a station verified 40 days ago has low confidence', async () => {
  await launchApp(createServices(), '/station/iocl-900004');

  expectText('Low · verified 1 Dec 2026');
});

test('acceptance check 8: Call is disabled for a station without a phone', async () => {
  await launchApp(createServices(), '/station/hpcl-900006');

  expect(getButton('Call')).toBeDisabled();
  expectText('No phone number is listed for this station.');
});

test('acceptance check 9: Directions opens the maps app with the destination', async () => {
  const { linking } = await launchApp(createServices(), '/station/iocl-900001');

  await press('Directions');

  expect(linking.calls).toEqual([
    { kind: 'directions', destination: { lat: 12.9784, lng: 77.6192 }, label: 'Kaveri Fuels' },
  ]);
});

test('acceptance check 10: a report filed offline is saved, and sent on reconnecting', async () => {
  const services = await launchApp(createServices(), '/station/iocl-900001');
  await setConnected(services, false);

  await submitReport('Wrong price');
  expectText('Saved, will send when online');
  await openMyReports();
  expectText('Queued');

  await setConnected(services, true);
  expectText('Sent');
  expect(services.feedTransport.submissions.size).toBe(1);
});

test('acceptance check 11: an offline relaunch shows the cached map and the feed date', async () => {
  const services = await launchApp();
  await setConnected(services, false);
  jest.setSystemTime(new Date('2027-01-13T06:30:00Z'));

  await relaunchApp(services);

  expectText('Offline – data from 10 Jan 2027');
  expect(listMarkerLabels()).toContain('Brahmaputra Fuel Stop, No ethanol');
});

test('acceptance check 12: no screen asks for a login, an OTP or an e-mail address', async () => {
  const routes = [
    '/',
    '/trip',
    '/trip-place',
    '/saved',
    '/settings',
    '/station/iocl-900001',
    '/report/iocl-900001',
    '/my-reports',
    '/e20-data',
    '/fuel-guide',
    '/caveats',
    '/privacy',
    '/notices',
  ];
  const fieldLabels = new Set();
  function checkScreen() {
    expectNoText(/\b(log ?in|sign[ -]?(in|up)|otp|e-?mail|password|register)\b/i);
    screen.container
      .queryAll(({ type }) => type === 'TextInput')
      .forEach(({ props }) => fieldLabels.add(props['aria-label']));
  }

  await renderApp();
  checkScreen();
  await press('Got it');
  for (const route of routes) {
    await navigateTo(route);
    checkScreen();
  }

  expect([...fieldLabels]).toEqual([
    'Area, station or PIN',
    'Choose a destination',
    'Note (optional)',
  ]);
});
