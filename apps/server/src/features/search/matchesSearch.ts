import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Returns the LIKE pattern that matches `text` literally, anywhere. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The SQL form of the domain's `matchesSearch`: each word of `search` occurs in one of `columns`. */
export function matchesSearch(search: string, ...columns: string[]): RawBuilder<SqlBool> {
  const patterns = search.split(/\s+/).map(toContainsPattern);
  return sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}) ilike all(${patterns})`;
}
