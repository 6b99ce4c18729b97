import { createInstance, type i18n } from 'i18next';

import { isolateText } from '@/i18n/bidi';
import { english } from '@/i18n/english';
import { getDirection, type Language } from '@/i18n/language';
import { urdu } from '@/i18n/urdu';

const resources = { en: english, ur: urdu };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// Where Hermes lacks Intl.PluralRules, i18next applies one/other, the rule of both languages.
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: resources[language] } },
    initAsync: false,
    // React needs no HTML escaping, so the escape step isolates values in right-to-left text.
    interpolation: { escapeValue: getDirection(language) === 'rtl', escape: isolateText },
  });
  return instance;
}

const instances: Record<Language, i18n> = { en: createI18n('en'), ur: createI18n('ur') };

/** One fixed instance per language: the stored setting is the only language state. */
export function getI18n(language: Language): i18n {
  return instances[language];
}
