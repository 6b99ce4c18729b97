import { useTranslation } from 'react-i18next';

import { getDirection, resolveLanguage, type Direction, type Language } from '@/i18n/language';

export function useLanguage(): { language: Language; direction: Direction } {
  const { i18n } = useTranslation();
  const language = resolveLanguage(i18n.language);
  return { language, direction: getDirection(language) };
}
