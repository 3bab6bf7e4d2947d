import { DomainError } from '@airfield/domain/errors/DomainError';
import { Unzip, UnzipInflate } from 'fflate';

const MAX_INFLATED_BYTES = 300 * 1024 * 1024;
/** The reader allocates every cell from A1 to the last row and column, including the empty ones. */
const MAX_CELL_COUNT = 20_000_000;
/** Deflate expands at most 1,032 times, so one chunk inflates to 17 MB or less. */
const CHUNK_BYTES = 16 * 1024;
/** The start tag of a cell that has content. */
const CELL_TAG_PATTERN = /<c r="([A-Z]{1,3})(\d{1,10})"[^<>/]*>/g;

/** Returns 1 for "A" and 27 for "AA". */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0);
}

/** Returns a function that takes each piece of one sheet's XML, and throws once its cells span too large an area. */
function createCellCountCheck(entryName: string): (xml: string) => void {
  let rowCount = 0;
  let columnCount = 0;
  return (xml) => {
    for (const [, letters = '', rowNumber] of xml.matchAll(CELL_TAG_PATTERN)) {
      rowCount = Math.max(rowCount, Number(rowNumber));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
    if (rowCount * columnCount > MAX_CELL_COUNT) {
      throw new DomainError(
        'import_too_large',
        `${entryName} spans ${rowCount} rows and ${columnCount} columns; the limit is ${MAX_CELL_COUNT} cells`,
      );
    }
  };
}

/** Inflates the workbook without keeping it, because the sizes that an archive declares can be false. */
export function assertWorkbookSize(bytes: Buffer): void {
  let inflatedBytes = 0;
  const unzip = new Unzip((entry) => {
    const checkCellCount = createCellCountCheck(entry.name);
    entry.ondata = (error, data) => {
      if (error) throw error;
      inflatedBytes += data.length;
      if (inflatedBytes > MAX_INFLATED_BYTES)
        throw new DomainError('import_too_large', `the workbook inflates beyond ${MAX_INFLATED_BYTES} bytes`);
      checkCellCount(new TextDecoder().decode(data));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES)
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
}
