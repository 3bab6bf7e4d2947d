import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertImportRowCount } from '@airfield/domain/imports/rules';
import { compact, maxBy } from 'es-toolkit/array';
// Papa Parse reads a file of 100,000 rows about ten times faster than csv-parse.
import Papa from 'papaparse';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import { findHeader, HEADER_SEARCH_ROW_COUNT, toSheetRow, type SheetRow } from '../tables/table.ts';
import { decodeText } from './decodeText.ts';

const DELIMITERS = [',', ';', '\t', '|'] as const;
/** Includes empty lines. */
const HEADER_SEARCH_LINE_COUNT = 100;

/** Returns the delimiter that splits the header into the most known column names. */
function findDelimiter(text: string, fields: FieldDefinitions): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_LINE_COUNT,
    });
    return findHeader(compact(data.map((values, index) => toSheetRow(values, index + 1))), fields).score;
  });
}

/** Returns the non-empty rows. */
export function readCsv(bytes: Buffer, fields: FieldDefinitions): SheetRow[] {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text, fields),
    newline: '\n',
    step({ data, errors: [error] }) {
      rowNumber++;
      if (error) {
        throw new DomainError('import_unreadable', `invalid CSV in row ${rowNumber}: ${error.message}`, {
          parameters: { reason: `Row ${rowNumber} has an unmatched quotation mark.` },
        });
      }
      const row = toSheetRow(data, rowNumber);
      if (row) rows.push(row);
      // Stops early in a file that is far too long; buildTable checks the exact count.
      if (rows.length > HEADER_SEARCH_ROW_COUNT) assertImportRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}
