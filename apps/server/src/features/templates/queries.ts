import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import type { NewTemplate, Template } from '@airfield/domain/templates/schemas';
import type { AirportContext } from '../../database/context.ts';
import { isRecord, toJsonb } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';

export function listTemplates(
  { database, airportId }: AirportContext,
  query: PageQuery,
): Promise<Page<Template>> {
  const templates = database.selectFrom('templates').selectAll().where('airportId', '=', airportId);
  return fetchPage(templates, query, { columns: ['name', 'id'], direction: 'asc' });
}

export async function getTemplate(context: AirportContext, id: string): Promise<Template> {
  return requireRow(
    await context.database
      .selectFrom('templates')
      .selectAll()
      .where(isRecord(context, id))
      .executeTakeFirst(),
    'template',
    id,
  );
}

export async function lockTemplate(context: AirportContext, id: string): Promise<Template> {
  await lockRow(context, 'templates', id);
  return getTemplate(context, id);
}

export function insertTemplate(
  { database, airportId }: AirportContext,
  input: NewTemplate,
): Promise<Template> {
  return database
    .insertInto('templates')
    .values({ ...input, airportId, fields: toJsonb(input.fields) })
    .returningAll()
    .executeTakeFirstOrThrow();
}
