import { act, renderRouter, screen } from 'expo-router/testing-library';
import ReactNative from 'react-native';

import { MarkerListMap } from '../../dev/maps/MarkerListMap';
import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import { createStandInServices, type StandInServices } from '../../dev/standIns/standInServices';
import { AppProviders } from '../../src/components/AppProviders';
import type { Station } from '../../src/domain/station';
import { createPreferencesStore } from '../../src/store/preferencesStore';
import './nativeStyles';

/** 12:00 in India. */
const START_TIME = new Date('2027-01-10T06:30:00Z');
const STATIONS = createFixtureStations('2027-01-10');

export const KAVERI_URL = '/station/iocl-900001';

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  // The test renderer has no native tags, and a bottom sheet warns about a scroll view without one.
  jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);
  jest.spyOn(console, 'warn');
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const messages = [console.warn, console.error].flatMap((log) => jest.mocked(log).mock.calls);
  jest.restoreAllMocks();
  expect(messages).toEqual([]);
});

/** The stand-in services, with the map that lists its markers. */
export function createServices(overrides: Partial<StandInServices> = {}) {
  return createStandInServices({ StationMap: MarkerListMap, ...overrides });
}

/** The fixture, with the fields in `changes` replaced in the station named `name`. */
export function changeStation(name: string, changes: (station: Station) => Partial<Station>) {
  return STATIONS.map((station) =>
    station.name === name ? { ...station, ...changes(station) } : station,
  );
}

/** The fixture without the station named `name`. */
export function omitStation(name: string) {
  return STATIONS.filter((station) => station.name !== name);
}

/** The default duration lets pending promises and zero-delay timers finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the routes in app/, with whatever `services.storage` holds. */
export async function renderApp(services = createServices(), initialUrl = '/') {
  await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return services;
}

/** Renders the app for a user who has acknowledged the caveats. */
export async function launchApp(services = createServices(), initialUrl = '/') {
  createPreferencesStore(services.storage).getState().acknowledgeCaveats();
  await advanceTime();
  return renderApp(services, initialUrl);
}

/** Launches the app on the detail of the fixture's Kaveri Fuels. */
export function launchOnKaveri() {
  return launchApp(createServices(), KAVERI_URL);
}

/** Ends the app, then starts it on the same device. */
export async function relaunchApp(services: StandInServices, initialUrl = '/') {
  await screen.unmount();
  await renderApp(services, initialUrl);
}

export async function setConnected(services: StandInServices, isConnected: boolean) {
  await act(() => services.network.set(isConnected));
  await advanceTime();
}

/** Moves the app to the background for `dayCount` days, during which no timer runs. */
export async function resumeAfterDays(services: StandInServices, dayCount: number) {
  await act(() => services.lifecycle.set(false));
  jest.setSystemTime(Date.now() + dayCount * 24 * 3_600_000);
  await act(() => services.lifecycle.set(true));
  await advanceTime();
}

/** Publishes `stations`, and waits for the longest delay before a live update. */
export async function publishStations(services: StandInServices, stations: Station[]) {
  services.feedTransport.publish(stations);
  await advanceTime(3_100);
}
