import { useStore } from 'zustand';
import { useAccount, useQueuedMutations } from '../../sync/accountContext.ts';
import { getTouchedIds, type QueuedMutation } from '../../sync/queuedMutation.ts';

/** The queued mutations that hold a user's work. */
export function useUnsentMutations(): QueuedMutation[] {
  return useQueuedMutations().filter((mutation) => !mutation.isDisposable);
}

interface SyncSummary {
  unsentCount: number;
  failedCount: number;
  urgentMutation: QueuedMutation | undefined;
}

export function useSyncSummary(): SyncSummary {
  const mutations = useUnsentMutations();
  return {
    unsentCount: mutations.length,
    failedCount: mutations.filter((mutation) => mutation.status !== 'pending').length,
    urgentMutation: mutations.find((mutation) => mutation.isUrgent),
  };
}

/** Returns the record's failed mutation, or else its first pending one. */
export function useQueuedMutation(recordId: string): QueuedMutation | undefined {
  return useStore(useAccount().mutationQueue.store, ({ mutations }) => {
    const recordMutations = mutations.filter((mutation) => getTouchedIds(mutation).includes(recordId));
    return recordMutations.find((mutation) => mutation.status !== 'pending') ?? recordMutations[0];
  });
}
