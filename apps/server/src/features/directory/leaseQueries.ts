import { findOverlappingLeases } from '@airfield/domain/directory/rules';
import type { Lease, LeaseQuery } from '@airfield/domain/directory/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import { formatDate } from '@airfield/domain/time/format';
import { sql } from 'kysely';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import { loadMedia } from '../media/queries.ts';
import { assertNoDependents } from '../records/deleteRecord.ts';
import { matchesSearch } from '../search/matchesSearch.ts';
import type { LeaseRow } from './tables.ts';

/** Returns a lookup of each property's leases, latest first. */
export async function loadPropertyLeases(
  { database, airportId }: AirportContext,
  propertyIds: string[],
): Promise<(propertyId: string) => LeaseRow[]> {
  const leases = await database
    .selectFrom('leases')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('propertyId', propertyIds))
    .orderBy('startDate', 'desc')
    .execute();
  return groupRows(leases, (lease) => lease.propertyId);
}

async function buildLeases(context: AirportContext, rows: LeaseRow[]): Promise<Lease[]> {
  const ids = rows.map((row) => row.id);
  const propertyIds = rows.map((row) => row.propertyId);
  const properties = await context.database
    .selectFrom('properties')
    .select(['id', 'name'])
    .where('airportId', '=', context.airportId)
    .where(isAnyOf('id', propertyIds))
    .execute();
  const propertyNames = new Map(properties.map(({ id, name }) => [id, name]));
  const getPropertyLeases = await loadPropertyLeases(context, propertyIds);
  const getMedia = await loadMedia(context, ids);

  return rows.map((row) => ({
    ...row,
    propertyName: propertyNames.get(row.propertyId) ?? '',
    overlappingLeases: findOverlappingLeases(row, getPropertyLeases(row.propertyId)),
    media: getMedia(row.id),
  }));
}

/** Ended leases come latest first; others, the next to end first. */
export async function listLeases(context: AirportContext, query: LeaseQuery): Promise<Page<Lease>> {
  const { database, airportId } = context;
  const { status, tenantContactId, search } = query;
  const today = getAirportDate(context.now, context.timezone);

  let leases = database.selectFrom('leases').selectAll().where('airportId', '=', airportId);
  if (status === 'upcoming') leases = leases.where('startDate', '>', today);
  if (status === 'active') leases = leases.where('startDate', '<=', today);
  if (status) leases = leases.where('endDate', status === 'ended' ? '<' : '>=', today);
  if (tenantContactId) leases = leases.where('tenantContactId', '=', tenantContactId);
  if (search) {
    const propertyIds = database
      .selectFrom('properties')
      .select('id')
      .where('airportId', '=', airportId)
      .where(matchesSearch(search, sql`to_search_text(name)`));
    const tenantIds = database
      .selectFrom('contacts')
      .select('id')
      .where('airportId', '=', airportId)
      .where(matchesSearch(search, sql`to_search_text(name || ' ' || org)`));
    leases = leases.where(({ or, eb: compare }) =>
      or([
        matchesSearch(search, sql`to_search_text(number)`),
        compare('propertyId', 'in', propertyIds),
        compare('tenantContactId', 'in', tenantIds),
      ]),
    );
  }

  const page = await fetchPage(leases, query, {
    columns: ['endDate', 'id'],
    direction: status === 'ended' ? 'desc' : 'asc',
  });
  return { ...page, items: await buildLeases(context, page.items) };
}

export async function getLease(context: AirportContext, id: string): Promise<Lease> {
  const rows = await context.database.selectFrom('leases').selectAll().where(isRecord(context, id)).execute();
  return requireRow((await buildLeases(context, rows))[0], 'lease', id);
}

export async function lockLease(context: WriteContext, id: string): Promise<Lease> {
  await lockRow(context, 'leases', id);
  return getLease(context, id);
}

/** Refuses to delete a property or a contact that has leases, naming them. */
export async function assertNoLeases(
  context: AirportContext,
  column: 'propertyId' | 'tenantContactId',
  id: string,
): Promise<void> {
  const rows = await context.database
    .selectFrom('leases')
    .selectAll()
    .where('airportId', '=', context.airportId)
    .where(column, '=', id)
    .orderBy('endDate', 'desc')
    .execute();
  const leases = await buildLeases(context, rows);
  assertNoDependents(
    id,
    leases.map(
      (lease) => `the lease of ${lease.propertyName} to ${formatDate(lease.endDate, context.timezone)}`,
    ),
  );
}
