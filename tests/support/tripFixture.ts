import { encodeRoads } from '../../dev/roadsEncoding';
import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import { createPreferencesStore } from '../../src/store/preferencesStore';
import { advanceTime, createServices, launchApp } from './renderApp';
import { chooseWaypoint } from './userActions';

const BENGALURU = { lat: 12.978, lng: 77.6 };
const ANANTAPUR = { lat: 14.682, lng: 77.601 };
const MYSURU = { lat: 12.305, lng: 76.655 };

/** Straight roads, whose lengths are in the comments. The last one is an island. */
const ROADS = [
  { name: 'NH 44', points: [BENGALURU, ANANTAPUR] }, // 190 km
  { name: 'NH 44', points: [ANANTAPUR, { lat: 17.416, lng: 78.435 }] }, // 317 km, to Hyderabad
  { name: 'NH 275', points: [BENGALURU, MYSURU] }, // 127 km
  { name: 'NH 150', points: [MYSURU, ANANTAPUR] }, // 283 km
  { name: 'NH 75', points: [BENGALURU, { lat: 13.009, lng: 76.1 }] }, // 163 km, to Hassan
  {
    name: 'NH 32',
    points: [
      { lat: 11.934, lng: 79.831 },
      { lat: 11.75, lng: 79.76 },
    ],
  },
];

const FIXTURE_STATIONS = createFixtureStations('2027-01-10');

/** The fixture, and an E20 pump halfway between Anantapur and Hyderabad. */
export const TRIP_STATIONS = [
  ...FIXTURE_STATIONS,
  {
    ...FIXTURE_STATIONS.find(({ name }) => name === 'Hemavathi Fuels'),
    id: 'nayara-900018',
    name: 'Tungabhadra Fuels',
    city: 'Kurnool',
    state: 'Andhra Pradesh',
    pincode: '518001',
    lat: 16.049,
    lng: 78.018,
  },
];

export function createTripServices(stations = TRIP_STATIONS, overrides = {}) {
  const services = createServices(overrides);
  services.feedTransport.publish(stations);
  services.feedTransport.overrides.set('/roads', () => Response.json(encodeRoads(ROADS, 'v1')));
  return services;
}

/** `vehicle` changes a petrol vehicle with a 10 L tank and a range of 250 km. */
export async function launchOnTrip({ services = createTripServices(), vehicle = {} } = {}) {
  createPreferencesStore(services.storage)
    .getState()
    .updateVehicle({ fuelType: 'petrol', isSizeKnown: true, ...vehicle });
  await advanceTime();
  return launchApp(services, '/trip');
}

export async function planTrip(start: string, destination: string, options = {}) {
  const services = await launchOnTrip(options);
  await chooseWaypoint(/Choose a start/, start);
  await chooseWaypoint(/Choose a destination/, destination);
  return services;
}
