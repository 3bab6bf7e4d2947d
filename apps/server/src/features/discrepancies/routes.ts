import {
  conversionSchema,
  correctionSchema,
  discrepancyPatchSchema,
  discrepancyQuerySchema,
  discrepancySchema,
  newDiscrepancySchema,
  triageSchema,
} from '@airfield/domain/discrepancies/schemas';
import { reasonActionSchema } from '@airfield/domain/records/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { assertRecordAccess } from '../records/recordAccess.ts';
import { convertDiscrepancy } from './convertDiscrepancy.ts';
import { correctDiscrepancy } from './correctDiscrepancy.ts';
import { deleteDiscrepancy } from './deleteDiscrepancy.ts';
import { dismissDiscrepancy } from './dismissDiscrepancy.ts';
import { editDiscrepancy } from './editDiscrepancy.ts';
import { getDiscrepancy, listDiscrepancies } from './queries.ts';
import { reportDiscrepancy } from './reportDiscrepancy.ts';
import { triageDiscrepancy } from './triageDiscrepancy.ts';

export function registerDiscrepancyRoutes(server: Server): void {
  server.get(
    '/discrepancies',
    describeList('inspection:run', discrepancyQuerySchema, discrepancySchema),
    ({ memberContext, query }) => listDiscrepancies(memberContext, query),
  );

  // Open to every role, because a maintenance lead reads the source of a work order that they can see.
  server.get(
    '/discrepancies/:id',
    describeRead('airport:read', discrepancySchema),
    async ({ memberContext, params }) => {
      await assertRecordAccess(memberContext, 'discrepancy', params.id);
      return getDiscrepancy(memberContext, params.id);
    },
  );

  server.post(
    '/discrepancies',
    describeCreate('inspection:run', newDiscrepancySchema, discrepancySchema),
    ({ body }, reply) => runWrite(reply, (context) => reportDiscrepancy(context, body)),
  );

  server.patch(
    '/discrepancies/:id',
    describeUpdate('inspection:manage', discrepancyPatchSchema, discrepancySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editDiscrepancy(context, params.id, body)),
  );

  server.post(
    '/discrepancies/:id/triage',
    describeUpdate('inspection:manage', triageSchema, discrepancySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => triageDiscrepancy(context, params.id, body)),
  );

  server.post(
    '/discrepancies/:id/dismiss',
    describeUpdate('inspection:manage', reasonActionSchema, discrepancySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => dismissDiscrepancy(context, params.id, body)),
  );

  server.post(
    '/discrepancies/:id/correct',
    describeUpdate('inspection:manage', correctionSchema, discrepancySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => correctDiscrepancy(context, params.id, body)),
  );

  server.post(
    '/discrepancies/:id/convert',
    describeUpdate('inspection:manage', conversionSchema, discrepancySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => convertDiscrepancy(context, params.id, body)),
  );

  server.delete('/discrepancies/:id', describeDelete('inspection:manage'), ({ params, query }, reply) =>
    runWrite(reply, (context) => deleteDiscrepancy(context, params.id, query)),
  );
}
