import type { LocationPermission } from '@/services/device/types';
import { selectLocationAvailability, type LocationAvailability } from '@/store/deviceSlice';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

interface LocationPermissionControls {
  permission: LocationPermission | null;
  availability: LocationAvailability;
  requestPermission(): Promise<void>;
  /** Only when she starts a share, and only after the in-app disclosure. */
  requestBackgroundPermission(): Promise<void>;
  openSettings(): Promise<void>;
}

export function useLocationPermission(): LocationPermissionControls {
  const { device, deviceMonitor } = useRuntime();
  return {
    permission: useAppSelector((state) => state.device.locationPermission),
    availability: useAppSelector(selectLocationAvailability),
    requestPermission: deviceMonitor.requestLocationPermission,
    requestBackgroundPermission: deviceMonitor.requestBackgroundLocationPermission,
    openSettings: () => device.linking.openSettings().catch(device.crashReporter.captureError),
  };
}
