import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertImportRowCount } from '@airfield/domain/imports/rules';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit/array';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import { findHeader, HEADER_SEARCH_ROW_COUNT, toSheetRow, type SheetRow } from '../tables/table.ts';
import { decodeText } from './decodeText.ts';

const DELIMITERS = [',', ';', '\t', '|'] as const;
const HEADER_SEARCH_TEXT_LENGTH = 100_000;

/** Returns the non-empty rows. */
function parseRows(
  text: string,
  options: Pick<Options, 'delimiter' | 'skip_records_with_error'>,
): SheetRow[] {
  const rows: SheetRow[] = [];
  let recordCount = 0;
  try {
    parse(text, {
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      on_record: (record, { empty_lines: emptyLineCount }) => {
        recordCount++;
        const row = toSheetRow(record, recordCount + emptyLineCount);
        if (row) rows.push(row);
        // Stops a file that is far too long early; buildTable checks the exact count.
        if (rows.length > HEADER_SEARCH_ROW_COUNT)
          assertImportRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new DomainError('import_unreadable', `invalid CSV after record ${recordCount}: ${error.message}`, {
      parameters: { reason: `A quotation mark after row ${rows.at(-1)?.rowNumber ?? 0} is never closed.` },
    });
  }
  return rows;
}

/** The delimiter is the one that splits the header into the most known column names. */
export function readCsv(bytes: Buffer, fields: FieldDefinitions): SheetRow[] {
  const text = decodeText(bytes);
  const delimiter = maxBy(DELIMITERS, (candidate) => {
    const firstRows = parseRows(text.slice(0, HEADER_SEARCH_TEXT_LENGTH), {
      delimiter: candidate,
      skip_records_with_error: true,
    });
    return findHeader(firstRows, fields).score;
  });
  return parseRows(text, { delimiter });
}
