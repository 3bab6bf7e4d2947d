import { pageQuerySchema } from '@airfield/domain/records/pagination';
import { assertStatus } from '@airfield/domain/records/rules';
import { describeExportFile } from '@airfield/domain/recordsExport/rules';
import {
  exportFormatSchema,
  newRecordsExportSchema,
  recordsExportSchema,
} from '@airfield/domain/recordsExport/schemas';
import { create as createContentDisposition } from 'content-disposition';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeCreate, describeList, describeRead, recordParamsSchema } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { sendStoredFile } from '../media/sendMedia.ts';
import { getRecordsExport, listRecordsExports, queueRecordsExport } from './queries.ts';

export function registerRecordsExportRoutes(server: Server): void {
  server.get(
    '/records-exports',
    describeList('records:manage', pageQuerySchema, recordsExportSchema),
    ({ memberContext, query }) => listRecordsExports(memberContext, query),
  );

  server.get(
    '/records-exports/:id',
    describeRead('records:manage', recordsExportSchema),
    ({ memberContext, params }) => getRecordsExport(memberContext, params.id),
  );

  server.post(
    '/records-exports',
    describeCreate('records:manage', newRecordsExportSchema, recordsExportSchema),
    ({ body }, reply) => runWrite(reply, (context) => queueRecordsExport(context, body)),
  );

  for (const format of exportFormatSchema.options) {
    server.get(
      `/records-exports/:id/${format}`,
      { config: { permission: 'records:manage' }, schema: { params: recordParamsSchema } },
      async ({ memberContext, params }, reply) => {
        const recordsExport = await getRecordsExport(memberContext, params.id);
        assertStatus(recordsExport, ['ready']);
        const { fileName, mime } = describeExportFile(recordsExport, format);
        const { filePath } = server.services.mediaStore.getPaths(recordsExport[`${format}Key`]);
        return sendStoredFile(
          reply.header('content-disposition', createContentDisposition(fileName)),
          filePath,
          mime,
        );
      },
    );
  }
}
