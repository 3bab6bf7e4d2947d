import { runQueuedExports } from '@airfield/server/features/recordsExport/runQueuedExports';
import type { DemoContext } from './demoContext.ts';

/** An export is private to its requester, so the manager and the supervisor each get one. */
export async function seedRecordsExports(demo: DemoContext): Promise<void> {
  const { server, main, getDate } = demo;
  demo.setMinutesAgo(5);
  await main.manager.post('records-exports', { startDate: getDate(-30), endDate: getDate(-1) });
  await main.supervisor.post('records-exports', { startDate: getDate(-7), endDate: getDate(-1) });
  await runQueuedExports(server.services, server.fastify.log);
}
