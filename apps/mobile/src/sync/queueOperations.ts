import { isSubset } from 'es-toolkit/array';
import { listFieldPaths, mergeFields } from './fields.ts';
import type { QueuedMutation } from './queuedMutation.ts';

function isSameRequest(first: QueuedMutation, second: QueuedMutation): boolean {
  return (
    first.recordId === second.recordId &&
    first.method === second.method &&
    first.path === second.path &&
    first.body?.id === second.body?.id
  );
}

/** A correction restates every rejected field, so replacing the rejected mutation loses no input. */
function isCorrectedBy(mutation: QueuedMutation, correction: QueuedMutation): boolean {
  return (
    mutation.status === 'rejected' &&
    isSameRequest(mutation, correction) &&
    isSubset(listFieldPaths(correction.body ?? {}), listFieldPaths(mutation.body ?? {}))
  );
}

function combineEdits(earlier: QueuedMutation, later: QueuedMutation): QueuedMutation {
  return {
    ...earlier,
    recordTitle: later.recordTitle,
    body: mergeFields(earlier.body ?? {}, later.body ?? {}),
    changes: [...earlier.changes, ...later.changes],
    dependencyIds: [...(earlier.dependencyIds ?? []), ...(later.dependencyIds ?? [])],
  };
}

/** Returns the queue with `mutation` added. */
export function addMutation(mutations: QueuedMutation[], mutation: QueuedMutation): QueuedMutation[] {
  // A corrected request takes the rejected one's position, ahead of the mutations that wait for it.
  const rejectedMutation = mutations.find((candidate) => isCorrectedBy(candidate, mutation));
  if (rejectedMutation) return replaceMutation(mutations, rejectedMutation.id, mutation);

  // Consecutive unsent edits of one record become one request, and so at most one conflict.
  const lastMutation = mutations.at(-1);
  if (
    mutation.method === 'PATCH' &&
    lastMutation &&
    !lastMutation.wasSent &&
    isSameRequest(lastMutation, mutation)
  ) {
    return replaceMutation(mutations, lastMutation.id, combineEdits(lastMutation, mutation));
  }
  return [...mutations, mutation];
}

export function replaceMutation(
  mutations: QueuedMutation[],
  id: string,
  replacement: QueuedMutation | null,
): QueuedMutation[] {
  return mutations.flatMap((mutation) => (mutation.id === id ? (replacement ?? []) : mutation));
}

/** Removes a confirmed mutation. Later ones made on the same version now apply to `newVersion`. */
export function completeMutation(
  mutations: QueuedMutation[],
  completed: QueuedMutation,
  newVersion: number | undefined,
): QueuedMutation[] {
  const remainingMutations = replaceMutation(mutations, completed.id, null);
  if (completed.version === undefined || newVersion === undefined) return remainingMutations;

  return remainingMutations.map((mutation) =>
    mutation.recordId === completed.recordId && mutation.version === completed.version
      ? { ...mutation, version: newVersion }
      : mutation,
  );
}

/** An id is a UUID, so each occurrence in a path, a body or an optimistic change refers to that record. */
export function replaceRecordId(mutation: QueuedMutation, oldId: string, newId: string): QueuedMutation {
  return JSON.parse(JSON.stringify(mutation).replaceAll(oldId, newId)) as QueuedMutation;
}
