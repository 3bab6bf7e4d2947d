import { DomainError } from '../errors/DomainError.ts';
import type { Scope } from '../members/schemas.ts';
import { isLotExpiring, listSerials, listUsableLots, sumQuantities } from './lots.ts';
import type { Part } from './schemas.ts';

export function getUsableQuantity({ lots }: Pick<Part, 'lots'>, today: string): number {
  return sumQuantities(listUsableLots(lots, today));
}

/** Usable stock at the current unit cost. */
export function getStockValueCents(part: Part, today: string): number {
  return getUsableQuantity(part, today) * part.unitCostCents;
}

export function isLowStock(part: Pick<Part, 'lots' | 'minQuantity'>, today: string): boolean {
  return getUsableQuantity(part, today) < part.minQuantity;
}

export function hasExpiringLot({ lots }: Pick<Part, 'lots'>, today: string): boolean {
  return lots.some((lot) => isLotExpiring(lot, today));
}

export function isPartInScope(part: Pick<Part, 'scope'>, scope: Scope): boolean {
  return part.scope === null || part.scope === scope;
}

export function assertPartInScope(part: Pick<Part, 'id' | 'scope'>, scope: Scope): void {
  if (!isPartInScope(part, scope)) {
    throw new DomainError(
      'part_scope_mismatch',
      `partId ${part.id} has scope ${part.scope}; expected ${scope} or null`,
    );
  }
}

/** Matches `sku` in any letter case. */
export function findPartBySku(parts: Part[], sku: string): Part | undefined {
  return parts.find((part) => part.sku.toLowerCase() === sku.toLowerCase());
}

export function hasSerial(part: Part, serial: string): boolean {
  return listSerials(part.lots).includes(serial) || part.issuedSerials.includes(serial);
}
