/** Draws the app icons and the splash image into assets/. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { COLORS } from '../src/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE = 1024;
const WHITE = COLORS.light['on-accent'];

interface IconStyle {
  /** The glyph's width as a fraction of the image's. */
  glyphScale: number;
  tickColor: string;
  backgroundColor?: string;
}

// Android masks an adaptive icon to a circle with 61% of the image's width, and the splash image
// to one with 67%. The glyph's corners stay inside both.
const ICON_STYLES: Record<string, IconStyle> = {
  'icon.png': {
    glyphScale: 0.64,
    tickColor: COLORS.dark.accent,
    backgroundColor: COLORS.light.accent,
  },
  'adaptive-icon.png': { glyphScale: 0.43, tickColor: COLORS.dark.accent },
  'monochrome-icon.png': { glyphScale: 0.43, tickColor: WHITE },
  'splash-icon.png': { glyphScale: 0.6, tickColor: COLORS.dark.accent },
};

/** A fuel pump on a 100-unit grid. It carries a tick, because "sahi" means "right". */
function drawIcon({ glyphScale, tickColor, backgroundColor = 'none' }: IconStyle): string {
  const offset = 50 * (1 - glyphScale);
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="${backgroundColor}"/>
      <g transform="translate(${offset} ${offset}) scale(${glyphScale})"
         fill="none" stroke="${WHITE}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
        <path d="M15 90V20a10 10 0 0 1 10-10h30a10 10 0 0 1 10 10v70M9 90h62M15 37h50"/>
        <path d="M65 53h5a7 7 0 0 1 7 7v9a8 8 0 0 0 16 0V39a8 8 0 0 0-2.3-5.7L79 22"/>
        <path d="m28 64 8.5 8.5L52.5 55" stroke="${tickColor}"/>
      </g>
    </svg>`;
}

for (const [fileName, style] of Object.entries(ICON_STYLES)) {
  const image = new Resvg(drawIcon(style), { font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}
