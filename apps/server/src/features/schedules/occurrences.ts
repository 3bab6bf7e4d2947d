import { expandRrule, LOOKAHEAD_DAY_COUNT } from '@airfield/domain/schedules/expandRrule';
import type { Schedule } from '@airfield/domain/schedules/schemas';
import { addDays, compareInstants, getAirportDate, toInstant } from '@airfield/domain/time/airportTime';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { getTemplateCopy } from '../templates/getTemplateCopy.ts';
import { isFutureOccurrence } from './isFutureOccurrence.ts';

const HORIZON_DAY_COUNT = 7;

export function getHorizonDate({ now, timezone }: AirportContext): string {
  return addDays(getAirportDate(now, timezone), HORIZON_DAY_COUNT);
}

function isInFuture({ now, timezone }: AirportContext, { localTime }: Schedule, date: string): boolean {
  return compareInstants(toInstant(date, localTime, timezone), now) > 0;
}

/** Returns the dates from `firstDate` through the horizon, or through the next occurrence where that is later. */
function planOccurrences(
  context: AirportContext,
  schedule: Schedule,
  firstDate: string,
): { dates: string[]; lastDate: string } {
  const horizonDate = getHorizonDate(context);
  const dates = expandRrule(schedule, firstDate, addDays(horizonDate, LOOKAHEAD_DAY_COUNT));
  const nextDate = dates.find((date) => isInFuture(context, schedule, date));
  const lastDate = nextDate && nextDate > horizonDate ? nextDate : horizonDate;
  return { dates: dates.filter((date) => date <= lastDate), lastDate };
}

async function upsertOccurrences(
  context: AirportContext,
  schedule: Schedule,
  dates: string[],
): Promise<void> {
  if (dates.length === 0) return;
  const templateCopy = await getTemplateCopy(context, schedule.templateId);
  const occurrences = dates.map((date) => ({
    ...templateCopy,
    airportId: context.airportId,
    scheduleId: schedule.id,
    occurrenceDate: date,
    assigneeIds: schedule.assigneeIds,
    status: 'scheduled' as const,
    dueAt: toInstant(date, schedule.localTime, context.timezone),
  }));
  await context.database
    .insertInto('inspections')
    .values(occurrences)
    .onConflict((conflict) =>
      conflict
        .columns(['airportId', 'scheduleId', 'occurrenceDate'])
        .doUpdateSet(({ ref }) => ({
          dueAt: ref('excluded.dueAt'),
          assigneeIds: ref('excluded.assigneeIds'),
        }))
        .where(isFutureOccurrence(context)),
    )
    .execute();
}

async function saveCursor(
  { database, airportId }: AirportContext,
  scheduleId: string,
  createdThrough: string,
): Promise<void> {
  await database
    .insertInto('scheduleCursors')
    .values({ airportId, scheduleId, createdThrough })
    .onConflict((conflict) => conflict.columns(['airportId', 'scheduleId']).doUpdateSet({ createdThrough }))
    .execute();
}

export async function deleteFutureOccurrences(
  context: AirportContext,
  scheduleId: string,
  keptDates: string[] = [],
): Promise<void> {
  await context.database
    .deleteFrom('inspections')
    .where(isFutureOccurrence(context))
    .where('scheduleId', '=', scheduleId)
    .where(({ not }) => not(isAnyOf('occurrenceDate', keptDates)))
    .execute();
}

/** Makes the future, unstarted occurrences match a new or edited schedule. Those that remain keep their ids. */
export async function replaceFutureOccurrences(context: AirportContext, schedule: Schedule): Promise<void> {
  if (schedule.isPaused) return deleteFutureOccurrences(context, schedule.id);

  const { dates, lastDate } = planOccurrences(
    context,
    schedule,
    getAirportDate(context.now, context.timezone),
  );
  await deleteFutureOccurrences(context, schedule.id, dates);
  await upsertOccurrences(
    context,
    schedule,
    dates.filter((date) => isInFuture(context, schedule, date)),
  );
  await saveCursor(context, schedule.id, lastDate);
}

/** Creates the occurrences after the schedule's cursor, including those that fell due while the server was down. */
export async function extendOccurrences(context: AirportContext, schedule: Schedule): Promise<void> {
  const { createdThrough } = await context.database
    .selectFrom('scheduleCursors')
    .select('createdThrough')
    .where('airportId', '=', context.airportId)
    .where('scheduleId', '=', schedule.id)
    .executeTakeFirstOrThrow();

  const { dates, lastDate } = planOccurrences(context, schedule, addDays(createdThrough, 1));
  await upsertOccurrences(context, schedule, dates);
  await saveCursor(context, schedule.id, lastDate);
}
