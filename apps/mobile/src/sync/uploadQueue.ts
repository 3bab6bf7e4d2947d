import type { MediaFile } from '@airfield/domain/media/schemas';
import { uniqBy } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient.ts';
import { ApiError, hasStatus, isRetryableError } from '../api/errors.ts';
import type { FileClient } from '../api/fileClient.ts';
import type { FileStore } from '../platform/mediaServices.ts';
import { readStoredValue, writeStoredValue, type KeyValueStorage } from '../platform/storage.ts';
import type { MutationQueue } from './mutationQueue.ts';
import { isWaitingForRecord, type MediaTarget, type QueuedUpload } from './queuedUpload.ts';
import { createRetryingWorker, type RetryingWorker } from './retryingWorker.ts';
import { sendMediaFile } from './sendMediaFile.ts';
import { deleteStoredFile } from './storedFiles.ts';

const STORAGE_KEY = 'uploads';
const MAX_FAILURE_COUNT = 5;

interface UploadQueueOptions {
  api: ApiClient;
  fileClient: FileClient;
  fileStore: FileStore;
  storage: KeyValueStorage;
  mutationQueue: MutationQueue;
  /** Updates the cache before the upload leaves the queue. */
  onUploaded: (upload: QueuedUpload) => Promise<void>;
}

interface UploadQueueState {
  uploads: QueuedUpload[];
  /** The upload in flight. `ratio` is from 0 to 1. */
  progress: { id: string; ratio: number } | null;
}

export interface UploadQueue {
  store: StoreApi<UploadQueueState>;
  worker: RetryingWorker;
  /** Stores the uploads durably before it returns. The files must be in the file store. */
  enqueueUploads: (airportId: string, target: MediaTarget, files: MediaFile[]) => void;
  retryUpload: (id: string) => void;
  discardUpload: (file: MediaFile) => void;
}

export function createUploadQueue(options: UploadQueueOptions): UploadQueue {
  const { api, fileStore, storage, mutationQueue, onUploaded } = options;
  const store = createStore<UploadQueueState>(() => ({
    uploads: readStoredValue<QueuedUpload[]>(storage, STORAGE_KEY) ?? [],
    progress: null,
  }));
  let abortController = new AbortController();

  function saveUploads(uploads: QueuedUpload[]): void {
    writeStoredValue(storage, STORAGE_KEY, uploads);
    store.setState({ uploads });
  }

  function updateUpload(id: string, changes: Partial<QueuedUpload>): void {
    saveUploads(
      store.getState().uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(file: MediaFile): void {
    saveUploads(store.getState().uploads.filter(({ id }) => id !== file.id));
    void deleteStoredFile(fileStore, file);
  }

  async function sendUpload(upload: QueuedUpload): Promise<void> {
    const onProgress = (ratio: number): void => store.setState({ progress: { id: upload.id, ratio } });
    abortController = new AbortController();
    onProgress(0);
    try {
      await sendMediaFile(options, upload, { signal: abortController.signal, onProgress });
      await onUploaded(upload);
      // After a sign-out, the stored queue belongs to the next session, which repeats this upload.
      if (worker.isStarted()) removeUpload(upload);
    } finally {
      store.setState({ progress: null });
    }
  }

  function checkServerReachable(): Promise<boolean> {
    return api.request({ path: '/health' }).then(
      () => true,
      () => false,
    );
  }

  async function recordFailure(upload: QueuedUpload, error: unknown): Promise<void> {
    const problem = error instanceof ApiError ? error.problem : undefined;
    const isOnline = problem !== undefined || (await checkServerReachable());
    if (!isOnline || hasStatus(error, 401) || !worker.isStarted()) return;

    const failureCount = upload.failureCount + 1;
    const isRetried = isRetryableError(error) && failureCount < MAX_FAILURE_COUNT;
    updateUpload(upload.id, { status: isRetried ? 'pending' : 'failed', failureCount, problem });
  }

  function listSendableUploads(): QueuedUpload[] {
    const { mutations } = mutationQueue.store.getState();
    return store
      .getState()
      .uploads.filter((upload) => upload.status === 'pending' && !isWaitingForRecord(upload, mutations));
  }

  /** Tries each upload once, in order. Returns false if some must be retried later. */
  async function sendPendingUploads(): Promise<boolean> {
    const failedIds = new Set<string>();
    while (worker.isStarted()) {
      const upload = listSendableUploads().find(({ id }) => !failedIds.has(id));
      if (!upload) break;
      if (api.connectionStore.getState().offlineSince !== null) {
        // An answer starts another run, through the connection store.
        await checkServerReachable();
        return false;
      }
      try {
        await sendUpload(upload);
      } catch (error) {
        failedIds.add(upload.id);
        await recordFailure(upload, error);
      }
    }
    return listSendableUploads().length === 0;
  }

  const worker = createRetryingWorker(sendPendingUploads);

  mutationQueue.store.subscribe(({ replacements }, previousState) => {
    for (const { oldId, newId } of replacements.slice(previousState.replacements.length)) {
      const { uploads } = store.getState();
      saveUploads(
        uploads.map((upload) => (upload.recordId === oldId ? { ...upload, recordId: newId } : upload)),
      );
    }
  });
  return {
    store,
    worker,
    enqueueUploads(airportId, target, files) {
      const createdAt = new Date().toISOString();
      const newUploads = files.map((file): QueuedUpload => ({
        ...file,
        ...target,
        airportId,
        createdAt,
        status: 'pending',
        failureCount: 0,
      }));
      saveUploads(uniqBy([...store.getState().uploads, ...newUploads], ({ id }) => id));
      worker.runNow();
    },
    retryUpload(id) {
      updateUpload(id, { status: 'pending', failureCount: 0, problem: undefined });
      worker.runNow();
    },
    discardUpload(file) {
      if (store.getState().progress?.id === file.id) abortController.abort();
      removeUpload(file);
    },
  };
}
