import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Services } from '../services';
import { createFeedTransport } from './feedTransport';
import { createFileStorage } from './files';
import { hapticsService } from './haptics';
import { appLifecycle } from './lifecycle';
import { linkingService } from './linking';
import { locationService } from './location';
import { selectStationMap } from './map/selectStationMap';
import { createNetworkMonitor } from './network';

export function createDeviceServices(apiUrl: string | undefined): Services {
  return {
    storage: AsyncStorage,
    files: createFileStorage(),
    network: createNetworkMonitor(),
    lifecycle: appLifecycle,
    feedTransport: createFeedTransport(apiUrl),
    location: locationService,
    linking: linkingService,
    haptics: hapticsService,
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard rejected the text.');
    },
    createUuid: randomUUID,
    getDeviceLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    StationMap: selectStationMap(),
  };
}
