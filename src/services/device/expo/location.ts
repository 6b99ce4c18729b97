import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { withTimeout } from '@/lib/withTimeout';

import type { CrashReporter, LocationService, PositionFix } from '../types';
import { toPermissionStatus } from './permissions';

/** The system stores this name, so a change orphans the task on phones that are sharing. */
const LOCATION_TASK_NAME = 'gulrah-location';
const POSITION_TIMEOUT_MS = 10_000;
const WATCH_INTERVAL_MS = 5_000;
/** The alert interval. Android cannot change it in the background, so the reporter throttles. */
const BACKGROUND_INTERVAL_MS = 10_000;
/** An unknown accuracy must not pass for a good one. */
const UNKNOWN_ACCURACY_M = 10_000;

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's default distance filter would silence a rider who stands still.
  distanceInterval: 0,
  // No system dialog may cover a countdown or an alert.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    // Android may stamp a fix with satellite time, which is ahead of a slow phone clock.
    timestampMs: Math.min(timestamp, Date.now()),
  };
}

/** On some phones a position request never settles, and without a signal it rejects. */
async function readFix(
  request: Promise<Location.LocationObject | null>,
): Promise<PositionFix | null> {
  const location = await withTimeout(request, POSITION_TIMEOUT_MS).catch(() => null);
  return location && toFix(location);
}

export function createLocationService(crashReporter: CrashReporter): LocationService {
  return {
    async getPermission() {
      const [foreground, background, areServicesEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        status: toPermissionStatus(foreground),
        backgroundStatus: toPermissionStatus(background),
        isPrecise: foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
        areServicesEnabled,
      };
    },
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    getLastKnownFix: () => readFix(Location.getLastKnownPositionAsync()),
    getCurrentFix: () => readFix(Location.getCurrentPositionAsync(POSITION_OPTIONS)),
    watchPosition(listener) {
      const subscription = Location.watchPositionAsync(
        { ...POSITION_OPTIONS, timeInterval: WATCH_INTERVAL_MS },
        (location) => listener(toFix(location)),
      ).catch(crashReporter.captureError);
      return () => void subscription.then((watcher) => watcher?.remove());
    },
    startBackgroundUpdates: (notice) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...POSITION_OPTIONS,
        timeInterval: BACKGROUND_INTERVAL_MS,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // With a foreground service, updates need only the while-in-use permission.
        foregroundService: {
          notificationTitle: notice.title,
          notificationBody: notice.body,
          killServiceOnDestroy: false,
        },
      }),
    async stopBackgroundUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}

/**
 * Call it at module scope: the system may launch the app for this task alone, without React.
 * `handleFix` gets the newest fix of each batch, or null when the system reports an error.
 */
export function defineLocationTask(handleFix: (fix: PositionFix | null) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    LOCATION_TASK_NAME,
    ({ data }) => {
      const location = data?.locations?.at(-1);
      return handleFix(location ? toFix(location) : null);
    },
  );
}
