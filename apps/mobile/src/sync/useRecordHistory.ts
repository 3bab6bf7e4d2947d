import type { Page } from '@airfield/domain/records/pagination';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import type { QueryParameters } from '../api/sendRequest.ts';
import type { LoadState } from '../ui/loadState.ts';
import { useAccount } from './accountContext.ts';
import { useAirport } from './airportContext.ts';
import { getCollectionPath, type Collection } from './collection.ts';
import { applyChanges } from './optimisticRecords.ts';
import { toLoadState } from './toLoadState.ts';
import { useActiveQuery } from './useActiveRecords.ts';
import { useOptimisticChanges } from './useOptimisticChanges.ts';

const PAGE_SIZE = 30;
const SEARCH_CACHE_TIME_MS = 60_000;

interface HistoryOptions<Item> {
  /** The filters that the server applies. */
  query: QueryParameters;
  /** The same filters, for records that queued changes create or alter. */
  matches: (record: Item) => boolean;
  isEnabled?: boolean;
}

/** Returns records page by page in the server's order, after those that exist or match only on this phone. */
export function useRecordHistory<Item extends BaseRecord>(
  collection: Collection<Item>,
  { query, matches, isEnabled = true }: HistoryOptions<Item>,
): LoadState<Item[]> {
  const { api } = useAccount();
  const airport = useAirport();
  const changes = useOptimisticChanges(collection.entity);
  const { data: activeRecords } = useActiveQuery(collection);

  const history = useInfiniteQuery({
    queryKey: [airport.id, collection.entity, 'history', query],
    queryFn: ({ pageParam }) =>
      api.request<Page<Item>>({
        path: `/airports/${airport.id}${getCollectionPath(collection.entity)}`,
        query: { limit: PAGE_SIZE, ...query, cursor: pageParam },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    ...(query.search ? { gcTime: SEARCH_CACHE_TIME_MS } : {}),
  });

  const changedIds = useMemo(() => new Set(changes.map((change) => change.recordId)), [changes]);
  const records = useMemo(() => {
    const serverRecords = history.data?.pages.flatMap((page) => page.items) ?? [];
    const serverIds = new Set(serverRecords.map((record) => record.id));
    const changedActiveRecords = activeRecords?.filter((record) => changedIds.has(record.id)) ?? [];
    const currentRecords = applyChanges(
      uniqBy([...serverRecords, ...changedActiveRecords], (record) => record.id),
      changes,
    );
    return [
      ...currentRecords.filter((record) => !serverIds.has(record.id)).reverse(),
      ...currentRecords.filter((record) => serverIds.has(record.id)),
    ];
  }, [history.data, activeRecords, changes, changedIds]);

  const matchingRecords =
    changedIds.size === 0
      ? records
      : records.filter((record) => !changedIds.has(record.id) || matches(record));
  return {
    ...toLoadState(history, history.data || matchingRecords.length > 0 ? matchingRecords : undefined),
    nextPage: history.hasNextPage
      ? {
          hasFailed: history.isFetchNextPageError,
          load: () => void history.fetchNextPage({ cancelRefetch: false }),
        }
      : undefined,
  };
}
