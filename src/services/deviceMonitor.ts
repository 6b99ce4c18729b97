import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes } from '@/services/lifecycle';
import { networkChanged } from '@/store/connectionSlice';
import {
  appStatusChanged,
  locationPermissionRead,
  notificationPermissionRead,
} from '@/store/deviceSlice';

/** Copies the phone's network, foreground and permission state into the store. */
export interface DeviceMonitor {
  start(): Unsubscribe;
  requestLocationPermission(): Promise<void>;
  requestBackgroundLocationPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

export function createDeviceMonitor({ device, store }: ServiceContext): DeviceMonitor {
  const { appState, crashReporter, location, network, notifications } = device;

  async function readPermissions(): Promise<void> {
    await Promise.all([
      location.getPermission().then((value) => store.dispatch(locationPermissionRead(value))),
      notifications
        .getPermission()
        .then((value) => store.dispatch(notificationPermissionRead(value))),
    ]).catch(crashReporter.captureError);
  }

  async function readAfterPrompt(prompt: Promise<unknown>): Promise<void> {
    await prompt.catch(crashReporter.captureError);
    await readPermissions();
  }

  return {
    start() {
      store.dispatch(appStatusChanged(appState.getStatus()));
      void readPermissions();
      return combineUnsubscribes([
        network.subscribe((isConnected) => store.dispatch(networkChanged(isConnected))),
        appState.subscribe((status) => {
          store.dispatch(appStatusChanged(status));
          // She may have changed a permission in Settings.
          if (status === 'active') void readPermissions();
        }),
      ]);
    },
    requestLocationPermission: () => readAfterPrompt(location.requestPermission()),
    requestBackgroundLocationPermission: () =>
      readAfterPrompt(location.requestBackgroundPermission()),
    requestNotificationPermission: () => readAfterPrompt(notifications.requestPermission()),
  };
}
