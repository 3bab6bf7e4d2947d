import { type ReadinessItem } from '@airfield/domain/readiness/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { usePermission } from '../../sync/airportContext.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { useOptimisticChanges } from '../../sync/useOptimisticChanges.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';

/** Returns the server's items, with queued acknowledgements applied. */
export function useReadinessItems(): LoadState<ReadinessItem[]> {
  const changes = useOptimisticChanges('readiness_item');
  const view = useAirportView<Page<ReadinessItem>>({
    path: '/readiness',
    entities: [
      'readiness_item',
      'notam',
      'discrepancy',
      'inspection',
      'schedule',
      'work_order',
      'asset',
      'lighting_system',
      'wildlife_event',
    ],
    isEnabled: usePermission('records:manage'),
  });
  return mapLoadState(view, ({ items }) =>
    items.map((item) => ({ ...item, ...changes.find(({ recordId }) => recordId === item.id)?.fields })),
  );
}
