import { getTranslatedName } from '@/lib/translatedNames';

import { useCities } from './useCities';
import { useLanguage } from './useLanguage';

type CityNameReader = (cityId: string | null | undefined) => string | undefined;

/** Reads a city's name in her language. An unknown city, or one that has not loaded, has none. */
export function useCityNameReader(): CityNameReader {
  const { data: cities } = useCities();
  const { language } = useLanguage();
  return (cityId) => {
    const city = cities?.find(({ id }) => id === cityId);
    return city && getTranslatedName(city, language);
  };
}

export function useCityName(cityId: string | null | undefined): string | undefined {
  return useCityNameReader()(cityId);
}
