import { hasScope } from '@airfield/domain/members/permissions';
import { getAirportDate, toInstant } from '@airfield/domain/time/airportTime';
import { sql, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { selectCategoryName } from '../categories/expressions.ts';
import { findMember } from '../members/queries.ts';
import { insertWorkOrder } from '../workOrders/createWorkOrder.ts';
import { loadScheduleParts } from './queries.ts';
import type { PmScheduleRow } from './tables.ts';

/** Bounds how long one run holds the work order counter. The next run continues. */
const MAX_SCHEDULE_COUNT_PER_RUN = 100;

const HAS_REACHED_THRESHOLD = sql<boolean | null>`
  (select total_usage from meters where airport_id = pm_schedules.airport_id and id = meter_id) - meter_baseline >= meter_threshold
`;

export async function raiseWorkOrder(
  context: AirportContext,
  schedule: PmScheduleRow,
  occurrence: { id: string; dueDate: string },
): Promise<void> {
  const assignee = schedule.assigneeId ? await findMember(context, schedule.assigneeId) : undefined;
  const getParts = await loadScheduleParts(context, [schedule.id]);
  const workOrderId = await insertWorkOrder(context, {
    scope: schedule.scope,
    title: schedule.title,
    category: schedule.category,
    description: schedule.instructions,
    assetIds: [schedule.assetId],
    neededParts: getParts(schedule.id),
    assigneeId: assignee?.isActive && hasScope(assignee, schedule.scope) ? assignee.id : null,
    dueAt: toInstant(occurrence.dueDate, '23:59', context.timezone),
    createdBy: null,
  });
  await context.database
    .updateTable('pmOccurrences')
    .set({ workOrderId })
    .where(isRecord(context, occurrence.id))
    .execute();
}

async function createOccurrence(
  context: AirportContext,
  schedule: PmScheduleRow & { categoryId: string },
  dueDate: string,
): Promise<void> {
  const { database, airportId } = context;
  const { id: scheduleId, title, scope, assetId, categoryId, subCategory, estimatedCostCents } = schedule;
  const occurrence = await database
    .insertInto('pmOccurrences')
    .values({
      airportId,
      scheduleId,
      title,
      scope,
      assetId,
      categoryId,
      subCategory,
      estimatedCostCents,
      dueDate,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'dueDate'])
    .executeTakeFirst();
  // A concurrent transaction has created it.
  if (!occurrence) return;

  if (dueDate !== schedule.nextDue)
    await database
      .updateTable('pmSchedules')
      .set({ nextDue: dueDate })
      .where(isRecord(context, scheduleId))
      .execute();
  await raiseWorkOrder(context, schedule, occurrence);
}

/** Creates the occurrence and work order of each schedule whose date or meter, whichever is first, has come due. */
export async function raiseDueMaintenance(
  context: AirportContext,
  filter: { id?: string; meterId?: string } = {},
): Promise<void> {
  const { database, airportId } = context;
  const today = getAirportDate(context.now, context.timezone);
  const schedules = await database
    .selectFrom('pmSchedules')
    .selectAll()
    .select(selectCategoryName(context))
    .select(
      sql<string>`case when ${HAS_REACHED_THRESHOLD} then least(next_due, ${today}) else next_due end`.as(
        'dueDate',
      ),
    )
    .where(({ and }) => and({ ...filter, airportId, isPaused: false }))
    .where(sql<SqlBool>`(next_due - lead_days <= ${today} or ${HAS_REACHED_THRESHOLD})`)
    .where(
      sql<SqlBool>`not exists (
      select from pm_occurrences where airport_id = ${airportId} and schedule_id = pm_schedules.id and status = 'due'
    )`,
    )
    .orderBy('id')
    .limit(MAX_SCHEDULE_COUNT_PER_RUN)
    .forNoKeyUpdate()
    .execute();

  for (const schedule of schedules) await createOccurrence(context, schedule, schedule.dueDate);
}
