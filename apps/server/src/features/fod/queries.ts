import type { FodQuery, FodReport, FodSummary } from '@airfield/domain/fod/schemas';
import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import { addMinutes } from '@airfield/domain/time/airportTime';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { loadMedia } from '../media/queries.ts';
import { assertAudienceAccess } from '../records/recordAccess.ts';
import type { FodReportRow } from './tables.ts';

const MAX_POSITION_COUNT = 2000;
const MAX_HOT_SPOT_COUNT = 5;

export async function buildFodReports(context: AirportContext, rows: FodReportRow[]): Promise<FodReport[]> {
  const ids = rows.map((row) => row.id);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({ ...row, media: getMedia(row.id) }));
}

export async function listFodReports(context: MemberContext, query: FodQuery): Promise<Page<FodReport>> {
  let reports = context.database
    .selectFrom('fodReports')
    .selectAll()
    .where('airportId', '=', context.airportId);
  if (!hasPermission(context.membership, 'safety:write'))
    reports = reports.where('createdBy', '=', context.userId);
  if (query.removed !== undefined) reports = reports.where('removed', '=', query.removed);
  if (query.surface) reports = reports.where('surface', '=', query.surface);
  if (query.type) reports = reports.where('type', '=', query.type);

  const page = await fetchPage(reports, query, { columns: ['foundAt', 'id'], direction: 'desc' });
  return { ...page, items: await buildFodReports(context, page.items) };
}

export async function getFodReport(context: MemberContext, id: string): Promise<FodReport> {
  const rows = await context.database
    .selectFrom('fodReports')
    .selectAll()
    .where(isRecord(context, id))
    .execute();
  const report = requireRow((await buildFodReports(context, rows))[0], 'fod_report', id);
  assertAudienceAccess(context, { entity: 'fod_report', scope: null, ownerIds: [report.createdBy] });
  return report;
}

export async function lockFodReport(context: WriteContext, id: string): Promise<FodReport> {
  await lockRow(context, 'fodReports', id);
  return getFodReport(context, id);
}

export async function getFodSummary(
  { database, airportId, now }: AirportContext,
  dayCount: number,
): Promise<FodSummary> {
  const reports = database
    .selectFrom('fodReports')
    .where('airportId', '=', airportId)
    .where('foundAt', '>=', addMinutes(now, -dayCount * 24 * 60));
  const counts = reports
    .select(database.fn.countAll<number>().as('reportCount'))
    .orderBy('reportCount', 'desc');
  const [bySurface, byType, byLocation, locatedReports] = await Promise.all([
    counts.select('surface').groupBy('surface').execute(),
    counts.select('type').groupBy('type').execute(),
    counts
      .select('locationName')
      .where('locationName', 'is not', null)
      .groupBy('locationName')
      .limit(MAX_HOT_SPOT_COUNT)
      .execute(),
    reports.select('location').orderBy('foundAt', 'desc').limit(MAX_POSITION_COUNT).execute(),
  ]);
  return {
    bySurface,
    byType,
    byLocation,
    positions: locatedReports.flatMap(({ location }) => (location ? [location.coordinates] : [])),
  };
}
