import type { Outbox } from '@/services/outbox/outbox';

import { useRuntime } from './useRuntime';

export function useOutbox(): Pick<Outbox, 'enqueue' | 'submit' | 'discard'> {
  return useRuntime().outbox;
}
