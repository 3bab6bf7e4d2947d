import { getSignableStep, isFinalSignature } from '@airfield/domain/workOrders/reviewSteps';
import { getCorrection } from '@airfield/domain/workOrders/rules';
import type { SignOffInput, WorkOrder } from '@airfield/domain/workOrders/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { recordCorrection } from '../discrepancies/correctDiscrepancy.ts';
import { isChildOf } from './childRows.ts';
import { lockForAction } from './lockForAction.ts';
import { updateWorkOrder } from './queries.ts';

async function closeWorkOrder(
  context: WriteContext,
  workOrder: WorkOrder,
  closedAt: string,
): Promise<WorkOrder> {
  if (workOrder.discrepancyId) {
    await recordCorrection(context, workOrder.discrepancyId, getCorrection(workOrder));
  }
  return updateWorkOrder(context, workOrder.id, { status: 'closed', closedAt });
}

export async function signWorkOrder(
  context: WriteContext,
  id: string,
  input: SignOffInput,
): Promise<WorkOrder> {
  const workOrder = await lockForAction(context, id, 'sign', input);
  const step = getSignableStep(context.membership, workOrder.reviewSteps);

  const signedAt = getPerformedAt(context, input);
  await context.database
    .updateTable('reviewSteps')
    .set({ signedBy: context.userId, signedAt, signature: toJsonb(input.signature) })
    .where(isChildOf(context, id))
    .where('order', '=', step.order)
    .execute();

  if (isFinalSignature(workOrder.reviewSteps)) return closeWorkOrder(context, workOrder, signedAt);
  // Updating the row raises its version, so the next signer attests to this signature too.
  return updateWorkOrder(context, id, { status: 'in_review' });
}
