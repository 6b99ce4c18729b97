import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status !== 'denied') return status;
  return canAskAgain ? 'denied' : 'blocked';
}
