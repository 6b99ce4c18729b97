import { projectShares, type ShareView } from '@/services/outbox/projections';
import { selectHasQueuedWrite, selectQueuedWrites } from '@/store/outboxSlice';

import { useAccountQuery } from './useAccountQuery';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';
import { useServerNow } from './useServerNow';

const EXPIRY_CHECK_INTERVAL_MS = 5_000;

interface OutgoingShareControls {
  shares: ShareView[];
  /** The phone has stopped sending, but the server still shows her last point. */
  isStopWaiting: boolean;
  /** A null `durationS` shares until she turns it off. */
  startShare(viewerId: string, durationS: number | null): void;
  stopShare(viewerId: string): void;
  /** Also ends a trip check-in. */
  stopAllShares(): void;
}

export function useOutgoingShares(): OutgoingShareControls {
  const { clock, outbox, queries } = useRuntime();
  const { data: shares } = useAccountQuery(queries.outgoingShares);
  const { data: contacts } = useAccountQuery(queries.contacts);
  const { data: checkIns } = useAccountQuery(queries.openCheckIns);
  const writes = useAppSelector(selectQueuedWrites);
  const nowMs = useServerNow(EXPIRY_CHECK_INTERVAL_MS);

  return {
    shares: projectShares({ shares, contacts, checkIns }, writes, nowMs),
    isStopWaiting: useAppSelector((state) =>
      selectHasQueuedWrite(state, 'stopShare', 'stopAllShares'),
    ),
    startShare(viewerId, durationS) {
      const expiresAtMs = durationS === null ? null : clock.getServerNow() + durationS * 1000;
      outbox.enqueue({ kind: 'startShare', viewerId, expiresAtMs });
    },
    stopShare: (viewerId) => outbox.enqueue({ kind: 'stopShare', viewerId }),
    stopAllShares: () => outbox.enqueue({ kind: 'stopAllShares' }),
  };
}
