import {
  fodQuerySchema,
  fodReportPatchSchema,
  fodReportSchema,
  fodSummaryQuerySchema,
  fodSummarySchema,
  newFodReportSchema,
} from '@airfield/domain/fod/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  airportParamsSchema,
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { deleteFodReport } from './deleteFodReport.ts';
import { getFodReport, getFodSummary, listFodReports } from './queries.ts';
import { createFodReport, editFodReport } from './saveFodReport.ts';

export function registerFodRoutes(server: Server): void {
  server.get(
    '/fod-reports',
    describeList('safety:report', fodQuerySchema, fodReportSchema),
    ({ memberContext, query }) => listFodReports(memberContext, query),
  );

  server.get(
    '/fod-reports/:id',
    describeRead('safety:report', fodReportSchema),
    ({ memberContext, params }) => getFodReport(memberContext, params.id),
  );

  server.post(
    '/fod-reports',
    describeCreate('safety:report', newFodReportSchema, fodReportSchema),
    ({ body }, reply) => runWrite(reply, (context) => createFodReport(context, body)),
  );

  server.patch(
    '/fod-reports/:id',
    describeUpdate('safety:write', fodReportPatchSchema, fodReportSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editFodReport(context, params.id, body)),
  );

  server.delete('/fod-reports/:id', describeDelete('safety:write'), ({ params, query }, reply) =>
    runWrite(reply, (context) => deleteFodReport(context, params.id, query)),
  );

  server.get(
    '/fod-summary',
    {
      config: { permission: 'safety:write' },
      schema: {
        params: airportParamsSchema,
        querystring: fodSummaryQuerySchema,
        response: { 200: fodSummarySchema },
      },
    },
    ({ memberContext, query }) => getFodSummary(memberContext, query.dayCount),
  );
}
