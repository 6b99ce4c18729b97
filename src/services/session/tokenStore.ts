import { AppError } from '@/lib/errors';
import type { DeviceServices } from '@/services/device/types';

export const SESSION_TOKEN_KEY = 'gulrah.sessionToken';
export const ENDED_SESSION_TOKEN_KEY = 'gulrah.endedSessionToken';

export interface TokenStore {
  /** Rejects when the keychain is unreadable; the next call reads it again. */
  getToken(): Promise<string | null>;
  /** Takes effect for this launch even when the keychain write fails. */
  setToken(token: string | null): Promise<void>;
}

export function createTokenStore(
  { secureStore, crashReporter }: DeviceServices,
  key: string,
): TokenStore {
  let cachedToken: string | null = null;

  return {
    async getToken() {
      try {
        cachedToken ??= await secureStore.getItem(key);
        return cachedToken;
      } catch (error) {
        throw new AppError('unexpected', { cause: error });
      }
    },
    async setToken(token) {
      cachedToken = token;
      const write = token ? secureStore.setItem(key, token) : secureStore.removeItem(key);
      await write.catch(crashReporter.captureError);
    },
  };
}
