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
export function findCategoryByName(
  { database, airportId }: AirportContext,
  name: string,
): Promise<Category | undefined> {
  return database
    .selectFrom('categories')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(sql`lower(name)`, '=', sql`lower(${name})`)
    .executeTakeFirst();
}

export async function getCategoryId(context: AirportContext, name: string): Promise<string> {
  const category = await findCategoryByName(context, name);
  if (!category)
    throw new DomainError(
      'unknown_category',
      `category "${name}" does not exist at airportId ${context.airportId}`,
    );
  return category.id;
}

export async function loadCategoryNames({
  database,
  airportId,
}: AirportContext): Promise<Map<string, string>> {
  const categories = await database
    .selectFrom('categories')
    .select(['id', 'name'])
    .where('airportId', '=', airportId)
    .execute();
  return new Map(categories.map(({ id, name }) => [id, name]));
}
