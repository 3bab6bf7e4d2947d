import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The SQL form of the domain's `matchesSearch`: each word of `search` occurs in one of `columns`. */
export function matchesSearch(search: string, ...columns: string[]): RawBuilder<SqlBool> {
  const patterns = search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}) ilike all(${patterns})`;
}
