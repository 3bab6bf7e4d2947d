import { MISSED_AFTER_MINUTES, PENDING_STATUSES } from '@airfield/domain/inspections/rules';
import { addMinutes, compareInstants, toInstant } from '@airfield/domain/time/airportTime';
import type { NotNull } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { AirportRule } from '../../jobs/rule.ts';
import { isFutureOccurrence } from './isFutureOccurrence.ts';
import { extendOccurrences, getHorizonDate } from './occurrences.ts';
import { lockSchedule } from './queries.ts';

export async function createOccurrences(context: AirportContext): Promise<void> {
  const laggingSchedules = await context.database
    .selectFrom('schedules')
    .innerJoin('scheduleCursors', (join) =>
      join.onRef('scheduleCursors.airportId', '=', 'schedules.airportId').onRef('scheduleId', '=', 'id'),
    )
    .select('id')
    .where('schedules.airportId', '=', context.airportId)
    .where('isPaused', '=', false)
    .where('createdThrough', '<', getHorizonDate(context))
    .execute();

  for (const { id } of laggingSchedules) {
    const schedule = await lockSchedule(context, id);
    if (!schedule.isPaused) await extendOccurrences(context, schedule);
  }
}

/** Keeps future occurrences at their local time after the airport's time zone changes. */
async function alignOccurrencesWithTimezone(context: AirportContext): Promise<void> {
  const occurrences = await context.database
    .selectFrom('inspections')
    .innerJoin('schedules', (join) =>
      join
        .onRef('schedules.airportId', '=', 'inspections.airportId')
        .onRef('schedules.id', '=', 'scheduleId'),
    )
    .select(['inspections.id', 'occurrenceDate', 'localTime', 'dueAt'])
    .where(isFutureOccurrence(context))
    .$narrowType<{ occurrenceDate: NotNull }>()
    .execute();

  for (const occurrence of occurrences) {
    const dueAt = toInstant(occurrence.occurrenceDate, occurrence.localTime, context.timezone);
    if (compareInstants(dueAt, occurrence.dueAt) === 0) continue;
    await context.database
      .updateTable('inspections')
      .set({ dueAt })
      .where(isFutureOccurrence(context))
      .where('id', '=', occurrence.id)
      .execute();
  }
}

export async function markMissedInspections({ database, airportId, now }: AirportContext): Promise<void> {
  await database
    .updateTable('inspections')
    .set({ status: 'missed' })
    .where('airportId', '=', airportId)
    .where(isAnyOf('status', PENDING_STATUSES))
    .where('dueAt', '<=', addMinutes(now, -MISSED_AFTER_MINUTES))
    .execute();
}

async function alertOverdueInspections({ database, airportId, now }: AirportContext): Promise<void> {
  const overdueInspections = database
    .selectFrom('inspections')
    .select(['airportId', 'id'])
    .where('airportId', '=', airportId)
    .where(isAnyOf('status', PENDING_STATUSES))
    .where('occurrenceDate', 'is not', null)
    .where('dueAt', '<=', now);
  await database
    .insertInto('overdueInspections')
    .columns(['airportId', 'id'])
    .expression(overdueInspections)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Missed comes before overdue, so that an inspection missed during downtime raises one alert. */
export const SCHEDULE_RULES: AirportRule[] = [
  createOccurrences,
  alignOccurrencesWithTimezone,
  markMissedInspections,
  alertOverdueInspections,
];
