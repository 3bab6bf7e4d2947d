import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { indexSpecies } from '@airfield/domain/species/rules';
import type { AirportSpecies, SpeciesFields, SpeciesUsage } from '@airfield/domain/species/schemas';
import { sql, type NotNull } from 'kysely';
import type { AirportContext, MemberContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';
import { loadMedia } from '../media/queries.ts';
import { findCatalogSpecies } from './catalog.ts';

export type SpeciesLookup = (nameOrCode: string) => SpeciesFields | undefined;

/** Returns a lookup in the catalog, then in the airport's own species. */
export async function loadSpeciesLookup({ database, airportId }: AirportContext): Promise<SpeciesLookup> {
  const rows = await database.selectFrom('species').selectAll().where('airportId', '=', airportId).execute();
  const findAirportSpecies = indexSpecies(rows);
  return (nameOrCode) => findCatalogSpecies(nameOrCode) ?? findAirportSpecies(nameOrCode);
}

export async function listAirportSpecies(
  context: AirportContext,
  query: PageQuery,
): Promise<Page<AirportSpecies>> {
  const species = context.database
    .selectFrom('species')
    .selectAll()
    .where('airportId', '=', context.airportId);
  const page = await fetchPage(species, query, { columns: ['name'], direction: 'asc' });
  const getMedia = await loadMedia(
    context,
    page.items.map((row) => row.id),
  );
  return { ...page, items: page.items.map((row) => ({ ...row, media: getMedia(row.id) })) };
}

export async function getAirportSpecies(context: AirportContext, id: string): Promise<AirportSpecies> {
  const row = await context.database
    .selectFrom('species')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  const getMedia = await loadMedia(context, [id]);
  return { ...requireRow(row, 'species', id), media: getMedia(id) };
}

/** Photos of strikes are left out, since they show remains or aircraft. */
async function loadLatestPhotoIds({
  database,
  airportId,
}: AirportContext): Promise<Map<string | null, string>> {
  const rows = await database
    .selectFrom('media')
    .innerJoin('wildlifeEvents as events', (join) =>
      join.onRef('events.airportId', '=', 'media.airportId').onRef('events.id', '=', 'media.recordId'),
    )
    .select(['events.species', 'media.id'])
    .distinctOn('events.species')
    .where('media.airportId', '=', airportId)
    .where('media.kind', '=', 'photo')
    .where('events.type', '=', 'sighting')
    .orderBy('events.species')
    .orderBy('events.occurredAt', 'desc')
    .orderBy('media.sequenceNumber')
    .execute();
  return new Map(rows.map(({ species, id }) => [species, id]));
}

/** Returns each species that the airport's events name, the most frequent first. */
export async function listSpeciesUsage(context: MemberContext): Promise<SpeciesUsage[]> {
  const [counts, photoIds] = await Promise.all([
    context.database
      .selectFrom('wildlifeEvents')
      .select(['species as name', sql<number>`count(*)`.as('eventCount')])
      .where('airportId', '=', context.airportId)
      .where('species', 'is not', null)
      .$narrowType<{ name: NotNull }>()
      .groupBy('species')
      .orderBy('eventCount', 'desc')
      .orderBy('species')
      .execute(),
    hasPermission(context.membership, 'safety:write') ? loadLatestPhotoIds(context) : null,
  ]);
  return counts.map((row) => ({ ...row, photoMediaId: photoIds?.get(row.name) ?? null }));
}
