import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { memoize } from 'es-toolkit';

import { NO_CATEGORY_COLOR } from '@/lib/categories/palette';

import { COLORS, type ColorScheme } from './colors';

extend([a11yPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 5;
const MIN_DARK_MARKER_CONTRAST = 3.2;
const LIGHTNESS_STEP = 0.02;

/** All values are opaque `#rrggbb`. */
export interface CategoryColors {
  /** Dots and checkboxes. */
  marker: string;
  chipBackground: string;
  chipText: string;
}

/** Moves `color` away from `background` in lightness until they reach `minContrast`. */
function raiseContrast(color: Colord, background: Colord, minContrast: number): Colord {
  const step = background.isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let result = color;
  while (result.contrast(background) < minContrast) result = result.lighten(step);
  return result;
}

function createCategoryColors(hex: string, scheme: ColorScheme): CategoryColors {
  const isDark = scheme === 'dark';
  const hue = colord(hex);
  const surface = colord(COLORS[scheme].surface);
  const marker = isDark ? raiseContrast(hue.lighten(0.08), surface, MIN_DARK_MARKER_CONTRAST) : hue;
  const chipBackground = surface.mix(hue, isDark ? 0.22 : 0.13);
  return {
    marker: marker.toHex(),
    chipBackground: chipBackground.toHex(),
    chipText: raiseContrast(marker, chipBackground, MIN_TEXT_CONTRAST).toHex(),
  };
}

const CACHES = {
  light: memoize((hex: string) => createCategoryColors(hex, 'light')),
  dark: memoize((hex: string) => createCategoryColors(hex, 'dark')),
};

/** `hex` is a category's stored color, or undefined for a task with no category. */
export function getCategoryColors(hex: string | undefined, scheme: ColorScheme): CategoryColors {
  return CACHES[scheme](hex ?? NO_CATEGORY_COLOR);
}
