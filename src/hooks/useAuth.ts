import type { SessionService } from '@/services/session/session';

import { useRuntime } from './useRuntime';

export function useAuth(): SessionService {
  return useRuntime().session;
}
