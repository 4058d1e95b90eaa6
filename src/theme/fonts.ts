import caveat from '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf';
import gaegu from '@expo-google-fonts/gaegu/400Regular/Gaegu_400Regular.ttf';
import itim from '@expo-google-fonts/itim/400Regular/Itim_400Regular.ttf';
import mali from '@expo-google-fonts/mali/400Regular/Mali_400Regular.ttf';
import nanumPenScript from '@expo-google-fonts/nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf';
import patrickHand from '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf';
import poorStory from '@expo-google-fonts/poor-story/PoorStory_400Regular.ttf';
import shantellSans from '@expo-google-fonts/shantell-sans/400Regular/ShantellSans_400Regular.ttf';
import zenKurenaido from '@expo-google-fonts/zen-kurenaido/400Regular/ZenKurenaido_400Regular.ttf';

import lxgwWenKai from '@assets/fonts/LXGWWenKai-Regular.ttf';
import type { FontId } from '@/lib/settings/fontCoverage';
import type { Language } from '@/lib/settings/languages';

export interface HandwritingFont {
  name: string;
  /** The name under which the font is registered, and the value of `fontFamily`. */
  family: string;
  asset: number;
  /** Equalizes the apparent size of the fonts. */
  sizeMultiplier: number;
  /** Line height divided by font size; large enough for the font's stacked marks. */
  lineHeightRatio: number;
}

function defineFont(
  name: string,
  asset: number,
  sizeMultiplier: number,
  lineHeightRatio: number,
): HandwritingFont {
  return { name, family: name.replaceAll(' ', ''), asset, sizeMultiplier, lineHeightRatio };
}

export const FONTS: Record<FontId, HandwritingFont> = {
  1: defineFont('Shantell Sans', shantellSans, 0.98, 1.4),
  2: defineFont('Patrick Hand', patrickHand, 1.07, 1.4),
  3: defineFont('Caveat', caveat, 1.17, 1.3),
  4: defineFont('Itim', itim, 1.12, 1.6),
  5: defineFont('Mali', mali, 0.99, 1.9),
  6: defineFont('Poor Story', poorStory, 1.08, 1.3),
  7: defineFont('Gaegu', gaegu, 1.15, 1.3),
  8: defineFont('Nanum Pen Script', nanumPenScript, 1.26, 1.25),
  9: defineFont('Zen Kurenaido', zenKurenaido, 1.06, 1.45),
  10: defineFont('LXGW WenKai', lxgwWenKai, 1, 1.42),
};

/** Stacked marks, as in Ẳ and ปี๊, need taller lines in these fonts. */
const FONT_OVERRIDES: Partial<Record<Language, Partial<typeof FONTS>>> = {
  vi: { 1: { ...FONTS[1], lineHeightRatio: 1.72 } },
  th: { 5: { ...FONTS[5], lineHeightRatio: 2.05 } },
};

export function getFont(fontId: FontId, language: Language): HandwritingFont {
  return FONT_OVERRIDES[language]?.[fontId] ?? FONTS[fontId];
}
