import type { Config } from 'tailwindcss';

import { COLORS } from './src/theme/colors';

export default {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no ES module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(COLORS.light).map((name) => [name, `var(--${name})`])),
    },
    borderRadius: {
      none: '0px',
      bar: '2px',
      badge: '8px',
      button: '12px',
      card: '16px',
      sheet: '24px',
      full: '9999px',
    },
  },
} satisfies Config;
