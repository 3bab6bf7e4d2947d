import { DomainError } from '@airfield/domain/errors/DomainError';
import { Unzip, UnzipInflate } from 'fflate';
import { CELL_REFERENCE, parseCellReference } from './cellReference.ts';

const MAX_INFLATED_BYTES = 300 * 1024 * 1024;
/** read-excel-file allocates every cell from A1 to the last row and column, including the empty ones. */
const MAX_CELL_COUNT = 20_000_000;
/** Deflate expands at most 1,032 times, so one chunk inflates to 17 MB or less. */
const CHUNK_BYTES = 16 * 1024;
/** The start tag of a cell that has content. */
const CELL_TAG_PATTERN = new RegExp(`<c r="(${CELL_REFERENCE})"[^<>/]*>`, 'g');

/** The text of each XML entry of the archive, by path. */
export type WorkbookEntries = Map<string, string>;

function assertCellCount(entryPath: string, xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, reference = ''] of xml.matchAll(CELL_TAG_PATTERN)) {
    const { rowIndex, columnIndex } = parseCellReference(reference);
    rowCount = Math.max(rowCount, rowIndex + 1);
    columnCount = Math.max(columnCount, columnIndex + 1);
  }
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw new DomainError(
      'import_too_large',
      `${entryPath} spans ${rowCount} rows and ${columnCount} columns; the limit is ${MAX_CELL_COUNT} cells`,
    );
  }
}

/** Counts bytes while it inflates, because the sizes that an archive declares can be false. */
export function inflateWorkbook(bytes: Buffer): WorkbookEntries {
  const entries: WorkbookEntries = new Map();
  let inflatedBytes = 0;
  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      if (inflatedBytes > MAX_INFLATED_BYTES)
        throw new DomainError('import_too_large', `the workbook inflates beyond ${MAX_INFLATED_BYTES} bytes`);

      chunks.push(chunk);
      if (!isLast) return;
      const xml = Buffer.concat(chunks).toString();
      assertCellCount(entry.name, xml);
      entries.set(entry.name, xml);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES)
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  return entries;
}
