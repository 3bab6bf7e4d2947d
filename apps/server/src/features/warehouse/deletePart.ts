import { DomainError } from '@airfield/domain/errors/DomainError';
import { hasScope } from '@airfield/domain/members/permissions';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import type { WriteContext } from '../../database/context.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { lockPart } from './queries.ts';

export async function deletePart(context: WriteContext, id: string): Promise<void> {
  const { database, airportId, membership } = context;
  const part = await lockPart(context, id);
  if (part.onHandQuantity > 0) {
    throw new DomainError(
      'part_in_stock',
      `partId ${id} has onHandQuantity ${part.onHandQuantity}; expected 0`,
    );
  }

  const workOrderIds = database
    .selectFrom('workOrderParts')
    .select('workOrderId')
    .where('airportId', '=', airportId)
    .where('partId', '=', id);
  const workOrders = await database
    .selectFrom('workOrders')
    .select(['number', 'scope'])
    .where('airportId', '=', airportId)
    .where('id', 'in', workOrderIds)
    .orderBy('number', 'desc')
    .execute();
  const names = workOrders.map((workOrder) =>
    hasScope(membership, workOrder.scope) ? formatWorkOrderNumber(workOrder) : 'other records',
  );
  assertNoDependents(id, [...new Set(names)]);

  await deleteRecord(context, 'parts', part);
}
