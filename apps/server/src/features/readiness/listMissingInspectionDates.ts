import { getAirportDate } from '@airfield/domain/time/airportTime';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';

/**
 * Returns the local dates from `startDate` through `endDate`, in ascending order, on which no regular Part 139
 * inspection was submitted. It leaves out today, and the dates before the first Part 139 schedule began.
 */
export async function listMissingInspectionDates(
  { database, airportId, timezone, now }: AirportContext,
  startDate: string,
  endDate: string,
): Promise<string[]> {
  const { rows } = await sql<{ date: string }>`
    with part139_inspections as not materialized (
      select inspection_type, occurrence_date, submitted_at from inspections where airport_id = ${airportId} and part139
    ), schedule_starts as (
      -- A backdated start_date counts from the schedule's creation or the first inspection, whichever is earlier.
      select greatest(schedules.start_date, (
        least(schedules.created_at, (select min(submitted_at) from part139_inspections)) at time zone ${timezone}
      )::date) as date
      from schedules join templates on (templates.airport_id, templates.id) = (schedules.airport_id, template_id)
      where schedules.airport_id = ${airportId} and templates.part139
      -- Occurrences outlive a deleted schedule.
      union all select min(occurrence_date) from part139_inspections
    )
    select date
    from generate_series(0, ${endDate}::date - ${startDate}::date) day_offset,
      lateral (select ${startDate}::date + day_offset as date) dates
    where date >= (select min(date) from schedule_starts) and date < ${getAirportDate(now, timezone)}
      and not exists (
        select from part139_inspections where inspection_type = 'regular'
          and submitted_at >= date::timestamp at time zone ${timezone}
          and submitted_at < (date + 1)::timestamp at time zone ${timezone}
      )
    order by date
  `.execute(database);
  return rows.map((row) => row.date);
}
