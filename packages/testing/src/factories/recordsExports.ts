import type { ExportPeriod, RecordsExport } from '@airfield/domain/recordsExport/schemas';
import type { TestAirport } from '../airports.ts';

/** Requests an export, runs the job, and returns the finished export. */
export async function createRecordsExport(
  airport: TestAirport,
  period: ExportPeriod,
  client = airport.manager,
): Promise<RecordsExport> {
  const { id } = await client.post<RecordsExport>('records-exports', period);
  await airport.runQueuedExports();
  return client.get(`records-exports/${id}`);
}
