import { UNCALCULATED_FORMULA } from '../tables/table.ts';
import { CELL_REFERENCE, parseCellReference } from './cellReference.ts';
import { formatPaddedNumber, isPaddedFormat } from './formatPaddedNumber.ts';

// A sheet can have millions of cells, which is too many for a DOM, so these patterns scan its XML.
const CELL_START = `<c r="(${CELL_REFERENCE})"`;
const FORMULA = '<f[^<]*(?:</f>)?';
const STYLED_CELL_PATTERN = new RegExp(`${CELL_START}[^<>]* s="(\\d+)"`, 'g');
const ERROR_CELL_PATTERN = new RegExp(`${CELL_START}(?=[^<>]* t="e")[^<>]*>(?:${FORMULA})?<v>([^<]*)`, 'g');
/** A formula of type "str" with an empty value has the empty text as its result. */
const UNCALCULATED_CELL_PATTERN = new RegExp(
  `${CELL_START}(?![^<>]* t="str")[^<>]*>${FORMULA}(?:<v ?/>|<v></v>)?</c>`,
  'g',
);
const MERGED_RANGE_PATTERN = new RegExp(`<mergeCell ref="(${CELL_REFERENCE}):(${CELL_REFERENCE})"`, 'g');

/** Values by row index and column index. */
type SheetValues = unknown[][];

function getValue(values: SheetValues, reference: string): unknown {
  const { rowIndex, columnIndex } = parseCellReference(reference);
  return values[rowIndex]?.[columnIndex];
}

/** Ignores a cell outside the area that has values. */
function setValue(values: SheetValues, reference: string, text: string): void {
  const { rowIndex, columnIndex } = parseCellReference(reference);
  const row = values[rowIndex];
  if (row && columnIndex < row.length) row[columnIndex] = text;
}

function restorePadding(values: SheetValues, xml: string, formatCodes: string[]): void {
  const paddedFormatCodes = formatCodes.map((formatCode) => (isPaddedFormat(formatCode) ? formatCode : null));
  for (const [, reference = '', styleIndex] of xml.matchAll(STYLED_CELL_PATTERN)) {
    const formatCode = paddedFormatCodes[Number(styleIndex)];
    if (!formatCode) continue;
    const value = getValue(values, reference);
    if (typeof value === 'number' && Number.isSafeInteger(value) && value >= 0)
      setValue(values, reference, formatPaddedNumber(value, formatCode));
  }
}

function restoreFormulaErrors(values: SheetValues, xml: string): void {
  for (const [, reference = '', errorText = ''] of xml.matchAll(ERROR_CELL_PATTERN))
    setValue(values, reference, errorText);
  for (const [, reference = ''] of xml.matchAll(UNCALCULATED_CELL_PATTERN))
    setValue(values, reference, UNCALCULATED_FORMULA);
}

/** Repeats a merged cell in each of its rows. A number is not repeated, which would multiply a quantity or a rent. */
function fillMergedRows(values: SheetValues, xml: string): void {
  for (const [, firstReference = '', lastReference = ''] of xml.matchAll(MERGED_RANGE_PATTERN)) {
    const value = getValue(values, firstReference);
    if (!value || typeof value === 'number') continue;

    const { rowIndex: firstRowIndex, columnIndex } = parseCellReference(firstReference);
    const lastRowIndex = parseCellReference(lastReference).rowIndex;
    for (let rowIndex = firstRowIndex + 1; rowIndex <= lastRowIndex; rowIndex++) {
      const row = values[rowIndex];
      if (row?.[columnIndex] !== null) break;
      row[columnIndex] = value;
    }
  }
}

/** Writes into `values` what a spreadsheet displays and read-excel-file omits. */
export function restoreDisplayedValues(values: SheetValues, xml: string, formatCodes: string[]): void {
  restorePadding(values, xml, formatCodes);
  restoreFormulaErrors(values, xml);
  fillMergedRows(values, xml);
}
