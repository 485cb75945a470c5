import { Linking, Platform, Share } from 'react-native';

import type { Coordinates } from '../../domain/geo';
import type { LinkingService } from '../services';

// `canOpenURL` is not used: it reports false for working schemes that the app does not declare.
// `openURL` needs no declaration and rejects when no app handles the URL.
export const linkingService: LinkingService = {
  async openDialler(phone) {
    await Linking.openURL(`tel:${phone}`);
  },
  async openDirections(destination, label) {
    await Linking.openURL(createDirectionsUrl(destination, label));
  },
  async openAppSettings() {
    await Linking.openSettings();
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};

function createDirectionsUrl({ lat, lng }: Coordinates, label: string): string {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lng}`;
  // Parentheses delimit the label, and `encodeURIComponent` leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  // Without `q`, the maps app centres on the point but sets no destination.
  return `geo:0,0?q=${lat},${lng}(${encodedLabel})`;
}
