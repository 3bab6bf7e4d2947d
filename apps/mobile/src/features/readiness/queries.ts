import { READINESS_CODES, type ReadinessItem } from '@airfield/domain/readiness/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { useMembership, usePermission } from '../../sync/airportContext.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { useEnqueueMutation } from '../../sync/useEnqueueMutation.ts';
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

export function useAcknowledgeItem(item: ReadinessItem): (note: string) => boolean {
  const { userId } = useMembership();
  const enqueueMutation = useEnqueueMutation();
  const target = { entity: 'readiness_item', recordId: item.id } as const;

  return (note) => {
    const performedAt = new Date().toISOString();
    const acknowledgement = { note, acknowledgedBy: userId, acknowledgedAt: performedAt };
    return enqueueMutation({
      ...target,
      method: 'POST',
      path: `/readiness-items/${item.id}/acknowledge`,
      body: { note, performedAt },
      changes: [{ ...target, type: 'update', fields: { acknowledgement } }],
      label: 'Acknowledge',
      recordTitle: READINESS_CODES[item.code].title,
      confirmation: 'Note saved',
    });
  };
}
