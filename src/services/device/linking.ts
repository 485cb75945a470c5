import { Linking, Platform, Share } from 'react-native';

import type { Coordinates } from '../../domain/geo';
import type { LinkingService } from '../services';

export const linkingService: LinkingService = {
  openDialler: (phone) => openUrl(`tel:${phone}`),
  openDirections: (destination, label) => openUrl(createDirectionsUrl(destination, label)),
  openWebPage: openUrl,
  async openAppSettings() {
    await Linking.openSettings();
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};

/**
 * Rejects when no app handles `url`. `canOpenURL` is not asked first, because on Android it reports
 * false for working schemes that the app does not declare.
 */
async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its prompt. app.config.ts declares the schemes.
    const wasCancelled = Platform.OS === 'ios' && (await Linking.canOpenURL(url));
    if (!wasCancelled) throw error;
  }
}

function createDirectionsUrl({ lat, lng }: Coordinates, label: string): string {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lng}`;
  // Parentheses delimit the label, and `encodeURIComponent` leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  // Without `q`, the maps app centres on the point but sets no destination.
  return `geo:0,0?q=${lat},${lng}(${encodedLabel})`;
}
