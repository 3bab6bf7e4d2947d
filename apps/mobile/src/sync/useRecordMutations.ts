import { ENTITIES } from '@airfield/domain/records/entities';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import { capitalizeText } from '@airfield/domain/text/format';
import { useAccount } from './accountContext.ts';
import { getCollectionPath, getRecordPath, type Collection } from './collection.ts';
import { getChangedFields } from './fields.ts';
import type { Fields, OptimisticChange } from './queuedMutation.ts';
import { useEnqueueMutation, type AirportMutation } from './useEnqueueMutation.ts';

interface MutationOptions extends Partial<
  Pick<
    AirportMutation,
    'label' | 'confirmation' | 'dependencyIds' | 'isUrgent' | 'isAttestation' | 'mayReplaceRecord'
  >
> {
  /** Optimistic changes to other records. They are fetched again once the server confirms. */
  sideEffects?: OptimisticChange[];
}

interface ActionOptions<Item> extends MutationOptions {
  label: string;
  body?: Fields;
  /** The fields that the server is expected to set. */
  optimisticFields: Partial<Item>;
}

/** Each function returns false if the app is read-only and refused the change. */
export interface RecordMutations<Item> {
  /** `body` and `serverFields` together make the record that is shown until the server confirms. */
  createRecord: <Body extends Fields & { id: string }>(
    body: Body,
    serverFields: Omit<Item, keyof Body | keyof BaseRecord>,
    options?: MutationOptions,
  ) => boolean;
  /** Sends those of `values` that differ from `record`, which is the version that the user saw. */
  updateRecord: (record: Item, values: Fields, options?: MutationOptions) => boolean;
  performAction: (record: Item, action: string, options: ActionOptions<Item>) => boolean;
  /** A `reason` voids a record under retention. */
  deleteRecord: (record: Item, reason?: string, options?: MutationOptions) => boolean;
}

export function buildBaseRecord(id: string, userId: string): BaseRecord {
  const now = new Date().toISOString();
  return { id, version: 1, createdAt: now, createdBy: userId, updatedAt: now, updatedBy: userId };
}

/** Builds the queued requests for the API's four kinds of write. */
export function useRecordMutations<Item extends BaseRecord>(
  collection: Collection<Item>,
): RecordMutations<Item> {
  const { user } = useAccount();
  const enqueueMutation = useEnqueueMutation();
  const { entity } = collection;
  const noun = ENTITIES[entity].label;

  function enqueueChange(
    record: Item,
    change: Pick<OptimisticChange, 'type' | 'fields'>,
    {
      sideEffects = [],
      ...request
    }: MutationOptions & Omit<AirportMutation, 'entity' | 'recordId' | 'recordTitle' | 'changes'>,
  ): boolean {
    const target = { entity, recordId: record.id };
    return enqueueMutation({
      ...request,
      ...target,
      recordTitle: collection.getTitle({ ...record, ...change.fields }),
      changes: [{ ...change, ...target }, ...sideEffects],
    });
  }

  return {
    createRecord(body, serverFields, options) {
      const record = { ...buildBaseRecord(body.id, user.id), ...body, ...serverFields } as unknown as Item;
      return enqueueChange(
        record,
        { type: 'create', fields: record },
        {
          method: 'POST',
          path: getCollectionPath(entity),
          body,
          label: `New ${noun}`,
          confirmation: `${capitalizeText(noun)} saved`,
          ...options,
        },
      );
    },
    updateRecord(record, values, options) {
      const body = getChangedFields(record, values);
      if (Object.keys(body).length === 0) return true;
      return enqueueChange(
        record,
        { type: 'update', fields: body },
        {
          method: 'PATCH',
          path: getRecordPath(entity, record.id),
          body,
          version: record.version,
          baseRecord: record,
          label: `Edit ${noun}`,
          confirmation: `${capitalizeText(noun)} saved`,
          ...options,
        },
      );
    },
    performAction(record, action, { body, optimisticFields, ...options }) {
      return enqueueChange(
        record,
        { type: 'update', fields: optimisticFields },
        {
          method: 'POST',
          path: `${getRecordPath(entity, record.id)}/${action}`,
          body: { ...body, performedAt: new Date().toISOString() },
          version: record.version,
          baseRecord: record,
          ...options,
        },
      );
    },
    deleteRecord(record, reason, options) {
      return enqueueChange(
        record,
        { type: 'delete', fields: {} },
        {
          method: 'DELETE',
          path: getRecordPath(entity, record.id),
          query: { reason },
          label: `${reason ? 'Void' : 'Delete'} ${noun}`,
          confirmation: `${capitalizeText(noun)} ${reason ? 'voided' : 'deleted'}`,
          ...options,
        },
      );
    },
  };
}
