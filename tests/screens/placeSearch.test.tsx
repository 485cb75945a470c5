import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createServices,
  launchApp,
  relaunchApp,
  setConnected,
} from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getButton,
  getCamera,
  getCheckbox,
  listMarkerLabels,
  listStationNames,
  navigateTo,
  openStation,
  press,
  pressToastAction,
  search,
  toggleCheckbox,
} from '../support/userActions';

const EMPTY_MESSAGE = 'No stations match. Try fewer grades or a wider search.';

const getField = () => screen.getByRole('searchbox');

async function fireFieldEvent(name: 'focus' | 'submitEditing') {
  await fireEvent(getField(), name);
  await advanceTime();
}

async function searchList(query: string, services = createServices()) {
  await launchApp(services);
  await press('Show list');
  await search(query);
  return services;
}

describe('a place', () => {
  test.each([
    ['hsr layout', 'HSR Layout', 'Lalbagh Service Station'],
    ['Hassan', 'Hassan', 'Chamundi Petroleum'],
    ['hydrabad', 'Hyderabad', 'Deccan Filling Station'],
    ['400013', '400013', 'Punjab Service Station'],
  ])('%p lists the nearest pumps as it is typed', async (query, placeName, stationName) => {
    await searchList(query);

    expectText(`13 stations · nearest to ${placeName}`);
    expect(listStationNames()[0]).toBe(stationName);
  });

  test('that is chosen stays in the field, and distances start there', async () => {
    await searchList('hass');

    await press('Hassan, Karnataka');

    expect(getField()).toHaveDisplayValue('Hassan');
    await openStation('Chamundi Petroleum');
    expectText('IndianOil · 99 km from Hassan in a straight line');
  });

  test('keeps the brand and product words typed with it', async () => {
    await searchList('hp andheri');

    await press('Andheri, Mumbai, Maharashtra');

    expect(getField()).toHaveDisplayValue('hp Andheri');
    expect(listStationNames()).toEqual([
      'Deccan Filling Station',
      'Lalbagh Service Station',
      'Brahmaputra Fuel Stop',
    ]);
  });

  test('is chosen by the Search key', async () => {
    await searchList('mysore');
    expectText('1 station · by name');

    await fireFieldEvent('submitEditing');

    expectText('13 stations · nearest to Mysuru');
  });

  test('does not replace a station’s name on the Search key', async () => {
    await searchList('Penna Highway');

    await fireFieldEvent('submitEditing');

    expect(listStationNames()).toEqual(['Penna Highway Fuels']);
  });

  test('that is a state lists only its stations', async () => {
    await searchList('goa');

    await press('Goa, State or union territory');

    expect(listStationNames()).toEqual(['Mandovi Motors']);
  });

  test('that is a state without a station lists the nearest ones', async () => {
    await searchList('ladakh');

    await press('Ladakh, State or union territory');

    expectText('13 stations · nearest to Ladakh');
  });

  test('is found offline after a relaunch', async () => {
    const services = await launchApp();
    await setConnected(services, false);
    await relaunchApp(services);
    await search('573201');

    await press('573201, Hassan, Karnataka');

    expect(listStationNames()).toEqual(['Chamundi Petroleum']);
  });

  test('ends with its text', async () => {
    await searchList('Hassan');
    await press('Hassan, Karnataka');

    await press('Clear search');

    expectText('13 stations · by name');
  });

  test('is replaced by the user’s position on Near Me', async () => {
    await searchList('Hassan');
    await press('Hassan, Karnataka');

    await press('Near Me');

    expect(getField()).toHaveDisplayValue('');
    expectText('1.5 km');
  });
});

describe('the map', () => {
  test('keeps its markers for a PIN code, and shows the nearest pump on the Search key', async () => {
    await launchApp();
    await search('560042');
    expectNoText(EMPTY_MESSAGE);
    expect(listMarkerLabels()).toContain('Kaveri Fuels, No ethanol');

    await fireFieldEvent('submitEditing');

    expect(listStationNames()).toEqual(['Kaveri Fuels']);
  });

  test('fits the results below the suggestions', async () => {
    await launchApp();
    await search('Bengaluru');
    const { zoom } = getCamera();

    await fireEvent(screen.getByTestId('free-map-area'), 'layout', {
      nativeEvent: { layout: { x: 0, y: 450, width: 390, height: 394 } },
    });
    await advanceTime();

    expect(getCamera().zoom).toBeLessThan(zoom - 0.5);
  });

  test('offers to list its area only once the user has moved it', async () => {
    await launchApp();
    await toggleCheckbox('Power 100');
    await toggleCheckbox(/^E85/);
    expectNoText('List this area');
    await press('2 stations, No ethanol');

    await press('List this area');

    expectText('2 stations · in the map’s area');
    expectText('Distances from the map’s centre');
  });

  test('does not take the move to a search’s results for a pan', async () => {
    await launchApp();

    await search('Bengaluru');

    expectNoText('List this area');
  });
});

describe('recent places', () => {
  async function chooseTwoPlaces() {
    const services = await launchApp();
    for (const [query, label] of [
      ['andheri', 'Andheri, Mumbai, Maharashtra'],
      ['hassan', 'Hassan, Karnataka'],
    ]) {
      await search(query);
      await press(label);
    }
    return services;
  }

  const listRecentLabels = () =>
    screen
      .queryAllByRole('button', { name: /^(Andheri|Hassan), / })
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

  test('are offered for an empty field after a relaunch, the newest first', async () => {
    await relaunchApp(await chooseTwoPlaces());
    expect(listRecentLabels()).toEqual([]);

    await fireFieldEvent('focus');

    expect(listRecentLabels()).toEqual(['Hassan, Karnataka', 'Andheri, Mumbai, Maharashtra']);
  });

  test('are offered by the trip’s place picker too', async () => {
    await chooseTwoPlaces();

    await navigateTo('/trip-place');

    expect(getButton('Andheri, Mumbai, Maharashtra')).toBeOnTheScreen();
  });

  test('stay cleared after a relaunch', async () => {
    const services = await chooseTwoPlaces();
    await press('Clear search');

    await press('Clear recent places');

    await relaunchApp(services);
    await fireFieldEvent('focus');
    expect(listRecentLabels()).toEqual([]);
  });

  test('return on Undo', async () => {
    await chooseTwoPlaces();
    await press('Clear search');
    await press('Clear recent places');

    await pressToastAction('Undo');

    expect(listRecentLabels()).toHaveLength(2);
  });
});

describe('an empty result', () => {
  test('says that the places failed to load, and Retry finds the town', async () => {
    const services = createServices();
    services.feedTransport.overrides.set('/places', () => new Response(null, { status: 500 }));
    await searchList('Hassan', services);
    expectText('Our server couldn’t send the list of areas, towns and PIN codes');
    expectNoText(EMPTY_MESSAGE);
    services.feedTransport.overrides.clear();

    await press('Retry');

    expectText('13 stations · nearest to Hassan');
  });

  test('offers E20 when its pumps were not searched', async () => {
    await searchList('Hemavathi Fuels');
    expectText('Pumps that list only E20 were not searched.');

    await press('Select E20');

    expect(getCheckbox('E20')).toBeChecked();
  });

  test('says that only E20 pumps match, once they are downloaded', async () => {
    const services = await launchApp();
    await toggleCheckbox('E20');
    await press(/^Download/);
    await toggleCheckbox('All');
    await relaunchApp(services);
    await press('Show list');
    await search('shell');
    expectText('Only E20 pumps match');

    await press('Select E20');

    expect(listStationNames()).toEqual(['Ulsoor Lake Fuels']);
  });

  test('says that other grades match', async () => {
    await searchList('Sahyadri Flex');
    await toggleCheckbox('XP100');
    expectText('Stations with other grades match.');

    await press('Reset filters');

    expect(listStationNames()).toEqual(['Sahyadri Flex Point']);
  });
});
