import type { City } from '@/services/api/types';

/** The operator's translation into `language` if there is one, else the city's own name. */
export function getCityName(city: City, language: string): string {
  return city.nameTranslations?.[language] ?? city.name;
}
