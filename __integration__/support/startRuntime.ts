import { cleanup } from '@testing-library/react-native';

import { createRuntime, type Runtime } from '@/app/runtime';

import { FakeApi } from '../../dev/fakes/api/FakeApi';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/device';
import { advanceTime } from './time';

/** 18:00 on a Monday in Karachi. */
export const START_TIME_MS = Date.parse('2027-01-11T13:00:00Z');

const CONFIG = { apiUrl: 'https://api.example.test', appVersion: '1.2.3' };

export interface StartOptions {
  signedIn?: boolean;
  /** Runs before the launch. The phone's cache is empty then. */
  arrange?: (fakes: { api: FakeApi; device: FakeDevice }) => void;
}

export interface RuntimeHarness {
  api: FakeApi;
  device: FakeDevice;
  /** The current launch. A restart replaces it. */
  runtime: Runtime;
  /** Kills the process and launches it again on the same phone, `delayMs` later. */
  restart(delayMs?: number): Promise<void>;
}

let killProcess = () => {};

afterEach(() => {
  cleanup();
  killProcess();
  jest.clearAllTimers();
});

/** A killed process sends nothing more, even from a promise that was already running. */
async function launchProcess(device: FakeDevice) {
  let isKilled = false;
  const runtime = createRuntime(
    {
      ...device,
      httpAdapter: (config) => (isKilled ? new Promise(() => {}) : device.httpAdapter(config)),
    },
    CONFIG,
  );
  killProcess = () => {
    isKilled = true;
    killProcess = () => {};
    runtime.dispose();
  };
  await runtime.ready;
  await advanceTime();
  return runtime;
}

async function signInBeforeLaunch(api: FakeApi, device: FakeDevice) {
  const runtime = await launchProcess(device);
  await runtime.session.signIn(api.data.user.phone, api.data.signInCode);
  await advanceTime();
  killProcess();
  for (const key of [...device.storage.items.keys()]) {
    if (key.startsWith('gulrah/cache/')) device.storage.items.delete(key);
  }
  api.requests.length = 0;
  api.data.pushToken = null;
}

/** Starts the runtime without React, on fake timers, a fake phone and the in-memory API. */
export async function startRuntime({ signedIn = true, arrange }: StartOptions = {}) {
  jest.useFakeTimers({ now: START_TIME_MS });
  const api = new FakeApi();
  const device = createFakeDevice(api);
  if (signedIn) await signInBeforeLaunch(api, device);
  jest.setSystemTime(START_TIME_MS);
  arrange?.({ api, device });

  const harness: RuntimeHarness = {
    api,
    device,
    runtime: await launchProcess(device),
    async restart(delayMs = 0) {
      killProcess();
      jest.setSystemTime(Date.now() + delayMs);
      harness.runtime = await launchProcess(device);
    },
  };
  return harness;
}
