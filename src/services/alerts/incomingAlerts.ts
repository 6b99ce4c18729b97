import { queryKeys } from '@/lib/queryKeys';
import type { Contact, IncomingAlert } from '@/services/api/types';
import { onQueryDataChange } from '@/services/cache/queryClient';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { listUnlinkedUserIds } from '@/services/outbox/projections';
import { selectOpenAlertId } from '@/store/alertSlice';
import { navigationRequested } from '@/store/navigationSlice';
import { selectQueuedWrites } from '@/store/outboxSlice';

/** Opens Incoming Alert, unless that would cover her own countdown or alert. */
export function presentIncomingAlert(context: ServiceContext, alert: IncomingAlert): void {
  const { store, queryClient } = context;
  const state = store.getState();
  if (state.alert.countdownDeadlineMs !== null || selectOpenAlertId(state)) return;
  const contacts = queryClient.getQueryData<Contact[]>(queryKeys.contacts) ?? [];
  if (listUnlinkedUserIds(contacts, selectQueuedWrites(state)).includes(alert.riderId)) return;
  store.dispatch(navigationRequested({ kind: 'incomingAlert', alertId: alert.id }));
}

/** Presents each open alert once, when a launch, a poll or a reconnect first finds it. */
export function watchIncomingAlerts(context: ServiceContext): Unsubscribe {
  const { queryClient } = context;
  const seenAlertIds = new Set<string>();
  return onQueryDataChange(queryClient, queryKeys.openAlerts, () => {
    const alerts = queryClient.getQueryData<IncomingAlert[]>(queryKeys.openAlerts) ?? [];
    const newAlerts = alerts.filter(({ id }) => !seenAlertIds.has(id));
    newAlerts.forEach(({ id }) => seenAlertIds.add(id));
    const alert = newAlerts.find(({ acknowledgedAt }) => !acknowledgedAt) ?? newAlerts[0];
    if (alert) presentIncomingAlert(context, alert);
  });
}
