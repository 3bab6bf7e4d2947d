import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';

/** Matches the inspections that still follow their schedule and template: not started, and not due yet. */
export function isFutureOccurrence({ airportId, now }: AirportContext): RawBuilder<SqlBool> {
  return sql`inspections.airport_id = ${airportId} and inspections.status = 'scheduled' and inspections.due_at > ${now}`;
}
