import type { TimelineEvent } from '@airfield/domain/audit/schemas';
import type { FormField } from '@airfield/domain/forms/schemas';
import { uniqBy } from 'es-toolkit/array';
import type { AirportContext } from '../../database/context.ts';
import { loadCategoryNames } from '../categories/queries.ts';
import type { NameLookup } from '../members/loadMemberNames.ts';
import { EVENT_DESCRIBERS } from './eventDescribers.ts';

/** Returns a record's audit trail in users' words, in the order in which the server received the changes. */
export async function listAuditedEvents(
  context: AirportContext,
  { id, fields = [] }: { id: string; fields?: FormField[] },
  getName: NameLookup,
): Promise<TimelineEvent[]> {
  const { database, airportId, timezone } = context;
  const categoryNames = await loadCategoryNames(context);
  const rows = await database
    .selectFrom('auditEvents')
    .selectAll()
    .where('airportId', '=', airportId)
    .where('recordId', '=', id)
    .orderBy('id')
    .execute();

  const events = rows.flatMap((row) => {
    const description = EVENT_DESCRIBERS[row.tableName]?.(row, { getName, categoryNames, timezone, fields });
    // The child rows that a record was created with are not edits.
    const isPartOfCreation = row.operation === 'insert' && row.occurredAt === rows[0]?.occurredAt;
    if (!description || (description.kind === 'edited' && isPartOfCreation)) return [];

    const { kind, title, detail = null, occurredAt = row.occurredAt } = description;
    const actorName = getName(row.actorId);
    return {
      id: String(row.id),
      kind,
      title,
      detail,
      actorName,
      occurredAt: new Date(occurredAt).toISOString(),
    };
  });
  // One edit of several child rows is audited once for each.
  return uniqBy(events, (event) =>
    event.kind === 'edited' ? [event.title, event.detail, event.occurredAt].join() : event.id,
  );
}
