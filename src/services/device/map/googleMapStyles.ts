import type { MapStyleElement } from 'react-native-maps';

import { COLORS, type ColorScheme } from '../../../theme/colors';
import { MAP_COLORS } from './mapColors';

export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: createMapStyle('light'),
  dark: createMapStyle('dark'),
};

function createMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { land, water, park, road, highway } = MAP_COLORS[colorScheme];
  const { muted, border } = COLORS[colorScheme];
  return [
    createColorRule('all', 'labels.text.fill', muted),
    createColorRule('all', 'labels.text.stroke', land),
    createColorRule('landscape', 'geometry', land),
    createColorRule('poi', 'geometry', land),
    createColorRule('transit', 'geometry', border),
    createColorRule('poi.park', 'geometry', park),
    createColorRule('water', 'geometry', water),
    createColorRule('road', 'geometry.fill', road),
    createColorRule('road', 'geometry.stroke', border),
    createColorRule('road.highway', 'geometry.fill', highway),
    // Google's own pins, which include fuel pumps, would be mistaken for stations.
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ];
}

function createColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}
