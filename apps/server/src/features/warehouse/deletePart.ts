import { DomainError } from '@airfield/domain/errors/DomainError';
import { formatCount } from '@airfield/domain/text/format';
import { sql } from 'kysely';
import type { WriteContext } from '../../database/context.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { assertNoWorkOrders } from '../workOrders/assertNoWorkOrders.ts';
import { lockPart } from './queries.ts';

export async function deletePart(context: WriteContext, id: string): Promise<void> {
  const part = await lockPart(context, id);
  if (part.onHandQuantity > 0) {
    throw new DomainError(
      'part_in_stock',
      `partId ${id} has onHandQuantity ${part.onHandQuantity}; expected 0`,
    );
  }
  const workOrderIds = context.database
    .selectFrom('workOrderParts')
    .select('workOrderId')
    .where('airportId', '=', context.airportId)
    .where('partId', '=', id);
  await assertNoWorkOrders(context, id, sql`id in ${workOrderIds}`);

  const schedules = await context.database
    .selectFrom('pmScheduleParts')
    .select('scheduleId')
    .where('airportId', '=', context.airportId)
    .where('partId', '=', id)
    .execute();
  if (schedules.length > 0) assertNoDependents(id, [formatCount(schedules.length, 'maintenance schedule')]);

  await deleteRecord(context, 'parts', part);
}
