import type { AssignmentInput, WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { WriteContext } from '../../database/context.ts';
import { assertAssignable } from '../members/queries.ts';
import { lockForAction } from './lockForAction.ts';
import { updateWorkOrder } from './queries.ts';

export async function assignWorkOrder(
  context: WriteContext,
  id: string,
  input: AssignmentInput,
): Promise<WorkOrder> {
  const workOrder = await lockForAction(context, id, 'assign', input);
  await assertAssignable(context, input.assigneeId, workOrder.scope);

  return updateWorkOrder(context, id, { status: 'in_progress', assigneeId: input.assigneeId });
}
