import { alertSchema, readAllAlertsSchema } from '@airfield/domain/alerts/schemas';
import { pageQuerySchema } from '@airfield/domain/records/pagination';
import { actionSchema } from '@airfield/domain/records/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { airportParamsSchema, describeList, describeRead, describeUpdate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { getAlert, listAlerts, markAlertRead, markAllAlertsRead } from './queries.ts';

export function registerAlertRoutes(server: Server): void {
  server.get(
    '/alerts',
    describeList('airport:read', pageQuerySchema, alertSchema),
    ({ memberContext, query }) => listAlerts(memberContext, query),
  );

  server.get('/alerts/:id', describeRead('airport:read', alertSchema), ({ memberContext, params }) =>
    getAlert(memberContext, params.id),
  );

  server.post(
    '/alerts/:id/read',
    describeUpdate('airport:read', actionSchema, alertSchema),
    ({ params }, reply) => runWrite(reply, (context) => markAlertRead(context, params.id)),
  );

  server.post(
    '/alerts/read-all',
    {
      config: { permission: 'airport:read' },
      schema: { params: airportParamsSchema, body: readAllAlertsSchema, response: { 204: z.void() } },
    },
    ({ body }, reply) => runWrite(reply, (context) => markAllAlertsRead(context, body)),
  );
}
