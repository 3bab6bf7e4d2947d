import { getDiscrepancyRetentionEndDate } from '@airfield/domain/discrepancies/rules';
import type { DeleteQuery } from '@airfield/domain/records/schemas';
import { ACTIVE_WORK_ORDER_STATUSES } from '@airfield/domain/workOrders/schemas';
import { sql } from 'kysely';
import type { WriteContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { assertNoWorkOrders } from '../workOrders/assertNoWorkOrders.ts';
import { lockDiscrepancy } from './queries.ts';

export async function deleteDiscrepancy(
  context: WriteContext,
  id: string,
  { reason }: DeleteQuery,
): Promise<void> {
  const discrepancy = await lockDiscrepancy(context, id);
  const retentionEndDate = getDiscrepancyRetentionEndDate(discrepancy, context.timezone);
  await assertNoWorkOrders(
    context,
    id,
    sql`discrepancy_id = ${id} and ${isAnyOf('status', ACTIVE_WORK_ORDER_STATUSES)}`,
  );
  // A signed Part 139 work order includes the discrepancy's photos, which only voiding would preserve.
  if (!retentionEndDate)
    await assertNoWorkOrders(context, id, sql`discrepancy_id = ${id} and status = 'closed' and part139`);

  await deleteRecord(context, 'discrepancies', discrepancy, { retentionEndDate, reason });
}
