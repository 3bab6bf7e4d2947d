import type { ReasonActionInput } from '@airfield/domain/records/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { WriteContext } from '../../database/context.ts';
import { reopenDiscrepancy } from '../discrepancies/reopenDiscrepancy.ts';
import { lockForAction } from './lockForAction.ts';
import { updateWorkOrder } from './queries.ts';

export async function rejectWorkOrder(
  context: WriteContext,
  id: string,
  input: ReasonActionInput,
): Promise<WorkOrder> {
  await lockForAction(context, id, 'reject', input);

  await reopenDiscrepancy(context, id);
  return updateWorkOrder(context, id, { status: 'rejected', rejectionReason: input.reason });
}
