import type { CrashReporter, Unsubscribe } from '@/services/device/types';
import { observeState, type AppStore, type RootState } from '@/store/store';

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** Calls `start` whenever `isRequired` becomes true, and its result when that ends. */
export function runWhile(
  store: AppStore,
  isRequired: (state: RootState) => boolean,
  start: () => Unsubscribe,
): Unsubscribe {
  let stopTask: Unsubscribe | null = null;

  function setRunning(isRunning: boolean): void {
    const stop = stopTask;
    stopTask = null;
    stop?.();
    if (isRunning) stopTask = start();
  }

  const unsubscribe = observeState(store, isRequired, setRunning);
  return () => {
    unsubscribe();
    setRunning(false);
  };
}

/** Calls `listener` when the network returns, the socket connects or the app leaves the background. */
export function onConnectivityRegained(store: AppStore, listener: () => void): Unsubscribe {
  const readSignals = ({ connection, device }: RootState): boolean[] => [
    connection.hasNetwork,
    connection.isSocketConnected,
    device.appStatus !== 'background',
  ];
  let signals = readSignals(store.getState());
  return store.subscribe(() => {
    const previousSignals = signals;
    signals = readSignals(store.getState());
    if (signals.some((signal, index) => signal && !previousSignals[index])) listener();
  });
}

/** Runs commands one at a time, so that a slow one cannot outlive the one that undoes it. */
export function createCommandQueue(
  crashReporter: CrashReporter,
): (command: () => Promise<void>) => void {
  let pendingCommand = Promise.resolve();
  return (command) => {
    pendingCommand = pendingCommand.then(command).catch(crashReporter.captureError);
  };
}
