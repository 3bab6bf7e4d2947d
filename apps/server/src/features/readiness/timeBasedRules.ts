import { READINESS_CODES } from '@airfield/domain/readiness/schemas';
import { addDays, getAirportDate } from '@airfield/domain/time/airportTime';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { AirportRule } from '../../jobs/rule.ts';
import { alertApprovers } from '../alerts/alertApprovers.ts';
import { runReadinessChecks } from './queries.ts';

/** Items about earlier dates, such as imported strikes, are listed without an alert. */
const MAX_ALERT_AGE_DAYS = 7;

export async function alertUrgentReadinessItems(context: AirportContext): Promise<void> {
  const { database, airportId, now, timezone } = context;
  const earliestDate = addDays(getAirportDate(now, timezone), -MAX_ALERT_AGE_DAYS);
  const items = await runReadinessChecks(context);
  const itemIds = items.map((item) => item.id);

  // Deleting a fixed item's row withdraws its alerts, and lets a recurrence alert again.
  await database
    .deleteFrom('readinessItems')
    .where('airportId', '=', airportId)
    .where('note', 'is', null)
    .where(({ not }) => not(isAnyOf('id', itemIds)))
    .execute();

  const urgentItems = items
    .filter(({ code, date }) => READINESS_CODES[code].isUrgent && (!date || date >= earliestDate))
    // alertLightingLimits raises the alerts for this code.
    .filter(({ code }) => code !== 'lighting_below_limit');
  for (const { id, code, detail } of urgentItems) {
    const insertedRow = await database
      .insertInto('readinessItems')
      .values({ airportId, id, code, detail })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow)
      await alertApprovers(context, id, { kind: code, title: READINESS_CODES[code].title, body: detail });
  }
}

export const READINESS_RULES: AirportRule[] = [alertUrgentReadinessItems];
