import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const CONNECT_TIMEOUT_MS = 3_000;
const POLL_INTERVAL_MS = 200;

export async function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves once `port` accepts connections, and rejects when `signal` aborts first. */
export async function waitForPort(host: string, port: number, signal: AbortSignal): Promise<void> {
  while (!(await isPortOpen(host, port))) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}

export async function findFreePort(host: string): Promise<number> {
  const server = createServer().listen(0, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
