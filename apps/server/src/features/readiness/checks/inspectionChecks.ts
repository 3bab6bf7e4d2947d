import { joinDetails } from '@airfield/domain/text/format';
import { addMinutes, countDaysBetween, getAirportDate } from '@airfield/domain/time/airportTime';
import { formatDate } from '@airfield/domain/time/format';
import type { AirportContext } from '../../../database/context.ts';
import { listMissingInspectionDates } from '../listMissingInspectionDates.ts';
import { getReviewPeriodStart, type CheckResult } from './checkResult.ts';

const MAX_REVIEW_DELAY_MINUTES = 24 * 60;
const ZERO_DISCREPANCY_DAY_COUNT = 30;

export async function checkMissingDays(context: AirportContext): Promise<CheckResult[]> {
  const { now, timezone } = context;
  const startDate = getAirportDate(getReviewPeriodStart(context), timezone);
  const dates = await listMissingInspectionDates(context, startDate, getAirportDate(now, timezone));
  return dates.reverse().map((date) => ({
    code: 'missing_inspection_day',
    date,
    detail: `No daily self-inspection on ${formatDate(date, 'utc')}`,
  }));
}

export async function checkUnreviewedInspections({
  database,
  airportId,
  now,
  timezone,
}: AirportContext): Promise<CheckResult[]> {
  const inspections = await database
    .selectFrom('inspections')
    .select(['id', 'name', 'submittedAt'])
    .where('airportId', '=', airportId)
    .where('part139', '=', true)
    .where('status', '=', 'submitted')
    .where('submittedAt', '<=', addMinutes(now, -MAX_REVIEW_DELAY_MINUTES))
    .orderBy('submittedAt')
    .$narrowType<{ submittedAt: string }>()
    .execute();
  return inspections.map(({ id, name, submittedAt }) => ({
    code: 'unreviewed_inspection',
    entity: 'inspection',
    entityId: id,
    detail: joinDetails(name, `submitted ${formatDate(submittedAt, timezone)}`),
  }));
}

export async function checkZeroDiscrepancyPeriod({
  database,
  airportId,
  timezone,
}: AirportContext): Promise<CheckResult[]> {
  const { firstSubmittedAt, lastSubmittedAt } = await database
    .selectFrom('inspections')
    .select(({ fn }) => [
      fn.min('submittedAt').as('firstSubmittedAt'),
      fn.max('submittedAt').as('lastSubmittedAt'),
    ])
    .where('airportId', '=', airportId)
    .where('part139', '=', true)
    .executeTakeFirstOrThrow();
  if (!firstSubmittedAt || !lastSubmittedAt) return [];

  const lastDiscrepancy = await database
    .selectFrom('discrepancies')
    .select('reportedAt')
    .where('airportId', '=', airportId)
    .where('part139', '=', true)
    .orderBy('reportedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const date = getAirportDate(lastDiscrepancy?.reportedAt ?? firstSubmittedAt, timezone);
  if (countDaysBetween(date, getAirportDate(lastSubmittedAt, timezone)) < ZERO_DISCREPANCY_DAY_COUNT)
    return [];
  return [
    {
      code: 'zero_discrepancy_period',
      date,
      detail: `Inspections have found nothing since ${formatDate(date, timezone)}`,
    },
  ];
}
