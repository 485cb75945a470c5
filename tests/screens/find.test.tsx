import { fireEvent, screen } from '@testing-library/react-native';

import { createServices, launchApp, launchOnKaveri, setConnected } from '../support/renderApp';
import {
  chooseOption,
  enterNote,
  expectNoText,
  expectText,
  getButton,
  navigateTo,
  openMyReports,
  openTab,
  press,
  search,
} from '../support/userActions';

const ENTRY = 'Found fuel we don’t list?';

async function submitFind(productName: RegExp) {
  await press('This pump also sells…');
  await chooseOption(productName);
  await press('Submit');
}

test('the form offers only the products that the station does not list', async () => {
  await launchOnKaveri();

  await press('This pump also sells…');

  expectText('Already listed here: XP100');
  expect(screen.getAllByRole('radio')).toHaveLength(4);
  expect(screen.queryByRole('radio', { name: /^XP100/ })).toBeNull();
});

test('an offline find waits in My reports', async () => {
  await setConnected(await launchOnKaveri(), false);
  await submitFind(/^E85/);

  await openMyReports();

  expectText('Also sells E85 · 10 Jan 2027');
  expectText('Queued');
});

test('a find adds no product to the station', async () => {
  await launchOnKaveri();

  await submitFind(/^E85/);

  expectNoText(/E85/);
});

test('a product that was found today cannot be chosen again', async () => {
  await launchOnKaveri();
  await submitFind(/^E85/);

  await press('This pump also sells…');

  expect(screen.getByRole('radio', { disabled: true })).toHaveTextContent(/^E85Already reported/);
});

test('from Settings, a pump of the E20 download is picked, and no position is sent', async () => {
  const { feedTransport } = await launchApp();
  await press('Near Me');
  await openTab('Settings');
  await press(ENTRY);
  await press('Download 0.1 MB');

  await search('Ulsoor');
  await press(/Ulsoor Lake Fuels/);
  await chooseOption(/^XP100/);
  await enterNote('New nozzle on the left');
  await press('Submit');

  expectText('Thanks');
  expect(feedTransport.requests.filter(({ body }) => body)).toEqual([
    {
      method: 'POST',
      path: '/finds',
      headers: { 'content-type': 'application/json' },
      body: {
        localId: expect.any(String),
        stationId: 'shell-900014',
        productName: 'XP100',
        note: 'New nozzle on the left',
        createdAt: expect.any(String),
      },
    },
  ]);
});

test('the picker can put the nearest pump first', async () => {
  await launchApp(createServices(), '/find');

  await press('Show the pumps near me');

  expect(getButton(/Kaveri Fuels/)).toHaveTextContent(/1\.5 km/);
});

test('an empty result leads to the picker, which offers the E20 download', async () => {
  await launchApp();
  await press('Show list');
  await search('Hemavathi');

  await press(ENTRY);
  await press('Download 0.1 MB');

  expectText('Which pump was it?');
  expectText('Hemavathi Fuels');
});

test('the picker lists the pumps that lack the product of the empty search', async () => {
  await launchApp();
  await press('Show list');
  await search('Lalbagh E85');

  await press(ENTRY);

  expectText('Which pump was it?');
  expect(getButton(/Lalbagh Service Station/)).toBeOnTheScreen();
});

test('the picker lists the pumps around the place of the empty search', async () => {
  await launchApp();
  await press('Show list');
  await search('HP E85 HSR Layout');

  await press(ENTRY);

  expect(getButton(/Lalbagh Service Station/)).toHaveTextContent(/7\.3 km/);
});

test.each([
  ['a neighbourhood', 'HSR Layout', 'HSR Layout'],
  ['a misspelt town', 'Bengalooru', 'Bengaluru'],
  ['a PIN code', '560042', '560042'],
])('the picker lists the pumps around %s', async (_, query, placeName) => {
  await launchApp(createServices(), '/find');

  await search(query);

  expectText(`Distances from ${placeName}`);
  expect(getButton(/Lalbagh Service Station/)).toHaveTextContent(/ km/);
});

test('the picker measures from a suggested place once it is chosen', async () => {
  await launchApp(createServices(), '/find');
  await search('HP HSR');

  await press(/^HSR Layout/);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue(/^hp HSR Layout$/i);
  expect(getButton(/Lalbagh Service Station/)).toHaveTextContent(/7\.3 km/);
});

test('the Search key in the picker chooses the town that is typed', async () => {
  await launchApp(createServices(), '/find');
  await search('Mysuru');

  await fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expectText('Distances from Mysuru');
});

test('a place in the picker does not become the origin of the Stations tab', async () => {
  await launchApp();
  await navigateTo('/find');
  await search('HSR Layout');

  await press('Back');
  await press('Show list');

  expectNoText(/nearest to/);
});

test('the position replaces a place that was chosen in the search', async () => {
  await launchApp();
  await search('Andheri');
  await press(/^Andheri/);
  await openTab('Settings');
  await press(ENTRY);

  await press('Show the pumps near me');

  expect(getButton(/Kaveri Fuels/)).toHaveTextContent(/1\.5 km/);
});

test('the picker without any data asks for a connection, and does not claim that nothing matches', async () => {
  const services = createServices();
  services.network.set(false);

  await launchApp(services, '/find');

  expectText('Connect once to download station data');
  expectNoText('No pump matches');
});
