import { listUnlinkedUserIds } from '@/services/outbox/projections';
import { selectQueuedWrites } from '@/store/outboxSlice';

import { useAccountQuery } from './useAccountQuery';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** The users whose block or removal is still queued. Their locations are hidden at once. */
export function useUnlinkedUserIds(): string[] {
  const { data: contacts = [] } = useAccountQuery(useRuntime().queries.contacts);
  return listUnlinkedUserIds(contacts, useAppSelector(selectQueuedWrites));
}
