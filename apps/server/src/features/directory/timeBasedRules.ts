import { FINAL_NOTICE_DAY_COUNT, FIRST_NOTICE_DAY_COUNT } from '@airfield/domain/directory/rules';
import { addDays, getAirportDate } from '@airfield/domain/time/airportTime';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import type { AirportRule } from '../../jobs/rule.ts';

/** Gives each lease the notice of the period that it is in. Inside a bulk write, the notices raise no alerts. */
export async function giveLeaseNotices({
  database,
  airportId,
  now,
  timezone,
}: AirportContext): Promise<void> {
  const today = getAirportDate(now, timezone);
  await sql`
    insert into lease_notices (airport_id, lease_id, end_date, day_count)
    select airport_id, id, end_date,
      case when end_date <= ${addDays(today, FINAL_NOTICE_DAY_COUNT)}
        then ${FINAL_NOTICE_DAY_COUNT}::integer else ${FIRST_NOTICE_DAY_COUNT} end
    from leases
    where airport_id = ${airportId} and end_date between ${today} and ${addDays(today, FIRST_NOTICE_DAY_COUNT)}
    on conflict do nothing
  `.execute(database);
}

export const DIRECTORY_RULES: AirportRule[] = [giveLeaseNotices];
