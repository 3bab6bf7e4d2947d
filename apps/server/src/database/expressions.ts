import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

/** `pg` would send a JavaScript array as a PostgreSQL array, so array values of jsonb columns need this. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::jsonb`;
}

/** Unlike `in`, takes one parameter and accepts an empty list. */
export function isAnyOf(column: string, values: readonly (string | number)[]): RawBuilder<SqlBool> {
  // With plain equality, PostgreSQL 15 can read an index in the order of its later columns.
  if (values.length === 1) return sql`${sql.ref(column)} = ${values[0]}`;
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Matches one record of the context's airport. */
export function isRecord({ airportId }: { airportId: string }, id: string): RawBuilder<SqlBool> {
  return sql`airport_id = ${airportId} and id = ${id}`;
}

export async function countRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
): Promise<number> {
  const { rowCount } = await query
    .select(sql<number>`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
