import { useTranslation } from 'react-i18next';

import { formatViewers } from '@/features/sharing/sharingStatus';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useOutbox } from '@/hooks/useOutbox';
import type { OwnCheckInState } from '@/hooks/useOwnCheckIn';
import { useServerNow } from '@/hooks/useServerNow';

import { getTripPhase, type TripPhase } from './tripPhase';

const TICK_INTERVAL_MS = 5_000;

export interface OwnTrip extends OwnCheckInState {
  phase: TripPhase;
  isConnected: boolean;
  /** The interpolation values of every sentence about her watchers. */
  watchers: { names: string; count: number };
  watcherPhones: string[];
  extend(): void;
  confirmArrival(): void;
  cancel(): void;
}

export function useOwnTrip(state: OwnCheckInState): OwnTrip {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const { data: contacts = [] } = useAcceptedContacts();
  const isConnected = useConnectionStatus() === 'online';
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const { id: checkInId, deadlineAt, watcherIds } = state.checkIn;
  const viewers = watcherIds.map((viewerId) => ({ viewerId }));

  return {
    ...state,
    phase: getTripPhase(state, nowMs, isConnected),
    isConnected,
    watchers: { names: formatViewers(t, viewers, contacts), count: watcherIds.length },
    watcherPhones: contacts
      .filter(({ userId }) => watcherIds.includes(userId))
      .map(({ phone }) => phone),
    extend: () => enqueue({ kind: 'extendCheckIn', checkInId, deadlineAt }),
    confirmArrival: () => enqueue({ kind: 'arriveCheckIn', checkInId }),
    cancel: () => enqueue({ kind: 'cancelCheckIn', checkInId }),
  };
}
