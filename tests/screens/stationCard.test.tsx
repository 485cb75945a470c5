import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import {
  advanceTime,
  changeStation,
  createServices,
  launchApp,
  resumeAfterDays,
} from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getButton,
  getCamera,
  getCheckbox,
  listStationNames,
  openStation,
  openTab,
  press,
  search,
  toggleCheckbox,
} from '../support/userActions';

const MYSURU = { status: 'found', position: { lat: 12.3, lng: 76.63, isApproximate: false } };

describe('the Near Me card', () => {
  test('follows the rider to another city, and so does Directions', async () => {
    const services = await launchApp();
    await press('Near Me');
    await press('Next');
    services.location.set(MYSURU);

    await resumeAfterDays(services, 0);
    await press('Directions');

    expect(listStationNames()).toEqual(['Chamundi Petroleum']);
    expect(getCamera().center).toBe('12.3000,76.6300');
    expect(services.linking.calls).toMatchObject([{ destination: { lat: 12.3052 } }]);
  });

  test('closes when a later Near Me fails', async () => {
    const { location } = await launchApp();
    await press('Near Me');
    location.set({ status: 'timeout' });

    await press('Near Me');

    expect(listStationNames()).toEqual([]);
  });

  test('shows the second nearest station after Next, and selects its marker', async () => {
    await launchApp();
    await press('Near Me');

    await press('Next');

    expect(listStationNames()).toEqual(['Lalbagh Service Station']);
    expectText(/^2 of 5 nearest · /);
    expect(getButton(/^Lalbagh Service Station, /)).toHaveTextContent('Power 100');
  });

  test('keeps the station that Next reached when the rider returns from a call', async () => {
    const services = await launchApp();
    await press('Near Me');
    await press('Next');

    await resumeAfterDays(services, 0);

    expect(listStationNames()).toEqual(['Lalbagh Service Station']);
  });
});

test('the card of another shared position starts at its first station', async () => {
  const stations = changeStation('Kaveri Fuels', () => ({ lat: 17.4156, lng: 78.4347 }));
  await launchApp(createServices({ feedTransport: createMemoryFeed({ stations }) }));
  await press(/^Ridge Road .*, /);
  await press('Next');
  expectText(/^2 of 2 here/);

  await press(/^(Kaveri Fuels|Deccan Filling Station), /);

  expectText(/^1 of 2 here/);
});

describe('Show on map', () => {
  test('returns from the list to the map, on the station', async () => {
    await launchApp();
    await press('Show list');
    await search('Mandovi');
    await openStation('Mandovi Motors');

    await press('Show on map');

    expect(listStationNames()).toEqual(['Mandovi Motors']);
    expect(getCamera()).toEqual({ center: '15.4909,73.8278', zoom: 15 });
  });

  test('shows a saved station that the filter hides', async () => {
    await launchApp(createServices(), '/station/iocl-900009');
    await press('Save station');
    await press('Back');
    await toggleCheckbox(/^E85/);
    await openTab('Saved');
    await openStation('Mandovi Motors');

    await press('Show on map');

    expect(getButton(/^Mandovi Motors, /)).toHaveTextContent('XP100');
  });

  test('works twice for one station, the first time from a link', async () => {
    await launchApp(createServices(), '/station/iocl-900009');
    await press('Show on map');
    await press('Near Me');
    await press('Show list');
    await search('Mandovi');
    await openStation('Mandovi Motors');

    await press('Show on map');

    expect(getCamera().center).toBe('15.4909,73.8278');
  });
});

test('a filter with no station in view says so, and offers the nearest', async () => {
  await launchApp(createServices(), '/station/iocl-900009');
  await press('Show on map');
  await toggleCheckbox(/^E85/);
  expectText('The nearest is in Pune, Maharashtra');

  await press('Show nearest');

  expect(listStationNames()).toContain('Sahyadri Flex Point');
  expectNoText('No matching station here');
});

test('with only E20 selected and downloaded, one press finds the nearest ordinary pump', async () => {
  await launchApp();
  await toggleCheckbox('E20');
  await press(/^Download/);
  await advanceTime(1_000);

  await press('Nearest petrol pump');

  expect(listStationNames()).toEqual(['Ulsoor Lake Fuels']);
});

test('a chip that becomes active off screen is scrolled into view', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  const reportLayout = (element, x: number, width: number) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { x, y: 0, width, height: 48 } } });
  await launchApp();
  await reportLayout(screen.getByTestId('grade-chips'), 0, 320);
  await reportLayout(getCheckbox('Speed 100').parent, 500, 100);
  await search('speed 100');

  await press('Show only Speed 100');

  expect(scrollTo).toHaveBeenCalledWith({ x: 390 });
});

test('the view around the map is never flattened, which would re-attach the map', async () => {
  await launchApp();

  expect(screen.getByTestId('home-map')).toHaveProp('collapsable', false);
});

test('a row’s layout event that arrives after a search has shortened the list is ignored', async () => {
  await launchApp();
  await press('Show list');
  const rowHandlers = screen.container
    .queryAll(
      ({ props }) =>
        Boolean(props.onLayout) && props.style?.position === 'absolute' && props.style.top > 0,
    )
    .map(({ props }) => props.onLayout);
  await search('Mandovi');

  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 120 } } };
  await act(() => rowHandlers.forEach((handler) => handler(event)));

  expect(rowHandlers.length).toBeGreaterThan(1);
  expect(listStationNames()).toEqual(['Mandovi Motors']);
});
