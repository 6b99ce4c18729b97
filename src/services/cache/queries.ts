import { queryOptions } from '@tanstack/react-query';

import { isNotFoundError } from '@/lib/errors';
import { queryKeys } from '@/lib/queryKeys';
import { getIncomingAlert, getOpenAlerts } from '@/services/api/alerts';
import { getOpenCheckIns } from '@/services/api/checkIns';
import { listContacts } from '@/services/api/contacts';
import { listIncomingShares, listOutgoingShares } from '@/services/api/shares';
import type { IncomingAlert } from '@/services/api/types';
import { getUser, listCities } from '@/services/api/users';
import type { ServiceContext } from '@/services/context';
import { alertSynchronized } from '@/store/alertSlice';
import { selectHasQueuedWrite } from '@/store/outboxSlice';

/** No event announces a change to a city, such as its UTC offset. */
const CITIES_STALE_TIME_MS = 10 * 60_000;

/** Returns the incoming alerts, and puts her own alert in the store, which owns it. */
async function fetchOpenAlerts(
  { api, store }: ServiceContext,
  signal: AbortSignal,
): Promise<IncomingAlert[]> {
  const stateBefore = store.getState();
  const { own, incoming } = await getOpenAlerts(api, signal);
  const hasUnsyncedAlertState =
    selectHasQueuedWrite(stateBefore, 'createAlert', 'resolveAlert') ||
    stateBefore.alert.countdownDeadlineMs !== null ||
    store.getState().alert !== stateBefore.alert;
  if (!hasUnsyncedAlertState && (own || stateBefore.alert.sent))
    store.dispatch(alertSynchronized(own));
  return incoming;
}

/** The queries that services/cache/sync keeps current, so that mounting a hook fetches nothing. */
export function createQueries(context: ServiceContext) {
  const { api } = context;

  function defineQuery<Data>(
    queryKey: readonly string[],
    fetchData: (signal: AbortSignal) => Promise<Data>,
  ) {
    return queryOptions({
      queryKey,
      queryFn: ({ signal }) => fetchData(signal),
      staleTime: Infinity,
    });
  }

  return {
    user: defineQuery(queryKeys.user, (signal) => getUser(api, signal)),
    cities: {
      ...defineQuery(queryKeys.cities, (signal) => listCities(api, signal)),
      staleTime: CITIES_STALE_TIME_MS,
    },
    contacts: defineQuery(queryKeys.contacts, (signal) => listContacts(api, signal)),
    outgoingShares: defineQuery(queryKeys.outgoingShares, (signal) =>
      listOutgoingShares(api, signal),
    ),
    incomingShares: defineQuery(queryKeys.incomingShares, (signal) =>
      listIncomingShares(api, signal),
    ),
    openAlerts: defineQuery(queryKeys.openAlerts, (signal) => fetchOpenAlerts(context, signal)),
    openCheckIns: defineQuery(queryKeys.openCheckIns, (signal) => getOpenCheckIns(api, signal)),
    /** A 404 becomes null, because an error would leave the last location in the cache. */
    incomingAlert: (alertId: string) =>
      defineQuery(queryKeys.incomingAlert(alertId), (signal) =>
        getIncomingAlert(api, alertId, signal).catch((error: unknown) => {
          if (isNotFoundError(error)) return null;
          throw error;
        }),
      ),
  };
}

export type Queries = ReturnType<typeof createQueries>;
