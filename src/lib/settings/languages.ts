export const LANGUAGES = [
  'en',
  'ko',
  'ja',
  'zh-Hans',
  'zh-Hant',
  'es',
  'fr',
  'de',
  'it',
  'pt-BR',
  'ru',
  'vi',
  'th',
  'id',
] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Maps a BCP 47 tag to a supported language. */
export function matchLanguage(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (code === 'pt') return 'pt-BR';
  // Android before 15 reports Indonesian by its withdrawn ISO 639 code.
  if (code === 'in') return 'id';
  if (code !== 'zh') return LANGUAGES.find((language) => language === code);
  // A script subtag precedes the region, so the first subtag decides.
  return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
}

export function resolveLanguage(
  setting: LanguageSetting,
  preferredTags: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  return preferredTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}
