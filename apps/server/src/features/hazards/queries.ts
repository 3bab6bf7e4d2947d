import { getRiskLevel } from '@airfield/domain/hazards/risk';
import { ACTIVE_HAZARD_STATUSES, type Hazard, type HazardQuery } from '@airfield/domain/hazards/schemas';
import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import { sql, type UpdateObject } from 'kysely';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import type { Tables } from '../../database/tables.ts';
import { loadComments } from '../comments/queries.ts';
import { loadMedia } from '../media/queries.ts';
import { assertAudienceAccess } from '../records/recordAccess.ts';
import type { HazardRow } from './tables.ts';

export async function buildHazards(context: AirportContext, rows: HazardRow[]): Promise<Hazard[]> {
  const { database, airportId } = context;
  const ids = rows.map((row) => row.id);
  const assessments = await database
    .selectFrom('riskAssessments')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('hazardId', ids))
    .orderBy('sequenceNumber')
    .execute();
  const actions = await database
    .selectFrom('correctiveActions')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('hazardId', ids))
    .orderBy('sequenceNumber')
    .execute();
  const getAssessments = groupRows(assessments, (assessment) => assessment.hazardId);
  const getActions = groupRows(actions, (action) => action.hazardId);
  const getComments = await loadComments(context, ids);
  const getMedia = await loadMedia(context, ids);

  return rows.map((row) => ({
    ...row,
    riskLevel: getRiskLevel(row),
    assessments: getAssessments(row.id),
    correctiveActions: getActions(row.id),
    comments: getComments(row.id),
    media: getMedia(row.id),
  }));
}

export async function listHazards(context: MemberContext, query: HazardQuery): Promise<Page<Hazard>> {
  let hazards = context.database.selectFrom('hazards').selectAll().where('airportId', '=', context.airportId);
  if (!hasPermission(context.membership, 'safety:write'))
    hazards = hazards.where('readerIds', '@>', sql.val([context.userId]));
  if (query.status) hazards = hazards.where(isAnyOf('status', query.status));

  const page = await fetchPage(hazards, query, { columns: ['riskScore', 'id'], direction: 'desc' });
  return { ...page, items: await buildHazards(context, page.items) };
}

export async function getHazard(context: MemberContext, id: string): Promise<Hazard> {
  const rows = await context.database
    .selectFrom('hazards')
    .selectAll()
    .where(isRecord(context, id))
    .execute();
  const hazard = requireRow((await buildHazards(context, rows))[0], 'hazard', id);
  assertAudienceAccess(context, {
    entity: 'hazard',
    scope: null,
    ownerIds: rows.flatMap((row) => row.readerIds),
  });
  return hazard;
}

export async function lockHazard(context: WriteContext, id: string, version?: number): Promise<Hazard> {
  await lockRow(context, 'hazards', id);
  const hazard = await getHazard(context, id);
  assertVersion(hazard, version);
  return hazard;
}

/** A closed hazard must be reopened before it can change. */
export async function lockActiveHazard(
  context: WriteContext,
  id: string,
  version: number | undefined,
): Promise<Hazard> {
  const hazard = await lockHazard(context, id, version);
  assertStatus(hazard, ACTIVE_HAZARD_STATUSES);
  return hazard;
}

export async function updateHazard(
  context: WriteContext,
  id: string,
  changes: UpdateObject<Tables, 'hazards'>,
): Promise<Hazard> {
  await context.database.updateTable('hazards').set(changes).where(isRecord(context, id)).execute();
  return getHazard(context, id);
}
