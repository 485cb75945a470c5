import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFeedTransport } from '../../src/services/device/feedTransport';
import { appLifecycle } from '../../src/services/device/lifecycle';
import type { Services } from '../../src/services/services';
import { PreviewMap } from '../maps/PreviewMap';
import { createControlledSignal } from '../standIns/controlledSignal';
import { createFakeLocation } from '../standIns/fakeLocation';
import { createRecordingLinking } from '../standIns/recordingLinking';
import { createCacheFiles } from './cacheFiles';
import { createFaultyTransport } from './faultyTransport';
import type { PreviewSettings } from './previewSettings';
import type { PreviewStore } from './previewStore';

/** The services for a browser: the real feed server, and stand-ins that follow `store`. */
export function createPreviewServices(store: PreviewStore, apiUrl: string): Services {
  const getSettings = (): PreviewSettings => store.getState().settings;
  const network = createControlledSignal();
  const linking = createRecordingLinking(store.getState().recordLinkingCall);
  const location = createFakeLocation();
  location.isPermitted = getSettings().isLocationPermitted;

  function applySettings(): void {
    const settings = getSettings();
    location.set(settings.location);
    linking.isAvailable = settings.isLinkingAvailable;
    if (network.get() !== settings.isOnline) network.set(settings.isOnline);
  }
  applySettings();
  store.subscribe(applySettings);

  return {
    storage: AsyncStorage,
    files: createCacheFiles(),
    network,
    lifecycle: appLifecycle,
    feedTransport: createFaultyTransport(
      createFeedTransport(apiUrl),
      network,
      () => getSettings().feedBehaviour,
    ),
    location,
    linking,
    haptics: { signalSelection() {}, signalSuccess() {} },
    copyText: (text) => navigator.clipboard.writeText(text),
    createUuid: () => crypto.randomUUID(),
    getDeviceLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    StationMap: PreviewMap,
  };
}
