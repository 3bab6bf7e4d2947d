import type { ActionInput } from '@airfield/domain/records/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { lockForAction } from './lockForAction.ts';
import { updateWorkOrder } from './queries.ts';

export async function approveWorkOrder(
  context: WriteContext,
  id: string,
  input: ActionInput,
): Promise<WorkOrder> {
  await lockForAction(context, id, 'approve', input);

  return updateWorkOrder(context, id, {
    status: 'open',
    approvedBy: context.userId,
    approvedAt: getPerformedAt(context, input),
  });
}
