import type { SubmissionInput, WorkOrder } from '@airfield/domain/workOrders/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { resetReviewSteps } from './childRows.ts';
import { lockForAction } from './lockForAction.ts';
import { updateWorkOrder } from './queries.ts';

export async function submitWorkOrder(
  context: WriteContext,
  id: string,
  input: SubmissionInput,
): Promise<WorkOrder> {
  const workOrder = await lockForAction(context, id, 'submit', input);

  await resetReviewSteps(context, id, workOrder.scope);
  return updateWorkOrder(context, id, {
    status: 'in_review',
    completionNote: input.completionNote,
    submittedBy: context.userId,
    submittedAt: getPerformedAt(context, input),
    sendBackReason: null,
  });
}
