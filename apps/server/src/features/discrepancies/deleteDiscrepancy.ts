import { getDiscrepancyRetentionEndDate } from '@airfield/domain/discrepancies/rules';
import { hasScope } from '@airfield/domain/members/permissions';
import type { DeleteQuery } from '@airfield/domain/records/schemas';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { ACTIVE_WORK_ORDER_STATUSES } from '@airfield/domain/workOrders/schemas';
import type { WriteContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { lockDiscrepancy } from './queries.ts';

export async function deleteDiscrepancy(
  context: WriteContext,
  id: string,
  { reason }: DeleteQuery,
): Promise<void> {
  const discrepancy = await lockDiscrepancy(context, id);
  const workOrders = await context.database
    .selectFrom('workOrders')
    .select(['number', 'scope'])
    .where('airportId', '=', context.airportId)
    .where('discrepancyId', '=', id)
    .where(isAnyOf('status', ACTIVE_WORK_ORDER_STATUSES))
    .execute();
  assertNoDependents(
    id,
    workOrders.map((workOrder) =>
      hasScope(context.membership, workOrder.scope) ? formatWorkOrderNumber(workOrder) : 'a work order',
    ),
  );

  await deleteRecord(context, 'discrepancies', discrepancy, {
    retentionEndDate: getDiscrepancyRetentionEndDate(discrepancy, context.timezone),
    reason,
  });
}
