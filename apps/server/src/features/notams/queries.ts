import type { Notam, NotamQuery } from '@airfield/domain/notams/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { uniq } from 'es-toolkit/array';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import type { NotamRow } from './tables.ts';

/** The SQL form of `isNotamCurrent` in the domain package. */
export function isCurrentNotam({ now }: AirportContext): RawBuilder<SqlBool> {
  return sql`(notams.cancelled_at is null and (notams.ends_at is null or notams.ends_at > ${now}))`;
}

export async function buildNotams(
  { database, airportId }: AirportContext,
  rows: NotamRow[],
): Promise<Notam[]> {
  const ids = rows.map((row) => row.id);
  const surfaces = await database
    .selectFrom('notamAssets')
    .innerJoin('assets', 'assets.id', 'notamAssets.assetId')
    .select(['notamId', 'assetId', 'name'])
    .where('notamAssets.airportId', '=', airportId)
    .where('assets.airportId', '=', airportId)
    .where(isAnyOf('notamId', ids))
    .orderBy('name')
    .orderBy('assetId')
    .execute();
  const getSurfaces = groupRows(surfaces, (surface) => surface.notamId);
  return rows.map((row) => ({
    ...row,
    assetIds: getSurfaces(row.id).map((surface) => surface.assetId),
    surfaceNames: uniq(getSurfaces(row.id).map((surface) => surface.name)),
  }));
}

export async function listNotams(context: AirportContext, query: NotamQuery): Promise<Page<Notam>> {
  let notams = context.database.selectFrom('notams').selectAll().where('airportId', '=', context.airportId);
  if (query.isCurrent !== undefined) notams = notams.where(isCurrentNotam(context), '=', query.isCurrent);
  if (query.discrepancyId) notams = notams.where('discrepancyId', '=', query.discrepancyId);

  const page = await fetchPage(notams, query, { columns: ['startsAt', 'id'], direction: 'desc' });
  return { ...page, items: await buildNotams(context, page.items) };
}

export async function getNotam(context: AirportContext, id: string): Promise<Notam> {
  const rows = await context.database.selectFrom('notams').selectAll().where(isRecord(context, id)).execute();
  return requireRow((await buildNotams(context, rows))[0], 'notam', id);
}

export async function lockNotam(context: AirportContext, id: string): Promise<Notam> {
  await lockRow(context, 'notams', id);
  return getNotam(context, id);
}
