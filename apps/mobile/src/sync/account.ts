import type { User } from '@airfield/domain/accounts/schemas';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/apiClient.ts';
import { createFileClient, type FileClient } from '../api/fileClient.ts';
import { getAccountKey, type Session, type SessionManager } from '../api/sessionManager.ts';
import type { Services } from '../platform/services.ts';
import { clearStorage, createPrefixedStorage, type KeyValueStorage } from '../platform/storage.ts';
import { createCacheUpdater, type CacheUpdater } from './cacheUpdater.ts';
import type { Collection } from './collection.ts';
import { createMediaLoader, type MediaLoader } from './mediaLoader.ts';
import { createMutationQueue, type MutationQueue } from './mutationQueue.ts';
import { createQueryClient, persistQueries } from './queryCache.ts';
import { refreshDerivedQueries } from './recordCache.ts';
import { deleteUnreferencedFiles } from './storedFiles.ts';
import { createUploadQueue, type UploadQueue } from './uploadQueue.ts';

/** The data of one user on one server. */
export interface Account {
  user: User;
  api: ApiClient;
  queryClient: QueryClient;
  cacheUpdater: CacheUpdater;
  mutationQueue: MutationQueue;
  uploadQueue: UploadQueue;
  fileClient: FileClient;
  mediaLoader: MediaLoader;
  collections: Collection[];
  /** This user's queues, drafts and preferences. It survives a sign-out. */
  durableStorage: KeyValueStorage;
  activeAirportStore: StoreApi<{ airportId: string | null }>;
  /** Sends both queues without waiting for their backoff delays. */
  sendQueues: () => void;
  /** Restores the cache and starts sending the queues. */
  start: () => Promise<void>;
  stop: () => void;
}

export function createAccount(
  services: Services,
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
  const fileClient = createFileClient(services, api);
  const uploadQueue = createUploadQueue({
    api,
    fileClient,
    fileStore: services.fileStore,
    storage: durableStorage,
    mutationQueue,
    async onUploaded({ airportId, entity, recordId }) {
      await cacheUpdater.updateRecord(airportId, entity, recordId);
      void refreshDerivedQueries(queryClient, entity);
    },
  });
  const activeAirportStore = createStore(() => ({ airportId: cacheStorage.getItem('activeAirportId') }));
  let cleanupFunctions: (() => void)[] = [];

  function sendQueues(): void {
    mutationQueue.worker.runNow();
    uploadQueue.worker.runNow();
  }

  function stop(): void {
    for (const cleanUp of cleanupFunctions) cleanUp();
    mutationQueue.worker.stop();
    uploadQueue.worker.stop();
    fileClient.abortTransfers();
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
      services.subscribeToNetwork((isConnected) => (isConnected ? sendQueues() : api.setReachable(false))),
      api.connectionStore.subscribe(({ offlineSince }) => {
        if (offlineSince === null) sendQueues();
      }),
      // Uploads wait for their record's mutations.
      mutationQueue.store.subscribe(uploadQueue.worker.runNow),
      sessionManager.store.subscribe((state) => {
        if (state.session) return;
        stop();
        clearStorage(cacheStorage);
        void services.fileCache.clearFiles();
      }),
    ];
    await persistence.restoration;
    if (isStopped) return;
    mutationQueue.worker.start();
    uploadQueue.worker.start();
    void deleteUnreferencedFiles(services);
  }

  return {
    user: session.user,
    api,
    queryClient,
    cacheUpdater,
    mutationQueue,
    uploadQueue,
    fileClient,
    mediaLoader: createMediaLoader(services, api, fileClient),
    collections,
    durableStorage,
    activeAirportStore,
    sendQueues,
    start,
    stop,
  };
}
