import type { DeviceServices } from '@/services/device/types';

import { useRuntime } from './useRuntime';

export function useDevice(): DeviceServices {
  return useRuntime().device;
}
