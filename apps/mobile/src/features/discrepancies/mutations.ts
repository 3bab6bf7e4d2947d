import { getInheritedFields } from '@airfield/domain/discrepancies/conversion';
import type { ConversionInput, Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { useMembership } from '../../sync/airportContext.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useReviewSteps } from '../reviewPolicies/queries.ts';
import { buildUnsentWorkOrder } from '../workOrders/buildUnsentWorkOrder.ts';
import { discrepancyCollection } from './queries.ts';

interface DiscrepancyMutations {
  triageDiscrepancy: (notamRequired: boolean) => boolean;
  dismissDiscrepancy: (reason: string) => boolean;
  correctDiscrepancy: (correctiveAction: string) => boolean;
  convertDiscrepancy: (workOrderId: string, input: ConversionInput) => boolean;
}

export function useDiscrepancyMutations(discrepancy: Discrepancy): DiscrepancyMutations {
  const { userId } = useMembership();
  const { performAction } = useRecordMutations(discrepancyCollection);
  const getReviewSteps = useReviewSteps();

  return {
    triageDiscrepancy: (notamRequired) =>
      performAction(discrepancy, 'triage', {
        label: 'Triage discrepancy',
        confirmation: 'Discrepancy triaged',
        body: { notamRequired },
        optimisticFields: { status: 'triaged', notamRequired },
      }),
    dismissDiscrepancy: (reason) =>
      performAction(discrepancy, 'dismiss', {
        label: 'Dismiss discrepancy',
        confirmation: 'Discrepancy dismissed',
        body: { reason },
        optimisticFields: {
          status: 'dismissed',
          dismissalReason: reason,
          dismissedBy: userId,
          dismissedAt: new Date().toISOString(),
        },
      }),
    correctDiscrepancy: (correctiveAction) =>
      performAction(discrepancy, 'correct', {
        label: 'Record correction',
        confirmation: 'Correction recorded',
        body: { correctiveAction },
        optimisticFields: {
          status: 'corrected',
          correctiveAction,
          correctedBy: userId,
          correctedAt: new Date().toISOString(),
        },
      }),
    convertDiscrepancy(workOrderId, input) {
      const workOrder = buildUnsentWorkOrder(workOrderId, userId, {
        ...input,
        ...getInheritedFields(discrepancy, input),
        locationName: discrepancy.locationName,
        discrepancyMedia: discrepancy.media,
        reviewSteps: getReviewSteps(input.scope),
      });
      return performAction(discrepancy, 'convert', {
        label: 'Convert to work order',
        confirmation: 'Work order submitted for approval',
        isUrgent: workOrder.priority === 'urgent',
        body: { ...input, workOrderId },
        optimisticFields: {
          status: 'converted',
          workOrderId,
          notamRequired: input.notamRequired ?? discrepancy.notamRequired,
        },
        sideEffects: [{ type: 'create', entity: 'work_order', recordId: workOrderId, fields: workOrder }],
      });
    },
  };
}
