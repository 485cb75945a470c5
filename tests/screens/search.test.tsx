import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { advanceTime, createServices, launchApp, omitStation } from '../support/renderApp';
import {
  expectText,
  getCamera,
  getCheckbox,
  getStationLink,
  installBackButton,
  listMarkerLabels,
  listStationNames,
  openStation,
  press,
  pressElement,
  search,
  toggleCheckbox,
} from '../support/userActions';

const EMPTY_MESSAGE = 'No stations match. Try fewer grades or a wider search.';

async function searchList(query: string, services = createServices()) {
  await launchApp(services);
  await press('Show list');
  await search(query);
  return services;
}

describe('the list', () => {
  test.each([
    ['ignores case and accents', 'CAFE lumiere', ['Café Lumière Fuels']],
    ['takes words in any order', 'bengaluru kaveri', ['Kaveri Fuels']],
    ['accepts an old city name', 'Bombay', ['Punjab Service Station']],
    ['accepts a city in Devanagari', 'पुणे', ['Sahyadri Flex Point']],
    ['does not return Goalpara for Goa', 'Goa', ['Mandovi Motors']],
    ['does not return a station named after the state', 'Punjab', []],
  ])('search %s', async (_, query, expectedNames) => {
    await searchList(query);

    expect(listStationNames()).toEqual(expectedNames);
  });

  test('scrolling reaches stations beyond the first page', async () => {
    const [template] = omitStation('Kaveri Fuels');
    const stations = Array.from({ length: 40 }, (_, index) => ({
      ...template,
      id: `hpcl-${index}`,
      name: `Pump ${index + 10}`,
    }));
    await searchList('Pump', createServices({ feedTransport: createMemoryFeed({ stations }) }));

    let list = screen.getByText('40 stations · by name');
    while (list.type !== 'RCTScrollView') list = list.parent;
    for (const y of [2_000, 3_100]) {
      await fireEvent.scroll(list, {
        nativeEvent: { contentOffset: { x: 0, y } },
      });
      await advanceTime(500);
    }

    expect(listStationNames().at(-1)).toBe('Pump 49');
  });

  test('one character filters nothing', async () => {
    await searchList('q');

    expectText('13 stations · by name');
  });

  test('an empty result offers all stations', async () => {
    await searchList('qzxv');

    await press('Show all stations');

    expectText('13 stations · by name');
  });

  test.each([
    ['xp 100', 'XP100'],
    ['eo', 'E0'],
  ])('"%s" offers the %s filter', async (query, grade) => {
    await searchList(query);

    await press(`Show only ${grade}`);

    expect(getCheckbox(grade)).toBeChecked();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('the map', () => {
  test('the camera fits the results', async () => {
    await launchApp();

    await search('Bengaluru');

    expect(getCamera().center).toBe('12.9933,77.6020');
    expect(listMarkerLabels()).toEqual([
      'Hebbal Auto Centre, No ethanol',
      'Kaveri Fuels, No ethanol',
      'Lalbagh Service Station, No ethanol',
    ]);
  });

  test('an empty result shows the message and leaves the camera alone', async () => {
    await launchApp();
    const initialCamera = getCamera();

    await search('qzxv');

    expectText(EMPTY_MESSAGE);
    expect(getCamera()).toEqual(initialCamera);
  });

  test('a cluster zooms in to its stations', async () => {
    await launchApp();
    await toggleCheckbox('Power 100');
    await toggleCheckbox(/^E85/);

    await press('2 stations, No ethanol');

    expect(getCamera().zoom).toBeGreaterThanOrEqual(10);
    expect(listMarkerLabels()).toEqual([
      'Hebbal Auto Centre, Flex-fuel vehicles only',
      'Lalbagh Service Station, No ethanol',
    ]);
  });

  test('both stations at one point are reachable', async () => {
    await launchApp();
    await search('Delhi');

    await press(/^Ridge Road/);
    const [firstName] = listStationNames();
    await press('Next');

    expect([firstName, listStationNames()[0]].sort()).toEqual([
      'Ridge Road North',
      'Ridge Road South',
    ]);
  });

  test('a marker opens its card, and the empty map closes it', async () => {
    await launchApp();

    await press('Brahmaputra Fuel Stop, No ethanol');
    expect(listStationNames()).toEqual(['Brahmaputra Fuel Stop']);

    await pressElement(screen.getByTestId('map-background'));
    expect(listStationNames()).toEqual([]);
  });

  test('Android’s back button leaves the detail first, then closes the card', async () => {
    const pressBackButton = installBackButton();
    await launchApp();
    await press('Near Me');
    await openStation('Kaveri Fuels');

    await pressBackButton();
    expect(listStationNames()).toEqual(['Kaveri Fuels']);

    await pressBackButton();
    expect(listStationNames()).toEqual([]);
  });
});

test('dragging the list dismisses the keyboard', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await launchApp();
  await press('Show list');

  await fireEvent(getStationLink('Kaveri Fuels'), 'scrollBeginDrag');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('a search does not move the camera away from a card that opened after the last key', async () => {
  await launchApp();
  await press('Near Me');
  const camera = getCamera();
  await fireEvent.changeText(screen.getByRole('searchbox'), 'fuels');

  await press(/^Kaveri Fuels/);
  await advanceTime(1_000);

  expect(getCamera().center).toBe(camera.center);
});
