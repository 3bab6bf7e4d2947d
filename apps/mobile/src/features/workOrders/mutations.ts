import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import {
  buildReviewSteps,
  getNextReviewStep,
  isFinalSignature,
} from '@airfield/domain/workOrders/reviewSteps';
import { getCorrection } from '@airfield/domain/workOrders/rules';
import type { Signature, WorkOrder } from '@airfield/domain/workOrders/schemas';
import { useMembership } from '../../sync/airportContext.ts';
import type { OptimisticChange } from '../../sync/queuedMutation.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useReviewSteps } from '../reviewPolicies/queries.ts';
import { workOrderCollection } from './queries.ts';

interface WorkOrderMutations {
  approveWorkOrder: () => boolean;
  rejectWorkOrder: (reason: string) => boolean;
  assignWorkOrder: (assigneeId: string) => boolean;
  submitWorkOrder: (completionNote: string) => boolean;
  sendBackWorkOrder: (reason: string) => boolean;
  signWorkOrder: (signature: Signature) => boolean;
}

function changeSourceDiscrepancy(
  { discrepancyId }: WorkOrder,
  fields: Partial<Discrepancy>,
): OptimisticChange[] {
  return discrepancyId ? [{ type: 'update', entity: 'discrepancy', recordId: discrepancyId, fields }] : [];
}

export function useWorkOrderMutations(workOrder: WorkOrder): WorkOrderMutations {
  const { userId } = useMembership();
  const { performAction } = useRecordMutations(workOrderCollection);
  const getReviewSteps = useReviewSteps();

  function signWorkOrder(signature: Signature): boolean {
    const signedAt = new Date().toISOString();
    const nextStep = getNextReviewStep(workOrder.reviewSteps);
    const reviewSteps = workOrder.reviewSteps.map((step) =>
      step === nextStep ? { ...step, signedBy: userId, signedAt, signature } : step,
    );
    const isFinal = isFinalSignature(workOrder.reviewSteps);
    return performAction(workOrder, 'sign', {
      label: 'Sign work order',
      confirmation: isFinal ? 'Work order closed' : 'Work order signed',
      isAttestation: true,
      body: { signature },
      optimisticFields: isFinal ? { reviewSteps, status: 'closed', closedAt: signedAt } : { reviewSteps },
      sideEffects: isFinal
        ? changeSourceDiscrepancy(workOrder, { status: 'corrected', ...getCorrection(workOrder) })
        : [],
    });
  }

  return {
    approveWorkOrder: () =>
      performAction(workOrder, 'approve', {
        label: 'Approve work order',
        confirmation: 'Work order approved',
        isAttestation: true,
        optimisticFields: { status: 'open', approvedBy: userId, approvedAt: new Date().toISOString() },
      }),
    rejectWorkOrder: (reason) =>
      performAction(workOrder, 'reject', {
        label: 'Reject work order',
        confirmation: 'Work order rejected',
        body: { reason },
        optimisticFields: { status: 'rejected', rejectionReason: reason },
        sideEffects: changeSourceDiscrepancy(workOrder, { status: 'triaged', workOrderId: null }),
      }),
    assignWorkOrder: (assigneeId) =>
      performAction(workOrder, 'assign', {
        label: 'Assign work order',
        confirmation: 'Work order assigned',
        isUrgent: workOrder.priority === 'urgent',
        body: { assigneeId },
        optimisticFields: { status: 'in_progress', assigneeId },
      }),
    submitWorkOrder: (completionNote) =>
      performAction(workOrder, 'submit', {
        label: 'Submit for review',
        confirmation: 'Submitted for review',
        body: { completionNote },
        optimisticFields: {
          status: 'in_review',
          completionNote,
          submittedBy: userId,
          submittedAt: new Date().toISOString(),
          sendBackReason: null,
          reviewSteps: getReviewSteps(workOrder.scope),
        },
      }),
    sendBackWorkOrder: (reason) =>
      performAction(workOrder, 'send-back', {
        label: 'Send work order back',
        confirmation: 'Work order sent back',
        body: { reason },
        optimisticFields: {
          status: 'in_progress',
          sendBackReason: reason,
          reviewSteps: buildReviewSteps(workOrder.reviewSteps.map((step) => step.role)),
        },
      }),
    signWorkOrder,
  };
}
