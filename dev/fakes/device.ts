import type { AxiosAdapter } from 'axios';

import type {
  BatteryService,
  CrashReporter,
  DeviceServices,
  HapticPattern,
  HapticsService,
  LocaleService,
  RetryTaskService,
  SocketFactory,
} from '@/services/device/types';

import { FakeAppState } from './appState';
import { FakeLinking } from './linking';
import { FakeLocation } from './location';
import { FakeNetwork } from './network';
import { FakeNotifications } from './notifications';
import { FakeStorage } from './storage';

export interface FakeDevice extends DeviceServices {
  location: FakeLocation;
  retryTask: RetryTaskService & { isRegistered: boolean };
  secureStore: FakeStorage;
  storage: FakeStorage;
  notifications: FakeNotifications;
  network: FakeNetwork;
  linking: FakeLinking;
  appState: FakeAppState;
  haptics: HapticsService & { playedPatterns: HapticPattern[] };
  battery: BatteryService & { level: number | null };
  locale: LocaleService & { languageCodes: string[] };
  crashReporter: CrashReporter & { errors: unknown[] };
}

export interface Transport {
  httpAdapter: AxiosAdapter;
  openSocket: SocketFactory;
}

/** `crypto.randomUUID` is missing from a preview that is served over plain HTTP. */
export function createFakeUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Creates a phone whose airplane mode cuts `transport`: the in-memory API or a real server. */
export function createFakeDevice(transport: Transport): FakeDevice {
  const network = new FakeNetwork();
  const device: FakeDevice = {
    location: new FakeLocation(),
    retryTask: {
      isRegistered: false,
      register: async () => void (device.retryTask.isRegistered = true),
      unregister: async () => void (device.retryTask.isRegistered = false),
    },
    secureStore: new FakeStorage(),
    storage: new FakeStorage(),
    notifications: new FakeNotifications(),
    network,
    linking: new FakeLinking(),
    appState: new FakeAppState(),
    haptics: { playedPatterns: [], play: (pattern) => device.haptics.playedPatterns.push(pattern) },
    battery: { level: 0.8, getLevel: async () => device.battery.level },
    locale: { languageCodes: ['en'], getLanguageCodes: () => device.locale.languageCodes },
    ids: { createUuid: createFakeUuid },
    crashReporter: { errors: [], captureError: (error) => device.crashReporter.errors.push(error) },
    httpAdapter: network.wrapHttpAdapter(transport.httpAdapter),
    openSocket: network.wrapSocketFactory(transport.openSocket),
  };
  return device;
}
