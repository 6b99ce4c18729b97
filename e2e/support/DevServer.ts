import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { DATABASE_URL, PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/environment';
import { waitForPort } from '../../scripts/network';

export const SERVER_HOST = '127.0.0.1';

export interface InboxMessage {
  kind: 'text' | 'push' | 'authority';
  /** An E.164 number, or the city id of an authority. */
  recipient: string;
  text: string;
  link: string | null;
  data: Record<string, unknown> | null;
}

/** The real server with its dev entry, on a database of its own. One test uses it at a time. */
export class DevServer {
  readonly url: string;
  /** What the process wrote since the current test began. */
  output = '';
  /** True after a change that the next test must not inherit. */
  isModified = false;

  private process: ChildProcess | null = null;

  constructor(
    private readonly port: number,
    private readonly databaseName: string,
  ) {
    this.url = `http://${SERVER_HOST}:${port}`;
  }

  /** Starts the server on a newly seeded database, after stopping it if it runs. */
  async reset(): Promise<void> {
    await this.stop();
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = this.databaseName;
    const args = ['-m', 'dev', '--host', SERVER_HOST, '--port', String(this.port), '--reset'];
    const child = spawn(PYTHON_PATH, args, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl.href },
    });
    this.process = child;
    this.isModified = false;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }

    const exit = new AbortController();
    child.once('close', () => exit.abort());
    await waitForPort(SERVER_HOST, this.port, exit.signal).catch(() => {
      throw new Error(`The dev server exited during startup:\n${this.output}`);
    });
  }

  async stop(): Promise<void> {
    // The database is disposable, and a graceful shutdown waits for open connections.
    if (this.process?.kill('SIGKILL')) await once(this.process, 'close');
    this.process = null;
  }

  /** Resolves to the JSON body, and rejects unless the status is 2xx. */
  async request(method: string, path: string, body?: unknown, token?: string) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** Newest first. */
  listMessages(): Promise<InboxMessage[]> {
    return this.request('GET', '/dev/inbox/messages');
  }

  /** Resolves to the newest inbox message that satisfies `predicate`. */
  async waitForMessage(predicate: (message: InboxMessage) => boolean): Promise<InboxMessage> {
    const findMessage = async () => (await this.listMessages()).find(predicate);
    await expect.poll(findMessage, { message: 'a matching dev inbox message' }).toBeDefined();
    return findMessage();
  }

  /** Resolves to the newest sign-in code that was sent to the E.164 number `phone`. */
  async waitForCode(phone: string): Promise<string> {
    const { text } = await this.waitForMessage(
      (message) => message.recipient === phone && /^\d{6}\b/.test(message.text),
    );
    return text.slice(0, 6);
  }

  async advanceClock(advanceS: number): Promise<void> {
    this.isModified = true;
    await this.request('POST', '/dev/clock', { advanceS });
  }

  /** `settings` is the body of PUT /dev/simulator. */
  async configureSimulator(settings: object) {
    this.isModified = true;
    return this.request('PUT', '/dev/simulator', settings);
  }
}
