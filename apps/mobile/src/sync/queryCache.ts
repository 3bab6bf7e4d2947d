import { QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { getBackoffDelayMs } from '../api/backoff.ts';
import { isRetryableError } from '../api/errors.ts';
import type { KeyValueStorage } from '../platform/storage.ts';

/** Change this when a cached response changes shape; phones then drop their cache and load it again. */
const CACHE_VERSION = '3';
const KEY_PREFIX = 'query';
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // For actions that need the server now, such as a download. Offline they fail instead of pausing.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        // Live events invalidate what changes, so age is only a fallback for a blocked WebSocket.
        staleTime: 5 * 60_000,
        gcTime: 24 * 60 * 60_000,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
        retryDelay: getBackoffDelayMs,
      },
    },
  });
}

interface QueryPersistence {
  restoration: Promise<void>;
  stop: () => void;
}

/** Restores the stored queries, then mirrors each query's updates and its removal to `storage`. */
export function persistQueries(queryClient: QueryClient, storage: KeyValueStorage): QueryPersistence {
  const queryCache = queryClient.getQueryCache();
  let isRestored = false;
  let isStopped = false;

  const persister = experimental_createQueryPersister({
    prefix: KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    storage: {
      ...storage,
      entries: () => storage.getAllKeys().map((key): [string, string] => [key, storage.getItem(key) ?? '']),
      // The persister writes asynchronously, so a sign-out or an airport switch can come first.
      setItem(key, value) {
        if (!isStopped && queryCache.get(key.slice(KEY_PREFIX.length + 1))) storage.setItem(key, value);
      },
    },
  });

  const unsubscribe = queryCache.subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`);
    if (isRestored && event.type === 'updated' && event.action.type === 'success')
      void persister.persistQuery(query);
  });

  return {
    restoration: persister.restoreQueries(queryClient).then(() => {
      isRestored = true;
    }),
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
