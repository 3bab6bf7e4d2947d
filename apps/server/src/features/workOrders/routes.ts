import { timelineSchema } from '@airfield/domain/audit/schemas';
import { idSchema, reasonActionSchema, versionedActionSchema } from '@airfield/domain/records/schemas';
import { newInvoiceSchema } from '@airfield/domain/workOrders/costSchemas';
import {
  workOrderCountSchema,
  workOrderFiltersSchema,
  workOrderQuerySchema,
} from '@airfield/domain/workOrders/filters';
import { formatWorkOrderNumber, WORK_ORDER_ACTIONS } from '@airfield/domain/workOrders/rules';
import {
  assignmentSchema,
  newWorkOrderSchema,
  signOffSchema,
  submissionSchema,
  workOrderPatchSchema,
  workOrderSchema,
} from '@airfield/domain/workOrders/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  airportParamsSchema,
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
  recordParamsSchema,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { sendPdf } from '../../pdf/sendPdf.ts';
import { approveWorkOrder } from './approveWorkOrder.ts';
import { assignWorkOrder } from './assignWorkOrder.ts';
import { createWorkOrder } from './createWorkOrder.ts';
import { deleteWorkOrder } from './deleteWorkOrder.ts';
import { editWorkOrder } from './editWorkOrder.ts';
import { addInvoice, removeInvoice } from './invoices.ts';
import { countWorkOrders, getWorkOrder, listWorkOrders } from './queries.ts';
import { rejectWorkOrder } from './rejectWorkOrder.ts';
import { renderWorkOrderPdf } from './renderWorkOrderPdf.ts';
import { sendBackWorkOrder } from './sendBackWorkOrder.ts';
import { signWorkOrder } from './signWorkOrder.ts';
import { submitWorkOrder } from './submitWorkOrder.ts';
import { listTimelineEvents } from './timeline.ts';

function registerReadRoutes(server: Server): void {
  server.get(
    '/work-orders',
    describeList('work_order:perform', workOrderQuerySchema, workOrderSchema),
    ({ memberContext, query }) => listWorkOrders(memberContext, query),
  );

  server.get(
    '/work-orders/count',
    {
      config: { permission: 'work_order:perform' },
      schema: {
        params: airportParamsSchema,
        querystring: workOrderFiltersSchema,
        response: { 200: workOrderCountSchema },
      },
    },
    ({ memberContext, query }) => countWorkOrders(memberContext, query),
  );

  server.get(
    '/work-orders/:id',
    describeRead('work_order:perform', workOrderSchema),
    ({ memberContext, params }) => getWorkOrder(memberContext, params.id),
  );

  server.get(
    '/work-orders/:id/timeline',
    describeRead('work_order:perform', timelineSchema),
    async ({ memberContext, params }) => ({
      items: await listTimelineEvents(memberContext, await getWorkOrder(memberContext, params.id)),
    }),
  );

  server.get(
    '/work-orders/:id/pdf',
    { config: { permission: 'work_order:perform' }, schema: { params: recordParamsSchema } },
    async ({ memberContext, params }, reply) => {
      const workOrder = await getWorkOrder(memberContext, params.id);
      const bytes = await renderWorkOrderPdf(memberContext, server.services.mediaStore, workOrder);
      return sendPdf(reply, `${formatWorkOrderNumber(workOrder)}.pdf`, bytes);
    },
  );
}

function registerWriteRoutes(server: Server): void {
  server.post(
    '/work-orders',
    describeCreate('work_order:write', newWorkOrderSchema, workOrderSchema),
    ({ body }, reply) => runWrite(reply, (context) => createWorkOrder(context, body)),
  );

  server.patch(
    '/work-orders/:id',
    describeUpdate('work_order:write', workOrderPatchSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editWorkOrder(context, params.id, body)),
  );

  server.delete('/work-orders/:id', describeDelete('work_order:write'), ({ params, query }, reply) =>
    runWrite(reply, (context) => deleteWorkOrder(context, params.id, query)),
  );

  server.post(
    '/work-orders/:id/invoices',
    describeUpdate('work_order:write', newInvoiceSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => addInvoice(context, params.id, body)),
  );

  server.delete(
    '/work-orders/:id/invoices/:invoiceId',
    {
      config: { permission: 'work_order:write' },
      schema: { params: recordParamsSchema.extend({ invoiceId: idSchema }), response: { 204: z.void() } },
    },
    ({ params }, reply) => runWrite(reply, (context) => removeInvoice(context, params.id, params.invoiceId)),
  );
}

function registerActionRoutes(server: Server): void {
  const { approve, reject, assign, submit, sendBack, sign } = WORK_ORDER_ACTIONS;

  server.post(
    '/work-orders/:id/approve',
    describeUpdate(approve.permission, versionedActionSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => approveWorkOrder(context, params.id, body)),
  );

  server.post(
    '/work-orders/:id/reject',
    describeUpdate(reject.permission, reasonActionSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => rejectWorkOrder(context, params.id, body)),
  );

  server.post(
    '/work-orders/:id/assign',
    describeUpdate(assign.permission, assignmentSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => assignWorkOrder(context, params.id, body)),
  );

  server.post(
    '/work-orders/:id/submit',
    describeUpdate(submit.permission, submissionSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => submitWorkOrder(context, params.id, body)),
  );

  server.post(
    '/work-orders/:id/send-back',
    describeUpdate(sendBack.permission, reasonActionSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => sendBackWorkOrder(context, params.id, body)),
  );

  server.post(
    '/work-orders/:id/sign',
    describeUpdate(sign.permission, signOffSchema, workOrderSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => signWorkOrder(context, params.id, body)),
  );
}

export function registerWorkOrderRoutes(server: Server): void {
  registerReadRoutes(server);
  registerWriteRoutes(server);
  registerActionRoutes(server);
}
