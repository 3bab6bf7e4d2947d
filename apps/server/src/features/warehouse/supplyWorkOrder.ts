import { assertStatus } from '@airfield/domain/records/rules';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import { addAllocations, subtractAllocations, sumQuantities } from '@airfield/domain/warehouse/lots';
import type { WorkOrderMovementInput } from '@airfield/domain/warehouse/movementSchemas';
import { assertPartInScope } from '@airfield/domain/warehouse/rules';
import type { Lot, Part } from '@airfield/domain/warehouse/schemas';
import { planIssue, planReturn } from '@airfield/domain/warehouse/stockChanges';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { lockWorkOrder } from '../workOrders/queries.ts';
import { lockPart } from './queries.ts';
import { recordMovement } from './recordMovement.ts';

// Both workflows lock the work order before the part; concurrent transactions would otherwise deadlock.

interface IssuedStock {
  issuedLots: Lot[];
  costCents: number;
}

async function getIssuedStock(
  { database, airportId }: AirportContext,
  { workOrderId, partId }: WorkOrderMovementInput,
): Promise<IssuedStock> {
  const row = await database
    .selectFrom('workOrderParts')
    .select(['issuedLots', 'costCents'])
    .where('airportId', '=', airportId)
    .where('workOrderId', '=', workOrderId)
    .where('partId', '=', partId)
    .executeTakeFirst();
  return row ?? { issuedLots: [], costCents: 0 };
}

async function saveIssuedStock(
  { database, airportId }: AirportContext,
  { workOrderId, partId }: WorkOrderMovementInput,
  { issuedLots, costCents }: IssuedStock,
): Promise<void> {
  const values = { issuedLots: toJsonb(issuedLots), quantityIssued: sumQuantities(issuedLots), costCents };
  await database
    .insertInto('workOrderParts')
    .values({ ...values, airportId, workOrderId, partId })
    .onConflict((conflict) => conflict.columns(['airportId', 'workOrderId', 'partId']).doUpdateSet(values))
    .execute();
}

export async function issuePart(context: WriteContext, input: WorkOrderMovementInput): Promise<Part> {
  const workOrder = await lockWorkOrder(context, input.workOrderId);
  const part = await lockPart(context, input.partId);
  assertStatus(workOrder, ['pending_approval', 'open', 'in_progress']);
  assertPartInScope(part, workOrder.scope);
  const change = planIssue(part, input, getAirportDate(context.now, context.timezone));

  const { issuedLots, costCents } = await getIssuedStock(context, input);
  await saveIssuedStock(context, input, {
    issuedLots: addAllocations(issuedLots, change.allocations),
    costCents: costCents + input.quantity * part.unitCostCents,
  });
  return recordMovement(context, part, change, { ...input, kind: 'issue' });
}

/** Credits the work order with the average cost at which the units were issued. */
export async function returnPart(context: WriteContext, input: WorkOrderMovementInput): Promise<Part> {
  await lockWorkOrder(context, input.workOrderId);
  const part = await lockPart(context, input.partId);
  const { issuedLots, costCents } = await getIssuedStock(context, input);
  const change = planReturn(part, input, issuedLots);

  const averageCostCents = costCents / sumQuantities(issuedLots);
  await saveIssuedStock(context, input, {
    issuedLots: subtractAllocations(issuedLots, change.allocations),
    costCents: costCents - Math.round(averageCostCents * input.quantity),
  });
  const partAtIssueCost = { ...part, unitCostCents: Math.round(averageCostCents) };
  return recordMovement(context, partAtIssueCost, change, { ...input, kind: 'return' });
}
