import type { Stop } from '@/services/api/transit';

export type NamedStop = Pick<Stop, 'name' | 'nameTranslations'>;

/** The feed's translation into `language` if it has one, else the feed's own name. */
export function getStopName({ name, nameTranslations }: NamedStop, language: string): string {
  return nameTranslations[language] ?? name;
}
