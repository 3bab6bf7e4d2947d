import { difference, sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { addDays } from '../time/airportTime.ts';
import type { Lot } from './schemas.ts';

const EXPIRY_WARNING_DAY_COUNT = 60;

// A list checks thousands of lots against one date, and addDays is slow.
const getLastWarningDate = memoize((today: string) => addDays(today, EXPIRY_WARNING_DAY_COUNT));

type LotIdentity = Pick<Lot, 'lotNumber' | 'expiresOn'>;

/** Identifies a lot within its part. Keys sort by expiry date, with undated lots last. */
export function getLotKey({ lotNumber, expiresOn }: LotIdentity): string {
  return `${expiresOn ?? 'undated'}|${lotNumber ?? ''}`;
}

/** False for the lot that holds stock without a lot number or an expiry date. */
export function isLotIdentified({ lotNumber, expiresOn }: LotIdentity): boolean {
  return lotNumber !== null || expiresOn !== null;
}

export function sumQuantities(lots: Lot[]): number {
  return sumBy(lots, (lot) => lot.quantity);
}

export function listSerials(lots: Lot[]): string[] {
  return lots.flatMap((lot) => lot.serials);
}

/** A lot is valid through its expiry date. `today` is the date at the airport. */
export function isLotExpired({ expiresOn }: Pick<Lot, 'expiresOn'>, today: string): boolean {
  return expiresOn !== null && expiresOn < today;
}

/** True for a lot that has expired or expires within EXPIRY_WARNING_DAY_COUNT days. */
export function isLotExpiring({ expiresOn }: Lot, today: string): boolean {
  return expiresOn !== null && expiresOn <= getLastWarningDate(today);
}

export function listUsableLots(lots: Lot[], today: string): Lot[] {
  return lots.filter((lot) => !isLotExpired(lot, today));
}

/** Returns `lots` with `allocations` merged in, in key order. */
export function addAllocations(lots: Lot[], allocations: Lot[]): Lot[] {
  const lotsByKey = new Map(lots.map((lot) => [getLotKey(lot), lot]));
  for (const allocation of allocations) {
    const { quantity = 0, serials = [] } = lotsByKey.get(getLotKey(allocation)) ?? {};
    lotsByKey.set(getLotKey(allocation), {
      ...allocation,
      quantity: quantity + allocation.quantity,
      serials: [...serials, ...allocation.serials],
    });
  }
  return sortBy([...lotsByKey.values()], [getLotKey]);
}

/** Returns `lots` less `allocations`, without the lots that become empty. */
export function subtractAllocations(lots: Lot[], allocations: Lot[]): Lot[] {
  return lots
    .map((lot) => {
      const { quantity = 0, serials = [] } = findLot(allocations, lot) ?? {};
      return { ...lot, quantity: lot.quantity - quantity, serials: difference(lot.serials, serials) };
    })
    .filter((lot) => lot.quantity !== 0);
}

export function findLot(lots: Lot[], identity: LotIdentity): Lot | undefined {
  return lots.find((lot) => getLotKey(lot) === getLotKey(identity));
}
