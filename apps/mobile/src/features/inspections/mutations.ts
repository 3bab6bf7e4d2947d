import type { Inspection } from '@airfield/domain/inspections/schemas';
import { useMembership } from '../../sync/airportContext.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { inspectionCollection } from './queries.ts';

export function useInspectionMutations(inspection: Inspection): { reviewInspection: () => boolean } {
  const { userId } = useMembership();
  const { performAction } = useRecordMutations(inspectionCollection);
  return {
    reviewInspection: () =>
      performAction(inspection, 'review', {
        label: 'Mark reviewed',
        confirmation: 'Inspection reviewed',
        isAttestation: true,
        optimisticFields: { status: 'reviewed', reviewedBy: userId, reviewedAt: new Date().toISOString() },
      }),
  };
}
