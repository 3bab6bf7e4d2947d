import { getPropertyArea } from '@airfield/domain/directory/rules';
import type { NewProperty, Property, PropertyPatch, PropertyQuery } from '@airfield/domain/directory/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { assertVersion } from '@airfield/domain/records/rules';
import { sql } from 'kysely';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { loadMedia } from '../media/queries.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { matchesSearch } from '../search/matchesSearch.ts';
import { assertNoLeases, loadPropertyLeases } from './leaseQueries.ts';
import type { PropertyRow } from './tables.ts';

async function buildProperties(context: AirportContext, rows: PropertyRow[]): Promise<Property[]> {
  const ids = rows.map((row) => row.id);
  const getLeases = await loadPropertyLeases(context, ids);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({ ...row, leases: getLeases(row.id), media: getMedia(row.id) }));
}

export async function listProperties(context: AirportContext, query: PropertyQuery): Promise<Page<Property>> {
  let properties = context.database
    .selectFrom('properties')
    .selectAll()
    .where('airportId', '=', context.airportId);
  if (query.search) properties = properties.where(matchesSearch(query.search, sql`to_search_text(name)`));

  const page = await fetchPage(properties, query, { columns: ['name', 'id'], direction: 'asc' });
  return { ...page, items: await buildProperties(context, page.items) };
}

export async function getProperty(context: AirportContext, id: string): Promise<Property> {
  const rows = await context.database
    .selectFrom('properties')
    .selectAll()
    .where(isRecord(context, id))
    .execute();
  return requireRow((await buildProperties(context, rows))[0], 'property', id);
}

export async function createProperty(context: WriteContext, input: NewProperty): Promise<Property> {
  const { id } = await context.database
    .insertInto('properties')
    .values({ ...input, airportId: context.airportId, areaM2: getPropertyArea(input.geometry ?? null) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getProperty(context, id);
}

export async function editProperty(
  context: WriteContext,
  id: string,
  patch: PropertyPatch,
): Promise<Property> {
  await lockRow(context, 'properties', id);
  assertVersion(await getProperty(context, id), patch.version);

  const areaM2 = patch.geometry === undefined ? undefined : getPropertyArea(patch.geometry);
  await context.database
    .updateTable('properties')
    .set({ ...patch, areaM2 })
    .where(isRecord(context, id))
    .execute();
  return getProperty(context, id);
}

export async function deleteProperty(context: WriteContext, id: string): Promise<void> {
  await assertNoLeases(context, 'propertyId', id);
  await deleteRecord(context, 'properties', await getProperty(context, id));
}
