import type { BaseRecord } from '@airfield/domain/records/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient.ts';
import { ApiError, hasStatus } from '../api/errors.ts';
import { readStoredValue, writeStoredValue, type KeyValueStorage } from '../platform/storage.ts';
import { getUnblockedMutations, type MutationRequest, type QueuedMutation } from './queuedMutation.ts';
import { addMutation, completeMutation, replaceMutation, replaceRecordId } from './queueOperations.ts';
import { createRetryingWorker, type RetryingWorker } from './retryingWorker.ts';

const STORAGE_KEY = 'mutations';

interface MutationQueueOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  createId: () => string;
  /** Updates the cache before the mutation leaves the queue. `record` is the response, if it is the mutated record. */
  onConfirmed: (mutation: QueuedMutation, record: BaseRecord | undefined) => Promise<void>;
}

interface MutationQueueState {
  mutations: QueuedMutation[];
  /** The records that the server replaced since the app started; see `mayReplaceRecord`. */
  replacements: { oldId: string; newId: string }[];
}

export interface MutationQueue {
  store: StoreApi<MutationQueueState>;
  worker: RetryingWorker;
  /** Stores the request durably before it returns. */
  enqueueMutation: (request: MutationRequest) => void;
  /** Sends a conflicting or rejected mutation again, as a new request. */
  retryMutation: (mutation: QueuedMutation, overrides?: Partial<MutationRequest>) => void;
  discardMutation: (id: string) => void;
}

export function createMutationQueue({
  api,
  storage,
  createId,
  onConfirmed,
}: MutationQueueOptions): MutationQueue {
  const store = createStore<MutationQueueState>(() => ({
    mutations: readStoredValue<QueuedMutation[]>(storage, STORAGE_KEY) ?? [],
    replacements: [],
  }));
  /** Maps `recordId@version` to the version that this user's own change made of it. */
  const ownVersions = new Map<string, number>();

  function updateMutations(update: (mutations: QueuedMutation[]) => QueuedMutation[]): void {
    const mutations = update(store.getState().mutations);
    writeStoredValue(storage, STORAGE_KEY, mutations);
    store.setState({ mutations });
  }

  /** A form may have opened before the user's previous change landed; that is no conflict. */
  function skipOwnVersions(recordId: string, version: number | undefined): number | undefined {
    const nextVersion = ownVersions.get(`${recordId}@${version}`);
    return nextVersion === undefined ? version : skipOwnVersions(recordId, nextVersion);
  }

  async function completeWithReplacement(mutation: QueuedMutation, record: BaseRecord): Promise<void> {
    const replaceId = (queued: QueuedMutation): QueuedMutation =>
      replaceRecordId(queued, mutation.recordId, record.id);
    await onConfirmed(replaceId(mutation), record);
    if (!worker.isStarted()) return;
    // Uploads move before the dequeue, so a kill between the two writes repeats this request.
    store.setState(({ replacements }) => ({
      replacements: [...replacements, { oldId: mutation.recordId, newId: record.id }],
    }));
    updateMutations((mutations) => completeMutation(mutations, mutation, record.version).map(replaceId));
  }

  async function sendMutation(mutation: QueuedMutation): Promise<void> {
    const { id, airportId, recordId, method, path, query, body, version } = mutation;
    if (!mutation.wasSent)
      updateMutations((mutations) => replaceMutation(mutations, id, { ...mutation, wasSent: true }));

    const response = await api.request<BaseRecord | undefined>({
      method,
      path: mutation.isAbsolutePath ? path : `/airports/${airportId}${path}`,
      query,
      body: body && { ...body, version },
      headers: { 'idempotency-key': id },
    });
    const record = response?.id === recordId ? response : undefined;
    await onConfirmed(mutation, record);
    if (mutation.mayReplaceRecord && response && !record) return completeWithReplacement(mutation, response);
    // After a sign-out, the stored queue belongs to the next session, which repeats this request.
    if (!worker.isStarted()) return;

    if (record && version !== undefined && record.version > version)
      ownVersions.set(`${recordId}@${version}`, record.version);
    updateMutations((mutations) => completeMutation(mutations, mutation, record?.version));
  }

  function recordRefusal(mutation: QueuedMutation, { problem }: ApiError): void {
    const isObsolete = mutation.isDisposable || (mutation.method === 'DELETE' && problem.status === 404);
    const status = problem.code === 'version_conflict' ? 'conflict' : 'rejected';
    updateMutations((mutations) =>
      replaceMutation(
        mutations,
        mutation.id,
        isObsolete ? null : { ...mutation, wasSent: true, status, problem },
      ),
    );
  }

  /** Sends mutations in order. Returns false if some must be retried later. */
  async function sendPendingMutations(): Promise<boolean> {
    const skippedIds = new Set<string>();
    while (worker.isStarted()) {
      const [mutation] = getUnblockedMutations(store.getState().mutations, skippedIds);
      if (!mutation) break;
      try {
        await sendMutation(mutation);
      } catch (error) {
        if (!(error instanceof ApiError) || hasStatus(error, 401, 429) || !worker.isStarted()) return false;
        if (error.problem.status >= 500) skippedIds.add(mutation.id);
        else recordRefusal(mutation, error);
      }
    }
    return skippedIds.size === 0;
  }

  const worker = createRetryingWorker(sendPendingMutations);
  return {
    store,
    worker,
    enqueueMutation(request) {
      const version = skipOwnVersions(request.recordId, request.version);
      updateMutations((mutations) =>
        addMutation(mutations, {
          ...request,
          version,
          id: createId(),
          createdAt: new Date().toISOString(),
          status: 'pending',
          wasSent: false,
        }),
      );
      worker.runNow();
    },
    retryMutation(mutation, overrides) {
      updateMutations((mutations) =>
        replaceMutation(mutations, mutation.id, {
          ...mutation,
          ...overrides,
          id: createId(),
          status: 'pending',
          wasSent: false,
          problem: undefined,
        }),
      );
      worker.runNow();
    },
    discardMutation(id) {
      updateMutations((mutations) => replaceMutation(mutations, id, null));
      worker.runNow();
    },
  };
}
