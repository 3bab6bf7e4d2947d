import type { Entity } from '@airfield/domain/records/entities';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import type { QueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import type { ApiClient } from '../api/apiClient.ts';
import type { Collection } from './collection.ts';
import { fetchRecord } from './fetchRecords.ts';
import type { QueuedMutation } from './queuedMutation.ts';
import { refreshDerivedQueries, storeRecord } from './recordCache.ts';

export interface CacheUpdater {
  /** Brings one record up to date: with `record` if the caller has it, or else from the server. */
  updateRecord: (airportId: string, entity: Entity, id: string, record?: BaseRecord) => Promise<void>;
  /** Brings every record that a confirmed mutation changed up to date. */
  applyConfirmation: (mutation: QueuedMutation, record: BaseRecord | undefined) => Promise<void>;
}

export function createCacheUpdater(
  api: ApiClient,
  queryClient: QueryClient,
  collections: Collection[],
): CacheUpdater {
  const updateRecord: CacheUpdater['updateRecord'] = async (airportId, entity, id, record) => {
    const collection = collections.find((candidate) => candidate.entity === entity);
    // The queue also sends mutations of other airports, whose records must stay out of the cache.
    const isAirportCached = (): boolean =>
      queryClient.getQueryCache().findAll({ queryKey: [airportId] }).length > 0;
    if (!collection || !isAirportCached()) return;

    const data = record ?? (await fetchRecord<BaseRecord>(api, airportId, entity, id));
    if (isAirportCached()) storeRecord({ queryClient, airportId, collection }, id, data);
  };

  async function applyConfirmation(mutation: QueuedMutation, record: BaseRecord | undefined): Promise<void> {
    const targets = uniqBy(
      record ? [mutation, ...mutation.changes] : mutation.changes,
      (target) => target.recordId,
    );
    await Promise.all(
      targets.map(({ entity, recordId }) =>
        updateRecord(mutation.airportId, entity, recordId, recordId === record?.id ? record : undefined),
      ),
    );
    for (const { entity } of uniqBy([mutation, ...targets], (target) => target.entity))
      void refreshDerivedQueries(queryClient, entity);
  }

  return { updateRecord, applyConfirmation };
}
