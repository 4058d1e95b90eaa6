import type { Language } from './languages';

export const FONT_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export type FontId = (typeof FONT_IDS)[number];

const UNIVERSAL_FONT_ID = 10;
const UNACCENTED_LATIN: Language[] = ['en', 'id'];
const LATIN: Language[] = [...UNACCENTED_LATIN, 'es', 'fr', 'de', 'it', 'pt-BR'];

const LANGUAGES_BY_FONT_ID: Record<FontId, readonly Language[]> = {
  1: [...LATIN, 'vi', 'ru'],
  2: [...LATIN, 'vi'],
  3: [...LATIN, 'ru'],
  4: [...LATIN, 'vi', 'th'],
  5: [...LATIN, 'vi', 'th'],
  6: [...UNACCENTED_LATIN, 'ko'],
  7: [...UNACCENTED_LATIN, 'ko'],
  8: [...UNACCENTED_LATIN, 'ko'],
  9: [...LATIN, 'ja', 'ru'],
  10: [...LATIN, 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'vi', 'ru'],
};

export function coversLanguage(fontId: FontId, language: Language): boolean {
  return LANGUAGES_BY_FONT_ID[fontId].includes(language);
}

export function getDefaultFontId(language: Language): FontId {
  return FONT_IDS.find((fontId) => coversLanguage(fontId, language)) ?? UNIVERSAL_FONT_ID;
}
