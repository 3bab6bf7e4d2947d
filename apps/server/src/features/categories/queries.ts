import type { Category } from '@airfield/domain/categories/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';

export function listCategories(
  { database, airportId }: AirportContext,
  query: PageQuery,
): Promise<Page<Category>> {
  const categories = database.selectFrom('categories').selectAll().where('airportId', '=', airportId);
  return fetchPage(categories, query, { columns: ['name'], direction: 'asc' });
}

export async function getCategory(context: AirportContext, id: string): Promise<Category> {
  return requireRow(
    await context.database
      .selectFrom('categories')
      .selectAll()
      .where(isRecord(context, id))
      .executeTakeFirst(),
    'category',
    id,
  );
}

/** Matches `name` in any letter case. */
export async function getCategoryByName(
  { database, airportId }: AirportContext,
  name: string,
): Promise<Category> {
  const category = await database
    .selectFrom('categories')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(sql`lower(name)`, '=', sql`lower(${name})`)
    .executeTakeFirst();
  if (!category)
    throw new DomainError('unknown_category', `category "${name}" does not exist at airportId ${airportId}`);
  return category;
}
