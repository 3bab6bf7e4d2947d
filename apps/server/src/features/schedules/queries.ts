import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import type { Schedule } from '@airfield/domain/schedules/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import type { Tables } from '../../database/tables.ts';

const TEMPLATE_NAME = sql<string>`(
  select name from templates where airport_id = schedules.airport_id and id = schedules.template_id
)`;
const ASSIGNEE_IDS = sql<string[]>`array(
  select assignee_id from schedule_assignees
  where airport_id = schedules.airport_id and schedule_id = schedules.id order by assignee_id
)`;

function selectSchedules({
  database,
  airportId,
}: AirportContext): SelectQueryBuilder<Tables, 'schedules', Schedule> {
  return database
    .selectFrom('schedules')
    .selectAll()
    .select([TEMPLATE_NAME.as('name'), ASSIGNEE_IDS.as('assigneeIds')])
    .where('airportId', '=', airportId);
}

export function listSchedules(context: AirportContext, query: PageQuery): Promise<Page<Schedule>> {
  return fetchPage(selectSchedules(context), query, { columns: ['localTime', 'id'], direction: 'asc' });
}

export async function getSchedule(context: AirportContext, id: string): Promise<Schedule> {
  return requireRow(await selectSchedules(context).where('id', '=', id).executeTakeFirst(), 'schedule', id);
}

/** Also locks the template, so that occurrences are not copied from a version that is being replaced. */
export async function lockSchedule(context: AirportContext, id: string): Promise<Schedule> {
  const { templateId } = await getSchedule(context, id);
  await lockRow(context, 'templates', templateId);
  await lockRow(context, 'schedules', id);
  return getSchedule(context, id);
}
