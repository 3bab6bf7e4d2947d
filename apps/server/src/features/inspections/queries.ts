import type { Inspection, InspectionQuery } from '@airfield/domain/inspections/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { addDays, toInstant } from '@airfield/domain/time/airportTime';
import type { UpdateObject } from 'kysely';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import type { Tables } from '../../database/tables.ts';
import { loadMedia } from '../media/queries.ts';
import { matchesSearch } from '../search/matchesSearch.ts';
import type { InspectionRow } from './tables.ts';

export async function buildInspections(
  context: AirportContext,
  rows: InspectionRow[],
): Promise<Inspection[]> {
  const ids = rows.map((row) => row.id);
  const discrepancies = await context.database
    .selectFrom('discrepancies')
    .select(['id', 'inspectionId'])
    .where('airportId', '=', context.airportId)
    .where(isAnyOf('inspectionId', ids))
    .execute();
  const getDiscrepancies = groupRows(discrepancies, (discrepancy) => discrepancy.inspectionId);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({
    ...row,
    media: getMedia(row.id),
    discrepancyIds: getDiscrepancies(row.id).map(({ id }) => id),
  }));
}

export async function listInspections(
  context: AirportContext,
  query: InspectionQuery,
): Promise<Page<Inspection>> {
  let inspections = context.database
    .selectFrom('inspections')
    .selectAll()
    .where('airportId', '=', context.airportId);
  if (query.status) inspections = inspections.where(isAnyOf('status', query.status));
  if (query.search) inspections = inspections.where(matchesSearch(query.search));
  if (query.scheduleId) inspections = inspections.where('scheduleId', '=', query.scheduleId);
  if (query.dueDate) {
    inspections = inspections
      .where('dueAt', '>=', toInstant(query.dueDate, '00:00', context.timezone))
      .where('dueAt', '<', toInstant(addDays(query.dueDate, 1), '00:00', context.timezone));
  }

  const page = await fetchPage(inspections, query, { columns: ['dueAt', 'id'], direction: 'desc' });
  return { ...page, items: await buildInspections(context, page.items) };
}

export async function findInspection(context: AirportContext, id: string): Promise<Inspection | undefined> {
  const rows = await context.database
    .selectFrom('inspections')
    .selectAll()
    .where(isRecord(context, id))
    .execute();
  return (await buildInspections(context, rows))[0];
}

export async function getInspection(context: AirportContext, id: string): Promise<Inspection> {
  return requireRow(await findInspection(context, id), 'inspection', id);
}

export async function lockInspection(context: WriteContext, id: string): Promise<Inspection> {
  await lockRow(context, 'inspections', id);
  return getInspection(context, id);
}

export async function updateInspection(
  context: WriteContext,
  id: string,
  changes: UpdateObject<Tables, 'inspections'>,
): Promise<Inspection> {
  await context.database.updateTable('inspections').set(changes).where(isRecord(context, id)).execute();
  return getInspection(context, id);
}
