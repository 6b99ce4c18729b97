import { getI18n } from '@/i18n/i18n';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes, createCommandQueue, runWhile } from '@/services/lifecycle';
import { selectCanReadLocation } from '@/store/deviceSlice';
import { observeState, type RootState } from '@/store/store';
import { trackingStarted, trackingStopped } from '@/store/trackingSlice';

import { isTrackingRequired, onAudienceChange } from './audience';
import type { PositionService } from './position';

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

function selectIsTracking(state: RootState): boolean {
  return state.tracking.startedAtMs !== null;
}

/** Android refuses to start updates in the background, so there they are left as they are. */
function selectBackgroundCommand(state: RootState): 'start' | 'keep' | 'stop' {
  if (!selectIsTracking(state)) return 'stop';
  return state.device.appStatus === 'active' && selectCanReadLocation(state) ? 'start' : 'keep';
}

/** Runs the foreground watcher and background updates while a share or an alert needs fixes. */
export function startTracker(context: ServiceContext, position: PositionService): Unsubscribe {
  const { device, store } = context;
  const enqueueCommand = createCommandQueue(device.crashReporter);

  function updateTrackingState(): void {
    const isRequired = isTrackingRequired(context);
    if (isRequired === selectIsTracking(store.getState())) return;
    store.dispatch(isRequired ? trackingStarted(Date.now()) : trackingStopped());
  }

  function startForegroundTracking(): Unsubscribe {
    const timer = setInterval(updateTrackingState, EXPIRY_CHECK_INTERVAL_MS);
    return combineUnsubscribes([() => clearInterval(timer), position.retainWatcher()]);
  }

  async function runBackgroundCommand(): Promise<void> {
    const state = store.getState();
    const command = selectBackgroundCommand(state);
    if (command === 'stop') await device.location.stopBackgroundUpdates();
    if (command === 'start') {
      const { t } = getI18n(state.settings.language);
      await device.location.startBackgroundUpdates({
        title: t('device.tracking.title'),
        body: t('device.tracking.body'),
      });
    }
  }

  updateTrackingState();
  return combineUnsubscribes([
    onAudienceChange(context, updateTrackingState),
    runWhile(store, selectIsTracking, startForegroundTracking),
    observeState(store, selectBackgroundCommand, () => enqueueCommand(runBackgroundCommand)),
  ]);
}
