import {
  assertValidNotam,
  CURRENT_NOTAM_STATUSES,
  getNotamRetentionEndDate,
  getNotamStatus,
} from '@airfield/domain/notams/rules';
import type { NewNotam, Notam, NotamPatch } from '@airfield/domain/notams/schemas';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import type { ActionInput, DeleteQuery } from '@airfield/domain/records/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { getNotam, lockNotam } from './queries.ts';

async function saveSurfaces(
  { database, airportId }: WriteContext,
  notamId: string,
  assetIds: string[],
): Promise<void> {
  await database
    .deleteFrom('notamAssets')
    .where('airportId', '=', airportId)
    .where('notamId', '=', notamId)
    .where(({ not }) => not(isAnyOf('assetId', assetIds)))
    .execute();
  if (assetIds.length === 0) return;

  await database
    .insertInto('notamAssets')
    .values(assetIds.map((assetId) => ({ airportId, notamId, assetId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function createNotam(context: WriteContext, input: NewNotam): Promise<Notam> {
  assertValidNotam(input);

  const { assetIds = [], ...columns } = input;
  const { id } = await context.database
    .insertInto('notams')
    .values({ ...columns, airportId: context.airportId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await saveSurfaces(context, id, assetIds);
  return getNotam(context, id);
}

export async function editNotam(context: WriteContext, id: string, patch: NotamPatch): Promise<Notam> {
  const notam = await lockNotam(context, id);
  assertVersion(notam, patch.version);
  assertValidNotam({ ...notam, ...patch });

  const { assetIds, ...columns } = patch;
  await context.database.updateTable('notams').set(columns).where(isRecord(context, id)).execute();
  if (assetIds) await saveSurfaces(context, id, assetIds);
  return getNotam(context, id);
}

export async function cancelNotam(context: WriteContext, id: string, input: ActionInput): Promise<Notam> {
  const notam = await lockNotam(context, id);
  const cancelledAt = getPerformedAt(context, input);
  assertVersion(notam, input.version);
  assertStatus({ id, status: getNotamStatus(notam, cancelledAt) }, CURRENT_NOTAM_STATUSES);

  await context.database
    .updateTable('notams')
    .set({ cancelledAt, cancelledBy: context.userId })
    .where(isRecord(context, id))
    .execute();
  return getNotam(context, id);
}

export async function deleteNotam(context: WriteContext, id: string, { reason }: DeleteQuery): Promise<void> {
  const notam = await lockNotam(context, id);
  await deleteRecord(context, 'notams', notam, {
    retentionEndDate: getNotamRetentionEndDate(notam, context),
    reason,
  });
}
