import { addAllocations, listSerials, sumQuantities } from '@airfield/domain/warehouse/lots';
import type { Part } from '@airfield/domain/warehouse/schemas';
import type { StockChange } from '@airfield/domain/warehouse/stockChanges';
import { difference } from 'es-toolkit/array';
import type { OptimisticChange } from '../../../sync/queuedMutation.ts';

/** Returns how a part looks while a receipt or a return waits in the queue. */
export function buildStockIncrease(part: Part, { allocations }: StockChange): OptimisticChange {
  const lots = addAllocations(part.lots, allocations);
  const fields: Partial<Part> = {
    lots,
    onHandQuantity: sumQuantities(lots),
    issuedSerials: difference(part.issuedSerials, listSerials(allocations)),
  };
  return { type: 'update', entity: 'part', recordId: part.id, fields };
}
