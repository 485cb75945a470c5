import type { FuelCategory } from '../domain/station';

export type ColorScheme = 'light' | 'dark';

const light = {
  canvas: '#F2F5F4',
  surface: '#FFFFFF',
  border: '#DCE4E1',
  ink: '#10201E',
  muted: '#52635F',
  accent: '#0B4F4A',
  'on-accent': '#FFFFFF',
  'accent-tint': '#E0EEEC',
  'ethanol-free': '#137236',
  'ethanol-free-tint': '#E3F5E9',
  flex: '#1A56C4',
  'flex-tint': '#E5EEFD',
  regular: '#59656D',
  'regular-tint': '#ECEFF1',
  warning: '#8A5200',
  'warning-tint': '#FDF1DC',
  error: '#B3261E',
};

export type ColorName = keyof typeof light;

const dark: Record<ColorName, string> = {
  canvas: '#0C1514',
  surface: '#172422',
  border: '#344744',
  ink: '#EEF6F4',
  muted: '#9DB1AC',
  accent: '#86DCD0',
  'on-accent': '#06201D',
  'accent-tint': '#1C3632',
  'ethanol-free': '#5BE08C',
  'ethanol-free-tint': '#12301F',
  flex: '#93B9FF',
  'flex-tint': '#16284B',
  regular: '#AEB8BF',
  'regular-tint': '#252E33',
  warning: '#F3BE5E',
  'warning-tint': '#382A10',
  error: '#FF8A80',
};

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = { light, dark };

/** Markers keep the light fuel colours and a white ring in both schemes. */
export const MARKER_COLORS: Record<FuelCategory | 'ring', string> = {
  ethanolFree: light['ethanol-free'],
  flex: light.flex,
  regular: light.regular,
  ring: light.surface,
};
