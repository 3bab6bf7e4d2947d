import { reasonActionSchema, versionedActionSchema } from '@airfield/domain/records/schemas';
import { WORK_ORDER_ACTIONS } from '@airfield/domain/workOrders/rules';
import {
  assignmentSchema,
  newWorkOrderSchema,
  signOffSchema,
  submissionSchema,
  workOrderQuerySchema,
  workOrderSchema,
} from '@airfield/domain/workOrders/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeCreate, describeList, describeRead, describeUpdate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { approveWorkOrder } from './approveWorkOrder.ts';
import { assignWorkOrder } from './assignWorkOrder.ts';
import { createWorkOrder } from './createWorkOrder.ts';
import { getWorkOrder, listWorkOrders } from './queries.ts';
import { rejectWorkOrder } from './rejectWorkOrder.ts';
import { sendBackWorkOrder } from './sendBackWorkOrder.ts';
import { signWorkOrder } from './signWorkOrder.ts';
import { submitWorkOrder } from './submitWorkOrder.ts';

export function registerWorkOrderRoutes(server: Server): void {
  const { approve, reject, assign, submit, sendBack, sign } = WORK_ORDER_ACTIONS;

  server.get(
    '/work-orders',
    describeList('work_order:perform', workOrderQuerySchema, workOrderSchema),
    ({ memberContext, query }) => listWorkOrders(memberContext, query),
  );

  server.get(
    '/work-orders/:id',
    describeRead('work_order:perform', workOrderSchema),
    ({ memberContext, params }) => getWorkOrder(memberContext, params.id),
  );

  server.post(
    '/work-orders',
    describeCreate('work_order:write', newWorkOrderSchema, workOrderSchema),
    ({ body }, reply) => runWrite(reply, (context) => createWorkOrder(context, body)),
  );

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
