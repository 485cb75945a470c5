import { fireEvent, screen } from '@testing-library/react-native';

import * as planner from '../../src/domain/trip/planTrip';
import { advanceTime, relaunchApp, setConnected } from '../support/renderApp';
import { createTripServices, planTrip, TRIP_STATIONS } from '../support/tripFixture';
import {
  chooseOption,
  closeSheet,
  expectNoText,
  expectText,
  getButton,
  listStationNames,
  openSheet,
  openStation,
  openTab,
  press,
  pressToastAction,
  toggleCheckbox,
} from '../support/userActions';

/** Services whose Anantapur pump, the only one between Bengaluru and Hyderabad, is changed. */
function changePenna({ product = {}, ...changes }) {
  return createTripServices(
    TRIP_STATIONS.map((station) =>
      station.name === 'Penna Highway Fuels'
        ? { ...station, ...changes, products: [{ ...station.products[0], ...product }] }
        : station,
    ),
  );
}

const LONG_RANGE = { tankLitres: 16 };

describe('an all-clear plan', () => {
  test('names the stop, and the road and range left on each leg', async () => {
    await planTrip('Bengaluru', 'Hyderabad', { vehicle: LONG_RANGE });

    expectText('Ethanol-free · 400 km range · full tank');
    expectText('Ethanol-free all the way');
    expectText('1 stop · about 507 km by highway.');
    expect(listStationNames()).toEqual(['Penna Highway Fuels']);
    expectText('317 km · NH 44 · 83 km left');
  });

  test('says what leaving the shortest road costs', async () => {
    await planTrip('Mysuru', 'Anantapur');

    expectText(/The shortest road saves 3\d km, but has no ethanol-free pump in range\./);
  });

  test('needs no stop within the range', async () => {
    await planTrip('Bengaluru', 'Hassan');

    expectText(/^No stops · about 16\d km/);
    expectNoText('Go to stop 1');
  });

  test('adds a stop when the tank is not full at the start', async () => {
    await planTrip('Bengaluru', 'Hassan');
    await press(/Edit the trip/);

    await chooseOption('¼');
    await press('Done');

    expectText('Ethanol-free · 250 km range · quarter tank');
    expectText(/^1 stop/);
  });

  test('ignores the filter of the Stations tab', async () => {
    await planTrip('Bengaluru', 'Hyderabad', { vehicle: LONG_RANGE });
    await openTab('Stations');

    await toggleCheckbox('Power 100');
    await openTab('Trip');

    expect(listStationNames()).toEqual(['Penna Highway Fuels']);
  });

  test('opens Directions to the first stop', async () => {
    const { linking } = await planTrip('Bengaluru', 'Hyderabad', { vehicle: LONG_RANGE });

    await press('Go to stop 1');

    expect(linking.calls).toMatchObject([{ destination: { lat: 14.6819, lng: 77.6006 } }]);
  });

  test('of a flex-fuel vehicle uses its range on E85, and stops at E85 pumps', async () => {
    await planTrip('Mysuru', 'Anantapur', { vehicle: { fuelType: 'flex', tankLitres: 13 } });

    expectText('Flex fuel · 247 km range on E85 · full tank');
    expect(listStationNames()).toEqual(['Hebbal Auto Centre']);
  });

  test('says that the range is assumed until the rider enters a vehicle', async () => {
    await planTrip('Bengaluru', 'Hassan', { vehicle: { isSizeKnown: false } });
    expectText('This plan assumes a range of 250 km');

    await press('Enter my tank and mileage');
    await press('Increase tank size');
    await press('Back');

    expectText('Ethanol-free · 275 km range · full tank');
    expectNoText(/assumes a range/);
  });
});

describe('a stop', () => {
  const planViaPenna = (services = createTripServices()) =>
    planTrip('Bengaluru', 'Hyderabad', { vehicle: LONG_RANGE, services });

  test('opens its detail', async () => {
    await planViaPenna();

    await openStation('Penna Highway Fuels');

    expect(screen).toHavePathname('/station/iocl-900005');
  });

  test('without an alternative in range offers a call', async () => {
    const { linking } = await planTrip('Bengaluru', 'Hyderabad', {
      vehicle: { tankLitres: 10 },
    });

    await press('Only one here: call first');

    expect(linking.calls).toMatchObject([{ phone: '+915550900005' }]);
  });

  test('says when its listed hours are over', async () => {
    await planViaPenna(changePenna({ openingHours: { opensAt: '14:00', closesAt: '22:00' } }));

    expectText(/closed until 2 pm/);
  });

  test('says when a rider found it out', async () => {
    await planViaPenna(changePenna({ product: { riderUnavailableAt: '2027-01-10' } }));

    expectText(/a rider says it’s out today/i);
  });

  test('that is listed area-wide says to call first', async () => {
    await planViaPenna(changePenna({ product: { areaWide: true } }));

    expectText(/^(· )?call first$/);
  });

  test('is replaced once the rider says that it was out, also offline', async () => {
    const services = await planTrip('Mysuru', 'Anantapur');
    await setConnected(services, false);
    await openStation('Lalbagh Service Station');

    await press(/^It was out/);
    await press('Back');

    expect(listStationNames()).toEqual([expect.stringMatching(/^(Kaveri|Hebbal)/)]);
  });

  test('can be swapped for one nearby, which survives a restart', async () => {
    const services = await planTrip('Mysuru', 'Anantapur');
    expect(listStationNames()).not.toEqual(['Kaveri Fuels']);

    await openSheet(/others? nearby/);
    await closeSheet(() => press(/Kaveri Fuels/));
    await relaunchApp(services, '/trip');

    expect(listStationNames()).toEqual(['Kaveri Fuels']);
  });

  test('is restored by Undo after a double tap on its replacement', async () => {
    await planTrip('Mysuru', 'Anantapur');
    const plannedNames = listStationNames();
    await openSheet(/others? nearby/);
    const replacement = getButton(/Kaveri Fuels/);
    await closeSheet(async () => {
      await fireEvent.press(replacement);
      await fireEvent.press(replacement);
    });

    await pressToastAction('Undo');

    expect(listStationNames()).toEqual(plannedNames);
  });
});

describe('a stretch without the fuel', () => {
  test('that is the whole trip is not called a trip with no stops', async () => {
    await planTrip('Anantapur', 'Hyderabad');

    expectText(/^About 3\d\d km by highway\.$/);
  });

  test('reports no failed download offline before one is requested', async () => {
    const services = await planTrip('Bengaluru', 'Hyderabad');
    await setConnected(services, false);

    await relaunchApp(services, '/trip');
    await advanceTime();

    expectText('This download needs a connection. You’ll see its size first.');
    expectNoText(/^Couldn’t download/);
  });

  test('is named, with the offer of the E20 download', async () => {
    await planTrip('Bengaluru', 'Hyderabad');

    expectText('One stretch is beyond your safe range');
    expectText('No ethanol-free pump for 317 km after Anantapur.');
    expectText('Fill up: last for 317 km');
    expectText('Too far: your fuel runs out here');
    expect(getButton(/^Download/)).toBeEnabled();
  });

  test('that precedes the first stop takes away the button that goes there', async () => {
    await planTrip('Hyderabad', 'Bengaluru');

    expect(listStationNames()).toEqual(['Penna Highway Fuels']);
    expectNoText('Go to stop 1');
  });

  test('gets a top-up, with litres and the blend, after that download', async () => {
    await planTrip('Bengaluru', 'Hyderabad');

    await press(/^Download/);

    expectText('One stretch needs ordinary petrol');
    expectText(/Add about 5 L of E20 on the way: your tank will hold about E1\d\./);
    expect(listStationNames()).toEqual(['Penna Highway Fuels', 'Tungabhadra Fuels']);
  });

  test('gets its top-up from the stored download after a restart, offline', async () => {
    const services = await planTrip('Bengaluru', 'Hyderabad');
    await press(/^Download/);
    await setConnected(services, false);

    await relaunchApp(services, '/trip');
    await advanceTime();

    expectText('One stretch needs ordinary petrol');
  });

  test('gives the top-up as a distance while the tank is unknown', async () => {
    await planTrip('Bengaluru', 'Hyderabad', { vehicle: { isSizeKnown: false } });

    await press(/^Download/);

    expectText(/^Add enough for 1\d\d km/);
  });

  test('with no pump of any kind in range leads with that', async () => {
    await planTrip('Bengaluru', 'Hyderabad', { vehicle: { tankLitres: 6 } });

    await press(/^Download/);

    expect(
      screen.getByRole('heading', { name: /^No pump of any kind for 1\d\d km$/ }),
    ).toBeVisible();
  });

  test('with no pump of any kind in range has the tank filled before it', async () => {
    await planTrip('Anantapur', 'Hyderabad', { vehicle: { tankLitres: 7 } });

    await press(/^Download/);

    expectText('Fill the tank: no pump of any kind for 159 km');
    expectNoText(/on the way: your tank will hold/);
  });
});

describe('a trip without a verdict', () => {
  test('lists the pumps by the distance that they add when it is short', async () => {
    await planTrip('Bengaluru', '560042');

    expectText('A short trip');
    expect(listStationNames()).toEqual([
      'Kaveri Fuels',
      'Lalbagh Service Station',
      'Hebbal Auto Centre',
    ]);
  });

  test('says when a short one has no pump to list', async () => {
    const services = createTripServices([TRIP_STATIONS[0]]);

    await planTrip('Bengaluru', '560042', { services, vehicle: { fuelType: 'flex' } });

    expectText('No flex-fuel pump is listed anywhere');
  });

  test('names the place that no road reaches', async () => {
    await planTrip('Bengaluru', 'Puducherry');

    expectText('No road to Puducherry');
  });

  test.each([
    ['no server answers', () => Promise.reject(new TypeError()), /^Connect once to download the/],
    [
      'the server fails',
      () => new Response(null, { status: 500 }),
      'Couldn’t download the highways',
    ],
    ['the server has no roads', () => new Response(null, { status: 404 }), 'No road data yet'],
  ])('says so when %s, and plans after Retry', async (_, respond, expectedText) => {
    const services = createTripServices();
    const { overrides } = services.feedTransport;
    const serveRoads = overrides.get('/roads');
    overrides.set('/roads', respond);
    await planTrip('Bengaluru', 'Hassan', { services });
    expectText(expectedText);

    overrides.set('/roads', serveRoads);
    await press('Retry');

    expectText('Ethanol-free all the way');
  });

  test('stays editable when the planner throws', async () => {
    jest.spyOn(planner, 'planTrip').mockImplementation(() => {
      throw new RangeError('simulated planner failure');
    });
    jest.mocked(console.error).mockImplementation(() => {});

    await planTrip('Bengaluru', 'Hassan');

    expectText('Couldn’t plan this trip');
    expect(getButton(/Edit the trip/)).toBeEnabled();
    jest.mocked(console.error).mockClear();
  });

  test('shows that the highways are loading', async () => {
    const services = createTripServices();
    services.feedTransport.overrides.set('/roads', () => new Promise(() => {}));

    await planTrip('Bengaluru', 'Hassan', { services });

    expect(screen.getByRole('progressbar', { name: 'Loading highways…' })).toBeVisible();
  });
});
