import { queryKeys } from '@/lib/queryKeys';
import { presentIncomingAlert } from '@/services/alerts/incomingAlerts';
import type { Alert, IncomingAlert, LocationPoint } from '@/services/api/types';
import { refreshQueries } from '@/services/cache/queryClient';
import { LIVE_QUERY_KEYS } from '@/services/cache/sync';
import { dropIncomingShare, storeIncomingAlert, storePoint } from '@/services/cache/updates';
import type { ServiceContext } from '@/services/context';
import { alertSynchronized, selectOpenAlertId } from '@/store/alertSlice';
import { sessionExpired } from '@/store/sessionSlice';

/** The payload of each event from the server, except `arrivals:update`, which goes to its watcher. */
export interface ServerEvents {
  'point:update': { userId: string; point: LocationPoint };
  'share:started': { sharerId: string };
  'share:stopped': { sharerId: string };
  'alert:new': IncomingAlert;
  'alert:ack': Alert;
  'alert:update': Alert;
  'alert:resolved': { alertId: string };
  'contacts:changed': object;
  'check-in:update': { checkInId: string };
  'session:revoked': object;
}

type Handlers = {
  [Name in keyof ServerEvents]: (context: ServiceContext, payload: ServerEvents[Name]) => void;
};

function storeOwnAlert({ store }: ServiceContext, alert: Alert): void {
  if (alert.requestId === selectOpenAlertId(store.getState())) {
    store.dispatch(alertSynchronized(alert));
  }
}

const handlers: Handlers = {
  'point:update': ({ queryClient }, { userId, point }) => storePoint(queryClient, userId, point),
  'share:started': ({ queryClient }) => refreshQueries(queryClient, queryKeys.incomingShares),
  'share:stopped': ({ queryClient }, { sharerId }) => {
    dropIncomingShare(queryClient, sharerId);
    // It also ends her part in the sharer's trip check-in.
    refreshQueries(queryClient, queryKeys.openCheckIns);
  },
  'alert:new': (context, alert) => {
    storeIncomingAlert(context.queryClient, alert);
    // The event repeats when the rider raises the open alert again, and then opens it again.
    presentIncomingAlert(context, alert);
  },
  'alert:ack': storeOwnAlert,
  'alert:update': storeOwnAlert,
  'alert:resolved': ({ queryClient }) => refreshQueries(queryClient, queryKeys.incomingAlerts),
  'contacts:changed': ({ queryClient }) => refreshQueries(queryClient, ...LIVE_QUERY_KEYS),
  'check-in:update': ({ queryClient }) =>
    refreshQueries(
      queryClient,
      queryKeys.openCheckIns,
      queryKeys.outgoingShares,
      queryKeys.incomingShares,
    ),
  'session:revoked': ({ store }) => store.dispatch(sessionExpired()),
};

/** Ignores an unknown event, which a newer server may send. */
export function handleServerEvent(context: ServiceContext, name: string, payload: unknown): void {
  if (Object.hasOwn(handlers, name)) handlers[name as keyof Handlers](context, payload as never);
}
