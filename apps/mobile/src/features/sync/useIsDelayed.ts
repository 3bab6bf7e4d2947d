import { useEffect, useState } from 'react';
import { useIsOffline } from '../../sync/accountContext.ts';
import type { QueuedMutation } from '../../sync/queuedMutation.ts';

const USUAL_SYNC_DURATION_MS = 800;

/** False for a mutation that is about to be confirmed, so that each online save does not flash a warning. */
export function useIsDelayed(mutation: QueuedMutation | undefined): boolean {
  const isOffline = useIsOffline();
  const [slowMutationId, setSlowMutationId] = useState<string>();
  const mutationId = mutation?.id;

  useEffect(() => {
    if (!mutationId) return;
    const timer = setTimeout(() => setSlowMutationId(mutationId), USUAL_SYNC_DURATION_MS);
    return () => clearTimeout(timer);
  }, [mutationId]);

  return (
    mutation !== undefined && (isOffline || mutation.status !== 'pending' || slowMutationId === mutationId)
  );
}
