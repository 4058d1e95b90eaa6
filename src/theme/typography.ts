import { mapValues } from 'es-toolkit';
import type { TextStyle } from 'react-native';

import type { HandwritingFont } from './fonts';

export const MAX_TEXT_SCALE = 1.5;
export const MAX_TEXT_SCALE_IN_FIXED_SHAPE = 1.1;

const SYSTEM_LINE_HEIGHT_RATIO = 1.35;

const SYSTEM_VARIANTS = {
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  body: { fontSize: 16 },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  detail: { fontSize: 15 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13 },
  captionStrong: { fontSize: 13, fontWeight: '600' },
  smallLabel: { fontSize: 12, fontWeight: '600' },
  section: { fontSize: 12, fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
  chip: { fontSize: 11, fontWeight: '600' },
  cellCount: { fontSize: 10, fontWeight: '600' },
  cellHoliday: { fontSize: 9, fontWeight: '600', letterSpacing: -0.45 },
} satisfies Record<string, TextStyle>;

/** The user's own text and the large titles. Sizes are before the font's multiplier. */
const HANDWRITING_SIZES = {
  note: 16,
  task: 17,
  cardTitle: 19,
  detailTitle: 22,
  month: 26,
  counter: 28,
  largeCounter: 60,
};

export type HandwritingVariant = keyof typeof HANDWRITING_SIZES;
export type TextVariant = keyof typeof SYSTEM_VARIANTS | HandwritingVariant;

/** A null `font` selects the system font. No weight is set: Android would ignore `fontFamily`. */
export function createHandwritingStyle(
  variant: HandwritingVariant,
  font: HandwritingFont | null,
): TextStyle {
  const fontSize = HANDWRITING_SIZES[variant] * (font?.sizeMultiplier ?? 1);
  const lineHeight = Math.round(fontSize * (font?.lineHeightRatio ?? SYSTEM_LINE_HEIGHT_RATIO));
  return { fontFamily: font?.family, fontSize, lineHeight };
}

export function createTypography(font: HandwritingFont | null): Record<TextVariant, TextStyle> {
  return {
    ...SYSTEM_VARIANTS,
    ...mapValues(HANDWRITING_SIZES, (_, variant) => createHandwritingStyle(variant, font)),
  };
}
