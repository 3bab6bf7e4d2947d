import { DomainError } from '../errors/DomainError.ts';
import type { ColumnMatch, ImportKind, ImportReport } from './schemas.ts';

const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;

export type ImportFormat = 'GeoJSON' | 'KML' | 'CSV' | 'XLSX';

const FORMATS_BY_EXTENSION = new Map<string, ImportFormat>([
  ['geojson', 'GeoJSON'],
  ['json', 'GeoJSON'],
  ['kml', 'KML'],
  ['csv', 'CSV'],
  ['tsv', 'CSV'],
  ['txt', 'CSV'],
  ['xlsx', 'XLSX'],
]);

function listImportFormats(kind: ImportKind): ImportFormat[] {
  return kind === 'assets' ? ['GeoJSON', 'KML', 'CSV', 'XLSX'] : ['CSV', 'XLSX'];
}

/** "GeoJSON, KML, CSV or XLSX" */
export function describeImportFormats(kind: ImportKind): string {
  const formats = listImportFormats(kind);
  return `${formats.slice(0, -1).join(', ')} or ${formats.at(-1)}`;
}

/** Throws if records of `kind` cannot be imported from a file with the extension of `fileName`. */
export function getImportFormat(kind: ImportKind, fileName: string): ImportFormat {
  const format = FORMATS_BY_EXTENSION.get(fileName.toLowerCase().split('.').at(-1) ?? '');
  if (format && listImportFormats(kind).includes(format)) return format;

  const formats = describeImportFormats(kind);
  throw new DomainError(
    'import_format_unsupported',
    `fileName ${fileName} has an unsupported extension; expected ${formats}`,
    { parameters: { formats } },
  );
}

export function assertImportFormat(kind: ImportKind, fileName: string): void {
  getImportFormat(kind, fileName);
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new DomainError('import_empty', 'the file has 0 bytes');
  if (sizeBytes > MAX_IMPORT_BYTES)
    throw new DomainError(
      'import_too_large',
      `the file has ${sizeBytes} bytes; the limit is ${MAX_IMPORT_BYTES}`,
    );
}

export function assertImportRowCount(rowCount: number): void {
  if (rowCount === 0) throw new DomainError('import_empty', 'the file has no data rows');
  if (rowCount > MAX_IMPORT_ROW_COUNT)
    throw new DomainError('import_too_large', `the file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
}

export function listMissingColumns(columnMatches: ColumnMatch[]): ColumnMatch[] {
  return columnMatches.filter(({ isRequired, header }) => isRequired && header === null);
}

/** An import is all or nothing, so one refused row blocks it. */
export function isImportBlocked({ columnMatches, counts }: ImportReport): boolean {
  return counts.refused > 0 || listMissingColumns(columnMatches).length > 0;
}

export function countChanges({ counts }: ImportReport): number {
  return counts.created + counts.updated;
}
