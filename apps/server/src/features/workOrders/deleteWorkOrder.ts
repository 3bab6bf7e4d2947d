import { DomainError } from '@airfield/domain/errors/DomainError';
import type { DeleteQuery } from '@airfield/domain/records/schemas';
import { canDeleteWorkOrder, getWorkOrderRetentionEndDate } from '@airfield/domain/workOrders/rules';
import type { WriteContext } from '../../database/context.ts';
import { reopenDiscrepancy } from '../discrepancies/reopenDiscrepancy.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { lockWorkOrder } from './queries.ts';

export async function deleteWorkOrder(
  context: WriteContext,
  id: string,
  { reason }: DeleteQuery,
): Promise<void> {
  const workOrder = await lockWorkOrder(context, id);
  if (!canDeleteWorkOrder(context.membership, workOrder)) {
    throw new DomainError(
      'no_access',
      `role ${context.membership.role} may not delete approved work order ${id}`,
    );
  }

  await reopenDiscrepancy(context, id);
  await deleteRecord(context, 'workOrders', workOrder, {
    retentionEndDate: getWorkOrderRetentionEndDate(workOrder, context.timezone),
    reason,
  });
}
