import { DomainError } from '@airfield/domain/errors/DomainError';
import { compact, maxBy } from 'es-toolkit/array';
import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import { findHeader, toSheetRow, type SheetRow } from '../tables/table.ts';

const MAX_INFLATED_BYTES = 300 * 1024 * 1024;
/** Deflate expands at most 1,032 times, so one chunk inflates to 17 MB or less. */
const CHUNK_BYTES = 16 * 1024;

/** Counts the inflated bytes without keeping them; the sizes that an archive declares can be false. */
function assertInflatedSize(bytes: Buffer): void {
  let inflatedBytes = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, data) => {
      if (error) throw error;
      inflatedBytes += data.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (inflatedBytes > MAX_INFLATED_BYTES)
      throw new DomainError(
        'import_too_large',
        `the workbook inflates to more than ${MAX_INFLATED_BYTES} bytes`,
      );
  }
}

/** Reads the sheet whose header has the most known column names. */
export async function readXlsx(
  bytes: Buffer,
  fields: FieldDefinitions,
): Promise<{ rows: SheetRow[]; notes: string[] }> {
  assertInflatedSize(bytes);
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
