import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertImportSize, isImportBlocked } from '@airfield/domain/imports/rules';
import {
  importReportSchema,
  importRequestSchema,
  type ImportReport,
  type ImportRequest,
} from '@airfield/domain/imports/schemas';
import type { MemberContext } from '../../database/context.ts';
import type { Server } from '../../http/fastifyTypes.ts';
import { airportParamsSchema } from '../../http/routeOptions.ts';
import { getReadableMedia } from '../media/queries.ts';
import { createImportWorkerPool } from './importWorkerPool.ts';

export function registerImportRoutes(server: Server): void {
  const { mediaStore, pool } = server.services;
  const workerPool = createImportWorkerPool();
  server.addHook('onClose', workerPool.stop);

  async function runRequest(
    context: MemberContext,
    { kind, mediaId, ...options }: ImportRequest,
    { isPreview }: { isPreview: boolean },
  ): Promise<ImportReport> {
    const { airportId, timezone, now, userId } = context;
    const { key, fileName, sizeBytes } = await getReadableMedia(context, mediaId);
    assertImportSize(sizeBytes);

    const job = { kind, filePath: mediaStore.getPaths(key).filePath, fileName, options, isPreview };
    const databaseUrl = String(pool.options.connectionString);
    return workerPool.runTask({ databaseUrl, airportId, timezone, now, userId, job });
  }

  const config = { permission: 'settings:write' } as const;
  const schema = {
    params: airportParamsSchema,
    body: importRequestSchema,
    response: { 200: importReportSchema },
  };

  server.post('/imports/preview', { config, schema }, ({ memberContext, body }) =>
    runRequest(memberContext, body, { isPreview: true }),
  );

  // A repeated import changes nothing, so this route needs no idempotency record.
  server.post('/imports', { config, schema }, async ({ memberContext, body }) => {
    const report = await runRequest(memberContext, body, { isPreview: false });
    if (isImportBlocked(report)) {
      throw new DomainError(
        'import_refused',
        `mediaId ${body.mediaId} has refused rows or lacks a required column; the preview lists them`,
      );
    }
    return report;
  });
}
