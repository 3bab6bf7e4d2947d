import type { Entity } from '@airfield/domain/records/entities';
import { MAX_PAGE_SIZE, type Page } from '@airfield/domain/records/pagination';
import type { ApiClient } from '../api/apiClient.ts';
import { hasStatus } from '../api/errors.ts';
import type { QueryParameters } from '../api/sendRequest.ts';
import { getRecordPath } from './collection.ts';
import type { DetailData } from './recordCache.ts';

export async function fetchRecord<Item>(
  api: ApiClient,
  airportId: string,
  entity: Entity,
  id: string,
): Promise<DetailData<Item>> {
  try {
    return await api.request<Item>({
      path: `/airports/${airportId}${getRecordPath(entity, encodeURIComponent(id))}`,
    });
  } catch (error) {
    if (hasStatus(error, 403)) return 'no_access';
    // A malformed id in a link gives 400.
    if (hasStatus(error, 400, 404)) return 'not_found';
    throw error;
  }
}

/** Stops after the current page once `signal` is aborted. */
export async function fetchAllPages<Item>(
  api: ApiClient,
  path: string,
  query: QueryParameters = {},
  signal?: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.request({ path, query: { ...query, cursor, limit: MAX_PAGE_SIZE } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && !signal?.aborted);
  return items;
}
