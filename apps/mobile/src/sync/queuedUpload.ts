import type { Problem } from '@airfield/domain/errors/problem';
import type { MediaEntity, MediaFile } from '@airfield/domain/media/schemas';
import { getTouchedIds, getUnblockedMutations, type QueuedMutation } from './queuedMutation.ts';

export interface MediaTarget {
  entity: MediaEntity;
  recordId: string;
  /** For the Sync screen. */
  recordTitle: string;
}

export interface QueuedUpload extends MediaFile, MediaTarget {
  airportId: string;
  createdAt: string;
  /** A failed upload waits for the user to retry or discard it. */
  status: 'pending' | 'failed';
  failureCount: number;
  /** The server's reason, if it answered the last attempt. */
  problem?: Problem;
}

/** An upload follows its record's creation, and the record's earlier mutations that can be sent. */
export function isWaitingForRecord(
  { recordId, createdAt }: QueuedUpload,
  mutations: QueuedMutation[],
): boolean {
  const isRecordUnsent = mutations.some(({ changes }) =>
    changes.some((change) => change.type === 'create' && change.recordId === recordId),
  );
  return (
    isRecordUnsent ||
    getUnblockedMutations(mutations).some(
      (mutation) => mutation.createdAt <= createdAt && getTouchedIds(mutation).includes(recordId),
    )
  );
}
