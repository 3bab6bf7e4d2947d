import { assertImportRowCount } from '@airfield/domain/imports/rules';
import { maxBy } from 'es-toolkit/array';
import { matchColumns, type FieldDefinitions } from './matchColumns.ts';

export const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_COLUMN_COUNT = 16_384;
/** A workbook's cell that has only a time falls on day zero of its calendar. */
const TIME_ONLY_YEAR = '1899';

/** What a lookup formula gives for a missing value. It counts as an empty cell. */
const FAILED_LOOKUP = '#N/A';
/** Stands for a formula that was saved without its result. */
export const UNCALCULATED_FORMULA = '#CALC!';
export const FORMULA_ERRORS = new Set<Cell>([
  UNCALCULATED_FORMULA,
  '#DIV/0!',
  '#ERROR!',
  '#NAME?',
  '#NULL!',
  '#NUM!',
  '#REF!',
  '#SPILL!',
  '#VALUE!',
]);

/** Only a workbook has number cells. An empty cell is an empty string. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet shows it, counting from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  /** Unique and non-empty. */
  headers: string[];
  headerRow: SheetRow;
  rows: SheetRow[];
}

/** Returns `YYYY-MM-DD`, followed by the time unless that is midnight. */
function formatDateCell(date: Date): string {
  // A workbook stores a time as a fraction of a day, so 07:00 can arrive as 06:59:59.999.
  const instant = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  return instant.startsWith(TIME_ONLY_YEAR) ? instant : instant.replace('T00:00:00.000Z', '');
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return formatDateCell(value);

  const text = String(value ?? '').trim();
  if (text === FAILED_LOOKUP) return '';
  // Exports write ="007" so that a spreadsheet keeps the leading zeros.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

/** Returns null for an empty row. */
export function toSheetRow(values: unknown[], rowNumber: number): SheetRow | null {
  if (values.length > MAX_COLUMN_COUNT)
    throw new RangeError(`row ${rowNumber} has ${values.length} cells; the limit is ${MAX_COLUMN_COUNT}`);

  const cells = values.map(toCell);
  return cells.some((cell) => cell !== '') ? { rowNumber, cells } : null;
}

/** The count of known column names. The fraction, which is below 1, breaks a tie in favor of the wider row. */
function scoreHeader({ cells }: SheetRow, fields: FieldDefinitions): number {
  const headers = cells.map(String).filter(Boolean);
  return matchColumns(headers, fields).size + headers.length / (headers.length + 1);
}

/** Finds the header among the first rows, which may begin with a title. */
export function findHeader(rows: SheetRow[], fields: FieldDefinitions): { index: number; score: number } {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({ index, score: scoreHeader(row, fields) }));
  return maxBy(candidates, ({ score }) => score) ?? { index: 0, score: 0 };
}

function buildHeaders({ cells }: SheetRow): string[] {
  return cells.map((cell, index) => {
    if (cell === '') return `Column ${index + 1}`;
    return cells.indexOf(cell) === index ? String(cell) : `${cell}, column ${index + 1}`;
  });
}

export function buildTable(sheetRows: SheetRow[], fields: FieldDefinitions): Table {
  const { index } = findHeader(sheetRows, fields);
  const rows = sheetRows.slice(index + 1);
  assertImportRowCount(rows.length);

  const headerRow = sheetRows[index] as SheetRow;
  return { headers: buildHeaders(headerRow), headerRow, rows };
}
