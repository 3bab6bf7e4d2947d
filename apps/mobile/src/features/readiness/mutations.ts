import { READINESS_CODES, type ReadinessItem } from '@airfield/domain/readiness/schemas';
import { useMembership } from '../../sync/airportContext.ts';
import { useEnqueueMutation } from '../../sync/useEnqueueMutation.ts';

/** The function gives each of `items` the same note, and confirms once. */
export function useAcknowledgeItems(): (items: ReadinessItem[], note: string) => boolean {
  const { userId } = useMembership();
  const enqueueMutation = useEnqueueMutation();

  return (items, note) => {
    const performedAt = new Date().toISOString();
    const acknowledgement = { note, acknowledgedBy: userId, acknowledgedAt: performedAt };
    return items.every(({ id, code }, index) => {
      const target = { entity: 'readiness_item', recordId: id } as const;
      return enqueueMutation({
        ...target,
        method: 'POST',
        path: `/readiness-items/${id}/acknowledge`,
        body: { note, performedAt },
        changes: [{ ...target, type: 'update', fields: { acknowledgement } }],
        label: 'Acknowledge',
        recordTitle: READINESS_CODES[code].title,
        confirmation: index === 0 ? 'Note saved' : undefined,
      });
    });
  };
}
