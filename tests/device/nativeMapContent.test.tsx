import { act, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CLUSTER_MARKER, STATION_MARKER } from './mapFixtures';
import {
  configureBuild,
  emitMapEvent,
  getAll,
  getNativeMap,
  mockMarker,
  renderReadyMap,
} from './nativeMapHarness';

const WAYPOINTS = [
  { lat: 19, lng: 73 },
  { lat: 13, lng: 77 },
];

const getMarker = () => getAll('native-marker')[0];
const getLandColor = () =>
  getNativeMap().props.customMapStyle.find((rule) => rule.featureType === 'landscape').stylers[0]
    .color;

beforeEach(() => {
  jest.useFakeTimers();
  configureBuild('android', { android: true });
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', { android: true, ios: false }, 'google'],
  ['ios', { android: false, ios: true }, 'google'],
  ['ios', { android: true, ios: false }, undefined],
])('%s with keys %j uses provider %s', async (os, keys, expectedProvider) => {
  configureBuild(os, keys);
  await renderReadyMap();
  expect(getNativeMap().props.provider).toBe(expectedProvider);
});

test('the map is flat, north-up and without the Google toolbar', async () => {
  await renderReadyMap();
  expect(getNativeMap().props).toMatchObject({
    rotateEnabled: false,
    pitchEnabled: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
  });
});

test('Google Maps changes scheme through its style', async () => {
  const { updateProps } = await renderReadyMap();
  expect(getLandColor()).toBe('#F3F2EC');

  await updateProps({ colorScheme: 'dark' });
  expect(getLandColor()).toBe('#131C1B');
  expect(getNativeMap()).toHaveProp('userInterfaceStyle', 'light');
});

test('Apple Maps changes scheme through userInterfaceStyle', async () => {
  configureBuild('ios', { ios: false });
  await renderReadyMap({ colorScheme: 'dark' });
  expect(getNativeMap()).toHaveProp('userInterfaceStyle', 'dark');
});

test('a marker is centred on its coordinates', async () => {
  await renderReadyMap();
  expect(getMarker().props).toMatchObject({
    coordinate: { latitude: 12.97, longitude: 77.59 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test.each([
  [true, 'Marker station'],
  [false, undefined],
])('with the screen reader enabled: %p, a marker has the title %p', async (isEnabled, title) => {
  configureBuild('ios', { ios: true });
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
  await renderReadyMap();
  expect(getMarker().props.title).toBe(title);
});

test('a press clears the native selection before the marker can be remounted', async () => {
  const events: string[] = [];
  mockMarker.hideCallout.mockImplementationOnce(() => events.push('deselect'));
  await renderReadyMap({ onMarkerPress: () => events.push('press') });
  await fireEvent.press(getMarker());
  expect(events).toEqual(['deselect', 'press']);
});

test('a marker stops tracking view changes once it is drawn', async () => {
  await renderReadyMap();
  expect(getMarker()).toHaveProp('tracksViewChanges', true);
  await act(() => jest.advanceTimersByTime(500));
  expect(getMarker()).toHaveProp('tracksViewChanges', false);
});

test('an equal marker from a new query is not drawn again', async () => {
  const { updateProps } = await renderReadyMap();
  await act(() => jest.advanceTimersByTime(500));
  await updateProps({ markers: [{ ...STATION_MARKER }] });
  expect(getMarker()).toHaveProp('tracksViewChanges', false);
});

test.each([
  ['selection', { markers: [{ ...STATION_MARKER, selectionLabel: 'XP100' }] }, 'ethanolFree'],
  ['size', { markers: [{ ...STATION_MARKER, isDot: true }] }, 'ethanolFree'],
  ['category', { markers: [{ ...STATION_MARKER, category: 'flex' }] }, 'flex'],
  ['count', { markers: [{ ...STATION_MARKER, stationIds: ['a', 'b'] }] }, 'ethanolFree'],
])('a change of %s draws the marker again', async (_name, changes, expectedText) => {
  const { updateProps } = await renderReadyMap();
  await act(() => jest.advanceTimersByTime(500));
  await updateProps(changes);
  expect(getMarker()).toHaveProp('tracksViewChanges', true);
  expect(getMarker()).toHaveTextContent(expectedText);
});

test('markers are in key order, with a dot above a full marker', async () => {
  await renderReadyMap({ markers: [{ ...STATION_MARKER, isDot: true }, CLUSTER_MARKER] });
  expect(
    getAll('native-marker').map(({ props }) => [props.coordinate.latitude, props.zIndex]),
  ).toEqual([
    [19, 4],
    [12.97, 6],
  ]);
});

test('a marker press is not also a background press', async () => {
  const { props } = await renderReadyMap();
  await fireEvent.press(getMarker());
  await emitMapEvent('onPress', { nativeEvent: { action: 'marker-press' } });
  expect(props.onMarkerPress).toHaveBeenCalledWith(STATION_MARKER);
  expect(props.onBackgroundPress).not.toHaveBeenCalled();
});

test('a press on the empty map is a background press', async () => {
  const { props } = await renderReadyMap();
  await emitMapEvent('onPress', { nativeEvent: { action: 'press' } });
  expect(props.onBackgroundPress).toHaveBeenCalledTimes(1);
});

test("the user's position is drawn without the map's own location updates", async () => {
  await renderReadyMap({ markers: [], userPosition: { lat: 13, lng: 77 } });
  expect(getMarker()).toHaveProp('coordinate', { latitude: 13, longitude: 77 });
  expect(getNativeMap()).not.toHaveProp('showsUserLocation');
});

test('waypoints are dots without a line', async () => {
  await renderReadyMap({ markers: [], waypoints: WAYPOINTS });
  expect([getAll('native-marker').length, getAll('native-polyline').length]).toEqual([2, 0]);
});
