import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';

import { selectStationMap } from '../../src/services/device/map/selectStationMap';
import type { StationMapHandle, StationMapProps } from '../../src/services/stationMap';
import { createMapProps } from './mapFixtures';
import { setPlatform } from './platform';

export const mockCamera = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  animateToRegion: jest.fn(),
};

export const mockMarker = { hideCallout: jest.fn() };

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCamera);
      return <View testID="native-map" {...props} />;
    },
    Marker: function Marker({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMarker);
      return <View testID="native-marker" {...props} />;
    },
    Polyline: (props) => <View testID="native-polyline" {...props} />,
  };
});

export function configureBuild(os: 'android' | 'ios', hasGoogleMapsKey: Record<string, boolean>) {
  setPlatform(os);
  Constants.expoConfig.extra = { hasGoogleMapsKey };
}

/** Every element, because the map is hidden from TalkBack. */
export const getAll = (testId: string) =>
  screen.queryAllByTestId(testId, { includeHiddenElements: true });

export const getNativeMap = () => getAll('native-map')[0];

export const emitMapEvent = (propName: string, ...eventArguments: unknown[]) =>
  act(() => void getNativeMap().props[propName](...eventArguments));

/** Renders the configured build's map at 360 × 800, before the native map is ready. */
export async function renderMap(overrides: Partial<StationMapProps> = {}) {
  const StationMap = selectStationMap();
  const ref = createRef<StationMapHandle>();
  const props = createMapProps({ ref, ...overrides });
  await render(<StationMap {...props} />);
  await fireEvent(getAll('station-map')[0], 'layout', {
    nativeEvent: { layout: { width: 360, height: 800 } },
  });
  return {
    props,
    camera: ref.current,
    updateProps: (changes: Partial<StationMapProps>) =>
      screen.rerender(<StationMap {...props} {...changes} />),
  };
}

export async function renderReadyMap(overrides: Partial<StationMapProps> = {}) {
  const map = await renderMap(overrides);
  await emitMapEvent('onMapReady');
  return map;
}
