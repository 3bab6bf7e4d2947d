import { suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { ACTIVE_DISCREPANCY_STATUSES } from '@airfield/domain/discrepancies/schemas';
import { formatNotamTitle } from '@airfield/domain/notams/rules';
import { joinDetails } from '@airfield/domain/text/format';
import { addMinutes } from '@airfield/domain/time/airportTime';
import { formatDateTime } from '@airfield/domain/time/format';
import { sql } from 'kysely';
import type { AirportContext } from '../../../database/context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { isCurrentNotam } from '../../notams/queries.ts';
import { getReviewPeriodStart, type CheckResult } from './checkResult.ts';

const EXPIRY_WARNING_MINUTES = 24 * 60;

const IS_LINKED = sql`notams.airport_id = discrepancies.airport_id and notams.discrepancy_id = discrepancies.id`;
const IS_UNCORRECTED = isAnyOf('discrepancies.status', ACTIVE_DISCREPANCY_STATUSES);

/** An uncorrected finding needs a current NOTAM. A corrected one must have had a NOTAM at some time. */
export async function checkMissingNotams(context: AirportContext): Promise<CheckResult[]> {
  const { rows } = await sql<{ id: string; description: string; locationName: string | null }>`
    select id, description, location_name from discrepancies
    where airport_id = ${context.airportId} and notam_required
      and (${IS_UNCORRECTED} or corrected_at >= ${getReviewPeriodStart(context)})
      and not exists (select from notams where ${IS_LINKED} and (status = 'corrected' or ${isCurrentNotam(context)}))
    order by reported_at desc
  `.execute(context.database);
  return rows.map((discrepancy) => ({
    code: 'missing_notam',
    entity: 'discrepancy',
    entityId: discrepancy.id,
    detail: joinDetails(suggestTitle(discrepancy), discrepancy.locationName),
  }));
}

/** Compares a finding's last NOTAM with its repair's due time, or with a fixed period if none is ahead. */
export async function checkExpiringNotams(context: AirportContext): Promise<CheckResult[]> {
  const { database, airportId, now, timezone } = context;
  const { rows } = await sql<{ id: string; number: string; description: string; endsAt: string }>`
    with last_notams as (
      select distinct on (discrepancies.id) notams.id, notams.number, ends_at, discrepancies.description, due_at
      from notams join discrepancies on ${IS_LINKED}
      left join work_orders on work_orders.airport_id = ${airportId} and work_orders.id = work_order_id and due_at > ${now}
      where notams.airport_id = ${airportId} and ${isCurrentNotam(context)} and ${IS_UNCORRECTED}
      order by discrepancies.id, ends_at desc nulls first, notams.id
    )
    select * from last_notams where ends_at < coalesce(due_at, ${addMinutes(now, EXPIRY_WARNING_MINUTES)})
    order by ends_at
  `.execute(database);
  return rows.map((notam) => ({
    code: 'notam_expiring_before_repair',
    entity: 'notam',
    entityId: notam.id,
    occurrenceKey: notam.endsAt,
    detail: joinDetails(
      `${formatNotamTitle(notam)} ends ${formatDateTime(notam.endsAt, timezone)}`,
      suggestTitle(notam),
    ),
  }));
}

export async function checkNotamsAfterRepair(context: AirportContext): Promise<CheckResult[]> {
  const { rows } = await sql<{ id: string; number: string; description: string }>`
    select notams.id, number, description from notams join discrepancies on ${IS_LINKED}
    where notams.airport_id = ${context.airportId} and ${isCurrentNotam(context)} and status = 'corrected'
    order by corrected_at
  `.execute(context.database);
  return rows.map((notam) => ({
    code: 'notam_active_after_repair',
    entity: 'notam',
    entityId: notam.id,
    detail: joinDetails(formatNotamTitle(notam), suggestTitle(notam)),
  }));
}
