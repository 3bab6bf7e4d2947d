import { formatNumber } from '@airfield/domain/text/format';
import { compareInstants } from '@airfield/domain/time/airportTime';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { TimelineEvent } from '@airfield/domain/workOrders/timeline';
import { uniqBy } from 'es-toolkit/array';
import type { AirportContext } from '../../database/context.ts';
import { describeAuditEvent, type NameLookup } from './describeAuditEvent.ts';

export async function loadMemberNames({ database, airportId }: AirportContext): Promise<NameLookup> {
  const members = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.id')
    .select(['users.id', 'users.name'])
    .where('airportId', '=', airportId)
    .execute();
  const namesById = new Map<string | null, string>(members.map(({ id, name }) => [id, name]));
  return (userId) => namesById.get(userId) ?? null;
}

async function listAuditedEvents(
  { database, airportId }: AirportContext,
  workOrder: WorkOrder,
  getName: NameLookup,
): Promise<TimelineEvent[]> {
  const rows = await database
    .selectFrom('auditEvents')
    .selectAll()
    .where('airportId', '=', airportId)
    .where('recordId', '=', workOrder.id)
    .orderBy('id')
    .execute();

  const events = rows.flatMap((row) => {
    const description = describeAuditEvent(row, getName);
    // The assets and parts that the work order was raised with are not edits.
    if (!description || (description.kind === 'edited' && row.occurredAt === rows[0]?.occurredAt)) return [];
    const { kind, title, detail = null, occurredAt = row.occurredAt } = description;
    return {
      id: String(row.id),
      kind,
      title,
      detail,
      actorName: getName(row.actorId),
      occurredAt: kind === 'raised' ? workOrder.createdAt : occurredAt,
    };
  });
  // One edit of several assets or parts is audited once for each.
  return uniqBy(events, (event) => (event.kind === 'edited' ? event.title + event.occurredAt : event.id));
}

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
    .map((event) => ({ ...event, occurredAt: new Date(event.occurredAt).toISOString() }))
    .sort((first, second) => compareInstants(first.occurredAt, second.occurredAt));
}
