import { sumQuantities } from '@airfield/domain/warehouse/lots';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import { insertRows } from '../../database/bulkRows.ts';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';

interface OpeningStock {
  partId: string;
  lots: Lot[];
}

/** Locks rows in id order; concurrent transactions otherwise deadlock. */
export async function lockParts({ database, airportId }: AirportContext, partIds: string[]): Promise<void> {
  await database
    .selectFrom('parts')
    .select('id')
    .where('airportId', '=', airportId)
    .where(isAnyOf('id', partIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns the parts that take no opening stock: those that have a movement or need serial numbers. */
export async function listTrackedPartIds({ database, airportId }: AirportContext): Promise<Set<string>> {
  const parts = await database
    .selectFrom('parts')
    .select('id')
    .where('airportId', '=', airportId)
    .where('serialized', '=', true)
    .union(database.selectFrom('stockMovements').select('partId as id').where('airportId', '=', airportId))
    .execute();
  return new Set(parts.map((part) => part.id));
}

/** The bulk form of recordMovement for the first receipt of locked parts. It skips tracked parts. */
export async function recordOpeningStock(context: AirportContext, stock: OpeningStock[]): Promise<void> {
  const trackedPartIds = await listTrackedPartIds(context);
  const receipts = stock.filter(({ partId }) => !trackedPartIds.has(partId));
  const parts = await context.database
    .selectFrom('parts')
    .select(['id', 'unitCostCents'])
    .where('airportId', '=', context.airportId)
    .execute();
  const unitCostsByPartId = new Map(parts.map((part) => [part.id, part.unitCostCents]));

  await insertRows(
    context,
    'lots',
    receipts.flatMap(({ partId, lots }) => lots.map(({ serials, ...lot }) => ({ ...lot, partId }))),
  );
  await insertRows(
    context,
    'stockMovements',
    receipts.map(({ partId, lots }) => ({
      partId,
      kind: 'receipt' as const,
      quantity: sumQuantities(lots),
      balance: sumQuantities(lots),
      allocations: lots,
      unitCostCents: unitCostsByPartId.get(partId) ?? 0,
      reason: 'Imported opening stock',
      performedAt: context.now,
    })),
  );
}
