import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/types';
import type { ServerClock } from '@/services/serverClock';
import type { AppStore } from '@/store/store';

/** What every service is built from. */
export interface ServiceContext {
  device: DeviceServices;
  store: AppStore;
  queryClient: QueryClient;
  api: ApiClient;
  clock: ServerClock;
}
