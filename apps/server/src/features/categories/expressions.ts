import { sql, type AliasedRawBuilder, type RawBuilder, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { findCategoryByName } from './queries.ts';

// For a query on a table with a category_id column. The API refers to a category by its name.

export function selectCategoryName({ airportId }: AirportContext): AliasedRawBuilder<string, 'category'> {
  return sql<string>`(select name from categories where airport_id = ${airportId} and id = category_id)`.as(
    'category',
  );
}

/** Matches every row if `name` is undefined. Unlike a subquery, a fetched id lets the planner use statistics. */
export async function buildCategoryCondition(
  context: AirportContext,
  name: string | undefined,
): Promise<RawBuilder<SqlBool>> {
  if (!name) return sql`true`;
  const category = await findCategoryByName(context, name);
  return category ? sql`category_id = ${category.id}` : sql`false`;
}
