import { writeFile } from 'node:fs/promises';
import type { RecordsExport } from '@airfield/domain/recordsExport/schemas';
import { connectDatabase } from '../../database/connectDatabase.ts';
import { openMediaStore, type MediaStore } from '../media/mediaStore.ts';
import { buildCsvArchive } from './buildCsvArchive.ts';
import { loadExportRecords } from './loadExportRecords.ts';
import { renderRecordsPdf } from './pdf/renderRecordsPdf.ts';
import { updateRecordsExport } from './queries.ts';
import type { RecordsExportRow } from './tables.ts';

export interface ExportTask {
  databaseUrl: string;
  mediaDirectory: string;
  now: string;
  recordsExport: RecordsExportRow;
}

export type ExportResult = NonNullable<RecordsExport['result']>;

function storeFile(mediaStore: MediaStore, key: string, bytes: Uint8Array): Promise<void> {
  return mediaStore.withTemporaryPaths(async ({ filePath }) => {
    await writeFile(filePath, bytes, { flush: true });
    await mediaStore.moveFile(filePath, mediaStore.getPaths(key).filePath);
  });
}

/** The entry point of the worker thread. */
export default async function writeExportFiles({
  databaseUrl,
  mediaDirectory,
  now,
  recordsExport,
}: ExportTask): Promise<ExportResult> {
  const mediaStore = await openMediaStore(mediaDirectory);
  const { database } = connectDatabase(databaseUrl);
  try {
    // One snapshot, so that a record that is voided meanwhile appears exactly once.
    const records = await database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => loadExportRecords(transaction, recordsExport, now));

    await updateRecordsExport(database, recordsExport, { status: 'writing_csv' });
    await storeFile(mediaStore, recordsExport.csvKey, buildCsvArchive(records));

    await updateRecordsExport(database, recordsExport, { status: 'writing_pdf' });
    const pdfBytes = await renderRecordsPdf(records, mediaStore);
    await storeFile(mediaStore, recordsExport.pdfKey, pdfBytes);

    return {
      inspectionCount: records.inspections.filter((inspection) => inspection.submittedAt).length,
      missingDayCount: records.missingDates.length,
      pdfSizeBytes: pdfBytes.length,
    };
  } finally {
    await database.destroy();
  }
}
