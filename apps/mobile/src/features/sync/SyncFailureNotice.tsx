import { getProblemMessage } from '@airfield/domain/errors/problem';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { ConflictSheet } from './ConflictSheet.tsx';
import { useQueuedMutation } from './queries.ts';
import { SYNC_BADGES } from './SyncBadge.tsx';

/** Leads from a record to the fix for its failed change. A record opened with a conflict asks at once. */
export function SyncFailureNotice({ recordId }: { recordId: string }): ReactElement | null {
  const mutation = useQueuedMutation(recordId);
  const [isResolving, setIsResolving] = useState(mutation?.status === 'conflict');
  if (!mutation?.problem) return null;

  const isConflict = mutation.status === 'conflict';
  return (
    <>
      <Banner
        icon={SYNC_BADGES[mutation.status].icon}
        tone="danger"
        title={`“${mutation.label}” was not saved`}
        message={getProblemMessage(mutation.problem)}
        onPress={() => (isConflict ? setIsResolving(true) : router.push('/sync'))}
      />
      {isConflict && isResolving && (
        <ConflictSheet mutation={mutation} onClose={() => setIsResolving(false)} />
      )}
    </>
  );
}
