import { assertPermission, assertScopeAccess } from '@airfield/domain/members/permissions';
import type { NewWorkOrder, WorkOrder } from '@airfield/domain/workOrders/schemas';
import { sql } from 'kysely';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { getCategoryId } from '../categories/queries.ts';
import { assertPartsInScope, resetReviewSteps, saveAssetLinks, saveNeededParts } from './childRows.ts';
import { inheritPart139, resolveLocation } from './derivedFields.ts';
import { getWorkOrder } from './queries.ts';
import type { WorkOrderRow } from './tables.ts';

const FIRST_WORK_ORDER_NUMBER = 1001;

/** A client's input, with the columns that only server workflows may set. */
type WorkOrderValues = NewWorkOrder & Partial<WorkOrderRow>;

async function allocateNumber({ database, airportId }: AirportContext): Promise<number> {
  const { lastNumber } = await database
    .insertInto('workOrderCounters')
    .values({ airportId, lastNumber: FIRST_WORK_ORDER_NUMBER })
    .onConflict((conflict) =>
      conflict.column('airportId').doUpdateSet({ lastNumber: sql`work_order_counters.last_number + 1` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

/** Inserts a work order with its assets, needed parts and review steps, and returns its id. */
export async function insertWorkOrder(context: AirportContext, values: WorkOrderValues): Promise<string> {
  const { category, assetIds = [], neededParts = [], ...columns } = values;
  const categoryId = await getCategoryId(context, category);

  const { id } = await context.database
    .insertInto('workOrders')
    .values({
      ...columns,
      ...(await resolveLocation(context, values)),
      ...(await inheritPart139(context, values.inspectionId)),
      airportId: context.airportId,
      categoryId,
      number: await allocateNumber(context),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await resetReviewSteps(context, id, values.scope);
  if (assetIds.length > 0) await saveAssetLinks(context, id, assetIds);
  if (neededParts.length > 0) await saveNeededParts(context, id, neededParts);
  return id;
}

export async function createWorkOrder(context: WriteContext, values: WorkOrderValues): Promise<WorkOrder> {
  assertScopeAccess(context.membership, values.scope);
  if (values.inspectionId) assertPermission(context.membership, 'inspection:run');
  if (values.neededParts) await assertPartsInScope(context, values.neededParts, values.scope);
  return getWorkOrder(context, await insertWorkOrder(context, values));
}
