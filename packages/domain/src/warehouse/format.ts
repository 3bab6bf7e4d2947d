import { formatCount } from '../text/format.ts';
import type { Lot } from './schemas.ts';

const UNIT_PLURALS = new Map([
  ['bag', 'bags'],
  ['box', 'boxes'],
  ['can', 'cans'],
  ['case', 'cases'],
  ['drum', 'drums'],
  ['foot', 'feet'],
  ['gallon', 'gallons'],
  ['kit', 'kits'],
  ['liter', 'liters'],
  ['meter', 'meters'],
  ['pail', 'pails'],
  ['roll', 'rolls'],
  ['set', 'sets'],
  ['tube', 'tubes'],
]);

export const DEFAULT_UNIT = 'each';
export const COMMON_UNITS = [DEFAULT_UNIT, ...UNIT_PLURALS.keys()];

/** "5 pails", "1 unit". A unit that is not one of COMMON_UNITS, such as "ft", is not inflected. */
export function formatQuantity(quantity: number, unit: string): string {
  if (unit === DEFAULT_UNIT) return formatCount(quantity, 'unit');
  return formatCount(quantity, unit, UNIT_PLURALS.get(unit) ?? unit);
}

export function formatLotName({ lotNumber }: Lot): string {
  return lotNumber === null ? 'No lot number' : `Lot ${lotNumber}`;
}
