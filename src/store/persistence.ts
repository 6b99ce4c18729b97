import { shallowEqual } from 'react-redux';

import type { CrashReporter, KeyValueStorage, Unsubscribe } from '@/services/device/types';

import { eraseExpiredAlertLocation, refuseExpiredRatings } from './retention';
import { stateRestored, type AppStore, type RootState } from './store';

/** A change to a persisted shape needs a new version and a migration of the queued writes. */
const STATE_VERSION = 1;
const STATE_KEY = 'gulrah/state';
const READ_ATTEMPT_COUNT = 3;

type PersistedState = Pick<RootState, 'alert' | 'clock' | 'outbox' | 'session' | 'settings'>;

interface Dependencies {
  store: AppStore;
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
  /** Deletes data that can be fetched again. */
  freeSpace(): Promise<void>;
}

export interface StorePersistence {
  restore(): Promise<void>;
  /** Saves every later change. */
  start(): Unsubscribe;
  /** Resolves once every change so far is written or has failed. It never rejects. */
  waitUntilSaved(): Promise<void>;
}

function selectPersistedState(state: RootState): PersistedState {
  const { alert, clock, outbox, session, settings } = state;
  return { alert, clock, outbox, session, settings };
}

function parseState(text: string): PersistedState {
  const { version, state } = JSON.parse(text) as { version: number; state: PersistedState };
  if (version !== STATE_VERSION) {
    throw new Error(`Stored state has version ${version}; expected ${STATE_VERSION}`);
  }
  return {
    ...state,
    alert: eraseExpiredAlertLocation(state.alert, state.clock.offsetMs),
    outbox: refuseExpiredRatings(state.outbox),
  };
}

export function createStorePersistence(dependencies: Dependencies): StorePersistence {
  const { store, storage, crashReporter, freeSpace } = dependencies;
  let savedState: PersistedState | null = null;
  let hasReadFailed = false;
  let pendingSave = Promise.resolve();

  async function readState(): Promise<PersistedState | null> {
    for (let attempt = 1; attempt <= READ_ATTEMPT_COUNT; attempt += 1) {
      try {
        const text = await storage.getItem(STATE_KEY);
        return text === null ? null : parseState(text);
      } catch (error) {
        hasReadFailed = attempt === READ_ATTEMPT_COUNT;
        if (hasReadFailed) crashReporter.captureError(error);
      }
    }
    return null;
  }

  async function writeState(): Promise<void> {
    const state = selectPersistedState(store.getState());
    if (shallowEqual(state, savedState)) return;
    // What could not be read may hold an alert, and the next launch may read it.
    if (hasReadFailed && !savedState && state.session.accountId === null) return;
    const text = JSON.stringify({ version: STATE_VERSION, state });
    try {
      await storage.setItem(STATE_KEY, text);
    } catch {
      await freeSpace();
      await storage.setItem(STATE_KEY, text);
    }
    savedState = state;
  }

  function scheduleSave(): void {
    pendingSave = pendingSave.then(writeState).catch(crashReporter.captureError);
  }

  return {
    async restore() {
      store.dispatch(stateRestored((await readState()) ?? {}));
      scheduleSave();
    },
    start: () => store.subscribe(scheduleSave),
    waitUntilSaved: () => pendingSave,
  };
}
