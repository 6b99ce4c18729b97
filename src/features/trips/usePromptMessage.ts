import { useTranslation } from 'react-i18next';

import { getOverdueAtMs } from './tripPhase';
import type { OwnTrip } from './useOwnTrip';
import { useTripText } from './useTripText';

/** What her silence past the deadline leads to, or has led to. */
export function usePromptMessage({ checkIn, phase, watchers }: OwnTrip): string {
  const { t } = useTranslation();
  const time = useTripText(checkIn).formatCityTime(getOverdueAtMs(checkIn));

  if (watchers.count === 0) return t('trips.noWatchers');
  if (phase === 'overdue') return t('trips.prompt.overdue', watchers);
  if (phase === 'probablyOverdue') return t('trips.prompt.probablyOverdue', watchers);
  return t('trips.prompt.answerBy', { ...watchers, time });
}
