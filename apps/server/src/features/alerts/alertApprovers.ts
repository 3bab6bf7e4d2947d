import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';

interface AlertContent {
  kind: string;
  title: string;
  body: string;
}

/** Raises an urgent alert about a record, for a condition that no table's trigger can detect. */
export async function alertApprovers(
  { database, airportId }: AirportContext,
  recordId: string,
  { kind, title, body }: AlertContent,
): Promise<void> {
  await sql`
    select create_alerts(
      ${airportId}, ${recordId}, get_approver_ids(${airportId}), ${kind}, ${title}, ${body},
      is_urgent => true
    )
  `.execute(database);
}
