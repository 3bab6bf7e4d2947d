import type { Alert } from '@airfield/domain/alerts/schemas';
import { orderBy } from 'es-toolkit/array';
import type { Collection } from '../../sync/collection.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';

const alertCollection: Collection<Alert> = {
  entity: 'alert',
  permission: 'airport:read',
  activeSet: null,
  getTitle: (alert) => alert.title,
};

/** Unread first, then newest first. The phone sorts too, because it marks alerts read offline. */
export function useAlerts(): LoadState<Alert[]> {
  const state = useRecordHistory(alertCollection, { query: {}, matches: () => true });
  return mapLoadState(state, (alerts) => orderBy(alerts, ['read', 'createdAt'], ['asc', 'desc']));
}
