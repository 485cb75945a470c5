import { createContext, use } from 'react';

import { type ColorName, COLORS, type ColorScheme } from '../theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

interface Theme {
  scheme: ColorScheme;
  /** For components that take no class name, such as icons and sheets. */
  colors: Record<ColorName, string>;
}

export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
