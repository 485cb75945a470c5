import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { advanceTime, relaunchApp, setConnected } from '../support/renderApp';
import { createTripServices, launchOnTrip, planTrip, TRIP_STATIONS } from '../support/tripFixture';
import {
  chooseWaypoint,
  closeSheet,
  expectNoText,
  expectText,
  listStationNames,
  openSheet,
  openTab,
  press,
  pressToastAction,
} from '../support/userActions';

async function planWithVias() {
  await planTrip('Bengaluru', 'Anantapur');
  await press(/Edit the trip/);
  await chooseWaypoint('Add a via point', 'Hassan');
  await chooseWaypoint('Add a via point', 'Mysuru');
}

/** The stand-in position is 12.9756, 77.6066. */
async function planFromMyLocation() {
  const services = await launchOnTrip();
  await press(/Choose a start/);
  await press('Use my location');
  await chooseWaypoint(/Choose a destination/, 'Hyderabad');
  return services;
}

describe('via points', () => {
  test('appear in the summary and in the plan', async () => {
    await planWithVias();

    await press('Done');

    expectText('Via Hassan, Mysuru');
    expectText('Hassan');
  });

  test.each(['Visit Mysuru earlier', 'Visit Hassan later'])(
    'are reordered by "%s"',
    async (name) => {
      await planWithVias();

      await press(name);
      await press('Done');

      expectText('Via Mysuru, Hassan');
    },
  );

  test('are reversed with the trip', async () => {
    await planWithVias();

    await press('Reverse the trip');
    await press('Done');

    expect(
      screen.getByRole('button', { name: /^Anantapur.*Bengaluru.*Via Mysuru, Hassan/ }),
    ).toBeVisible();
  });

  test('are removed one at a time, also by a double tap', async () => {
    await planWithVias();

    await press('Remove Hassan');
    await press('Remove Mysuru');
    await advanceTime(1_000);
    await press('Done');

    expectText('Via Mysuru');
  });
});

describe('the current trip', () => {
  test('survives a restart, offline', async () => {
    const services = await planTrip('Bengaluru', 'Hassan');
    await setConnected(services, false);

    await relaunchApp(services, '/trip');

    expectText('Ethanol-free all the way');
  });

  test('no longer offers to undo Clear once the next trip is started', async () => {
    await planTrip('Bengaluru', 'Hassan');
    await press(/Edit the trip/);
    await press('Clear');

    await chooseWaypoint(/Choose a start/, 'Mysuru');

    expectNoText('Undo');
  });

  test('can be cleared, and restored with Undo', async () => {
    await planTrip('Bengaluru', 'Hassan');
    await press(/Edit the trip/);
    await press('Clear');
    expectText('Plan your fuel stops');

    await pressToastAction('Undo');

    expectText('Ethanol-free all the way');
  });

  test('is shared as text, with a map link for each stop', async () => {
    const { linking } = await planTrip('Bengaluru', 'Hyderabad', { vehicle: { tankLitres: 16 } });

    await press('Share the trip');

    expect(linking.calls[0].text).toBe(
      [
        'Bengaluru to Hyderabad',
        'Ethanol-free · 400 km range · full tank',
        '',
        'Ethanol-free all the way',
        '1 stop · about 507 km by highway.',
        '',
        '1. Penna Highway Fuels (IndianOil), Anantapur, Andhra Pradesh',
        'km 190 · XP100',
        '+915550900005',
        'https://www.google.com/maps/search/?api=1&query=14.6819,77.6006',
        '',
        'Found with Sahi Fuel. Confirm at the pump.',
      ].join('\n'),
    );
  });
});

describe('My location', () => {
  test('is neither stored nor shared as coordinates', async () => {
    const { storage, linking } = await planFromMyLocation();

    await press('Save the trip');
    await press('Share the trip');

    const texts = [storage.entries.get('trip'), storage.entries.get('savedTrips')];
    expect(texts.join()).toMatch(/\{"kind":"userPosition"\}.*\{"kind":"userPosition"\}/);
    expect([...storage.entries.values(), linking.calls[0].text].join()).not.toMatch(/12\.9756/);
  });

  test('is found again after a restart', async () => {
    const services = await planFromMyLocation();

    await relaunchApp(services, '/trip');

    expectText('One stretch is beyond your safe range');
  });

  test('is asked for after a restart without the permission', async () => {
    const services = await planFromMyLocation();
    services.location.isPermitted = false;
    await relaunchApp(services, '/trip');
    expectText('This trip uses your location');

    await press('Use my location');

    expectText('One stretch is beyond your safe range');
  });

  test('falls back to a search when location is denied', async () => {
    const location = createFakeLocation({ status: 'denied' });
    await launchOnTrip({ services: createTripServices(TRIP_STATIONS, { location }) });
    await press(/Choose a start/);

    await press('Use my location');

    expectText('Location off – search a city instead');
  });
});

describe('a saved trip', () => {
  async function saveAndClearTrip() {
    const services = await planTrip('Bengaluru', 'Hassan');
    await press('Save the trip');
    await press(/Edit the trip/);
    await press('Clear');
    return services;
  }

  test('opens from the empty Trip tab after a restart', async () => {
    await relaunchApp(await saveAndClearTrip(), '/trip');

    await press('Bengaluru to Hassan');

    expectText('Ethanol-free all the way');
  });

  test('opens from the Saved tab', async () => {
    await saveAndClearTrip();
    await openTab('Saved');

    await press('Bengaluru to Hassan');

    expect(screen).toHavePathname('/trip');
  });

  test('keeps a stop that was swapped after it was saved', async () => {
    await planTrip('Mysuru', 'Anantapur');
    await press('Save the trip');
    await openSheet(/others nearby/);
    await closeSheet(() => press(/Kaveri Fuels/));
    await press(/Edit the trip/);
    await press('Clear');

    await press('Mysuru to Anantapur');

    expect(listStationNames()).toEqual(['Kaveri Fuels']);
  });

  test('can be removed, and restored with Undo', async () => {
    await planTrip('Bengaluru', 'Hassan');
    await press('Save the trip');
    await press('Remove Bengaluru to Hassan from saved trips');
    await openTab('Saved');
    expectNoText('Bengaluru to Hassan');

    await pressToastAction('Undo');

    expectText('Bengaluru to Hassan');
  });

  test('is not called saved when the disk is full', async () => {
    const { storage } = await planTrip('Bengaluru', 'Hassan');
    storage.failWrites = true;

    await press('Save the trip');

    expectText(/^Couldn’t save the change/);
  });
});
