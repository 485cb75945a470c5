import { act, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPointBounds } from './mapFixtures';
import {
  configureBuild,
  emitMapEvent,
  getAll,
  getNativeMap,
  mockCamera,
  renderMap,
  renderReadyMap,
} from './nativeMapHarness';

const isReduceMotionEnabled = jest.mocked(AccessibilityInfo.isReduceMotionEnabled);

const VIEWPORT = { lat: 13, lng: 77, zoom: 12 };
const CAMERA = {
  center: { latitude: expect.closeTo(13), longitude: expect.closeTo(77) },
  zoom: 12,
  heading: 0,
  pitch: 0,
};
const CARD_PADDING = { top: 100, bottom: 300 };

beforeEach(() => {
  jest.clearAllMocks();
  isReduceMotionEnabled.mockResolvedValue(false);
  configureBuild('android', { android: true });
});
afterEach(() => jest.restoreAllMocks());

test('the initial camera does not follow later changes of initialViewport', async () => {
  const { updateProps } = await renderReadyMap({ initialViewport: VIEWPORT });
  await updateProps({ initialViewport: { lat: 28, lng: 77, zoom: 9 } });
  expect(getNativeMap().props.initialCamera).toEqual(CAMERA);
});

test('the initial camera is set again once the ready map has its padding', async () => {
  await renderReadyMap({ initialViewport: VIEWPORT, padding: CARD_PADDING });
  expect(mockCamera.setCamera.mock.calls).toEqual([[CAMERA]]);
});

test('the initial region is reported once, when the map is ready', async () => {
  const { props } = await renderMap({ initialViewport: VIEWPORT });
  expect(props.onRegionChange).not.toHaveBeenCalled();

  await emitMapEvent('onMapReady');
  await emitMapEvent('onMapReady');
  expect(props.onRegionChange.mock.calls).toEqual([
    [expect.objectContaining({ viewport: VIEWPORT })],
  ]);
});

test('an idle camera reports the zoom of its longitude span', async () => {
  const { props } = await renderReadyMap();
  const region = { latitude: 0, longitude: 77, latitudeDelta: 0.8, longitudeDelta: 0.494385 };
  await emitMapEvent('onRegionChangeComplete', region, { isGesture: true });

  expect(props.onRegionChange).toHaveBeenLastCalledWith({
    viewport: { lat: expect.closeTo(0), lng: 77, zoom: 10 },
    bounds: {
      south: expect.closeTo(-0.549),
      west: expect.closeTo(76.753),
      north: expect.closeTo(0.549),
      east: expect.closeTo(77.247),
    },
  });
});

test('a command waits until the map is ready', async () => {
  const { camera } = await renderMap();
  await act(() => camera.fitBounds(createPointBounds(13, 77), 12));
  expect(mockCamera.animateCamera).not.toHaveBeenCalled();

  await emitMapEvent('onMapReady');
  expect(mockCamera.animateCamera.mock.calls).toEqual([[CAMERA, { duration: 350 }]]);
});

test('repeating a command moves the camera again', async () => {
  const { camera } = await renderReadyMap();
  await act(() => camera.fitBounds(createPointBounds(13, 77), 12));
  await act(() => camera.fitBounds(createPointBounds(13, 77), 12));
  expect(mockCamera.animateCamera).toHaveBeenCalledTimes(2);
});

test('with reduced motion the camera moves without animation', async () => {
  isReduceMotionEnabled.mockResolvedValue(true);
  const { camera } = await renderReadyMap();
  await act(() => camera.fitBounds(createPointBounds(13, 77), 12));
  expect(mockCamera.setCamera).toHaveBeenCalledWith(CAMERA);
  expect(mockCamera.animateCamera).not.toHaveBeenCalled();
});

test('bounds are fitted again when a card changes the padding', async () => {
  const { camera, updateProps } = await renderReadyMap();
  await act(() => camera.fitBounds({ south: 0, west: 77, north: 1, east: 77 }, 15));
  await updateProps({ padding: CARD_PADDING });

  expect(mockCamera.animateCamera.mock.calls.map(([{ zoom }]) => zoom)).toEqual([
    expect.closeTo(9.536),
    expect.closeTo(8.849),
  ]);
  expect(getNativeMap()).toHaveProp('mapPadding', { top: 100, bottom: 300, left: 0, right: 0 });
});

test('a render with equal padding does not move the camera', async () => {
  const { camera, updateProps } = await renderReadyMap();
  await act(() => camera.fitBounds(createPointBounds(13, 77), 12));
  await updateProps({ padding: { top: 100, bottom: 100 } });
  expect(mockCamera.animateCamera).toHaveBeenCalledTimes(1);
});

test.each([
  ['a gesture', () => emitMapEvent('onRegionChangeStart', {}, { isGesture: true })],
  ['a touch', () => fireEvent(getAll('station-map')[0], 'touchStart')],
  ['a marker press', () => fireEvent.press(getAll('native-marker')[0])],
])('after %s, a change of padding does not repeat the command', async (_name, interact) => {
  const { camera, updateProps } = await renderReadyMap();
  await act(() => camera.fitBounds(createPointBounds(13, 77), 12));
  await interact();
  await updateProps({ padding: CARD_PADDING });
  expect(mockCamera.animateCamera).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 350],
  [true, 0],
])('Apple Maps moves by region (reduced motion: %s)', async (isMotionReduced, durationMs) => {
  isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  configureBuild('ios', { ios: false });
  const { camera } = await renderReadyMap();
  await act(() => camera.fitBounds(createPointBounds(0, 77), 10));

  expect(mockCamera.animateToRegion).toHaveBeenCalledWith(
    {
      latitude: expect.closeTo(0),
      longitude: expect.closeTo(77),
      latitudeDelta: expect.closeTo(0.824),
      longitudeDelta: expect.closeTo(0.494),
    },
    durationMs,
  );
});

test('on Android, the map is unmounted while another screen covers it', async () => {
  const { updateProps } = await renderReadyMap();
  await updateProps({ isScreenFocused: false });
  expect(getAll('native-map')).toEqual([]);
});

test('on Android, an uncovered map starts at its last camera position', async () => {
  const { updateProps } = await renderReadyMap();
  const region = { latitude: 0, longitude: 77, latitudeDelta: 0.8, longitudeDelta: 0.494385 };
  await emitMapEvent('onRegionChangeComplete', region, { isGesture: true });
  await updateProps({ isScreenFocused: false });
  await updateProps({ isScreenFocused: true });

  expect(getNativeMap().props.initialCamera).toMatchObject({ center: { longitude: 77 }, zoom: 10 });
});
