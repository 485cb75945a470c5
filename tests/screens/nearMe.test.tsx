import { screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { advanceTime, createServices, launchApp, omitStation } from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getButton,
  getStationLink,
  listMarkerLabels,
  listStationNames,
  openStation,
  press,
  search,
  toggleCheckbox,
} from '../support/userActions';

const LOCATION_OFF = 'Location off – search a city instead';
const NO_MATCH = 'No ethanol-free or flex-fuel station passes your filters';

function launchWithLocation(result) {
  return launchApp(createServices({ location: createFakeLocation(result) }));
}

function createFoundResult(lat: number, lng: number, isApproximate = false) {
  return { status: 'found' as const, position: { lat, lng, isApproximate } };
}

async function launchWithUnlistedGrade() {
  const stations = omitStation('Ridge Road North');
  await launchApp(createServices({ feedTransport: createMemoryFeed({ stations }) }));
  await toggleCheckbox(/^E100/);
}

/** Presses Near Me, and returns a function that delivers the result of that request. */
async function startSlowNearMe() {
  const { location } = await launchApp();
  let resolve;
  location.requestPosition = () => new Promise((resolveRequest) => (resolve = resolveRequest));
  await press('Near Me');
  return async function deliverResult(result) {
    resolve(result);
    await advanceTime();
  };
}

describe('with only E20 selected', () => {
  test('the card says that it skips stations without ethanol-free or flex fuel', async () => {
    await launchApp();
    await toggleCheckbox('E20');
    await press('Near Me');

    expectText(/^Nearest with ethanol-free or flex fuel · Main Road/);
  });

  test('the card names the fuel whose price it shows', async () => {
    await launchApp();
    await toggleCheckbox('E20');
    await press('Near Me');

    expect(getStationLink('Kaveri Fuels')).toHaveTextContent(/XP95 · E20₹110\.40\/L/);
  });
});

describe('with a position', () => {
  test('the location permission is not requested before the first press', async () => {
    const { location } = await launchApp();

    expect(location.isPermitted).toBe(false);
    expect(screen.queryByTestId('map-user-position')).not.toBeOnTheScreen();
  });

  test('the card shows the brand, grades, price and confidence, and opens the detail', async () => {
    await launchApp();

    await press('Near Me');

    const card = within(getStationLink('Kaveri Fuels'));
    expect(card.getByText('Nearest · Main Road, Bengaluru')).toBeOnTheScreen();
    expect(card.getByLabelText('IndianOil')).toBeOnTheScreen();
    expect(card.getByText('XP100 · no ethanol')).toBeOnTheScreen();
    expect(card.getByText('₹167.35/L')).toBeOnTheScreen();
    expect(card.getByText('High · verified 2 days ago')).toBeOnTheScreen();
    await openStation('Kaveri Fuels');
    expectText('IndianOil · 1.5 km in a straight line');
  });

  test('the nearest station passes the filter', async () => {
    await launchApp();
    await toggleCheckbox('Speed 100');

    await press('Near Me');

    expect(listStationNames()).toEqual(['Hebbal Auto Centre']);
  });

  test('the query is cleared first', async () => {
    await launchApp();
    await search('Mumbai');

    await press('Near Me');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
    expect(listStationNames()).toEqual(['Kaveri Fuels']);
  });

  test('the list gives way to the map, and is then sorted by distance', async () => {
    await launchApp();
    await press('Show list');
    expectText('13 stations · by name');

    await press('Near Me');
    await press('Show list');

    expectText('13 stations · nearest first');
    expect(listStationNames().slice(0, 4)).toEqual([
      'Kaveri Fuels',
      'Lalbagh Service Station',
      'Hebbal Auto Centre',
      'Chamundi Petroleum',
    ]);
  });

  test('an approximate position marks the distance as approximate', async () => {
    await launchWithLocation(createFoundResult(12.97531, 77.60573, true));

    await press('Near Me');

    expectText('~1.5 km');
  });

  test('without a station within 200 km, the card says so and shows the nearest overall', async () => {
    await launchWithLocation(createFoundResult(34.1526, 77.5771));

    await press('Near Me');

    expectText('None within 200 km');
    expectText(/^Ridge Road/);
    expectText('619 km');
  });

  test('a filter that no station passes is named as the cause', async () => {
    await launchWithUnlistedGrade();

    await press('Near Me');

    expectText(NO_MATCH);
  });
});

describe('after the filter changes', () => {
  test('"None within 200 km" does not outlast the filter that caused it', async () => {
    await launchApp();
    await toggleCheckbox(/^E100/);
    await press('Near Me');
    expectText('None within 200 km');

    await toggleCheckbox('All');

    expectNoText('None within 200 km');
  });

  test('a station that is no longer the nearest is not called the nearest', async () => {
    await launchApp();
    await toggleCheckbox('Speed 100');
    await press('Near Me');

    await toggleCheckbox('All');

    expect(listStationNames()).not.toContain('Hebbal Auto Centre');
  });

  test('the message that no station passes the filter is withdrawn', async () => {
    await launchWithUnlistedGrade();
    await press('Near Me');
    expectText(NO_MATCH);

    await toggleCheckbox('All');

    expectNoText(NO_MATCH);
  });
});

describe('while the position is awaited', () => {
  test('the button is busy', async () => {
    await startSlowNearMe();

    expect(getButton('Near Me')).toBeBusy();
  });

  test('a search takes over, and a late position does not move the map away from it', async () => {
    const deliverResult = await startSlowNearMe();
    await search('Pune');

    await deliverResult(createFoundResult(12.97531, 77.60573));

    expect(listMarkerLabels()).toEqual(['Sahyadri Flex Point, Flex-fuel vehicles only']);
  });

  test('a late timeout does not open the keyboard over another screen', async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    const deliverResult = await startSlowNearMe();
    await press('Deccan Filling Station, No ethanol');
    await openStation('Deccan Filling Station');

    await deliverResult({ status: 'timeout' });

    expect(focus).not.toHaveBeenCalled();
  });
});

describe('without a position', () => {
  test('typing a city after a denial removes the message', async () => {
    await launchWithLocation({ status: 'denied' });
    await press('Near Me');

    await search('Pune');

    expectNoText(LOCATION_OFF);
    expect(listMarkerLabels()).toEqual(['Sahyadri Flex Point, Flex-fuel vehicles only']);
  });

  test('a permanent denial offers the system settings', async () => {
    const { linking } = await launchWithLocation({ status: 'blocked' });
    await press('Near Me');
    expectText(LOCATION_OFF);

    await press('Allow location in Settings');

    expect(linking.calls).toEqual([{ kind: 'appSettings' }]);
  });

  test('with location services off, the message says where to turn them on', async () => {
    await launchWithLocation({ status: 'servicesOff' });

    await press('Near Me');

    expectText('Or turn on Location in your phone’s settings.');
  });

  test('after a timeout, Retry finds the station', async () => {
    const { location } = await launchWithLocation({ status: 'timeout' });
    await press('Near Me');
    expectText('Couldn’t find your location – search a city instead');
    location.set(createFoundResult(12.3, 76.65));

    await press('Retry');

    expect(listStationNames()).toEqual(['Chamundi Petroleum']);
    expectNoText(/Couldn’t find/);
  });
});

test('without a map key, the app opens on the list and Near Me puts the nearest first', async () => {
  await launchApp(createServices({ StationMap: null }));
  expectText('13 stations · by name');
  expect(screen.queryByRole('button', { name: 'Show map' })).not.toBeOnTheScreen();

  await press('Near Me');

  expectText('13 stations · nearest first');
  expectText('Nearest · Main Road, Bengaluru');
});
