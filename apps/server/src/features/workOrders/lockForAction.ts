import { assertVersion } from '@airfield/domain/records/rules';
import type { ActionInput } from '@airfield/domain/records/schemas';
import { assertActionStatus, type WorkOrderAction } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { WriteContext } from '../../database/context.ts';
import { lockWorkOrder } from './queries.ts';

/** Locks a work order and checks its scope, its version and that its status allows `action`. */
export async function lockForAction(
  context: WriteContext,
  id: string,
  action: WorkOrderAction,
  { version }: ActionInput,
): Promise<WorkOrder> {
  const workOrder = await lockWorkOrder(context, id);
  assertVersion(workOrder, version);
  assertActionStatus(workOrder, action);
  return workOrder;
}
