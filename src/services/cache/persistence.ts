import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';

import type { OpenCheckIns } from '@/services/api/types';
import type { DeviceServices, Unsubscribe } from '@/services/device/types';

/** Raise it when the shape of a persisted response changes. Other versions are discarded. */
const CACHE_VERSION = 1;

interface CacheGroup {
  storageKey: string;
  keyPrefixes: string[];
  maxSizeBytes: number;
}

// Android's AsyncStorage cannot read a value over 2 MB and holds 6 MB in all. These limits leave
// room to rewrite the largest group and still save an alert.
const ACCOUNT_GROUP: CacheGroup = {
  storageKey: 'gulrah/cache/account',
  keyPrefixes: ['user', 'cities', 'contacts', 'outgoingShares', 'openCheckIns'],
  maxSizeBytes: 200_000,
};
const TRANSIT_GROUPS: CacheGroup[] = [
  { storageKey: 'gulrah/cache/stops', keyPrefixes: ['stops'], maxSizeBytes: 1_800_000 },
  { storageKey: 'gulrah/cache/schedules', keyPrefixes: ['schedule'], maxSizeBytes: 1_500_000 },
];
const CACHE_GROUPS = [ACCOUNT_GROUP, ...TRANSIT_GROUPS];

/** The allow-list. No key that holds a contact's location may be on it. */
export const PERSISTED_KEY_PREFIXES = CACHE_GROUPS.flatMap((group) => group.keyPrefixes);

type StoredQuery = DehydratedState['queries'][number];

export interface CachePersistence {
  restore(): Promise<void>;
  /** Saves a group whenever the data of one of its queries changes. */
  start(): Unsubscribe;
  saveAll(): Promise<void>;
  deleteTransitGroups(): Promise<void>;
}

function isInGroup(group: CacheGroup, queryKey: readonly unknown[]): boolean {
  return group.keyPrefixes.includes(String(queryKey[0]));
}

/** Keeps only her own data, marked to be refetched after a restart. */
function toStoredQuery({ queryKey, queryHash, state, dehydratedAt }: StoredQuery): StoredQuery {
  const data =
    queryKey[0] === 'openCheckIns' ? { ...(state.data as OpenCheckIns), watched: [] } : state.data;
  return {
    queryKey,
    queryHash,
    dehydratedAt,
    state: {
      ...state,
      data,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Takes the most recently fetched queries that fit in the group's size limit. */
function serializeGroup(queryClient: QueryClient, group: CacheGroup): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      isInGroup(group, queryKey) && state.data !== undefined,
  });
  queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const storedQueries: StoredQuery[] = [];
  let remainingBytes = group.maxSizeBytes;
  for (const query of queries.map(toStoredQuery)) {
    const sizeBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (sizeBytes > remainingBytes) continue;
    remainingBytes -= sizeBytes;
    storedQueries.push(query);
  }
  return JSON.stringify({ version: CACHE_VERSION, queries: storedQueries });
}

export function createCachePersistence(
  queryClient: QueryClient,
  { storage, crashReporter }: Pick<DeviceServices, 'storage' | 'crashReporter'>,
): CachePersistence {
  let pendingSave = Promise.resolve();

  async function restoreGroup(group: CacheGroup): Promise<void> {
    const text = await storage.getItem(group.storageKey);
    if (text === null) return;
    const { version, queries } = JSON.parse(text) as { version: number; queries: StoredQuery[] };
    if (version === CACHE_VERSION) hydrate(queryClient, { queries, mutations: [] });
  }

  function saveGroup(group: CacheGroup): Promise<void> {
    pendingSave = pendingSave
      .then(() => storage.setItem(group.storageKey, serializeGroup(queryClient, group)))
      .catch(crashReporter.captureError);
    return pendingSave;
  }

  return {
    async restore() {
      await Promise.all(
        CACHE_GROUPS.map((group) => restoreGroup(group).catch(crashReporter.captureError)),
      );
    },
    start: () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const group = CACHE_GROUPS.find((candidate) => isInGroup(candidate, event.query.queryKey));
        if (group) void saveGroup(group);
      }),
    async saveAll() {
      await Promise.all(CACHE_GROUPS.map(saveGroup));
    },
    async deleteTransitGroups() {
      await Promise.all(TRANSIT_GROUPS.map((group) => storage.removeItem(group.storageKey)));
    },
  };
}
