import { isConnectionError, toAppError, type AppError } from '@/lib/errors';
import { withTimeout } from '@/lib/withTimeout';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes, onConnectivityRegained, runWhile } from '@/services/lifecycle';
import {
  writeDiscarded,
  writeQueued,
  writeRefused,
  writeSettled,
  type OutboxEntry,
} from '@/store/outboxSlice';
import type { RootState } from '@/store/store';

import { sendWrite } from './handlers';
import { WRITE_TOPICS, type Write } from './writes';

const RETRY_INTERVAL_MS = 10_000;
/** Location updates that are registered for every 10 s arrive slightly early or late. */
const RETRY_TOLERANCE_MS = 1_000;
/** A write is saved before it is sent, but a stalled disk must not hold back an alert. */
const SAVE_TIMEOUT_MS = 500;

export interface Outbox {
  start(): Unsubscribe;
  /** Queues the write. A refusal is added to the store's refused writes. */
  enqueue(write: Write): void;
  /** Queues the write and waits for the first attempt, rejecting if the server refuses that. */
  submit(write: Write): Promise<'sent' | 'queued'>;
  /** Takes an equal write out of the queue. An earlier attempt may have reached the server. */
  discard(write: Write): void;
  /** Attempts every queued write, the alert first. It never rejects. */
  flush(): Promise<void>;
  /** For the location task, which may run every second and has no timers in between. */
  flushIfDue(): Promise<void>;
}

type Outcome = 'settled' | 'failed' | 'unreachable';

/** Whether a retry would get the same answer. */
function isRefusal({ code, status = 0 }: AppError): boolean {
  if (code === 'rate_limited') return false;
  return status >= 400 && status < 500 && status !== 401 && status !== 408;
}

export function selectHasSendableWrites({ session, outbox }: RootState): boolean {
  return session.isSignedIn && outbox.entries.length > 0;
}

export function createOutbox(context: ServiceContext, waitUntilSaved: () => Promise<void>): Outbox {
  const { device, store } = context;
  const submissions = new Map<string, (refusal: AppError | null) => void>();
  let alertAttempt: { entry: OutboxEntry; startedAtMs: number; result: Promise<unknown> } | null =
    null;
  let lastDrain = Promise.resolve();
  let isDrainScheduled = false;
  let lastFlushAtMs = 0;

  const getEntries = (): OutboxEntry[] => store.getState().outbox.entries;
  const findAlertEntry = () => getEntries().find(({ write }) => write.kind === 'createAlert');
  const isRetryDue = (sinceMs: number): boolean =>
    Math.abs(Date.now() - sinceMs) >= RETRY_INTERVAL_MS - RETRY_TOLERANCE_MS;

  function settleEntry({ id, write }: OutboxEntry, refusal: AppError | null): void {
    const notifySubmitter = submissions.get(id);
    if (refusal && !notifySubmitter) {
      store.dispatch(writeRefused({ id, kind: write.kind, code: refusal.code }));
    } else {
      store.dispatch(writeSettled(id));
    }
    notifySubmitter?.(refusal);
  }

  async function attemptEntry(entry: OutboxEntry): Promise<Outcome> {
    await withTimeout(waitUntilSaved(), SAVE_TIMEOUT_MS);
    if (!getEntries().some(({ id }) => id === entry.id)) return 'settled';
    try {
      await sendWrite(context, entry.write);
      settleEntry(entry, null);
      return 'settled';
    } catch (cause) {
      const error = toAppError(cause);
      if (isConnectionError(error)) return 'unreachable';
      if (error.code === 'unexpected') device.crashReporter.captureError(error);
      // No response removes an alert from the queue except its acceptance.
      if (!isRefusal(error) || entry.write.kind === 'createAlert') return 'failed';
      settleEntry(entry, error);
      return 'settled';
    }
  }

  /**
   * The alert waits for no other request. Its attempts overlap: a slow one keeps its 20 s, and
   * one that hangs on a dead connection does not delay the retry.
   */
  async function attemptAlert(): Promise<void> {
    const entry = findAlertEntry();
    if (!entry) return;
    if (alertAttempt?.entry.id !== entry.id || isRetryDue(alertAttempt.startedAtMs)) {
      alertAttempt = { entry, startedAtMs: Date.now(), result: attemptEntry(entry) };
    }
    const attempt = alertAttempt;
    await attempt.result;
    if (alertAttempt === attempt) alertAttempt = null;
  }

  async function drainQueue(): Promise<void> {
    const failedTopics = new Set<string>();
    // An "I'm safe" from before a newly raised alert shares its topic, and so is held back.
    const isSendable = ({ write }: OutboxEntry): boolean => {
      const topic = WRITE_TOPICS[write.kind];
      return !failedTopics.has(topic) && !(topic === WRITE_TOPICS.createAlert && findAlertEntry());
    };
    for (let entry; (entry = getEntries().find(isSendable));) {
      const outcome = await attemptEntry(entry);
      if (outcome === 'unreachable') return;
      if (outcome === 'failed') failedTopics.add(WRITE_TOPICS[entry.write.kind]);
    }
  }

  /** Drains run one at a time, and callers share the next one that has not begun. */
  function scheduleDrain(): Promise<void> {
    if (isDrainScheduled) return lastDrain;
    isDrainScheduled = true;
    lastDrain = lastDrain.then(() => {
      isDrainScheduled = false;
      return drainQueue();
    });
    return lastDrain;
  }

  async function flush(): Promise<void> {
    if (!store.getState().session.isSignedIn) return;
    lastFlushAtMs = Date.now();
    await attemptAlert();
    await scheduleDrain();
  }

  function queueWrite(write: Write): string {
    const id = device.ids.createUuid();
    store.dispatch(writeQueued({ id, write }));
    return id;
  }

  function startRetrying(): Unsubscribe {
    void flush();
    const timer = setInterval(flush, RETRY_INTERVAL_MS);
    return combineUnsubscribes([() => clearInterval(timer), onConnectivityRegained(store, flush)]);
  }

  return {
    start: () => runWhile(store, selectHasSendableWrites, startRetrying),
    enqueue(write) {
      queueWrite(write);
      void flush();
    },
    submit(write) {
      const id = queueWrite(write);
      return new Promise((resolve, reject) => {
        submissions.set(id, (refusal) => (refusal ? reject(refusal) : resolve('sent')));
        void flush().then(() => {
          submissions.delete(id);
          resolve('queued');
        });
      });
    },
    discard: (write) => void store.dispatch(writeDiscarded(write)),
    flush,
    flushIfDue: async () => (isRetryDue(lastFlushAtMs) ? flush() : undefined),
  };
}
