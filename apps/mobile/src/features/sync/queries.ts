import { useStore } from 'zustand';
import { useAccount, useQueuedMutations } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { getTouchedIds, type QueuedMutation } from '../../sync/queuedMutation.ts';
import type { QueuedUpload } from '../../sync/queuedUpload.ts';
import { useAirports } from '../airports/queries.ts';

/** The queued mutations that hold a user's work. */
function useUnsentMutations(): QueuedMutation[] {
  return useQueuedMutations().filter((mutation) => !mutation.isDisposable);
}

/** Everything that the Sync screen lists: mutations, then uploads. */
export function useUnsentChanges(): (QueuedMutation | QueuedUpload)[] {
  const uploads = useStore(useAccount().uploadQueue.store, (state) => state.uploads);
  return [...useUnsentMutations(), ...uploads];
}

/** Returns the airport's name, unless it is the active airport. */
export function useOtherAirportName(airportId: string): string | undefined {
  const activeAirport = useAirport();
  return useAirports().data?.find(({ id }) => id === airportId && id !== activeAirport.id)?.name;
}

interface SyncSummary {
  unsentCount: number;
  failedCount: number;
  urgentMutation: QueuedMutation | undefined;
}

export function useSyncSummary(): SyncSummary {
  const mutations = useUnsentMutations();
  const changes = useUnsentChanges();
  return {
    unsentCount: changes.length,
    failedCount: changes.filter((change) => change.status !== 'pending').length,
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
