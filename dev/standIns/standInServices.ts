import type { Services } from '../../src/services/services';
import { createControlledSignal, type ControlledSignal } from './controlledSignal';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createMemoryFeed, type MemoryFeed } from './memoryFeed';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createRecordingLinking, type RecordingLinking } from './recordingLinking';

export interface StandInServices extends Services {
  storage: MemoryStorage;
  files: MemoryFiles;
  network: ControlledSignal;
  lifecycle: ControlledSignal;
  feedTransport: MemoryFeed;
  location: FakeLocation;
  linking: RecordingLinking;
  /** The arguments of `copyText`, in call order. */
  copiedTexts: string[];
}

/**
 * A connected, foreground device in central Bengaluru, with empty storage and no map. The default
 * feed is unreachable while `network` is false.
 */
export function createStandInServices(overrides: Partial<StandInServices> = {}): StandInServices {
  const network = overrides.network ?? createControlledSignal();
  const copiedTexts: string[] = [];
  return {
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    network,
    lifecycle: createControlledSignal(),
    feedTransport: createMemoryFeed({ isConnected: network.get }),
    location: createFakeLocation(),
    linking: createRecordingLinking(),
    haptics: { signalSelection() {}, signalSuccess() {} },
    copiedTexts,
    copyText: async (text) => void copiedTexts.push(text),
    createUuid: () => crypto.randomUUID(),
    getDeviceLanguages: () => ['en'],
    StationMap: null,
    ...overrides,
  };
}
