import type { Scope } from '@airfield/domain/members/schemas';
import type { RecordsExport } from '@airfield/domain/recordsExport/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface RecordsExportRow extends RecordsExport {
  airportId: string;
  scopes: Scope[];
  /** Keys in the media store. */
  pdfKey: string;
  csvKey: string;
}

export interface RecordsExportTables {
  recordsExports: RecordTable<RecordsExportRow, 'status' | 'pdfKey' | 'csvKey'>;
}
