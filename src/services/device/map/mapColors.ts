import type { ColorScheme } from '../../../theme/colors';

type MapFeature = 'land' | 'water' | 'park' | 'road' | 'highway';

/** Muted, so that the markers' fuel colours stand out. */
export const MAP_COLORS: Record<ColorScheme, Record<MapFeature, string>> = {
  light: {
    land: '#F3F2EC',
    water: '#CFE2EE',
    park: '#DDEBD7',
    road: '#FFFFFF',
    highway: '#F6E7BF',
  },
  dark: { land: '#131C1B', water: '#0F2838', park: '#15261B', road: '#27332F', highway: '#44524D' },
};
