import type { DateOrder, DecimalSeparator } from '@airfield/domain/imports/schemas';
import { normalizeName, type ColumnIndexes } from './matchColumns.ts';
import { listValues } from './notation.ts';
import { parseDate } from './parseDate.ts';
import { parseNumber } from './parseNumber.ts';
import { FORMULA_ERRORS, type Cell, type SheetRow } from './table.ts';

/** What people type in a date, number or choice cell that has no value. */
const PLACEHOLDER_PATTERN = /^(n\/?a|null|[-–—]+)$/i;
const MAX_QUOTED_LENGTH = 60;

export interface TableLayout {
  headers: string[];
  columnIndexes: ColumnIndexes;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

/** Refuses one row. `message` is for users. */
export class RowError extends Error {}

/** Returns a parser that looks a text up in `valuesByName`, ignoring letter case and punctuation. */
export function createChoiceParser<Value>(
  valuesByName: Record<string, Value>,
): (text: string) => Value | null {
  const values = new Map(Object.entries(valuesByName).map(([name, value]) => [normalizeName(name), value]));
  return (text) => values.get(normalizeName(text)) ?? null;
}

/** Reads one row by field. An empty cell or unmatched field is undefined; an invalid cell throws RowError. */
export class RowReader<Field extends string = string> {
  readonly rowNumber: number;
  readonly #cells: Cell[];
  readonly #layout: TableLayout;

  constructor({ rowNumber, cells }: SheetRow, layout: TableLayout) {
    this.rowNumber = rowNumber;
    this.#cells = cells;
    this.#layout = layout;
  }

  getHeader(field: Field): string | undefined {
    const columnIndex = this.#layout.columnIndexes.get(field);
    return columnIndex === undefined ? undefined : this.#layout.headers[columnIndex];
  }

  /** Returns the cell as the file has it, to name the row in a report. It never throws. */
  getRawText(field: Field): string {
    return String(this.#getRawCell(field));
  }

  getText(field: Field): string | undefined {
    return String(this.#getCell(field)).normalize().replaceAll('\u00a0', ' ') || undefined;
  }

  /** `expectation` completes "is not …" for a text that `parseText` rejects with null. */
  getValue<Value>(
    field: Field,
    parseText: (text: string) => Value | null,
    expectation: string,
  ): Value | undefined {
    const text = String(this.#getCell(field));
    if (text === '' || PLACEHOLDER_PATTERN.test(text)) return undefined;
    const value = parseText(text);
    return value === null ? this.refuseCell(field, `is not ${expectation}`) : value;
  }

  getNumber(field: Field): number | undefined {
    const cell = this.#getCell(field);
    if (typeof cell === 'number') return cell;
    if (cell === '') return undefined;

    const values = listValues(parseNumber(cell), this.#layout.decimalSeparator);
    if (values.length > 1) this.refuseCell(field, `could be ${values.join(' or ')}`);
    return this.getValue(field, () => values[0] ?? null, 'a number');
  }

  getCents(field: Field): number | undefined {
    const amount = this.getNumber(field);
    // toFixed removes the binary error that makes 1.005 * 100 less than 100.5.
    return amount === undefined ? undefined : Math.round(Number((amount * 100).toFixed(4)));
  }

  getDate(field: Field): string | undefined {
    const values = listValues(parseDate(String(this.#getCell(field))), this.#layout.dateOrder);
    if (values.length > 1) this.refuseCell(field, 'could have the month or the day first');
    return this.getValue(field, () => values[0] ?? null, 'a date, such as 2026-03-31');
  }

  /** Returns the values of the columns that no field is matched to, by header. */
  getUnmatchedCells(): Record<string, Cell> {
    const matchedIndexes = new Set(this.#layout.columnIndexes.values());
    const entries = this.#layout.headers.map((header, index): [string, Cell] => [
      header,
      this.#cells[index] ?? '',
    ]);
    return Object.fromEntries(
      entries.filter(
        ([, cell], index) => cell !== '' && !FORMULA_ERRORS.has(cell) && !matchedIndexes.has(index),
      ),
    );
  }

  refuseCell(field: Field, problem: string): never {
    const text = this.getRawText(field).slice(0, MAX_QUOTED_LENGTH);
    throw new RowError(`${this.getHeader(field)}: “${text}” ${problem}.`);
  }

  refuseEmptyCell(field: Field): never {
    throw new RowError(`${this.getHeader(field)} is empty.`);
  }

  #getCell(field: Field): Cell {
    const cell = this.#getRawCell(field);
    if (!FORMULA_ERRORS.has(cell)) return cell;
    throw new RowError(
      `${this.getHeader(field)} has a formula without a result. Correct or recalculate it, and save the file.`,
    );
  }

  #getRawCell(field: Field): Cell {
    const columnIndex = this.#layout.columnIndexes.get(field);
    return columnIndex === undefined ? '' : (this.#cells[columnIndex] ?? '');
  }
}
