import type { Coordinates } from '../../src/domain/geo';
import type { LocationResult } from '../../src/services/services';
import type { LinkingCall } from '../standIns/recordingLinking';

export const POSITIONS = {
  Bengaluru: { lat: 12.9756, lng: 77.6066 },
  Bankura: { lat: 23.2324, lng: 87.0716 },
  Leh: { lat: 34.1526, lng: 77.5771 },
  Delhi: { lat: 28.6139, lng: 77.209 },
  Mumbai: { lat: 19.076, lng: 72.8777 },
  Hyderabad: { lat: 17.385, lng: 78.4867 },
} satisfies Record<string, Coordinates>;

export type FeedBehaviour = 'normal' | 'error' | 'slow';

export interface PreviewSettings {
  location: LocationResult;
  /** Whether the app has the location permission when the page loads. */
  isLocationPermitted: boolean;
  isOnline: boolean;
  isLinkingAvailable: boolean;
  feedBehaviour: FeedBehaviour;
  isControlVisible: boolean;
}

export function createFoundLocation(
  coordinates: Coordinates,
  isApproximate = false,
): LocationResult {
  return { status: 'found', position: { ...coordinates, isApproximate } };
}

export const DEFAULT_SETTINGS: PreviewSettings = {
  location: createFoundLocation(POSITIONS.Bengaluru),
  isLocationPermitted: false,
  isOnline: true,
  isLinkingAvailable: true,
  feedBehaviour: 'normal',
  isControlVisible: true,
};

declare global {
  interface Window {
    /** A browser test sets this before the page loads. */
    previewConfig?: { apiUrl: string; settings: Partial<PreviewSettings> };
    /** The dev entry sets this, for browser tests and the console. */
    preview: {
      updateSettings(settings: Partial<PreviewSettings>): void;
      getLinkingCalls(): LinkingCall[];
    };
  }
}
