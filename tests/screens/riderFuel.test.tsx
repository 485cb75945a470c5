import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { createServices, launchApp, relaunchApp } from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getCheckbox,
  listStationNames,
  press,
  toggleCheckbox,
} from '../support/userActions';

const QUESTION = 'Is your vehicle flex-fuel?';
const PUNE = { lat: 18.45, lng: 73.86, isApproximate: false };

async function findNearPune() {
  const location = createFakeLocation({ status: 'found', position: PUNE });
  const services = await launchApp(createServices({ location }));
  await press('Near Me');
  return services;
}

test('the card of a flex-only station asks, and offers the nearest ethanol-free pump', async () => {
  await findNearPune();

  expectText(QUESTION);
  expect(screen.getByRole('button', { name: /^Nearest with no ethanol/ })).toHaveTextContent(
    /Punjab Service Station/,
  );
});

test('No sets the filter to E0, and the card shows the nearest ethanol-free pump', async () => {
  await findNearPune();

  await press('No');

  expect(getCheckbox('E0')).toBeChecked();
  expect(listStationNames()).toEqual(['Punjab Service Station']);
});

test('No on a marker’s card shows the nearest ethanol-free pump too', async () => {
  await launchApp(createServices(), '/station/jiobp-900008');
  await press('Show on map');

  await press('No');

  expect(listStationNames()).toEqual(['Punjab Service Station']);
});

test('Yes sets the filter to flex fuel, and keeps the station', async () => {
  await findNearPune();

  await press('Yes');

  expect(getCheckbox(/^E85/)).toBeChecked();
  expect(listStationNames()).toEqual(['Sahyadri Flex Point']);
});

test('the answer is in My vehicle after a restart', async () => {
  const services = await findNearPune();
  await press('Yes');

  await relaunchApp(services, '/vehicle');

  expect(screen.getByRole('radio', { name: /^Flex/ })).toBeChecked();
});

test('a petrol vehicle is warned, not asked again, when the filter includes flex fuel', async () => {
  await findNearPune();
  await press('No');

  await toggleCheckbox('All');

  expectText('Not for your petrol vehicle');
  expectNoText(QUESTION);
});

test('a station that also lists ethanol-free petrol asks nothing', async () => {
  await launchApp();
  await toggleCheckbox(/^E85/);

  await press('Near Me');

  expect(listStationNames()).toEqual(['Hebbal Auto Centre']);
  expectNoText(QUESTION);
});
