import { toAppError } from '@/lib/errors';
import { deleteEndedSession } from '@/services/api/auth';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { onConnectivityRegained } from '@/services/lifecycle';

import { createTokenStore, ENDED_SESSION_TOKEN_KEY } from './tokenStore';

/** Completes an offline sign-out. Until then the server sends her pushes to this phone. */
export interface SessionRevoker {
  /** Attempts the revocation now, and whenever connectivity returns. */
  start(): Unsubscribe;
  queueToken(token: string | null): Promise<void>;
}

export function createSessionRevoker({ api, device, store }: ServiceContext): SessionRevoker {
  const tokenStore = createTokenStore(device, ENDED_SESSION_TOKEN_KEY);

  async function revokeQueuedToken(): Promise<void> {
    try {
      const token = await tokenStore.getToken();
      if (!token) return;
      await deleteEndedSession(api, token);
    } catch (error) {
      // A 401 means that the session has ended already. Any other failure is retried.
      if (toAppError(error).status !== 401) return;
    }
    await tokenStore.setToken(null);
  }

  return {
    start() {
      void revokeQueuedToken();
      return onConnectivityRegained(store, revokeQueuedToken);
    },
    queueToken: tokenStore.setToken,
  };
}
