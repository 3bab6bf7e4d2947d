import type { BaseRecord } from '@airfield/domain/records/schemas';
import type { QueryParameters } from '../api/sendRequest.ts';
import { mapLoadState, type LoadState } from '../ui/loadState.ts';
import type { Collection } from './collection.ts';
import { useActiveRecords } from './useActiveRecords.ts';
import { useRecordHistory } from './useRecordHistory.ts';

interface RecordListOptions<Item> {
  /** `active` when every matching record is in the active set. */
  source: 'active' | 'history';
  /** The filters for the server; `matches` is the same filters for the phone. */
  query: QueryParameters;
  matches: (record: Item) => boolean;
  /** Orders active records. History comes in the server's order. */
  compare: (first: Item, second: Item) => number;
}

/** Returns a filtered list: from the phone's active set where possible, or else page by page from the server. */
export function useRecordList<Item extends BaseRecord>(
  collection: Collection<Item>,
  { source, query, matches, compare }: RecordListOptions<Item>,
): LoadState<Item[]> {
  const activeRecords = useActiveRecords(collection);
  const history = useRecordHistory(collection, {
    query,
    matches,
    isEnabled: source === 'history' && activeRecords.status !== 'no_access',
  });
  if (activeRecords.status === 'no_access') return activeRecords;
  return source === 'history'
    ? history
    : mapLoadState(activeRecords, (records) => records.filter(matches).sort(compare));
}
