import type { UseQueryResult } from '@tanstack/react-query';

import type { Contact } from '@/services/api/types';
import { projectContacts, type ContactView } from '@/services/outbox/projections';
import { selectQueuedWrites } from '@/store/outboxSlice';

import { useAccountQuery } from './useAccountQuery';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** Her contacts, with the queued writes applied and marked `isWaiting`. */
export function useContacts(): UseQueryResult<ContactView[]> {
  const { queries } = useRuntime();
  const writes = useAppSelector(selectQueuedWrites);
  return useAccountQuery({
    ...queries.contacts,
    select: (contacts: Contact[]) => projectContacts(contacts, writes),
  });
}
