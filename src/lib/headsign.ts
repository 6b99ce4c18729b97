import type { OwnCheckIn } from '@/services/api/types';

/** The feed's translation into `language` if it has one, else the feed's own headsign. */
export function getHeadsign(
  bus: Pick<OwnCheckIn, 'headsign' | 'headsignTranslations'>,
  language: string,
): string {
  return bus.headsignTranslations?.[language] ?? bus.headsign;
}
