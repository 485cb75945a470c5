import { screen } from '@testing-library/react-native';

import { createServices, launchApp } from '../support/renderApp';
import { createTripServices, planTrip, TRIP_STATIONS } from '../support/tripFixture';
import {
  expectNoText,
  expectText,
  listStationNames,
  press,
  pressElement,
} from '../support/userActions';

const listLines = () => screen.getAllByTestId('map-route-line').map(({ children }) => children[0]);

describe('the trip map', () => {
  test('draws the road and its dry stretch, and opens on the first stop', async () => {
    await planTrip('Bengaluru', 'Hyderabad');

    await press('Map');

    expect(listLines()).toEqual(['road', 'dry:0']);
    expectText('No ethanol-free pump for 317 km');
    expectText('km 190');
  });

  test('draws the shortest road when the plan leaves it', async () => {
    await planTrip('Mysuru', 'Anantapur');

    await press('Map');

    expect(listLines()).toEqual(['rejected', 'road']);
  });

  test('gives Directions to a pump that is not a stop', async () => {
    const { linking } = await planTrip('Bengaluru', 'Hyderabad', { vehicle: { tankLitres: 30 } });
    await press('Map');

    await press('Penna Highway Fuels');
    await press('Directions');

    expect(linking.calls).toMatchObject([{ destination: { lat: 14.6819, lng: 77.6006 } }]);
  });

  test('steps through the stops', async () => {
    await planTrip('Bengaluru', 'Hyderabad');
    await press(/^Download/);
    await press('Map');

    await press('Next stop');

    expectText('Tungabhadra Fuels');
  });

  test('closes the card on a press of the empty map', async () => {
    await planTrip('Bengaluru', 'Hyderabad');
    await press('Map');

    await pressElement(screen.getByTestId('map-background'));

    expectNoText('km 190');
  });

  test('is not offered without a map provider', async () => {
    const services = createTripServices(TRIP_STATIONS, { StationMap: null });

    await planTrip('Bengaluru', 'Hassan', { services });

    expectNoText('Map');
  });
});

describe('the pumps near the route', () => {
  test('are grouped by town, in travel order', async () => {
    await planTrip('Hyderabad', 'Bengaluru');

    await press(/^Pumps near the route/);

    for (const name of ['Hyderabad', 'Anantapur', 'Bengaluru']) {
      expect(screen.getByRole('heading', { name })).toBeVisible();
    }
    expectText('3 pumps');
    expect(listStationNames().slice(0, 2)).toEqual([
      'Deccan Filling Station',
      'Penna Highway Fuels',
    ]);
  });

  test('behind the start are listed nearest first', async () => {
    const pumps = [
      { name: 'Far Fuels', lat: 12.9 },
      { name: 'Near Fuels', lat: 12.96 },
    ].map((fields, index) => ({ ...TRIP_STATIONS[0], id: `iocl-${index}`, lng: 77.6, ...fields }));
    await planTrip('Bengaluru', 'Anantapur', {
      services: createTripServices([...pumps, ...TRIP_STATIONS.slice(1)]),
    });
    await press(/^Pumps near the route/);
    await press(/^Show all/);

    const names = listStationNames().filter((name) => /^(Far|Near) /.test(name));

    expect(names).toEqual(['Near Fuels', 'Far Fuels']);
  });

  test('are folded in a town with many', async () => {
    const copies = [1, 2].map((number) => ({ ...TRIP_STATIONS[0], id: `iocl-${number}` }));
    const services = createTripServices([...TRIP_STATIONS, ...copies]);
    await planTrip('Bengaluru', 'Hassan', { services });
    await press(/^Pumps near the route/);
    expect(listStationNames()).toHaveLength(2);

    await press('Show all 5 in Bengaluru');

    expect(listStationNames()).toHaveLength(5);
  });
});

test.each(['/trip-map', '/trip-pumps'])('%s without a trip leads to the Trip tab', async (url) => {
  await launchApp(createServices(), url);

  expectText('Plan your fuel stops');
});
