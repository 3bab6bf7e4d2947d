import type { DecimalSeparator } from '@airfield/domain/imports/schemas';
import type { Readings } from './notation.ts';

/** A currency symbol or code, and the spaces or apostrophes that group digits. */
const DECORATION_PATTERN = /\p{Sc}|^[A-Z]{3}\b|\b[A-Z]{3}$|[\s'’](?=\d{3}(?!\d))/gu;
const DECIMAL_POINT_PATTERN = /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{3})+(?!e))(\.\d+)?(e[+-]?\d{1,2})?$/i;
const DECIMAL_COMMA_PATTERN = /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}(\.\d{3})+(?!e))(,\d+)?(e[+-]?\d{1,2})?$/i;

/** Reads `text` with each decimal separator. The other separator may group thousands, except before an exponent. */
export function parseNumber(text: string): Readings<DecimalSeparator, number> {
  const digits = text.replace(DECORATION_PATTERN, '').replace('−', '-').trim();
  return {
    point: DECIMAL_POINT_PATTERN.test(digits) ? Number(digits.replaceAll(',', '')) : null,
    comma: DECIMAL_COMMA_PATTERN.test(digits) ? Number(digits.replaceAll('.', '').replace(',', '.')) : null,
  };
}

/** Degrees have no thousands, so either separator is the decimal one. */
export function parseDegrees(text: string): number | null {
  return parseNumber(text.replace(',', '.').replace(/°$/, '')).point;
}
