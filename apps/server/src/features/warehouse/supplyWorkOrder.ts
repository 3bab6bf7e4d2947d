import { assertStatus } from '@airfield/domain/records/rules';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import { addIssue, subtractReturn, type IssuedStock } from '@airfield/domain/warehouse/issuedStock';
import type { WorkOrderMovementInput } from '@airfield/domain/warehouse/movementSchemas';
import { assertPartInScope } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { planIssue, planReturn } from '@airfield/domain/warehouse/stockChanges';
import { UNFINISHED_WORK_ORDER_STATUSES, type WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { lockWorkOrder } from '../workOrders/queries.ts';
import { lockPart } from './queries.ts';
import { recordMovement } from './recordMovement.ts';

// Both workflows lock the work order before the part; concurrent transactions would otherwise deadlock.

const NOTHING_ISSUED: IssuedStock = { issuedLots: [], quantityIssued: 0, costCents: 0 };

function getIssuedStock({ parts }: WorkOrder, partId: string): IssuedStock {
  return parts.find((part) => part.partId === partId) ?? NOTHING_ISSUED;
}

async function saveIssuedStock(
  { database, airportId }: AirportContext,
  { workOrderId, partId }: WorkOrderMovementInput,
  stock: IssuedStock,
): Promise<void> {
  const values = { ...stock, issuedLots: toJsonb(stock.issuedLots) };
  await database
    .insertInto('workOrderParts')
    .values({ ...values, airportId, workOrderId, partId })
    .onConflict((conflict) => conflict.columns(['airportId', 'workOrderId', 'partId']).doUpdateSet(values))
    .execute();
}

export async function issuePart(context: WriteContext, input: WorkOrderMovementInput): Promise<Part> {
  const workOrder = await lockWorkOrder(context, input.workOrderId);
  const part = await lockPart(context, input.partId);
  assertStatus(workOrder, UNFINISHED_WORK_ORDER_STATUSES);
  assertPartInScope(part, workOrder.scope);
  const change = planIssue(part, input, getAirportDate(context.now, context.timezone));

  await saveIssuedStock(
    context,
    input,
    addIssue(getIssuedStock(workOrder, part.id), change, part.unitCostCents),
  );
  return recordMovement(context, part, change, { ...input, kind: 'issue' });
}

export async function returnPart(context: WriteContext, input: WorkOrderMovementInput): Promise<Part> {
  const workOrder = await lockWorkOrder(context, input.workOrderId);
  const part = await lockPart(context, input.partId);
  const issuedStock = getIssuedStock(workOrder, part.id);
  const change = planReturn(part, input, issuedStock.issuedLots);

  await saveIssuedStock(context, input, subtractReturn(issuedStock, change));
  const unitCostCents = Math.round(issuedStock.costCents / issuedStock.quantityIssued);
  return recordMovement(context, { ...part, unitCostCents }, change, { ...input, kind: 'return' });
}
