import type { PointInput, PointReceipt } from '@/services/api/types';
import type { ServiceContext } from '@/services/context';
import type { SocketConnection, Unsubscribe } from '@/services/device/types';
import { runWhile } from '@/services/lifecycle';
import type { TokenStore } from '@/services/session/tokenStore';
import { socketChanged } from '@/store/connectionSlice';
import { sessionExpired } from '@/store/sessionSlice';

import { handleServerEvent } from './events';

const TOKEN_RETRY_DELAY_MS = 15_000;

export interface WatchedStop {
  cityId: string;
  stopId: string;
}

export interface RealtimeClient {
  /**
   * Keeps a socket open while she is signed in and the app is in the foreground. A network that
   * returns gets a new socket at once, without waiting for the backoff.
   */
  start(): Unsubscribe;
  /** Resolves to null unless the server acknowledges the point, which is never buffered. */
  sendPoint(point: PointInput): Promise<PointReceipt | null>;
  /** The server watches one stop for a socket: that of the latest call still subscribed. */
  watchArrivals(stop: WatchedStop, onUpdate: (payload: unknown) => void): Unsubscribe;
}

export function createRealtimeClient(
  context: ServiceContext,
  { apiUrl, tokenStore }: { apiUrl: string; tokenStore: TokenStore },
): RealtimeClient {
  const { device, store } = context;
  let connection: SocketConnection | null = null;
  let watchers: { stop: WatchedStop; onUpdate: (payload: unknown) => void }[] = [];

  function announceWatchedStop(): void {
    const watcher = watchers.at(-1);
    if (watcher) connection?.emit('arrivals:watch', watcher.stop);
  }

  function openConnection(token: string): void {
    connection = device.openSocket({
      url: apiUrl,
      token,
      onConnect() {
        announceWatchedStop();
        store.dispatch(socketChanged(true));
      },
      onDisconnect: () => store.dispatch(socketChanged(false)),
      onUnauthorized: () => store.dispatch(sessionExpired()),
      onEvent(name, payload) {
        if (name === 'arrivals:update') watchers.at(-1)?.onUpdate(payload);
        else handleServerEvent(context, name, payload);
      },
    });
  }

  function connectSocket(): Unsubscribe {
    let isClosed = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function openWithToken(): Promise<void> {
      const token = await tokenStore.getToken().catch(() => null);
      if (isClosed) return;
      if (token) openConnection(token);
      else retryTimer = setTimeout(openWithToken, TOKEN_RETRY_DELAY_MS);
    }

    void openWithToken();
    return () => {
      isClosed = true;
      clearTimeout(retryTimer);
      connection?.close();
      connection = null;
      store.dispatch(socketChanged(false));
    };
  }

  return {
    start: () =>
      runWhile(
        store,
        (state) =>
          state.session.isSignedIn &&
          state.connection.hasNetwork &&
          state.device.appStatus !== 'background',
        connectSocket,
      ),
    async sendPoint(point) {
      const reply = await connection?.request('point', point).catch(() => null);
      const isReceipt = typeof reply === 'object' && reply !== null && 'isTracking' in reply;
      return isReceipt ? (reply as PointReceipt) : null;
    },
    watchArrivals(stop, onUpdate) {
      const watcher = { stop, onUpdate };
      watchers.push(watcher);
      announceWatchedStop();
      return () => {
        watchers = watchers.filter((candidate) => candidate !== watcher);
        if (watchers.length > 0) announceWatchedStop();
        else connection?.emit('arrivals:unwatch');
      };
    },
  };
}
