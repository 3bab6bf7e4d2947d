import type { FastifyBaseLogger } from 'fastify';
import { sql, type SqlBool } from 'kysely';
import { Piscina } from 'piscina';
import type { Services } from '../../services.ts';
import type { ExportResult, ExportTask } from './exportWorker.ts';
import { updateRecordsExport } from './queries.ts';
import type { RecordsExportRow } from './tables.ts';

export const EXPORT_TIMEOUT_MINUTES = 10;

function claimNextExport({ database }: Services): Promise<RecordsExportRow | undefined> {
  const nextKey = database
    .selectFrom('recordsExports')
    .select(['airportId', 'id'])
    .where('status', '=', 'queued')
    .orderBy('createdAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('recordsExports')
    .set({ status: 'reading' })
    .where(sql<SqlBool>`(airport_id, id) = ${nextKey}`)
    .returningAll()
    .executeTakeFirst();
}

/** Page layout is synchronous and takes seconds, so it runs on a worker thread. */
async function writeFilesInWorker(
  services: Services,
  recordsExport: RecordsExportRow,
  signal: AbortSignal,
): Promise<ExportResult> {
  const task: ExportTask = {
    databaseUrl: String(services.pool.options.connectionString),
    mediaDirectory: services.mediaStore.directory,
    now: services.clock.getNow(),
    recordsExport,
  };
  const workerPool = new Piscina<ExportTask, ExportResult>({
    filename: new URL('exportWorker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
  });
  try {
    return await workerPool.run(task, { signal });
  } finally {
    await workerPool.destroy();
  }
}

/** Makes the files of each queued export. Several processes can call it at once. */
export async function runQueuedExports(
  services: Services,
  logger: FastifyBaseLogger,
  shutdownSignal = new AbortController().signal,
): Promise<void> {
  while (!shutdownSignal.aborted) {
    const recordsExport = await claimNextExport(services);
    if (!recordsExport) return;

    const signal = AbortSignal.any([shutdownSignal, AbortSignal.timeout(EXPORT_TIMEOUT_MINUTES * 60_000)]);
    try {
      const result = await writeFilesInWorker(services, recordsExport, signal);
      await updateRecordsExport(services.database, recordsExport, { status: 'ready', result });
    } catch (error) {
      if (!shutdownSignal.aborted) logger.error({ err: error }, `records export ${recordsExport.id} failed`);
      await updateRecordsExport(services.database, recordsExport, {
        status: shutdownSignal.aborted ? 'queued' : 'failed',
      });
    }
  }
}
