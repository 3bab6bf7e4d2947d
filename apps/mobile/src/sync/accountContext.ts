import { createContext } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../api/sessionContext.ts';
import { useRequiredContext } from '../platform/useRequiredContext.ts';
import type { Account } from './account.ts';
import type { QueuedMutation } from './queuedMutation.ts';
import { useNow } from './useNow.ts';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Returns when the server stopped answering, or null while it answers. */
export function useOfflineSince(): string | null {
  return useStore(useAccount().api.connectionStore, (state) => state.offlineSince);
}

export function useIsOffline(): boolean {
  return useOfflineSince() !== null;
}

/** An expired session that no server has refused yet can read its cache, but not queue changes. */
export function useIsReadOnly(): boolean {
  const session = useSession();
  const now = useNow();
  return session !== null && session.refreshExpiresAt < now;
}

export function useQueuedMutations(): QueuedMutation[] {
  return useStore(useAccount().mutationQueue.store, (state) => state.mutations);
}
