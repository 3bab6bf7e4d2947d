import { createPageSchema, pageQuerySchema } from '@airfield/domain/records/pagination';
import { binPatchSchema, binSchema, newBinSchema } from '@airfield/domain/warehouse/binSchemas';
import {
  receiptSchema,
  stockCountSchema,
  stockMovementSchema,
  workOrderMovementSchema,
  writeOffSchema,
} from '@airfield/domain/warehouse/movementSchemas';
import { newPartSchema, partPatchSchema, partSchema, type Part } from '@airfield/domain/warehouse/schemas';
import { z } from 'zod';
import type { WriteContext } from '../../database/context.ts';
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
import { countPart, receivePart, writeOffPart } from './adjustStock.ts';
import { createBin, deleteBin, editBin, getBin, listBins } from './bins.ts';
import { deletePart } from './deletePart.ts';
import { getPart, listMovements, listParts } from './queries.ts';
import { createPart, editPart } from './savePart.ts';
import { issuePart, returnPart } from './supplyWorkOrder.ts';

const PERMISSION = 'warehouse:write';

function registerPartRoutes(server: Server): void {
  server.get('/parts', describeList(PERMISSION, pageQuerySchema, partSchema), ({ memberContext, query }) =>
    listParts(memberContext, query),
  );

  server.get('/parts/:id', describeRead(PERMISSION, partSchema), ({ memberContext, params }) =>
    getPart(memberContext, params.id),
  );

  server.get(
    '/parts/:id/movements',
    {
      config: { permission: PERMISSION },
      schema: {
        params: recordParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(stockMovementSchema) },
      },
    },
    ({ memberContext, params, query }) => listMovements(memberContext, params.id, query),
  );

  server.post('/parts', describeCreate(PERMISSION, newPartSchema, partSchema), ({ body }, reply) =>
    runWrite(reply, (context) => createPart(context, body)),
  );

  server.patch(
    '/parts/:id',
    describeUpdate(PERMISSION, partPatchSchema, partSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editPart(context, params.id, body)),
  );

  server.delete('/parts/:id', describeDelete(PERMISSION), ({ params }, reply) =>
    runWrite(reply, (context) => deletePart(context, params.id)),
  );
}

function registerBinRoutes(server: Server): void {
  server.get('/bins', describeList(PERMISSION, pageQuerySchema, binSchema), ({ memberContext, query }) =>
    listBins(memberContext, query),
  );

  server.get('/bins/:id', describeRead(PERMISSION, binSchema), ({ memberContext, params }) =>
    getBin(memberContext, params.id),
  );

  server.post('/bins', describeCreate(PERMISSION, newBinSchema, binSchema), ({ body }, reply) =>
    runWrite(reply, (context) => createBin(context, body)),
  );

  server.patch(
    '/bins/:id',
    describeUpdate(PERMISSION, binPatchSchema, binSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editBin(context, params.id, body)),
  );

  server.delete('/bins/:id', describeDelete(PERMISSION), ({ params }, reply) =>
    runWrite(reply, (context) => deleteBin(context, params.id)),
  );
}

/** Registers `POST /inventory/<name>`, which responds with the part after the movement. */
function registerMovementRoute<Input>(
  server: Server,
  name: string,
  body: z.ZodType<Input>,
  moveStock: (context: WriteContext, input: Input) => Promise<Part>,
): void {
  server.post(
    `/inventory/${name}`,
    {
      config: { permission: PERMISSION },
      schema: { params: airportParamsSchema, body, response: { 200: partSchema } },
    },
    (request, reply) => runWrite(reply, (context) => moveStock(context, request.body as Input)),
  );
}

export function registerWarehouseRoutes(server: Server): void {
  registerPartRoutes(server);
  registerBinRoutes(server);
  registerMovementRoute(server, 'receive_part', receiptSchema, receivePart);
  registerMovementRoute(server, 'issue_part', workOrderMovementSchema, issuePart);
  registerMovementRoute(server, 'return_part', workOrderMovementSchema, returnPart);
  registerMovementRoute(server, 'count_part', stockCountSchema, countPart);
  registerMovementRoute(server, 'write_off_part', writeOffSchema, writeOffPart);
}
