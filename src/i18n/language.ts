export const LANGUAGES = ['en', 'ur'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each language is named in itself, so that a rider finds hers whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ur: 'اردو' };

/** Maps a phone's ISO 639 language code to a supported language. */
export function resolveLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'ur' ? 'ur' : 'en';
}

export function getDirection(language: Language): Direction {
  return language === 'ur' ? 'rtl' : 'ltr';
}
