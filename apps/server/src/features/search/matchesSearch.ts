import { listSearchTerms } from '@airfield/domain/text/search';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Returns the LIKE pattern that matches `term` literally, anywhere. */
function toContainsPattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The SQL form of the domain's `matchesSearch`. `searchText` is a result of to_search_text. */
export function matchesSearch(
  search: string,
  searchText: RawBuilder<unknown> = sql`search_text`,
): RawBuilder<SqlBool> {
  // Unlike "like all", separate conditions can use a trigram index.
  const conditions = listSearchTerms(search).map(
    (term) => sql`${searchText} like lower(${toContainsPattern(term)})`,
  );
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
