import { assertScopeAccess } from '@airfield/domain/members/permissions';
import { buildReviewSteps, DEFAULT_REVIEW_ROLES } from '@airfield/domain/workOrders/reviewSteps';
import type { NewWorkOrder, WorkOrder } from '@airfield/domain/workOrders/schemas';
import { sql } from 'kysely';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { findLocationName } from '../assets/findLocationName.ts';
import { getCategoryByName } from '../categories/queries.ts';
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

/** Inserts a work order with its assets and review steps, and returns its id. */
export async function insertWorkOrder(
  context: AirportContext,
  { assetIds = [], ...values }: WorkOrderValues,
): Promise<string> {
  const { database, airportId } = context;
  const category = await getCategoryByName(context, values.category);
  const locationName = values.mapPoint ? await findLocationName(context, values.mapPoint) : null;

  const { id: workOrderId } = await database
    .insertInto('workOrders')
    .values({
      ...values,
      airportId,
      category: category.name,
      locationName,
      number: await allocateNumber(context),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('reviewSteps')
    .values(buildReviewSteps(DEFAULT_REVIEW_ROLES).map((step) => ({ ...step, airportId, workOrderId })))
    .execute();
  if (assetIds.length > 0) {
    await database
      .insertInto('workOrderAssets')
      .values([...new Set(assetIds)].map((assetId) => ({ airportId, workOrderId, assetId })))
      .execute();
  }
  return workOrderId;
}

export async function createWorkOrder(context: WriteContext, values: WorkOrderValues): Promise<WorkOrder> {
  assertScopeAccess(context.membership, values.scope);
  return getWorkOrder(context, await insertWorkOrder(context, values));
}
