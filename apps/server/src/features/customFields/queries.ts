import type { CustomFieldSet, NewCustomFieldSet } from '@airfield/domain/customFields/schemas';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import type { AirportContext } from '../../database/context.ts';
import { isRecord, toJsonb } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';

export function listCustomFieldSets(
  { database, airportId }: AirportContext,
  query: PageQuery,
): Promise<Page<CustomFieldSet>> {
  const sets = database.selectFrom('customFieldSets').selectAll().where('airportId', '=', airportId);
  return fetchPage(sets, query, { columns: ['module'], direction: 'asc' });
}

export async function getCustomFieldSet(context: AirportContext, id: string): Promise<CustomFieldSet> {
  const row = await context.database
    .selectFrom('customFieldSets')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  return requireRow(row, 'custom_field_set', id);
}

export function insertCustomFieldSet(
  { database, airportId }: AirportContext,
  input: NewCustomFieldSet,
): Promise<CustomFieldSet> {
  return database
    .insertInto('customFieldSets')
    .values({ ...input, airportId, fields: toJsonb(input.fields) })
    .returningAll()
    .executeTakeFirstOrThrow();
}
