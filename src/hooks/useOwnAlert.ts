import { selectOwnAlertView, type OwnAlertView } from '@/services/alerts/alertView';
import type { OwnAlertService } from '@/services/alerts/ownAlert';
import { selectHasQueuedWrite } from '@/store/outboxSlice';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

interface OwnAlertControls extends Omit<OwnAlertService, 'start'> {
  /** On the phone's clock. The runtime sends the alert at this time, with or without a screen. */
  countdownDeadlineMs: number | null;
  alert: OwnAlertView | null;
  /** She is safe, but the server has not been told yet. */
  isResolveWaiting: boolean;
}

export function useOwnAlert(): OwnAlertControls {
  const { ownAlert } = useRuntime();
  const { startAlert, cancelCountdown, sendNow, resolveAlert } = ownAlert;
  return {
    countdownDeadlineMs: useAppSelector((state) => state.alert.countdownDeadlineMs),
    alert: useAppSelector(selectOwnAlertView),
    isResolveWaiting: useAppSelector(
      (state) => !state.alert.unsent && selectHasQueuedWrite(state, 'resolveAlert'),
    ),
    startAlert,
    cancelCountdown,
    sendNow,
    resolveAlert,
  };
}
