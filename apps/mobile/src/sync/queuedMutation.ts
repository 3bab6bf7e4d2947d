import type { Problem } from '@airfield/domain/errors/problem';
import type { Entity } from '@airfield/domain/records/entities';
import type { QueryParameters } from '../api/sendRequest.ts';

export type Fields = Record<string, unknown>;

/**
 * How a record looks until the server confirms. `append` adds the items of each array in `fields`, and `remove`
 * drops those with the same ids.
 */
export interface OptimisticChange {
  type: 'create' | 'update' | 'append' | 'remove' | 'delete';
  entity: Entity;
  recordId: string;
  fields: Fields;
}

export interface MutationRequest {
  airportId: string;
  entity: Entity;
  recordId: string;
  method: 'POST' | 'PATCH' | 'DELETE';
  /** Relative to the airport, unless `isAbsolutePath`. */
  path: string;
  isAbsolutePath?: boolean;
  query?: QueryParameters;
  body?: Fields;
  /** The version that the user saw. It is sent in the body. */
  version?: number;
  /** The record that the user edited, to tell a colleague's changes from theirs in a conflict. */
  baseRecord?: Fields;
  changes: OptimisticChange[];
  /** Other records that the request refers to, whose earlier mutations must land first. */
  dependencyIds?: string[];
  /** For the Sync screen, in the user's words: "Approve work order", and the record's title. */
  label: string;
  recordTitle: string;
  /** Others should be alerted at once, so the app warns while this is unsent. */
  isUrgent?: boolean;
  /** The user attests to the version that they saw, so a conflict cannot be overridden. */
  isAttestation?: boolean;
  /** Holds no user input, so a refusal drops it without asking. */
  isDisposable?: boolean;
  /** The server may answer with another record, to which the later mutations and uploads then apply. */
  mayReplaceRecord?: boolean;
}

export interface QueuedMutation extends MutationRequest {
  /** Also the request's Idempotency-Key. */
  id: string;
  createdAt: string;
  status: 'pending' | 'conflict' | 'rejected';
  /** Once true, the server may have the request, so it never changes. */
  wasSent: boolean;
  problem?: Problem;
}

export function getTouchedIds(mutation: MutationRequest): string[] {
  return [mutation.recordId, ...mutation.changes.map((change) => change.recordId)];
}

/**
 * Returns the pending mutations that no earlier mutation blocks. A failed or skipped mutation blocks later
 * ones that touch or depend on its records, and those block in turn.
 */
export function getUnblockedMutations(
  mutations: QueuedMutation[],
  skippedIds = new Set<string>(),
): QueuedMutation[] {
  const blockedRecordIds = new Set<string>();
  const unblockedMutations: QueuedMutation[] = [];
  for (const mutation of mutations) {
    const touchedIds = getTouchedIds(mutation);
    const isBlocked = [...touchedIds, ...(mutation.dependencyIds ?? [])].some((id) =>
      blockedRecordIds.has(id),
    );
    if (mutation.status === 'pending' && !isBlocked && !skippedIds.has(mutation.id))
      unblockedMutations.push(mutation);
    else for (const id of touchedIds) blockedRecordIds.add(id);
  }
  return unblockedMutations;
}
