import type { BaseRecord } from '@airfield/domain/records/schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LoadState } from '../ui/loadState.ts';
import { useAccount } from './accountContext.ts';
import { useAirport } from './airportContext.ts';
import type { Collection } from './collection.ts';
import { fetchRecord } from './fetchRecords.ts';
import { applyChanges } from './optimisticRecords.ts';
import { findCachedRecord, getDetailKey, type DetailData } from './recordCache.ts';
import { toLoadState } from './toLoadState.ts';
import { useActiveQuery } from './useActiveRecords.ts';
import { useOptimisticChanges } from './useOptimisticChanges.ts';

/** Returns one record with queued changes applied: from the active set, or else from its own request. */
export function useRecord<Item extends BaseRecord>(
  collection: Collection<Item>,
  id: string | null,
): LoadState<Item> {
  const { api, queryClient } = useAccount();
  const { id: airportId } = useAirport();
  const changes = useOptimisticChanges(collection.entity);
  const activeQuery = useActiveQuery(collection);
  const activeRecord = activeQuery.data?.find((record) => record.id === id);
  const isUnsent = changes.some((change) => change.recordId === id && change.type === 'create');

  const detailQuery = useQuery<DetailData<Item>>({
    queryKey: getDetailKey(airportId, collection.entity, id),
    queryFn: () => fetchRecord<Item>(api, airportId, collection.entity, String(id)),
    enabled: id !== null && !activeRecord && !isUnsent,
    // A row of a history page opens at once, and is checked in the background.
    initialData: () =>
      id === null || activeRecord
        ? undefined
        : (findCachedRecord({ queryClient, airportId, collection }, id) as Item | undefined),
    initialDataUpdatedAt: 0,
  });

  const serverData = activeRecord ?? detailQuery.data;
  const record = useMemo(
    () =>
      applyChanges(typeof serverData === 'object' ? [serverData] : [], changes).find(
        (candidate) => candidate.id === id,
      ),
    [serverData, changes, id],
  );

  if (!record && (serverData !== undefined || id === null)) {
    return { status: serverData === 'no_access' ? 'no_access' : 'not_found', refetch: detailQuery.refetch };
  }
  if (isUnsent && record) return { status: 'ready', data: record, refetch: () => Promise.resolve() };
  return toLoadState(activeRecord ? activeQuery : detailQuery, record);
}
