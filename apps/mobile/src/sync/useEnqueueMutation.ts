import { useServices } from '../platform/services.ts';
import { showToast } from '../ui/toast.ts';
import { useAccount, useIsReadOnly } from './accountContext.ts';
import { useAirport } from './airportContext.ts';
import type { MutationRequest } from './queuedMutation.ts';
import { tryToStore } from './tryToStore.ts';

export interface AirportMutation extends Omit<MutationRequest, 'airportId'> {
  /** The toast that confirms the change. Without it, the change is saved silently. */
  confirmation?: string;
}

export function showReadOnlyToast(): void {
  showToast({ tone: 'warning', title: 'Read-only', body: 'Connect and sign in again to make changes.' });
}

/** Returns the one write path. The function returns false if the app is read-only or cannot store the change. */
export function useEnqueueMutation(): (mutation: AirportMutation) => boolean {
  const { playSuccessHaptic } = useServices();
  const { api, mutationQueue } = useAccount();
  const airport = useAirport();
  const isReadOnly = useIsReadOnly();

  return ({ confirmation, ...request }) => {
    if (isReadOnly) {
      if (!request.isDisposable) showReadOnlyToast();
      return false;
    }
    if (!tryToStore(() => mutationQueue.enqueueMutation({ ...request, airportId: airport.id }))) return false;
    if (confirmation) {
      const isOffline = api.connectionStore.getState().offlineSince !== null;
      playSuccessHaptic();
      showToast({
        tone: 'success',
        title: confirmation,
        body: isOffline ? 'Saved on this phone. It will sync by itself.' : undefined,
      });
    }
    return true;
  };
}
