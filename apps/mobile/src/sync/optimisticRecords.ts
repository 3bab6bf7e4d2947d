import type { Entity } from '@airfield/domain/records/entities';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import { differenceBy, unionBy } from 'es-toolkit/array';
import { mergeFields } from './fields.ts';
import {
  getUnblockedMutations,
  type Fields,
  type OptimisticChange,
  type QueuedMutation,
} from './queuedMutation.ts';

/**
 * Returns the queued changes of `entity` that screens show. A failed action shows no effect. A failed creation
 * and a conflicting edit stay visible, so that the user finds their input under its badge.
 */
export function getVisibleChanges(
  mutations: QueuedMutation[],
  airportId: string,
  entity: Entity,
): OptimisticChange[] {
  const unblockedMutations = new Set(getUnblockedMutations(mutations));
  return mutations
    .filter((mutation) => mutation.airportId === airportId)
    .flatMap((mutation) => {
      const isApplied =
        unblockedMutations.has(mutation) || (mutation.method === 'PATCH' && mutation.status !== 'rejected');
      return mutation.changes.filter(
        (change) => change.entity === entity && (isApplied || change.type === 'create'),
      );
    });
}

type ChildItem = { id: string };

/** Combines each array in `fields` with the record's array of that name, by item id. */
function combineItems(record: Fields, fields: Fields, combine: typeof unionBy<ChildItem, string>): Fields {
  const entries = Object.entries(fields).map(([name, items]): [string, unknown] => [
    name,
    combine(record[name] as ChildItem[], items as ChildItem[], (item) => item.id),
  ]);
  return { ...record, ...Object.fromEntries(entries) };
}

function applyChange(record: Fields | undefined, change: OptimisticChange): Fields | undefined {
  switch (change.type) {
    case 'create':
      return record ?? change.fields;
    case 'update':
      return record && mergeFields(record, change.fields);
    case 'append':
      // A live event can deliver the item before its mutation leaves the queue.
      return record && combineItems(record, change.fields, unionBy);
    case 'remove':
      return record && combineItems(record, change.fields, differenceBy);
    case 'delete':
      return undefined;
  }
}

/** Records without a change keep their identity, so their rows do not render again. */
export function applyChanges<Item extends BaseRecord>(records: Item[], changes: OptimisticChange[]): Item[] {
  if (changes.length === 0) return records;

  const recordsById = new Map<string, Fields | undefined>(records.map((record) => [record.id, record]));
  for (const change of changes)
    recordsById.set(change.recordId, applyChange(recordsById.get(change.recordId), change));
  return [...recordsById.values()].filter((record) => record !== undefined) as Item[];
}
