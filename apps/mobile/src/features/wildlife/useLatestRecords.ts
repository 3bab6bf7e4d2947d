import type { BaseRecord } from '@airfield/domain/records/schemas';
import { getRecentPeriodStart } from '@airfield/domain/wildlife/rules';
import { orderBy, unionBy } from 'es-toolkit/array';
import type { QueryParameters } from '../../api/sendRequest.ts';
import type { Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import type { LoadState } from '../../ui/loadState.ts';

/** The active set of a collection whose list route takes `recentOnly`. */
export function selectRecent<Item extends BaseRecord>(
  getInstant: (record: Item) => string,
): Collection<Item>['activeSet'] {
  return {
    query: { recentOnly: true },
    includes: (record) => getInstant(record) >= getRecentPeriodStart(new Date().toISOString()),
  };
}

interface LatestRecordOptions<Item> {
  query: QueryParameters;
  matches: (record: Item) => boolean;
  getInstant: (record: Item) => string;
}

/** Returns records page by page, latest first. Recent ones come from the active set, so they need no request. */
export function useLatestRecords<Item extends BaseRecord>(
  collection: Collection<Item>,
  { query, matches, getInstant }: LatestRecordOptions<Item>,
): LoadState<Item[]> {
  const history = useRecordHistory(collection, { query, matches });
  const recentRecords = useActiveRecords(collection).data?.filter(matches) ?? [];
  const isAwaitingHistory = history.status === 'loading' || history.status === 'offline';
  if (history.status !== 'ready' && !(isAwaitingHistory && recentRecords.length > 0)) return history;

  const records = unionBy(recentRecords, history.data ?? [], (record) => record.id);
  return { ...history, status: 'ready', data: orderBy(records, [getInstant, 'id'], ['desc', 'desc']) };
}
