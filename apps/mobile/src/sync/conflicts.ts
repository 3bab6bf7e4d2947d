import type { BaseRecord } from '@airfield/domain/records/schemas';
import { hasDifferentValue, listFieldPaths, pickFields } from './fields.ts';
import type { MutationQueue } from './mutationQueue.ts';
import type { Fields, QueuedMutation } from './queuedMutation.ts';

interface ConflictComparison {
  currentRecord: Fields & BaseRecord;
  /** Field paths that the user edited, and whose value on the server differs. */
  contestedPaths: string[];
  /** Field paths that only a colleague changed. */
  colleaguePaths: string[];
}

export function compareConflict({
  method,
  body = {},
  baseRecord,
  problem,
}: QueuedMutation): ConflictComparison {
  const currentRecord = problem?.currentRecord as Fields & BaseRecord;
  const editedPaths = method === 'PATCH' ? listFieldPaths(body) : [];
  return {
    currentRecord,
    contestedPaths: editedPaths.filter((fieldPath) => hasDifferentValue(body, currentRecord, fieldPath)),
    colleaguePaths: listFieldPaths(currentRecord).filter(
      (fieldPath) =>
        baseRecord &&
        !editedPaths.includes(fieldPath) &&
        hasDifferentValue(baseRecord, currentRecord, fieldPath),
    ),
  };
}

/** Resends the user's values of `keptPaths` on top of the server's version, and drops the rest of the edit. */
export function resolveEditConflict(
  queue: MutationQueue,
  mutation: QueuedMutation,
  keptPaths: string[],
): void {
  if (keptPaths.length === 0) return queue.discardMutation(mutation.id);

  const { currentRecord } = compareConflict(mutation);
  const { entity, recordId } = mutation;
  const body = pickFields(mutation.body ?? {}, keptPaths);
  queue.retryMutation(mutation, {
    body,
    version: currentRecord.version,
    baseRecord: currentRecord,
    changes: [{ type: 'update', entity, recordId, fields: body }],
  });
}
