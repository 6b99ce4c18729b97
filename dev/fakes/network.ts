import { AxiosError, type AxiosAdapter } from 'axios';

import { createEmitter } from '@/lib/emitter';
import type { NetworkService, SocketConnection, SocketFactory } from '@/services/device/types';

/** The phone's radio. Transports wrapped by it fail while it is disconnected. */
export class FakeNetwork implements NetworkService {
  isConnected = true;

  private readonly changes = createEmitter<boolean>();

  /** `false` is airplane mode. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  wrapHttpAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      const response = this.isConnected ? await adapter(config) : null;
      // Disconnecting also loses the response to a request that is in flight.
      if (response && this.isConnected) return response;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
  }

  wrapSocketFactory(openSocket: SocketFactory): SocketFactory {
    return (options) => {
      let connection: SocketConnection | null = null;
      const unsubscribe = this.subscribe((isConnected) => {
        if (isConnected) {
          connection ??= openSocket(options);
        } else if (connection) {
          connection.close();
          connection = null;
          options.onDisconnect();
        }
      });
      return {
        emit: (name, payload) => connection?.emit(name, payload),
        async request(name, payload) {
          if (!connection) throw new Error(`Cannot emit "${name}": the network is disconnected`);
          return connection.request(name, payload);
        },
        close() {
          unsubscribe();
          connection?.close();
        },
      };
    };
  }
}
