import type { Entity } from '@airfield/domain/records/entities';
import type { Page } from '@airfield/domain/records/pagination';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Collection } from './collection.ts';

// Query keys are [airportId, entity, kind, ...]. The kinds are "active" (the active set), "detail" (one
// record), "history" (pages of records) and "view" (any other response derived from the entity).

type Absence = 'no_access' | 'not_found';

/** Caching the absence replaces, and so evicts, the persisted copy of the record. */
export type DetailData<Item> = Item | Absence;

export interface RecordCacheTarget {
  queryClient: QueryClient;
  airportId: string;
  collection: Collection;
}

export function getActiveKey(airportId: string, entity: Entity): QueryKey {
  return [airportId, entity, 'active'];
}

export function getDetailKey(airportId: string, entity: Entity, id: string | null): QueryKey {
  return [airportId, entity, 'detail', id];
}

/** A query depends on the entity in its key, and on those in its `meta.entities`. */
function dependsOnEntity(query: Query, entity: Entity): boolean {
  const otherEntities = (query.meta?.entities ?? []) as Entity[];
  return query.queryKey[1] === entity || otherEntities.includes(entity);
}

/** Refetches matching queries, including those whose first fetch is in flight and may predate the change. */
export async function refreshQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean = () => true,
): Promise<void> {
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function refreshEntity(queryClient: QueryClient, entity: Entity): Promise<void> {
  return refreshQueries(queryClient, (query) => dependsOnEntity(query, entity));
}

/** Refetches what the server filters or computes, which `storeRecord` cannot update. */
export function refreshDerivedQueries(queryClient: QueryClient, entity: Entity): Promise<void> {
  return refreshQueries(
    queryClient,
    (query) =>
      dependsOnEntity(query, entity) && query.queryKey[2] !== 'active' && query.queryKey[2] !== 'detail',
  );
}

export function findCachedRecord(
  { queryClient, airportId, collection }: RecordCacheTarget,
  id: string,
): BaseRecord | undefined {
  const activeRecords = queryClient.getQueryData<BaseRecord[]>(getActiveKey(airportId, collection.entity));
  const detail = queryClient.getQueryData<DetailData<BaseRecord>>(
    getDetailKey(airportId, collection.entity, id),
  );
  const histories = queryClient.getQueriesData<InfiniteData<Page<BaseRecord>>>({
    queryKey: [airportId, collection.entity, 'history'],
  });

  return (
    activeRecords?.find((record) => record.id === id) ??
    (typeof detail === 'object' ? detail : undefined) ??
    histories
      .flatMap(([, history]) => history?.pages ?? [])
      .flatMap((page) => page.items)
      .find((record) => record.id === id)
  );
}

function replaceRecord(records: BaseRecord[], id: string, replacement: BaseRecord | null): BaseRecord[] {
  return records.flatMap((record) => (record.id === id ? (replacement ?? []) : record));
}

function writeRecord(target: RecordCacheTarget, id: string, data: DetailData<BaseRecord>): void {
  const { queryClient, airportId, collection } = target;
  const record = typeof data === 'object' ? data : null;
  if (record && record.version < (findCachedRecord(target, id)?.version ?? 0)) return;

  const activeRecord = record && collection.activeSet?.includes(record) ? record : null;
  const activeRecords = queryClient.setQueryData<BaseRecord[]>(
    getActiveKey(airportId, collection.entity),
    (records) => {
      const isNew = activeRecord && records?.every((candidate) => candidate.id !== id);
      return records && (isNew ? [...records, activeRecord] : replaceRecord(records, id, activeRecord));
    },
  );

  const detailKey = getDetailKey(airportId, collection.entity, id);
  if (!activeRecord || !activeRecords || queryClient.getQueryData(detailKey))
    queryClient.setQueryData(detailKey, data);

  queryClient.setQueriesData<InfiniteData<Page<BaseRecord>>>(
    { queryKey: [airportId, collection.entity, 'history'] },
    (history) => {
      if (!history?.pages.some((page) => page.items.some((item) => item.id === id))) return undefined;
      return {
        ...history,
        pages: history.pages.map((page) => ({ ...page, items: replaceRecord(page.items, id, record) })),
      };
    },
  );
}

/** Writes one record, or its absence, to every cached query that holds records of its entity. */
export function storeRecord(target: RecordCacheTarget, id: string, data: DetailData<BaseRecord>): void {
  const { queryClient, airportId, collection } = target;
  writeRecord(target, id, data);

  // A fetch that began before the change may still deliver the older record, so write again after it.
  for (const queryKey of [
    getActiveKey(airportId, collection.entity),
    getDetailKey(airportId, collection.entity, id),
  ]) {
    const query = queryClient.getQueryCache().find({ queryKey, fetchStatus: 'fetching' });
    query?.promise?.then(
      () => writeRecord(target, id, data),
      () => undefined,
    );
  }
}
