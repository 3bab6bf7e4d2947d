import { difference } from 'es-toolkit/array';
import { DomainError } from '../errors/DomainError.ts';
import { addAllocations, listSerials, listUsableLots, subtractAllocations, sumQuantities } from './lots.ts';
import type { MovementInput, ReceiptInput } from './movementSchemas.ts';
import type { Lot, Part } from './schemas.ts';

// Each plan function returns what a movement would do, or throws the rule that it breaks. The server applies
// the plan under a lock; the phone shows it before the user confirms.

export interface StockChange {
  /** Negative when stock leaves the warehouse. */
  quantity: number;
  /** The units that move. Their quantities are positive. */
  allocations: Lot[];
}

type Stock = Pick<Part, 'id' | 'serialized' | 'lots'>;
type Units = Pick<MovementInput, 'quantity' | 'serials'>;
type LotReference = Pick<ReceiptInput, 'lotNumber' | 'expiresOn'>;

function buildIncrease(allocations: Lot[]): StockChange {
  return { quantity: sumQuantities(allocations), allocations };
}

function buildDecrease(allocations: Lot[]): StockChange {
  return { quantity: 0 - sumQuantities(allocations), allocations };
}

export function applyStockChange(lots: Lot[], { quantity, allocations }: StockChange): Lot[] {
  return quantity > 0 ? addAllocations(lots, allocations) : subtractAllocations(lots, allocations);
}

function assertSerialCount(part: Stock, { quantity, serials = [] }: Units): void {
  if (!part.serialized && serials.length > 0) {
    throw new DomainError('serials_not_tracked', `partId ${part.id} is not serialized; expected no serials`);
  }
  if (part.serialized && serials.length !== quantity) {
    throw new DomainError(
      'serial_count_mismatch',
      `serials has ${serials.length} items; expected quantity ${quantity}`,
    );
  }
}

function assertNotInStock(part: Stock, { serials = [] }: Units): void {
  const serial = listSerials(part.lots).find((candidate) => serials.includes(candidate));
  if (serial !== undefined) {
    throw new DomainError('duplicate_serial', `serial ${serial} of partId ${part.id} is already in stock`, {
      parameters: { serial },
    });
  }
}

function assertAvailable(lots: Lot[], { quantity }: Units, code: 'insufficient_stock' | 'lot_expired'): void {
  const availableQuantity = sumQuantities(lots);
  if (quantity > availableQuantity) {
    throw new DomainError(code, `quantity ${quantity} exceeds available stock ${availableQuantity}`, {
      parameters: { availableQuantity },
    });
  }
}

function allocateSerials(lots: Lot[], serials: string[]): Lot[] {
  const [serial] = difference(serials, listSerials(lots));
  if (serial !== undefined) {
    throw new DomainError('serial_unavailable', `serial ${serial} is in none of the available lots`, {
      parameters: { serial },
    });
  }
  return lots.map((lot) => {
    const lotSerials = lot.serials.filter((candidate) => serials.includes(candidate));
    return { ...lot, quantity: lotSerials.length, serials: lotSerials };
  });
}

function allocateQuantity(lots: Lot[], quantity: number): Lot[] {
  let remainingQuantity = quantity;
  return lots.map((lot) => {
    const lotQuantity = Math.min(lot.quantity, remainingQuantity);
    remainingQuantity -= lotQuantity;
    return { ...lot, quantity: lotQuantity };
  });
}

/** Takes the named serials, or else `quantity` from `lots` in their order. */
function allocateUnits(lots: Lot[], { quantity, serials = [] }: Units): Lot[] {
  const allocations = serials.length > 0 ? allocateSerials(lots, serials) : allocateQuantity(lots, quantity);
  return allocations.filter((allocation) => allocation.quantity > 0);
}

/** Returns the one lot that has the given fields of `reference`, or an empty lot if none has. */
function resolveLot(part: Stock, { lotNumber, expiresOn }: LotReference): Lot {
  const [lot, otherLot] = part.lots.filter(
    (candidate) =>
      (lotNumber === undefined || candidate.lotNumber === (lotNumber || null)) &&
      (expiresOn === undefined || candidate.expiresOn === expiresOn),
  );
  if (otherLot) {
    throw new DomainError(
      'lot_required',
      `lotNumber ${lotNumber} and expiresOn ${expiresOn} match several lots of partId ${part.id}`,
    );
  }
  return lot ?? { lotNumber: lotNumber || null, expiresOn: expiresOn ?? null, quantity: 0, serials: [] };
}

export function planReceipt(part: Stock, input: Units & LotReference): StockChange {
  assertSerialCount(part, input);
  assertNotInStock(part, input);

  const lotNumber = input.lotNumber || null;
  // Without this, more of a known lot received without its date would never expire.
  const knownLot = part.lots.find((lot) => lotNumber !== null && lot.lotNumber === lotNumber);
  const expiresOn = input.expiresOn ?? knownLot?.expiresOn ?? null;
  return buildIncrease([{ lotNumber, expiresOn, quantity: input.quantity, serials: input.serials ?? [] }]);
}

/** First expiry, first out. `today` is the date at the airport. */
export function planIssue(part: Stock, units: Units, today: string): StockChange {
  const usableLots = listUsableLots(part.lots, today);
  assertSerialCount(part, units);
  assertAvailable(
    usableLots,
    units,
    usableLots.length < part.lots.length ? 'lot_expired' : 'insufficient_stock',
  );
  return buildDecrease(allocateUnits(usableLots, units));
}

/** Units without serials go back to the issued lot that expires first, so a return never extends a shelf life. */
export function planReturn(part: Stock, units: Units, issuedLots: Lot[]): StockChange {
  const issuedQuantity = sumQuantities(issuedLots);
  assertSerialCount(part, units);
  if (units.quantity > issuedQuantity) {
    throw new DomainError(
      'return_exceeds_issue',
      `quantity ${units.quantity} exceeds issued quantity ${issuedQuantity} of partId ${part.id}`,
      { parameters: { issuedQuantity } },
    );
  }
  assertNotInStock(part, units);
  return buildIncrease(allocateUnits(issuedLots, units));
}

/** `input` is what was found of one lot. */
export function planCount(part: Stock, input: Units & LotReference): StockChange {
  assertSerialCount(part, input);
  const lot = resolveLot(part, input);
  const confirmedUnits = allocateUnits([lot], input);
  return input.quantity > lot.quantity
    ? buildIncrease([{ ...lot, quantity: input.quantity - lot.quantity }])
    : buildDecrease(subtractAllocations([lot], confirmedUnits));
}

export function planWriteOff(part: Stock, input: Units & LotReference): StockChange {
  assertSerialCount(part, input);
  const lot = resolveLot(part, input);
  assertAvailable([lot], input, 'insufficient_stock');
  return buildDecrease(allocateUnits([lot], input));
}
