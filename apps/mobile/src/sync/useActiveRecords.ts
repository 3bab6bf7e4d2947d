import type { BaseRecord } from '@airfield/domain/records/schemas';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LoadState } from '../ui/loadState.ts';
import { useAccount } from './accountContext.ts';
import { useAirport, usePermission } from './airportContext.ts';
import { getCollectionPath, type Collection } from './collection.ts';
import { fetchAllPages } from './fetchRecords.ts';
import { applyChanges } from './optimisticRecords.ts';
import { getActiveKey } from './recordCache.ts';
import { toLoadState } from './toLoadState.ts';
import { useOptimisticChanges } from './useOptimisticChanges.ts';

/** The default sharing compares by index, so one insertion would give every later record a new identity. */
function shareRecordsById(oldData: unknown, newData: unknown): BaseRecord[] {
  const oldRecordsById = new Map((oldData as BaseRecord[] | undefined)?.map((record) => [record.id, record]));
  return (newData as BaseRecord[]).map((record) => replaceEqualDeep(oldRecordsById.get(record.id), record));
}

/** The active set as the server last gave it, without queued changes. */
export function useActiveQuery<Item extends BaseRecord>({
  entity,
  permission,
  activeSet,
}: Collection<Item>): UseQueryResult<Item[]> {
  const { api } = useAccount();
  const airport = useAirport();
  return useQuery({
    queryKey: getActiveKey(airport.id, entity),
    queryFn: ({ signal }) =>
      fetchAllPages<Item>(
        api,
        `/airports/${airport.id}${getCollectionPath(entity)}`,
        activeSet?.query,
        signal,
      ),
    // Live updates keep the set current. A refetch for a new screen, or before the first connection, repeats theirs.
    refetchOnMount: false,
    enabled: usePermission(permission) && activeSet !== null,
    structuralSharing: shareRecordsById,
  });
}

/**
 * Returns a collection's active set with queued changes applied, in no particular order. It includes records
 * that a queued change takes out of the set, such as a task marked done offline.
 */
export function useActiveRecords<Item extends BaseRecord>(collection: Collection<Item>): LoadState<Item[]> {
  const query = useActiveQuery(collection);
  const changes = useOptimisticChanges(collection.entity);
  const records = useMemo(() => query.data && applyChanges(query.data, changes), [query.data, changes]);
  return usePermission(collection.permission)
    ? toLoadState(query, records)
    : { status: 'no_access', refetch: () => Promise.resolve() };
}
