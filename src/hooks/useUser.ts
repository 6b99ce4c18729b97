import type { UseQueryResult } from '@tanstack/react-query';

import type { User } from '@/services/api/types';
import { projectUser } from '@/services/outbox/projections';
import { selectQueuedWrites } from '@/store/outboxSlice';

import { useAccountQuery } from './useAccountQuery';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** Her account, with a queued profile edit applied. */
export function useUser(): UseQueryResult<User> {
  const { queries } = useRuntime();
  const writes = useAppSelector(selectQueuedWrites);
  return useAccountQuery({ ...queries.user, select: (user: User) => projectUser(user, writes) });
}
