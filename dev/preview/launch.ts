import axios from 'axios';

import { createRuntime, type Runtime } from '@/app/runtime';
import { queryKeys } from '@/lib/queryKeys';
import type { KeyValueStorage } from '@/services/device/types';
import { openSocketIo } from '@/services/realtime/socketIo';
import { createTokenStore, SESSION_TOKEN_KEY } from '@/services/session/tokenStore';
import { signedIn } from '@/store/sessionSlice';
import { settingsChanged } from '@/store/settingsSlice';

import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { getFontScale, setFontScale } from './fontScale';
import type { DeviceState, LaunchOptions } from './types';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
const DEVICE_STATE_KEY = 'preview/deviceState';

/** Each browser tab has its own `sessionStorage`, so each tab is a separate phone. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

function getDeviceState({ network, location, notifications }: FakeDevice): DeviceState {
  return {
    isAirplaneMode: !network.isConnected,
    position: location.position,
    locationPermission: location.permission,
    notificationPermission: notifications.permission,
    fontScale: getFontScale(),
  };
}

function updateDeviceState(device: FakeDevice, changes: Partial<DeviceState>): void {
  const { isAirplaneMode, position, locationPermission, notificationPermission, fontScale } =
    changes;
  if (isAirplaneMode !== undefined) device.network.setConnected(!isAirplaneMode);
  if (locationPermission) device.location.setPermission(locationPermission);
  if (notificationPermission) device.notifications.permission = notificationPermission;
  if (position !== undefined) device.location.setPosition(position);
  if (fontScale !== undefined) setFontScale(fontScale);
  // The app reads permissions when it returns from the phone's settings.
  if (locationPermission || notificationPermission) device.appState.setStatus('active');
}

/** Starts the app's runtime on a fake phone, and publishes its controls as `window.preview`. */
export async function launchRuntime(options: LaunchOptions = {}): Promise<Runtime> {
  const { apiUrl = DEFAULT_API_URL } = options;
  const savedState = sessionStorage.getItem(DEVICE_STATE_KEY);
  const { deviceState, language, session }: LaunchOptions = savedState
    ? { deviceState: JSON.parse(savedState) as DeviceState }
    : options;

  const device = createFakeDevice({
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openSocketIo,
  });
  // The server gives a push token to one account only, so each tab needs its own.
  device.notifications.pushToken = { token: device.ids.createUuid(), platform: 'android' };
  updateDeviceState(device, deviceState ?? {});
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(getDeviceState(device))),
  );
  const services = {
    ...device,
    storage: tabStorage,
    secureStore: tabStorage,
    crashReporter: { captureError: console.error },
  };
  if (session) await createTokenStore(services, SESSION_TOKEN_KEY).setToken(session.token);

  const runtime = createRuntime(services, { apiUrl, appVersion: 'preview' });
  await runtime.ready;

  const { store, queryClient } = runtime;
  if (language) store.dispatch(settingsChanged({ language }));
  if (session) {
    queryClient.setQueryData(queryKeys.user, session.user);
    store.dispatch(signedIn(session.user.id));
  }

  window.preview = {
    apiUrl,
    device,
    getDeviceState: () => getDeviceState(device),
    updateDeviceState: (changes) => updateDeviceState(device, changes),
    getLanguage: () => store.getState().settings.language,
    setLanguage: (nextLanguage) => store.dispatch(settingsChanged({ language: nextLanguage })),
  };
  return runtime;
}
