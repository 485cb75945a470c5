import { AccessibilityInfo } from 'react-native';

import { createServices, launchApp, setConnected } from '../support/renderApp';
import { enterNote, openTab, press } from '../support/userActions';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function listAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

test('Near Me announces the station and its distance', async () => {
  await launchApp();
  announce.mockClear();
  await press('Near Me');

  expect(listAnnouncements()).toEqual(['Kaveri Fuels · 1.5 km']);
});

test('going offline is announced once, although several tabs show the banner', async () => {
  const services = await launchApp();
  await openTab('Trip');
  await openTab('Saved');
  announce.mockClear();
  await setConnected(services, false);

  expect(listAnnouncements()).toEqual([expect.stringMatching(/^Offline – data from/)]);
});

test('a note over the limit announces its error', async () => {
  await launchApp(createServices(), '/report/iocl-900001');
  announce.mockClear();
  await enterNote('a'.repeat(302));

  expect(listAnnouncements()).toEqual(['Remove 2 characters to send']);
});
