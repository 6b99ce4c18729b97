import { skipToken, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { EndedCheckIn } from '@/services/cache/endedCheckIns';

import { useServerNow } from './useServerNow';

const VISIBLE_DURATION_MS = 30 * 60_000;
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** The watched trips that ended in the last half hour while the app was connected. */
export function useEndedCheckIns(): EndedCheckIn[] {
  const nowMs = useServerNow(EXPIRY_CHECK_INTERVAL_MS);
  const { data: checkIns = [] } = useQuery<EndedCheckIn[]>({
    queryKey: queryKeys.endedCheckIns,
    queryFn: skipToken,
  });
  return checkIns.filter(({ endedAtMs }) => nowMs - endedAtMs < VISIBLE_DURATION_MS);
}
