import { AppError, isConnectionError } from '@/lib/errors';
import { queryKeys } from '@/lib/queryKeys';
import { createSession, deleteSession, requestCode } from '@/services/api/auth';
import type { CodeReceipt } from '@/services/api/types';
import { deleteUser } from '@/services/api/users';
import type { CachePersistence } from '@/services/cache/persistence';
import type { ServiceContext } from '@/services/context';
import { isTrackingRequired } from '@/services/location/audience';
import type { Outbox } from '@/services/outbox/outbox';
import { REVOKING_WRITE_KINDS } from '@/services/outbox/writes';
import { accountCleared } from '@/store/actions';
import { selectOpenAlertId } from '@/store/alertSlice';
import { selectHasQueuedWrite } from '@/store/outboxSlice';
import { signedIn } from '@/store/sessionSlice';

import type { SessionRevoker } from './revoker';
import type { TokenStore } from './tokenStore';

/** Every method rejects with an AppError. */
export interface SessionService {
  requestCode(phone: string): Promise<CodeReceipt>;
  signIn(phone: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface Dependencies {
  tokenStore: TokenStore;
  revoker: SessionRevoker;
  outbox: Outbox;
  cachePersistence: CachePersistence;
}

export function createSessionService(
  context: ServiceContext,
  { tokenStore, revoker, outbox, cachePersistence }: Dependencies,
): SessionService {
  const { api, device, store, queryClient } = context;

  async function clearAccount(): Promise<void> {
    store.dispatch(accountCleared());
    // The city list is public, and holds the emergency number for the Welcome screen.
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.cities[0] });
    await Promise.all([tokenStore.setToken(null), cachePersistence.saveAll()]);
  }

  async function endSession(): Promise<void> {
    device.notifications.unregister().catch(device.crashReporter.captureError);
    await clearAccount();
  }

  async function prepareToEndSession(): Promise<void> {
    if (selectOpenAlertId(store.getState())) throw new AppError('alert_open');
    await outbox.flush();
  }

  return {
    requestCode: (phone) =>
      requestCode(api, { phone, language: store.getState().settings.language }),

    async signIn(phone, code) {
      const { language } = store.getState().settings;
      const { token, user } = await createSession(api, {
        phone,
        code,
        language,
        isWomanRider: true,
      });
      if (store.getState().session.accountId !== user.id) await clearAccount();
      await tokenStore.setToken(token);
      queryClient.setQueryData(queryKeys.user, user);
      store.dispatch(signedIn(user.id));
    },

    async signOut() {
      await prepareToEndSession();
      // Clearing the outbox would silently undo a block, a stop or an "I'm safe".
      if (selectHasQueuedWrite(store.getState(), ...REVOKING_WRITE_KINDS)) {
        throw new AppError(store.getState().connection.hasNetwork ? 'unreachable' : 'offline');
      }
      try {
        await deleteSession(api);
      } catch (error) {
        // Only the server can end her shares and her trip check-in.
        const canSignOutOffline = isConnectionError(error) && !isTrackingRequired(context);
        if (!canSignOutOffline && store.getState().session.isSignedIn) throw error;
        await revoker.queueToken(await tokenStore.getToken());
      }
      await endSession();
    },

    async deleteAccount() {
      await prepareToEndSession();
      await deleteUser(api);
      await endSession();
    },
  };
}
