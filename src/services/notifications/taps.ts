import { z } from 'zod';

import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { navigationRequested, type NavigationIntent } from '@/store/navigationSlice';

const pushDataSchema = z.object({
  kind: z.string(),
  alertId: z.string().optional(),
  riderId: z.string().optional(),
});

function getIntent(data: unknown): NavigationIntent | null {
  const { kind, alertId, riderId } = pushDataSchema.safeParse(data).data ?? {};
  switch (kind) {
    case 'alert':
    case 'alert_resolved':
      return alertId ? { kind: 'incomingAlert', alertId } : null;
    case 'check_in_started':
    case 'check_in_extended':
    case 'check_in_overdue':
    case 'check_in_ended':
      return riderId ? { kind: 'contactMap', userId: riderId } : null;
    case 'check_in_prompt':
      return { kind: 'home' };
    case 'contact_request':
      return { kind: 'contacts' };
    default:
      return null;
  }
}

export function routeNotificationTaps({ device, store }: ServiceContext): Unsubscribe {
  return device.notifications.onTap((data) => {
    const intent = getIntent(data);
    if (intent && store.getState().session.accountId) store.dispatch(navigationRequested(intent));
  });
}
