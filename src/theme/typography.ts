import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
};

const VARIANTS = {
  display: { fontSize: 34, weight: '700Bold' },
  title: { fontSize: 28, weight: '700Bold' },
  heading: { fontSize: 22, weight: '700Bold' },
  price: { fontSize: 18, weight: '700Bold' },
  name: { fontSize: 17, weight: '600SemiBold' },
  button: { fontSize: 16, weight: '600SemiBold' },
  label: { fontSize: 16, weight: '500Medium' },
  body: { fontSize: 16, weight: '400Regular' },
  emphasis: { fontSize: 14, weight: '600SemiBold' },
  secondary: { fontSize: 14, weight: '400Regular' },
  badge: { fontSize: 13, weight: '600SemiBold' },
  caption: { fontSize: 13, weight: '500Medium' },
  tab: { fontSize: 11, weight: '600SemiBold' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

type FontStyle = Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight' | 'fontVariant'>;

function createFontStyles(variant: TextVariant): Record<'latin' | 'devanagari', FontStyle> {
  const { fontSize, weight } = VARIANTS[variant];
  const fontVariant: FontStyle['fontVariant'] = variant === 'price' ? ['tabular-nums'] : undefined;
  const createStyle = (family: string, lineSpacing: number): FontStyle => ({
    fontFamily: `${family}_${weight}`,
    fontSize,
    fontVariant,
    lineHeight: Math.round(fontSize * lineSpacing),
  });
  return {
    latin: createStyle('Inter', fontSize > 20 ? 1.2 : 1.35),
    // Taller lines keep Android from clipping the vowel signs.
    devanagari: createStyle('NotoSansDevanagari', 1.5),
  };
}

// Built once, because NativeWind renders a component twice when its style is a new object.
const FONT_STYLES = Object.fromEntries(
  (Object.keys(VARIANTS) as TextVariant[]).map((variant) => [variant, createFontStyles(variant)]),
);

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Selects the font by the script of `text`. */
export function getFontStyle(variant: TextVariant, text: string): FontStyle {
  return FONT_STYLES[variant][DEVANAGARI_PATTERN.test(text) ? 'devanagari' : 'latin'];
}
