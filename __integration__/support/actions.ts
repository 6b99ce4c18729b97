import { selectOwnAlertView } from '@/services/alerts/alertView';
import type { AppStatus } from '@/services/device/types';
import type { Write } from '@/services/outbox/writes';

import { AMNA } from '../../dev/fakes/api/factories';
import type { RuntimeHarness } from './startRuntime';
import { HOUR_MS, runAndSettle } from './time';

export function setConnected({ device }: RuntimeHarness, isConnected: boolean) {
  return runAndSettle(() => device.network.setConnected(isConnected));
}

export function setAppStatus({ device }: RuntimeHarness, status: AppStatus) {
  return runAndSettle(() => device.appState.setStatus(status));
}

export function emitEvent({ api }: RuntimeHarness, name: string, payload: unknown = {}) {
  return runAndSettle(() => api.socket.emit(name, payload));
}

export function enqueueWrite({ runtime }: RuntimeHarness, write: Write) {
  return runAndSettle(() => runtime.outbox.enqueue(write));
}

export function shareForAnHour(app: RuntimeHarness, viewerId = AMNA.userId) {
  const expiresAtMs = app.runtime.clock.getServerNow() + HOUR_MS;
  return enqueueWrite(app, { kind: 'startShare', viewerId, expiresAtMs });
}

export function raiseAlert({ runtime }: RuntimeHarness) {
  return runAndSettle(runtime.ownAlert.sendNow);
}

export function resolveAlert({ runtime }: RuntimeHarness) {
  return runAndSettle(runtime.ownAlert.resolveAlert);
}

export function getAlert({ runtime }: RuntimeHarness) {
  return selectOwnAlertView(runtime.store.getState());
}

export function listAlertRequests({ api }: RuntimeHarness) {
  return api.listRequests('post', '/v1/alerts');
}

export function listQueuedKinds({ runtime }: RuntimeHarness) {
  return runtime.store.getState().outbox.entries.map(({ write }) => write.kind);
}

/** Everything in the phone's unencrypted storage, as one text. */
export function readStorage({ device }: RuntimeHarness) {
  return [...device.storage.items.values()].join('\n');
}
