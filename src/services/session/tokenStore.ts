import { AppError } from '@/lib/errors';
import type { CrashReporter, KeyValueStorage } from '@/services/device/types';

const TOKEN_KEY = 'gulrah.sessionToken';

export interface TokenStore {
  /** Rejects when the keychain is unreadable; the next call reads it again. */
  getToken(): Promise<string | null>;
  /** Takes effect for this launch even when the keychain write fails. */
  setToken(token: string | null): Promise<void>;
}

export function createTokenStore(
  secureStore: KeyValueStorage,
  crashReporter: CrashReporter,
): TokenStore {
  let cachedToken: string | null = null;

  return {
    async getToken() {
      try {
        cachedToken ??= await secureStore.getItem(TOKEN_KEY);
        return cachedToken;
      } catch (error) {
        throw new AppError('unexpected', { cause: error });
      }
    },
    async setToken(token) {
      cachedToken = token;
      const write = token
        ? secureStore.setItem(TOKEN_KEY, token)
        : secureStore.removeItem(TOKEN_KEY);
      await write.catch(crashReporter.captureError);
    },
  };
}
