import type { MovementInput, MovementKind } from '@airfield/domain/warehouse/movementSchemas';
import type { Lot, Part } from '@airfield/domain/warehouse/schemas';
import { applyStockChange, type StockChange } from '@airfield/domain/warehouse/stockChanges';
import { getPerformedAt, type AirportContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { loadPart } from './queries.ts';
import { updateShortage } from './shortages.ts';
import type { SerialStatus } from './tables.ts';

interface MovementDetails extends Pick<MovementInput, 'id' | 'performedAt'> {
  kind: MovementKind;
  workOrderId?: string;
  reason?: string;
}

function getSerialStatus(kind: MovementKind, { quantity }: StockChange): SerialStatus {
  if (quantity > 0) return 'in_stock';
  return kind === 'issue' ? 'issued' : 'written_off';
}

async function replaceLots(
  { database, airportId }: AirportContext,
  partId: string,
  lots: Lot[],
): Promise<void> {
  await database.deleteFrom('lots').where('airportId', '=', airportId).where('partId', '=', partId).execute();
  if (lots.length === 0) return;

  await database
    .insertInto('lots')
    .values(lots.map(({ serials, ...lot }) => ({ ...lot, airportId, partId })))
    .execute();
}

async function saveSerialUnits(
  { database, airportId }: AirportContext,
  partId: string,
  allocations: Lot[],
  status: SerialStatus,
): Promise<void> {
  for (const { lotNumber, expiresOn, serials } of allocations) {
    const state = { status, lotNumber, expiresOn };
    await database
      .insertInto('serialUnits')
      .values(serials.map((serial) => ({ ...state, airportId, partId, serial })))
      .onConflict((conflict) => conflict.columns(['airportId', 'partId', 'serial']).doUpdateSet(state))
      .execute();
  }
}

/** Applies `change` to a locked part, appends it to the ledger and returns the part. */
export async function recordMovement(
  context: AirportContext,
  part: Part,
  change: StockChange,
  details: MovementDetails,
): Promise<Part> {
  await replaceLots(context, part.id, applyStockChange(part.lots, change));
  if (part.serialized) {
    await saveSerialUnits(context, part.id, change.allocations, getSerialStatus(details.kind, change));
  }
  await context.database
    .insertInto('stockMovements')
    .values({
      airportId: context.airportId,
      id: details.id,
      partId: part.id,
      kind: details.kind,
      quantity: change.quantity,
      balance: part.onHandQuantity + change.quantity,
      allocations: toJsonb(change.allocations),
      unitCostCents: part.unitCostCents,
      workOrderId: details.workOrderId,
      reason: details.reason || null,
      performedAt: getPerformedAt(context, details),
    })
    .execute();

  const updatedPart = await loadPart(context, part.id);
  await updateShortage(context, updatedPart);
  return updatedPart;
}
