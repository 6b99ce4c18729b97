import { ALERT_TIMEOUT_MS } from '@/services/api/alerts';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes, runWhile } from '@/services/lifecycle';
import { getAgeMs } from '@/services/location/points';
import type { Outbox } from '@/services/outbox/outbox';
import { alertRaised, alertResolved } from '@/store/actions';
import {
  alertFailed,
  countdownCancelled,
  countdownStarted,
  selectOpenAlertId,
} from '@/store/alertSlice';
import { navigationRequested } from '@/store/navigationSlice';
import { observeState } from '@/store/store';

export const COUNTDOWN_DURATION_MS = 5_000;

export interface OwnAlertService {
  start(): Unsubscribe;
  /** Starts the countdown, or sends at once when she has turned it off. */
  startAlert(): void;
  cancelCountdown(): void;
  sendNow(): void;
  resolveAlert(): void;
}

export function createOwnAlertService(context: ServiceContext, outbox: Outbox): OwnAlertService {
  const { device, store } = context;

  const getDeadlineMs = (): number | null => store.getState().alert.countdownDeadlineMs;

  function sendNow(): void {
    const state = store.getState();
    if (selectOpenAlertId(state)) return;
    store.dispatch(
      alertRaised({
        id: device.ids.createUuid(),
        // After an app kill, the alert dates from the end of its countdown.
        raisedAtMs: Math.min(Date.now(), getDeadlineMs() ?? Infinity),
        fix: state.device.fix,
      }),
    );
    void outbox.flush();
  }

  function startCountdownTimer(): Unsubscribe {
    const timer = setTimeout(sendNow, (getDeadlineMs() ?? 0) - Date.now());
    // Android pauses timers in the background, and she can no longer cancel there anyway.
    const unsubscribe = device.appState.subscribe((status) => {
      if (status !== 'active') sendNow();
    });
    return combineUnsubscribes([() => clearTimeout(timer), unsubscribe]);
  }

  function startFailureTimer(): Unsubscribe {
    const raisedAtMs = store.getState().alert.unsent?.raisedAtMs ?? 0;
    const timer = setTimeout(
      () => store.dispatch(alertFailed()),
      Math.max(0, ALERT_TIMEOUT_MS - getAgeMs(raisedAtMs)),
    );
    return () => clearTimeout(timer);
  }

  return {
    start() {
      // A restored countdown was interrupted by an app kill, which counts as leaving the app.
      if (getDeadlineMs() !== null) sendNow();
      // An unsent alert's screen has the dialer and the text to her contacts.
      if (store.getState().alert.unsent) store.dispatch(navigationRequested({ kind: 'ownAlert' }));
      return combineUnsubscribes([
        runWhile(store, ({ alert }) => alert.countdownDeadlineMs !== null, startCountdownTimer),
        runWhile(store, ({ alert }) => alert.unsent !== null, startFailureTimer),
        observeState(
          store,
          (state) => state.alert.countdownDeadlineMs !== null || selectOpenAlertId(state) !== null,
          (isAlerting) => device.notifications.setMuted(isAlerting),
        ),
      ]);
    },
    startAlert() {
      const state = store.getState();
      if (selectOpenAlertId(state) || getDeadlineMs() !== null) return;
      if (state.settings.isCountdownEnabled) {
        store.dispatch(countdownStarted(Date.now() + COUNTDOWN_DURATION_MS));
      } else {
        sendNow();
      }
    },
    cancelCountdown: () => void store.dispatch(countdownCancelled()),
    sendNow,
    resolveAlert() {
      const alertId = selectOpenAlertId(store.getState());
      if (!alertId) return;
      store.dispatch(alertResolved({ alertId, entryId: device.ids.createUuid() }));
      void outbox.flush();
    },
  };
}
