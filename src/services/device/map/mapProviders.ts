import { PixelRatio, Platform } from 'react-native';
import type MapView from 'react-native-maps';
import { type Camera, type MapViewProps, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Viewport } from '../../../domain/geo';
import type { ColorScheme } from '../../../theme/colors';
import { CAMERA_ANIMATION_MS, type MapFrame, MAX_ZOOM, MIN_ZOOM } from './camera';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { toLatLng, toRegion } from './region';

const DASH_PATTERN = [8, 6];

/** What differs between Google Maps and Apple Maps. */
export interface MapProvider {
  getInitialProps(viewport: Viewport, frame: MapFrame): MapViewProps;
  getAppearanceProps(colorScheme: ColorScheme): MapViewProps;
  getDashPattern(): number[] | undefined;
  moveCamera(map: MapView, viewport: Viewport, frame: MapFrame, isAnimated: boolean): void;
}

export const googleProvider: MapProvider = {
  getInitialProps: (viewport) => ({
    provider: PROVIDER_GOOGLE,
    initialCamera: toCamera(viewport),
    minZoomLevel: MIN_ZOOM,
    maxZoomLevel: MAX_ZOOM,
    // `padding` already includes the safe area.
    paddingAdjustmentBehavior: 'never',
  }),
  // Android reads `userInterfaceStyle` only at creation, so the style alone switches the scheme.
  getAppearanceProps: (colorScheme) => ({
    userInterfaceStyle: 'light',
    customMapStyle: GOOGLE_MAP_STYLES[colorScheme],
  }),
  // Android measures dashes in pixels. iOS measures them in metres and allocates every dash of
  // the line, so there it stays solid.
  getDashPattern: () =>
    Platform.OS === 'android'
      ? DASH_PATTERN.map((length) => PixelRatio.getPixelSizeForLayoutSize(length))
      : undefined,
  moveCamera(map, viewport, _frame, isAnimated) {
    // `animateCamera` replaces a duration of 0 with 500 ms.
    if (isAnimated) map.animateCamera(toCamera(viewport), { duration: CAMERA_ANIMATION_MS });
    else map.setCamera(toCamera(viewport));
  },
};

/** Apple's camera has an altitude and no zoom level, so it is positioned by region. */
export const appleProvider: MapProvider = {
  getInitialProps: (viewport, frame) => ({
    initialRegion: toRegion(viewport, frame),
    showsPointsOfInterests: false,
  }),
  getAppearanceProps: (colorScheme) => ({ userInterfaceStyle: colorScheme }),
  getDashPattern: () => DASH_PATTERN,
  moveCamera(map, viewport, frame, isAnimated) {
    map.animateToRegion(toRegion(viewport, frame), isAnimated ? CAMERA_ANIMATION_MS : 0);
  },
};

/** Android throws on an initial camera without `heading` or `pitch`. */
function toCamera(viewport: Viewport): Camera {
  return { center: toLatLng(viewport), zoom: viewport.zoom, heading: 0, pitch: 0 };
}
