import type { CategoryQuery } from '@airfield/domain/maintenance/classification';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { buildCategoryCondition } from '../categories/expressions.ts';

/** The SQL form of the domain's `matchesCategory`. */
export async function buildClassificationCondition(
  context: AirportContext,
  { category, subCategory }: CategoryQuery,
): Promise<RawBuilder<SqlBool>> {
  const hasCategory = await buildCategoryCondition(context, category);
  return subCategory ? sql`${hasCategory} and sub_category = ${subCategory}` : hasCategory;
}

// Conditions on pm_occurrences, which agree with the domain's getOutcome.

export const IS_ON_TIME = sql<SqlBool>`completed_on <= due_date`;

export function isOverdue({ now, timezone }: AirportContext): RawBuilder<SqlBool> {
  return sql`(status = 'due' and completed_on is null and due_date < ${getAirportDate(now, timezone)})`;
}

/** An item counts toward compliance once it is done or skipped, or its due date has passed. */
export function isDecided({ now, timezone }: AirportContext): RawBuilder<SqlBool> {
  return sql`(due_date < ${getAirportDate(now, timezone)} or completed_on is not null or status = 'skipped')`;
}

export function hasSlipped(context: AirportContext): RawBuilder<SqlBool> {
  return sql`((${IS_ON_TIME}) is not true and ${isDecided(context)})`;
}
