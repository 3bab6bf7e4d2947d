import type { Scope } from '@airfield/domain/members/schemas';
import { assertPartInScope } from '@airfield/domain/warehouse/rules';
import type { NeededPart } from '@airfield/domain/workOrders/costSchemas';
import { buildReviewSteps } from '@airfield/domain/workOrders/reviewSteps';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { getReviewRoles } from '../reviewPolicies/queries.ts';

/** Matches the rows of one work order in any of its child tables. */
export function isChildOf({ airportId }: AirportContext, workOrderId: string): RawBuilder<SqlBool> {
  return sql`airport_id = ${airportId} and work_order_id = ${workOrderId}`;
}

export async function saveAssetLinks(
  context: AirportContext,
  workOrderId: string,
  assetIds: string[],
): Promise<void> {
  const { database, airportId } = context;
  await database
    .deleteFrom('workOrderAssets')
    .where(isChildOf(context, workOrderId))
    .where(({ not }) => not(isAnyOf('assetId', assetIds)))
    .execute();
  if (assetIds.length === 0) return;

  await database
    .insertInto('workOrderAssets')
    .values(assetIds.map((assetId) => ({ airportId, workOrderId, assetId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A part that leaves the list keeps what was issued of it. */
export async function saveNeededParts(
  context: AirportContext,
  workOrderId: string,
  neededParts: NeededPart[],
): Promise<void> {
  const { database, airportId } = context;
  const partIds = neededParts.map((part) => part.partId);
  const isUnlisted = sql<SqlBool>`${isChildOf(context, workOrderId)} and not ${isAnyOf('partId', partIds)}`;
  await database.deleteFrom('workOrderParts').where(isUnlisted).where('quantityIssued', '=', 0).execute();
  await database
    .updateTable('workOrderParts')
    .set({ quantityNeeded: 0, note: '' })
    .where(isUnlisted)
    .execute();

  for (const { partId, quantityNeeded, note = '' } of neededParts) {
    await database
      .insertInto('workOrderParts')
      .values({ airportId, workOrderId, partId, quantityNeeded, note })
      .onConflict((conflict) =>
        conflict.columns(['airportId', 'workOrderId', 'partId']).doUpdateSet({ quantityNeeded, note }),
      )
      .execute();
  }
}

export async function assertPartsInScope(
  { database, airportId }: AirportContext,
  parts: { partId: string }[],
  scope: Scope,
): Promise<void> {
  const partIds = parts.map((part) => part.partId);
  const rows = await database
    .selectFrom('parts')
    .select(['id', 'scope'])
    .where('airportId', '=', airportId)
    .where(isAnyOf('id', partIds))
    .execute();
  for (const row of rows) assertPartInScope(row, scope);
}

/** Gives an unsigned work order the steps of its scope's current review policy. */
export async function resetReviewSteps(
  context: AirportContext,
  workOrderId: string,
  scope: Scope,
): Promise<void> {
  const { database, airportId } = context;
  const steps = buildReviewSteps(await getReviewRoles(context, scope));
  await database.deleteFrom('reviewSteps').where(isChildOf(context, workOrderId)).execute();
  await database
    .insertInto('reviewSteps')
    .values(steps.map((step) => ({ ...step, airportId, workOrderId })))
    .execute();
}
