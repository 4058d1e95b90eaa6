// Renders every PNG in assets/icons from glyph.svg. Usage: npx tsx scripts/generateIcons.ts

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS } from '@/theme/colors';

import { findChromium } from './findChromium';

interface Icon {
  name: string;
  sizePx: number;
  glyphColor: string;
  /** Relative to the glyph's size in the iOS icon. */
  glyphScale?: number;
  /** The background is transparent when this is absent. */
  tileColor?: string;
  isRounded?: boolean;
}

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
const GLYPH_SVG = readFileSync(path.join(ICON_DIRECTORY, 'glyph.svg'), 'utf8');
const CORNER_RADIUS_PERCENT = 22.5;
/** Android launchers show the central 72 dp of a 108 dp layer, often through a circular mask. */
const ADAPTIVE_SCALE = 0.58;

const TILE = { glyphColor: 'white', tileColor: COLORS.light.accent };

const ICONS: Icon[] = [
  { name: 'ios-light', sizePx: 1024, ...TILE },
  { name: 'ios-dark', sizePx: 1024, glyphColor: COLORS.dark.accent },
  { name: 'ios-tinted', sizePx: 1024, glyphColor: 'white', tileColor: 'black' },
  // Also the monochrome layer, of which Android reads only the alpha channel.
  { name: 'android-foreground', sizePx: 1024, glyphColor: 'white', glyphScale: ADAPTIVE_SCALE },
  { name: 'notification', sizePx: 96, glyphColor: 'white', glyphScale: 1.3 },
  { name: 'splash-light', sizePx: 1024, glyphColor: COLORS.light.accent },
  { name: 'splash-dark', sizePx: 1024, glyphColor: COLORS.dark.accent },
  { name: 'logo', sizePx: 192, isRounded: true, ...TILE },
  { name: 'favicon', sizePx: 48, isRounded: true, glyphScale: 1.15, ...TILE },
];

function buildIconHtml({ glyphColor, glyphScale = 1, tileColor = 'none', isRounded }: Icon) {
  const cornerRadius = isRounded ? CORNER_RADIUS_PERCENT : 0;
  return `
    <svg viewBox="0 0 100 100" color="${glyphColor}" style="position: fixed; inset: 0">
      <rect width="100" height="100" rx="${cornerRadius}" fill="${tileColor}" />
      <g transform="translate(50 50) scale(${glyphScale}) translate(-50 -50)">${GLYPH_SVG}</g>
    </svg>`;
}

async function generateIcons() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking'],
  });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildIconHtml(icon));
      const outputPath = path.join(ICON_DIRECTORY, `${icon.name}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
