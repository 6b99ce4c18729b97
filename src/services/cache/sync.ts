import { QueryObserver, type QueryKey, type QueryObserverOptions } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { onConnectivityRegained, runWhile, combineUnsubscribes } from '@/services/lifecycle';

import type { Queries } from './queries';
import { refreshQueries } from './queryClient';

const POLL_INTERVAL_MS = 15_000;

/** The data that socket events change, and that is polled while they cannot arrive. */
export const LIVE_QUERY_KEYS: QueryKey[] = [
  queryKeys.incomingAlerts,
  queryKeys.contacts,
  queryKeys.outgoingShares,
  queryKeys.incomingShares,
  queryKeys.openCheckIns,
];

/** Keeps the account's queries current, whether or not a screen shows them. */
export function startCacheSync(context: ServiceContext, queries: Queries): Unsubscribe {
  const { store, queryClient } = context;

  // An observer makes a query active, and only active queries are refetched on invalidation.
  function observeQuery(options: object): Unsubscribe {
    return new QueryObserver(queryClient, options as QueryObserverOptions).subscribe(() => {});
  }

  function observeAccountQueries(): Unsubscribe {
    for (const queryKey of LIVE_QUERY_KEYS) {
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    }
    const { openAlerts, user, contacts, outgoingShares, incomingShares, openCheckIns } = queries;
    const unsubscribe = combineUnsubscribes(
      [openAlerts, user, contacts, outgoingShares, incomingShares, openCheckIns].map(observeQuery),
    );
    return () => {
      unsubscribe();
      // After a 401 the cache stays for her next sign-in, but without her contacts' locations.
      for (const queryKey of [queryKeys.incomingAlerts, queryKeys.incomingShares]) {
        queryClient.removeQueries({ queryKey });
      }
    };
  }

  function refetchStaleQueries(): void {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  function pollQueries(): void {
    const { isSocketConnected, isServerReachable } = store.getState().connection;
    // Only a response clears "unreachable", so that state polls even with a connected socket.
    const livePrefixes =
      isSocketConnected && isServerReachable ? [] : LIVE_QUERY_KEYS.map((key) => key[0]);
    void queryClient.refetchQueries(
      {
        type: 'active',
        predicate: ({ queryKey, state }) =>
          state.status === 'error' || livePrefixes.includes(queryKey[0]),
      },
      // A poll joins a slow request: replacing it every 15 s would never let it finish.
      { cancelRefetch: false },
    );
  }

  function startPolling(): Unsubscribe {
    const timer = setInterval(pollQueries, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return combineUnsubscribes([
    observeQuery(queries.cities),
    runWhile(store, (state) => state.session.isSignedIn, observeAccountQueries),
    runWhile(store, (state) => state.device.appStatus !== 'background', startPolling),
    onConnectivityRegained(store, () => {
      if (store.getState().device.appStatus === 'background') return;
      refreshQueries(queryClient, ...LIVE_QUERY_KEYS);
      refetchStaleQueries();
    }),
  ]);
}
