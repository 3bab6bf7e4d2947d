import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

interface PageOrder<Row> {
  /** Selected, non-null columns that are unique together. */
  columns: (keyof Row & string)[];
  direction: 'asc' | 'desc';
}

const cursorSchema = z.array(z.union([z.string(), z.number(), z.boolean()]));

function encodeCursor(values: unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function decodeCursor(cursor: string, columnCount: number): unknown[] {
  try {
    return cursorSchema.length(columnCount).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new DomainError('invalid_input', `cursor ${cursor} is not a nextCursor of this list`);
  }
}

/** Keyset pagination: the cursor holds the last row's values of the order columns. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageQuery,
  { columns, direction }: PageOrder<NoInfer<Row>>,
): Promise<Page<Row>> {
  const references = columns.map((column) => sql.ref(column));
  let pageQuery = query.limit(limit + 1);
  for (const reference of references) pageQuery = pageQuery.orderBy(reference, direction);
  if (cursor) {
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${sql.join(references)}) ${operator} (${sql.join(decodeCursor(cursor, columns.length))})`,
    );
  }

  const rows = (await pageQuery.execute()) as Row[];
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastRow ? encodeCursor(columns.map((column) => lastRow[column])) : null };
}
