import { io } from 'socket.io-client';

import type { SocketFactory } from '@/services/device/types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export const openSocketIo: SocketFactory = (options) => {
  const socket = io(options.url, {
    auth: { token: options.token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryDelayMs = MIN_RECONNECT_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries after a transport failure, but not after the server refuses or ends a
  // connection, which leaves `socket.active` false.
  function reconnectIfInactive(): void {
    if (socket.active) return;
    retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RECONNECT_DELAY_MS;
    options.onConnect();
  });
  socket.on('disconnect', () => {
    reconnectIfInactive();
    options.onDisconnect();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') options.onUnauthorized();
    else reconnectIfInactive();
  });
  socket.onAny(options.onEvent);

  return {
    emit(name, payload) {
      // Socket.IO would send a missing payload as null, which the server rejects.
      if (socket.connected) socket.emit(name, payload ?? {});
    },
    async request(name, payload) {
      if (!socket.connected) throw new Error(`Cannot emit "${name}": the socket is disconnected`);
      return socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(name, payload);
    },
    close() {
      clearTimeout(retryTimer);
      socket.off().offAny().disconnect();
    },
  };
};
