import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { createServices, launchApp } from '../support/renderApp';
import {
  chooseWaypoint,
  expectNoText,
  expectText,
  listMarkerLabels,
  listStationNames,
  openStation,
  press,
  search,
  toggleCheckbox,
} from '../support/userActions';

const launchOnTrip = (services = createServices()) => launchApp(services, '/trip');

async function planTrip(start: string, destination: string) {
  const services = await launchOnTrip();
  await chooseWaypoint(/Choose a start/, start);
  await chooseWaypoint(/Choose a destination/, destination);
  return services;
}

describe('the timeline', () => {
  test('lists the pumps within 25 km in travel order, with the straight-line caveat', async () => {
    await planTrip('Hyderabad', 'Bengaluru');

    expectText('4 pumps on the way · 501 km');
    expect(listStationNames()).toEqual([
      'Deccan Filling Station',
      'Hebbal Auto Centre',
      'Kaveri Fuels',
      'Lalbagh Service Station',
    ]);
    expectText('Pumps within 25 km of your line. Distances are straight lines; roads are longer.');
  });

  test('highlights a gap until the range covers it', async () => {
    await planTrip('Anantapur', 'Hyderabad');
    expectText('1 gap is longer than your range');
    expectText('317 km gap, longer than your range');

    await press(/^My vehicle/);
    for (let stepCount = 0; stepCount < 3; stepCount++) await press('Increase tank size');
    await press('Back');

    expectText('317 km gap');
    expectNoText(/longer than your range/);
  });

  test('follows the grade chips', async () => {
    await planTrip('Anantapur', 'Hyderabad');

    await toggleCheckbox('XP100');

    expect(listStationNames()).toEqual(['Penna Highway Fuels']);
  });

  test('can be reversed', async () => {
    await planTrip('Anantapur', 'Hyderabad');

    await press('Reverse the trip');

    expect(listStationNames()).toEqual(['Deccan Filling Station', 'Penna Highway Fuels']);
  });

  test('passes through a stop until it is removed', async () => {
    await planTrip('Anantapur', 'Hyderabad');

    await chooseWaypoint('Add a stop', 'Panaji');
    expect(listStationNames()).toEqual([
      'Penna Highway Fuels',
      'Mandovi Motors',
      'Deccan Filling Station',
    ]);

    await press('Remove the stop at Panaji, Goa');
    expectText('2 pumps on the way · 317 km');
  });

  test('says what to do when no pump is on the way', async () => {
    await planTrip('Hassan', 'Mysuru');

    await toggleCheckbox('Power 100');

    expectText('No pumps on the way · 99 km');
    expectText('Add a stop in a bigger city, or choose more grades.');
  });

  test('opens Directions and the detail for a pump', async () => {
    const { linking } = await planTrip('Anantapur', 'Hyderabad');

    await press('Directions to Penna Highway Fuels');
    await openStation('Penna Highway Fuels');

    expect(linking.calls).toMatchObject([{ destination: { lat: 14.6819, lng: 77.6006 } }]);
    expectText('Availability is not guaranteed. Confirm at the pump.');
  });
});

test('the trip map shows the waypoints and only the pumps on the way', async () => {
  await planTrip('Anantapur', 'Hyderabad');

  await press('Show on map');

  expect(screen.getAllByTestId('map-waypoint')).toHaveLength(2);
  expect(listMarkerLabels()).toEqual([
    'Deccan Filling Station, No ethanol',
    'Penna Highway Fuels, No ethanol',
  ]);
});

test('Clear returns to the empty state', async () => {
  await planTrip('Anantapur', 'Hyderabad');

  await press('Clear');

  expectText('Plan your fuel stops');
});

describe('the place picker', () => {
  test('says when no town matches', async () => {
    await launchOnTrip();
    await press(/Choose a start/);

    await search('qzxv');

    expectText('No town or PIN code matches');
  });

  test('falls back to a search when location is denied', async () => {
    await launchOnTrip(createServices({ location: createFakeLocation({ status: 'denied' }) }));
    await press(/Choose a start/);

    await press('Use my location');

    expectText('Location off – search a city instead');
  });

  test('offers Retry until the list of towns has been downloaded', async () => {
    const services = createServices();
    services.feedTransport.overrides.set('/places', () => new Response(null, { status: 503 }));
    await launchOnTrip(services);
    await press(/Choose a start/);
    expectText('Connect once to download the list of towns');
    services.feedTransport.overrides.clear();

    await press('Retry');

    expectText('Type a town or a six-digit PIN code');
  });
});
