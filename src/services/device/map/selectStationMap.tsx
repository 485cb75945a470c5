import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { StationMap, StationMapProps } from '../../stationMap';
import { appleProvider, googleProvider } from './mapProviders';
import { NativeStationMap } from './NativeStationMap';

/** Google Maps crashes the app when the build has no key, which app.config.ts records. */
export function selectStationMap(): StationMap | null {
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) return GoogleStationMap;
  return Platform.OS === 'ios' ? AppleStationMap : null;
}

function GoogleStationMap(props: StationMapProps): ReactElement {
  return <NativeStationMap {...props} provider={googleProvider} />;
}

function AppleStationMap(props: StationMapProps): ReactElement {
  return <NativeStationMap {...props} provider={appleProvider} />;
}
