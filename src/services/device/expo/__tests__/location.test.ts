import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocationService, defineLocationTask } from '@/services/device/expo/location';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const NOW_MS = 1_800_000_000_000;
const GRANTED = { status: 'granted', canAskAgain: true };
const NOTICE = { title: 'Sharing', body: 'With Amna' };

const crashReporter = { captureError: jest.fn() };
const location = createLocationService(crashReporter);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

function createLocation({ latitude = 24.86, accuracy = 12, timestamp = NOW_MS } = {}) {
  return { coords: { latitude, longitude: 67.06, accuracy }, timestamp };
}

describe('getPermission', () => {
  function readPermission(response) {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    return location.getPermission();
  }

  test.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
  ])('reads the granted accuracy from %j', async (details, isPrecise) => {
    expect(await readPermission({ ...GRANTED, ...details })).toMatchObject({ isPrecise });
  });

  test.each([
    [true, 'denied'],
    [false, 'blocked'],
  ])('takes a denial with canAskAgain %s for %s', async (canAskAgain, status) => {
    expect(await readPermission({ status: 'denied', canAskAgain })).toMatchObject({ status });
  });
});

test('the foreground prompt does not ask for the background permission', async () => {
  await location.requestPermission();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

describe.each([
  ['getCurrentFix', 'getCurrentPositionAsync'],
  ['getLastKnownFix', 'getLastKnownPositionAsync'],
])('%s', (method, expoFunction) => {
  test("keeps the fix's own time", async () => {
    Location[expoFunction].mockResolvedValue(createLocation({ timestamp: NOW_MS - 60_000 }));
    expect(await location[method]()).toEqual({
      lat: 24.86,
      lng: 67.06,
      accuracyM: 12,
      timestampMs: NOW_MS - 60_000,
    });
  });

  test('gives up on a request that never settles', async () => {
    Location[expoFunction].mockReturnValue(new Promise(() => {}));
    const fix = location[method]();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await fix).toBeNull();
  });

  test('resolves to null when the request rejects', async () => {
    Location[expoFunction].mockRejectedValue(new Error('unavailable'));
    expect(await location[method]()).toBeNull();
  });
});

test('a fix of unknown accuracy counts as coarse', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(createLocation({ accuracy: null }));
  expect((await location.getCurrentFix()).accuracyM).toBeGreaterThan(1_000);
});

describe('watchPosition', () => {
  test('has no distance filter and opens no system dialog', () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    location.watchPosition(jest.fn());
    expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test('removes a watcher that was still starting', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    location.watchPosition(jest.fn())();
    await jest.advanceTimersByTimeAsync(0);
    expect(remove).toHaveBeenCalled();
  });
});

describe('background updates', () => {
  async function getStartOptions() {
    await location.startBackgroundUpdates(NOTICE);
    return Location.startLocationUpdatesAsync.mock.calls[0][1];
  }

  test('are registered at the alert interval', async () => {
    expect(await getStartOptions()).toMatchObject({ timeInterval: 10_000 });
  });

  test('continue for a stationary rider', async () => {
    expect(await getStartOptions()).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  test('run in a foreground service that outlives the app', async () => {
    expect((await getStartOptions()).foregroundService).toEqual({
      notificationTitle: NOTICE.title,
      notificationBody: NOTICE.body,
      killServiceOnDestroy: false,
    });
  });

  test('are registered under the name of the defined task', async () => {
    defineLocationTask(jest.fn());
    await getStartOptions();
    expect(Location.startLocationUpdatesAsync.mock.calls[0][0]).toBe(
      TaskManager.defineTask.mock.calls[0][0],
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('that have started (%s) are stopped %i times', async (hasStarted, expectedCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
    await location.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('the location task', () => {
  function runTask(handleFix, body) {
    defineLocationTask(handleFix);
    return TaskManager.defineTask.mock.calls[0][1](body);
  }

  test('passes on only the newest fix of a batch', () => {
    const handleFix = jest.fn();
    runTask(handleFix, {
      data: { locations: [createLocation(), createLocation({ latitude: 25 })] },
    });
    expect(handleFix.mock.calls).toMatchObject([[{ lat: 25 }]]);
  });

  test('still runs the handler after an error, so that a queued alert is retried', () => {
    const handleFix = jest.fn();
    runTask(handleFix, { data: null, error: { code: 0, message: 'Location unknown' } });
    expect(handleFix).toHaveBeenCalledWith(null);
  });

  test('lasts as long as the handler', () => {
    const handling = new Promise(() => {});
    expect(runTask(() => handling, { data: { locations: [] } })).toBe(handling);
  });
});
