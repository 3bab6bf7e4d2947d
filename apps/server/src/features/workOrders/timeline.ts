import type { TimelineEvent } from '@airfield/domain/audit/schemas';
import { formatNumber } from '@airfield/domain/text/format';
import { compareInstants } from '@airfield/domain/time/airportTime';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { AirportContext } from '../../database/context.ts';
import { listAuditedEvents } from '../audit/listAuditedEvents.ts';
import { loadMemberNames, type NameLookup } from '../members/loadMemberNames.ts';

async function listStockEvents(
  { database, airportId }: AirportContext,
  workOrderId: string,
  getName: NameLookup,
): Promise<TimelineEvent[]> {
  const movements = await database
    .selectFrom('stockMovements')
    .leftJoin('parts', (join) =>
      join.on('parts.airportId', '=', airportId).onRef('parts.id', '=', 'stockMovements.partId'),
    )
    .select(['stockMovements.id', 'quantity', 'performedBy', 'performedAt', 'parts.name'])
    .where('stockMovements.airportId', '=', airportId)
    .where('workOrderId', '=', workOrderId)
    .orderBy('sequenceNumber')
    .execute();
  return movements.map(({ id, quantity, name, performedBy, performedAt }) => ({
    id,
    kind: 'part',
    title: quantity < 0 ? 'Issued parts' : 'Returned parts',
    detail: `${formatNumber(Math.abs(quantity))} × ${name ?? 'a deleted part'}`,
    actorName: getName(performedBy),
    occurredAt: performedAt,
  }));
}

/** Returns who did what, oldest first. */
export async function listTimelineEvents(
  context: AirportContext,
  workOrder: WorkOrder,
): Promise<TimelineEvent[]> {
  const getName = await loadMemberNames(context);
  const auditedEvents = await listAuditedEvents(context, workOrder, getName);
  const stockEvents = await listStockEvents(context, workOrder.id, getName);
  return [...auditedEvents, ...stockEvents]
    .map((event) => (event.kind === 'created' ? { ...event, occurredAt: workOrder.createdAt } : event))
    .sort((first, second) => compareInstants(first.occurredAt, second.occurredAt));
}
