import { shallowEqual } from 'react-redux';

import { filterWrites, type WriteKind, type WriteOf } from '@/services/outbox/writes';
import { selectQueuedWrites } from '@/store/outboxSlice';

import { useAppSelector } from './useAppSelector';

/** The writes of the given kinds that the server has not answered yet, oldest first. */
export function useQueuedWrites<Kind extends WriteKind>(...kinds: Kind[]): WriteOf<Kind>[] {
  return useAppSelector((state) => filterWrites(selectQueuedWrites(state), kinds), shallowEqual);
}
