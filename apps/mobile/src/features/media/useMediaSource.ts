import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useIsOffline } from '../../sync/accountContext.ts';

export interface MediaSource<Source> {
  source: Source | undefined;
  hasFailed: boolean;
  reload: () => void;
}

/**
 * Resolves where a file can be read. Local URIs do not outlive the file cache, so they stay out of the
 * persisted queries. `loadSource` must be memoized.
 */
export function useMediaSource<Source>(
  mediaId: string,
  loadSource: () => Promise<Source>,
): MediaSource<Source> {
  const [result, setResult] = useState<{ mediaId: string; source?: Source }>();
  const [attemptCount, setAttemptCount] = useState(0);
  const isOffline = useIsOffline();
  // The phone's copy is deleted when its upload completes.
  const isQueued = useStore(useAccount().uploadQueue.store, ({ uploads }) =>
    uploads.some(({ id }) => id === mediaId),
  );

  useEffect(() => {
    let isCurrent = true;
    loadSource().then(
      (source) => isCurrent && setResult({ mediaId, source }),
      () => isCurrent && setResult({ mediaId }),
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaId, loadSource, attemptCount, isOffline, isQueued]);

  const currentResult = result?.mediaId === mediaId ? result : undefined;
  return {
    source: currentResult?.source,
    hasFailed: currentResult !== undefined && currentResult.source === undefined,
    reload() {
      setResult(undefined);
      setAttemptCount(attemptCount + 1);
    },
  };
}
