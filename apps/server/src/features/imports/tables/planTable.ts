import { listMissingColumns } from '@airfield/domain/imports/rules';
import type {
  CellReference,
  ColumnMatch,
  ImportOptions,
  ImportReport,
  RowResult,
} from '@airfield/domain/imports/schemas';
import type { AirportContext } from '../../../database/context.ts';
import type { ImportPlan, TableImporter } from '../importPlan.ts';
import {
  matchColumns,
  type ColumnIndexes,
  type FieldDefinition,
  type FieldDefinitions,
} from './matchColumns.ts';
import { inferNotation, listValues } from './notation.ts';
import { parseDate } from './parseDate.ts';
import { parseNumber } from './parseNumber.ts';
import { RowReader } from './RowReader.ts';
import { FORMULA_ERRORS, type SheetRow, type Table } from './table.ts';

const MAX_EXAMPLE_LENGTH = 60;
const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?:?$/i;

export type TableAnalysis = Pick<
  ImportReport,
  'fileColumns' | 'columnMatches' | 'ambiguousDate' | 'ambiguousNumber'
>;

function listFileColumns({ headers, rows }: Table): ImportReport['fileColumns'] {
  return headers.map((header, index) => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return { header, example: String(example).slice(0, MAX_EXAMPLE_LENGTH) };
  });
}

function listColumnMatches(
  { headers }: Table,
  fields: FieldDefinitions,
  columnIndexes: ColumnIndexes,
): ColumnMatch[] {
  return Object.entries(fields).flatMap(([field, { label, isRequired = false }]) =>
    label ? { field, label, isRequired, header: headers[columnIndexes.get(field) ?? -1] ?? null } : [],
  );
}

/** A label such as "Total", followed by numbers and formulas only. */
function isTotalRow({ cells }: SheetRow): boolean {
  const [label = '', ...amounts] = cells.filter((cell) => cell !== '');
  return (
    TOTAL_LABEL_PATTERN.test(String(label)) &&
    amounts.every((cell) => FORMULA_ERRORS.has(cell) || listValues(parseNumber(String(cell))).length > 0)
  );
}

/** Separates totals, copies of an earlier row or of the header, and rows that no importer could read. */
function filterRows({ headerRow, rows }: Table): { acceptedRows: SheetRow[]; results: RowResult[] } {
  const rowNumbersByContent = new Map([[headerRow.cells.join('\0'), headerRow.rowNumber]]);
  const acceptedRows: SheetRow[] = [];
  const results: RowResult[] = [];
  for (const row of rows) {
    const { rowNumber, cells } = row;
    const name = String(cells.find((cell) => cell !== ''));
    const content = cells.join('\0');
    const originalRowNumber = rowNumbersByContent.get(content);
    if (originalRowNumber) {
      results.push({ rowNumber, name, outcome: 'skipped', reason: `A copy of row ${originalRowNumber}.` });
    } else if (isTotalRow(row)) {
      results.push({ rowNumber, name, outcome: 'skipped', reason: 'A row of totals.' });
    } else if (cells.slice(headerRow.cells.length).some((cell) => cell !== '')) {
      results.push({ rowNumber, name, outcome: 'refused', reason: 'It has more cells than the header row.' });
    } else if (cells.join('').includes('\0')) {
      results.push({ rowNumber, name, outcome: 'refused', reason: 'It has a character that is not text.' });
    } else {
      rowNumbersByContent.set(content, rowNumber);
      acceptedRows.push(row);
    }
  }
  return { acceptedRows, results };
}

/** Returns no plan while a required field has no column. */
export async function planTable(
  context: AirportContext,
  table: Table,
  { fields, planRows }: TableImporter,
  options: ImportOptions,
): Promise<{ analysis: TableAnalysis; plan?: ImportPlan }> {
  const columnIndexes = matchColumns(table.headers, fields, options.columns);

  function listTextCells(type: FieldDefinition['type']): CellReference[] {
    const columns = [...columnIndexes].filter(([field]) => fields[field]?.type === type);
    return columns.flatMap(([, index]) =>
      table.rows.flatMap(({ rowNumber, cells }) => {
        const text = cells[index];
        return text && typeof text === 'string'
          ? { rowNumber, header: String(table.headers[index]), text }
          : [];
      }),
    );
  }

  const dates = inferNotation(listTextCells('date'), parseDate);
  const numbers = inferNotation(listTextCells('number'), parseNumber);
  const analysis = {
    fileColumns: listFileColumns(table),
    columnMatches: listColumnMatches(table, fields, columnIndexes),
    ambiguousDate: dates.ambiguousCell,
    ambiguousNumber: numbers.ambiguousCell,
  };
  if (listMissingColumns(analysis.columnMatches).length > 0) return { analysis };

  const layout = {
    headers: table.headers,
    columnIndexes,
    dateOrder: options.dateOrder ?? dates.notation,
    decimalSeparator: options.decimalSeparator ?? numbers.notation,
  };
  const { acceptedRows, results } = filterRows(table);
  const readers = acceptedRows.map((row) => new RowReader(row, layout));
  const plan = await planRows(context, readers, options);
  return { analysis, plan: { ...plan, results: [...results, ...plan.results] } };
}
