import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import { getRecentPeriodStart } from '@airfield/domain/wildlife/rules';
import type { WildlifeEvent, WildlifeEventQuery, WildlifeFilters } from '@airfield/domain/wildlife/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import type { Tables } from '../../database/tables.ts';
import { loadComments } from '../comments/queries.ts';
import { loadMedia } from '../media/queries.ts';
import { assertAudienceAccess } from '../records/recordAccess.ts';
import { findCatalogSpecies } from '../species/catalog.ts';
import type { WildlifeEventRow } from './tables.ts';

export function selectWildlifeEvents(
  { database, airportId }: AirportContext,
  { type, species, from, to, meetsAssessmentTrigger }: WildlifeFilters = {},
): SelectQueryBuilder<Tables, 'wildlifeEvents', object> {
  let events = database.selectFrom('wildlifeEvents').where('airportId', '=', airportId);
  if (type) events = events.where('type', '=', type);
  if (species) events = events.where('species', '=', findCatalogSpecies(species)?.name ?? species);
  if (from) events = events.where('occurredAt', '>=', from);
  if (to) events = events.where('occurredAt', '<=', to);
  if (meetsAssessmentTrigger !== undefined)
    events = events.where('meetsAssessmentTrigger', '=', meetsAssessmentTrigger);
  return events;
}

export async function buildEvents(
  context: AirportContext,
  rows: WildlifeEventRow[],
): Promise<WildlifeEvent[]> {
  const ids = rows.map((row) => row.id);
  const getComments = await loadComments(context, ids);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({ ...row, comments: getComments(row.id), media: getMedia(row.id) }));
}

export async function listWildlifeEvents(
  context: MemberContext,
  query: WildlifeEventQuery,
): Promise<Page<WildlifeEvent>> {
  let events = selectWildlifeEvents(context, query).selectAll();
  if (!hasPermission(context.membership, 'safety:write'))
    events = events.where('createdBy', '=', context.userId);
  if (query.recentOnly) events = events.where('occurredAt', '>=', getRecentPeriodStart(context.now));

  const page = await fetchPage(events, query, { columns: ['occurredAt', 'id'], direction: 'desc' });
  return { ...page, items: await buildEvents(context, page.items) };
}

export async function getWildlifeEvent(context: MemberContext, id: string): Promise<WildlifeEvent> {
  const rows = await context.database
    .selectFrom('wildlifeEvents')
    .selectAll()
    .where(isRecord(context, id))
    .execute();
  const event = requireRow((await buildEvents(context, rows))[0], 'wildlife_event', id);
  assertAudienceAccess(context, { entity: 'wildlife_event', scope: null, ownerIds: [event.createdBy] });
  return event;
}

export async function lockWildlifeEvent(context: WriteContext, id: string): Promise<WildlifeEvent> {
  await lockRow(context, 'wildlifeEvents', id);
  return getWildlifeEvent(context, id);
}
