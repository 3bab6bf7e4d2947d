import type { Alert, ReadAllAlertsInput } from '@airfield/domain/alerts/schemas';
import type { AlertEvent } from '@airfield/domain/realtime/events';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { MemberContext, WriteContext } from '../../database/context.ts';
import { countRows, isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';
import type { Database } from '../../database/tables.ts';
import type { AlertRow } from './tables.ts';

function isVisibleAlert({ airportId, userId, membership }: MemberContext): RawBuilder<SqlBool> {
  return sql`airport_id = ${airportId} and user_id = ${userId} and (scope is null or ${isAnyOf('scope', membership.scopes)})`;
}

function toAlert(row: AlertRow): Alert {
  return { ...row, read: !row.isUnread };
}

/** Unread first, then newest first. */
export async function listAlerts(context: MemberContext, query: PageQuery): Promise<Page<Alert>> {
  const alerts = context.database.selectFrom('alerts').selectAll().where(isVisibleAlert(context));
  const page = await fetchPage(alerts, query, {
    columns: ['isUnread', 'createdAt', 'sequenceNumber'],
    direction: 'desc',
  });
  return { ...page, items: page.items.map(toAlert) };
}

export async function getAlert(context: MemberContext, id: string): Promise<Alert> {
  const row = await context.database
    .selectFrom('alerts')
    .selectAll()
    .where(isVisibleAlert(context))
    .where('id', '=', id)
    .executeTakeFirst();
  return toAlert(requireRow(row, 'alert', id));
}

export function countUnreadAlerts(context: MemberContext): Promise<number> {
  return countRows(
    context.database.selectFrom('alerts').where(isVisibleAlert(context)).where('isUnread', '=', true),
  );
}

export async function markAlertRead(context: WriteContext, id: string): Promise<Alert> {
  const row = await context.database
    .updateTable('alerts')
    .set({ isUnread: false })
    .where(isVisibleAlert(context))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return toAlert(requireRow(row, 'alert', id));
}

export async function markAllAlertsRead(
  context: WriteContext,
  { createdThrough = context.now }: ReadAllAlertsInput,
): Promise<void> {
  await context.database
    .updateTable('alerts')
    .set({ isUnread: false })
    .where(isVisibleAlert(context))
    .where('isUnread', '=', true)
    .where('createdAt', '<=', createdThrough)
    .execute();
}

export async function findAlertEvent(
  database: Database,
  airportId: string,
  id: string,
): Promise<AlertEvent | undefined> {
  const alert = await database
    .selectFrom('alerts')
    .selectAll()
    .where(isRecord({ airportId }, id))
    .executeTakeFirst();
  if (!alert) return undefined;

  const { title, body, isUrgent, entity, entityId } = alert;
  return { type: 'alert', alertId: id, isUrgent, title, body, data: { entity, id: entityId } };
}
