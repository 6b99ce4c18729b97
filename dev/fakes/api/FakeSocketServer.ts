import type { SocketFactory, SocketOptions } from '@/services/device/types';

interface Dependencies {
  isTokenValid(token: string): boolean;
  acknowledge(payload: unknown): unknown;
}

export class FakeSocketServer {
  /** Everything that the app has emitted. */
  readonly messages: { name: string; payload: unknown }[] = [];

  private isAvailable = true;
  private readonly clients = new Set<SocketOptions>();
  private readonly connectedClients = new Set<SocketOptions>();

  constructor(private readonly dependencies: Dependencies) {}

  get connectionCount(): number {
    return this.connectedClients.size;
  }

  /** Dropping the connections leaves HTTP working. Clients reconnect when it is available again. */
  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    for (const client of [...this.clients]) {
      if (isAvailable) this.connectClient(client);
      else if (this.connectedClients.delete(client)) client.onDisconnect();
    }
  }

  emit(name: string, payload: unknown): void {
    for (const client of [...this.connectedClients]) {
      client.onEvent(name, JSON.parse(JSON.stringify(payload)));
    }
  }

  readonly openSocket: SocketFactory = (client) => {
    this.clients.add(client);
    void Promise.resolve().then(() => this.connectClient(client));
    return {
      emit: (name, payload) => {
        if (this.connectedClients.has(client)) this.messages.push({ name, payload });
      },
      request: async (name, payload) => {
        if (!this.connectedClients.has(client)) throw new Error('The socket is disconnected');
        this.messages.push({ name, payload });
        return this.dependencies.acknowledge(payload);
      },
      close: () => {
        this.clients.delete(client);
        this.connectedClients.delete(client);
      },
    };
  };

  private connectClient(client: SocketOptions): void {
    if (!this.isAvailable || !this.clients.has(client) || this.connectedClients.has(client)) return;
    if (!this.dependencies.isTokenValid(client.token)) return client.onUnauthorized();
    this.connectedClients.add(client);
    client.onConnect();
  }
}
