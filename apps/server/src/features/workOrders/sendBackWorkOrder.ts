import type { ReasonActionInput } from '@airfield/domain/records/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { WriteContext } from '../../database/context.ts';
import { isChildOf } from './childRows.ts';
import { lockForAction } from './lockForAction.ts';
import { updateWorkOrder } from './queries.ts';

export async function sendBackWorkOrder(
  context: WriteContext,
  id: string,
  input: ReasonActionInput,
): Promise<WorkOrder> {
  await lockForAction(context, id, 'sendBack', input);

  // The voided signatures remain in the audit trail.
  await context.database
    .updateTable('reviewSteps')
    .set({ signedBy: null, signedAt: null, signature: null })
    .where(isChildOf(context, id))
    .execute();
  return updateWorkOrder(context, id, { status: 'in_progress', sendBackReason: input.reason });
}
