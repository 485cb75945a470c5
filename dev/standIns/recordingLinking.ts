import type { Coordinates } from '../../src/domain/geo';
import type { LinkingService } from '../../src/services/services';

export type LinkingCall =
  | { kind: 'dialler'; phone: string }
  | { kind: 'directions'; destination: Coordinates; label: string }
  | { kind: 'webPage'; url: string }
  | { kind: 'appSettings' }
  | { kind: 'share'; text: string };

export interface RecordingLinking extends LinkingService {
  calls: LinkingCall[];
  /** While false, every method rejects, as on a device without an app for the action. */
  isAvailable: boolean;
}

export function createRecordingLinking(onCall?: (call: LinkingCall) => void): RecordingLinking {
  async function recordCall(call: LinkingCall): Promise<void> {
    if (!linking.isAvailable) throw new Error(`No app handles ${call.kind}`);
    linking.calls.push(call);
    onCall?.(call);
  }

  const linking: RecordingLinking = {
    calls: [],
    isAvailable: true,
    openDialler: (phone) => recordCall({ kind: 'dialler', phone }),
    openDirections: ({ lat, lng }, label) =>
      recordCall({ kind: 'directions', destination: { lat, lng }, label }),
    openWebPage: (url) => recordCall({ kind: 'webPage', url }),
    openAppSettings: () => recordCall({ kind: 'appSettings' }),
    shareText: (text) => recordCall({ kind: 'share', text }),
  };
  return linking;
}
