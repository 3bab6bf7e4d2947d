import type { User } from '@airfield/domain/accounts/schemas';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/apiClient.ts';
import { getAccountKey, type Session, type SessionManager } from '../api/sessionManager.ts';
import type { CoreServices } from '../platform/coreServices.ts';
import { clearStorage, createPrefixedStorage, type KeyValueStorage } from '../platform/storage.ts';
import { createCacheUpdater, type CacheUpdater } from './cacheUpdater.ts';
import type { Collection } from './collection.ts';
import { createMutationQueue, type MutationQueue } from './mutationQueue.ts';
import { createQueryClient, persistQueries } from './queryCache.ts';

/** The data of one user on one server. */
export interface Account {
  user: User;
  api: ApiClient;
  queryClient: QueryClient;
  cacheUpdater: CacheUpdater;
  mutationQueue: MutationQueue;
  collections: Collection[];
  /** This user's queues, drafts and preferences. It survives a sign-out. */
  durableStorage: KeyValueStorage;
  activeAirportStore: StoreApi<{ airportId: string | null }>;
  /** Restores the cache and starts sending the queue. */
  start: () => Promise<void>;
  stop: () => void;
}

export function createAccount(
  services: CoreServices,
  sessionManager: SessionManager,
  session: Session,
  collections: Collection[],
): Account {
  const prefix = `${getAccountKey(session)}|`;
  const cacheStorage = createPrefixedStorage(services.cacheStorage, prefix);
  const durableStorage = createPrefixedStorage(services.durableStorage, prefix);

  const api = createApiClient(services, sessionManager, session);
  const queryClient = createQueryClient();
  const cacheUpdater = createCacheUpdater(api, queryClient, collections);
  const mutationQueue = createMutationQueue({
    api,
    storage: durableStorage,
    createId: services.createId,
    onConfirmed: cacheUpdater.applyConfirmation,
  });
  const activeAirportStore = createStore(() => ({ airportId: cacheStorage.getItem('activeAirportId') }));
  let cleanupFunctions: (() => void)[] = [];

  function stop(): void {
    for (const cleanUp of cleanupFunctions) cleanUp();
    mutationQueue.worker.stop();
    queryClient.clear();
  }

  async function start(): Promise<void> {
    let isStopped = false;
    const persistence = persistQueries(queryClient, cacheStorage);
    cleanupFunctions = [
      () => (isStopped = true),
      persistence.stop,
      activeAirportStore.subscribe(({ airportId }) =>
        cacheStorage.setItem('activeAirportId', airportId ?? ''),
      ),
      services.subscribeToNetwork((isConnected) =>
        isConnected ? mutationQueue.worker.runNow() : api.setReachable(false),
      ),
      api.connectionStore.subscribe(({ offlineSince }) => {
        if (offlineSince === null) mutationQueue.worker.runNow();
      }),
      sessionManager.store.subscribe((state) => {
        if (state.session) return;
        stop();
        clearStorage(cacheStorage);
      }),
    ];
    await persistence.restoration;
    if (!isStopped) mutationQueue.worker.start();
  }

  return {
    user: session.user,
    api,
    queryClient,
    cacheUpdater,
    mutationQueue,
    collections,
    durableStorage,
    activeAirportStore,
    start,
    stop,
  };
}
