import type { PermissionStatus } from '@/services/device/types';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

interface NotificationPermissionControls {
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControls {
  return {
    status: useAppSelector((state) => state.device.notificationPermission),
    requestPermission: useRuntime().deviceMonitor.requestNotificationPermission,
  };
}
