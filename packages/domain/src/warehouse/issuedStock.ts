import { addAllocations, subtractAllocations, sumQuantities } from './lots.ts';
import type { Lot } from './schemas.ts';
import type { StockChange } from './stockChanges.ts';

/** What a work order holds of one part: issues less returns, at their cost when issued. */
export interface IssuedStock {
  issuedLots: Lot[];
  quantityIssued: number;
  costCents: number;
}

export function addIssue(
  stock: IssuedStock,
  { allocations }: StockChange,
  unitCostCents: number,
): IssuedStock {
  const quantity = sumQuantities(allocations);
  return {
    issuedLots: addAllocations(stock.issuedLots, allocations),
    quantityIssued: stock.quantityIssued + quantity,
    costCents: stock.costCents + quantity * unitCostCents,
  };
}

/** Credits the returned units at the average cost at which the part was issued. */
export function subtractReturn(stock: IssuedStock, { quantity, allocations }: StockChange): IssuedStock {
  const quantityIssued = stock.quantityIssued - quantity;
  return {
    issuedLots: subtractAllocations(stock.issuedLots, allocations),
    quantityIssued,
    costCents: Math.round(stock.costCents * (quantityIssued / stock.quantityIssued)),
  };
}
