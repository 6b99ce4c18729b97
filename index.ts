import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createRuntime } from '@/app/runtime';
import { createExpoDevice } from '@/services/device/expo/device';
import { defineLocationTask } from '@/services/device/expo/location';
import { defineRetryTask } from '@/services/device/expo/retryTask';
import { GoogleMapView } from '@/services/device/map/GoogleMapView';

const { apiUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing: set API_URL, as docs/phone-build.md describes');
}

const device = createExpoDevice({
  sentryDsn: typeof sentryDsn === 'string' ? sentryDsn : undefined,
});
const runtime = createRuntime(device, { apiUrl, appVersion: Constants.expoConfig?.version ?? '' });

defineLocationTask(runtime.handleBackgroundFix);
defineRetryTask(runtime.retryQueuedWrites);

preventAutoHideAsync().catch(device.crashReporter.captureError);
registerRootComponent(() => createElement(App, { runtime, MapView: GoogleMapView }));
