import { useStore } from 'zustand';
import { useAccount } from './accountContext.ts';

/** Returns the id of the record that took over this user's work on record `id`, if the server made one. */
export function useReplacementId(id: string | null): string | undefined {
  return useStore(
    useAccount().mutationQueue.store,
    ({ replacements }) => replacements.find(({ oldId }) => oldId === id)?.newId,
  );
}
