import type { TFunction } from 'i18next';

import { formatDate, formatDistance } from '@/lib/format';
import { getDistanceM, type Coordinates } from '@/lib/geo';
import { getTranslatedName } from '@/lib/translatedNames';
import type { AreaSummary } from '@/services/api/ratings';

import { containsPoint, getCenter } from './bounds';
import { formatAverage, getNearestScore, SCORE_NAMES } from './ratingScale';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export function formatAreaName(t: TFunction, language: string, area: AreaSummary): string {
  const stop = area.nearestStop;
  if (!stop) return t('ratings.area.unnamed');
  return t('ratings.area.nearStop', { name: getTranslatedName(stop, language) });
}

/** "12 ratings · last on 8 Jan". */
export function formatRatingCount(t: TFunction, { count, lastRatedOn }: AreaSummary): string {
  const countText = t('ratings.area.count', { count });
  if (lastRatedOn === null) return countText;
  return t('ratings.area.countAndDate', { countText, date: formatDate(t, lastRatedOn, 0) });
}

/** "3.7 out of 5, safe", for screen readers. */
export function describeAverage(t: TFunction, average: number | null): string {
  if (average === null) return t('ratings.area.notEnough');
  return t('ratings.area.averageLabel', {
    average: formatAverage(average),
    meaning: t(`ratings.scores.${SCORE_NAMES[getNearestScore(average)]}`),
  });
}

/** "210 m north-east". */
export function formatRelativePosition(
  t: TFunction,
  origin: Coordinates,
  area: AreaSummary,
): string {
  if (containsPoint(area.bounds, origin)) return t('ratings.list.here');
  const center = getCenter(area.bounds);
  const eastOffset = (center.lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180);
  const turns = Math.atan2(eastOffset, center.lat - origin.lat) / (2 * Math.PI);
  const direction = DIRECTIONS.at(Math.round(turns * DIRECTIONS.length)) ?? 'north';
  return t(`ratings.list.directions.${direction}`, {
    distance: formatDistance(t, getDistanceM(origin, center)),
  });
}
