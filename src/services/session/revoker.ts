import { toAppError } from '@/lib/errors';
import { deleteEndedSession } from '@/services/api/auth';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes, onConnectivityRegained, runWhile } from '@/services/lifecycle';

import { createTokenStore, ENDED_SESSION_TOKEN_KEY } from './tokenStore';

const RETRY_INTERVAL_MS = 15_000;

/** Completes an offline sign-out. Until then the server sends her pushes to this phone. */
export interface SessionRevoker {
  /** Attempts the revocation now, and retries it until the server has answered. */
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

  // Signed out, she has no socket whose reconnection would show that the server is back.
  function startRetryTimer(): Unsubscribe {
    const timer = setInterval(revokeQueuedToken, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    start() {
      void revokeQueuedToken();
      return combineUnsubscribes([
        onConnectivityRegained(store, revokeQueuedToken),
        runWhile(store, ({ session }) => !session.isSignedIn, startRetryTimer),
      ]);
    },
    queueToken: tokenStore.setToken,
  };
}
