import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { getBatteryLevelAsync } from 'expo-battery';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { openSocketIo } from '@/services/realtime/socketIo';

import type { DeviceServices } from '../types';
import { appState } from './appState';
import { createCrashReporter } from './crashReporter';
import { haptics } from './haptics';
import { linking } from './linking';
import { createLocationService } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { retryTask } from './retryTask';
import { secureStore } from './secureStore';

async function getBatteryLevel(): Promise<number | null> {
  const level = await getBatteryLevelAsync();
  return level < 0 ? null : level;
}

export function createExpoDevice({ sentryDsn }: { sentryDsn?: string }): DeviceServices {
  const crashReporter = createCrashReporter(sentryDsn);
  return {
    location: createLocationService(crashReporter),
    retryTask,
    secureStore,
    storage: AsyncStorage,
    notifications,
    network,
    linking,
    appState,
    haptics,
    battery: { getLevel: getBatteryLevel },
    locale: { getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []) },
    ids: { createUuid: randomUUID },
    crashReporter,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openSocketIo,
  };
}
