import { compact, maxBy } from 'es-toolkit/array';
import readXlsxFile from 'read-excel-file/node';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import { findHeader, toSheetRow, type SheetRow } from '../tables/table.ts';
import { assertWorkbookSize } from './assertWorkbookSize.ts';

/** Reads the sheet whose header has the most known column names. */
export async function readXlsx(
  bytes: Buffer,
  fields: FieldDefinitions,
): Promise<{ rows: SheetRow[]; notes: string[] }> {
  assertWorkbookSize(bytes);
  const sheets = (await readXlsxFile(bytes))
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: compact(data.map((values, index) => toSheetRow(values, index + 1))),
    }))
    .filter(({ rows }) => rows.length > 0);

  const sheet = maxBy(sheets, ({ rows }) => findHeader(rows, fields).score);
  return {
    rows: sheet?.rows ?? [],
    notes: sheets.length > 1 ? [`Only the sheet “${sheet?.name}” is read.`] : [],
  };
}
