import { compact, maxBy } from 'es-toolkit/array';
import readXlsxFile from 'read-excel-file/node';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import { findHeader, toSheetRow, type SheetRow } from '../tables/table.ts';
import { inflateWorkbook } from './inflateWorkbook.ts';
import { restoreDisplayedValues } from './restoreDisplayedValues.ts';
import { getVisibleSheets, listFormatCodes } from './workbookMetadata.ts';

/** Returns the visible sheets that have values. */
async function readSheets(bytes: Buffer): Promise<{ name: string; rows: SheetRow[] }[]> {
  const entries = inflateWorkbook(bytes);
  const xmlBySheetName = getVisibleSheets(entries);
  const formatCodes = listFormatCodes(entries);

  return (await readXlsxFile(bytes)).flatMap(({ sheet: name, data }) => {
    const xml = xmlBySheetName.get(name);
    if (xml === undefined) return [];
    restoreDisplayedValues(data, xml, formatCodes);
    const rows = compact(data.map((values, index) => toSheetRow(values, index + 1)));
    return rows.length > 0 ? { name, rows } : [];
  });
}

/** Reads the sheet whose header has the most known column names. */
export async function readXlsx(
  bytes: Buffer,
  fields: FieldDefinitions,
): Promise<{ rows: SheetRow[]; notes: string[] }> {
  const sheets = await readSheets(bytes);
  const sheet = maxBy(sheets, ({ rows }) => findHeader(rows, fields).score);
  return {
    rows: sheet?.rows ?? [],
    notes: sheets.length > 1 ? [`Only the sheet “${sheet?.name}” is read.`] : [],
  };
}
