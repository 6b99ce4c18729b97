import type { LocationAvailability } from '@/store/deviceSlice';

/** What she has to fix in a system prompt or in the phone's settings. */
export type PermissionProblem = 'denied' | 'blocked' | 'servicesOff' | 'approximate';

export function getPermissionProblem(availability: LocationAvailability): PermissionProblem | null {
  if (availability === 'loading' || availability === 'precise') return null;
  return availability === 'undetermined' ? 'denied' : availability;
}
