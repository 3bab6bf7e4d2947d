import { actionSchema } from '@airfield/domain/records/schemas';
import { getPdfFileName } from '@airfield/domain/wildlife/format';
import {
  handoverNotePatchSchema,
  handoverNoteSchema,
  newHandoverNoteSchema,
} from '@airfield/domain/wildlife/handoverSchemas';
import {
  newWildlifeEventSchema,
  recentPageQuerySchema,
  wildlifeEventPatchSchema,
  wildlifeEventQuerySchema,
  wildlifeEventSchema,
  wildlifeFiltersSchema,
} from '@airfield/domain/wildlife/schemas';
import {
  heatMapSchema,
  trendQuerySchema,
  wildlifeTrendsSchema,
  wildlifeYearsSchema,
} from '@airfield/domain/wildlife/trendSchemas';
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
import { deleteRecord } from '../records/deleteRecord.ts';
import { getHeatMap } from './getHeatMap.ts';
import {
  acknowledgeHandoverNote,
  createHandoverNote,
  editHandoverNote,
  getHandoverNote,
  listHandoverNotes,
  lockHandoverNote,
} from './handoverNotes.ts';
import { getWildlifeEvent, listWildlifeEvents, lockWildlifeEvent } from './queries.ts';
import { renderEventPdf } from './renderEventPdf.ts';
import { createWildlifeEvent, editWildlifeEvent } from './saveWildlifeEvent.ts';
import { getWildlifeTrends, listTrendYears } from './trends.ts';

function registerEventRoutes(server: Server): void {
  server.get(
    '/wildlife-events',
    describeList('safety:report', wildlifeEventQuerySchema, wildlifeEventSchema),
    ({ memberContext, query }) => listWildlifeEvents(memberContext, query),
  );

  server.get(
    '/wildlife-events/:id',
    describeRead('safety:report', wildlifeEventSchema),
    ({ memberContext, params }) => getWildlifeEvent(memberContext, params.id),
  );

  server.get(
    '/wildlife-events/:id/pdf',
    { config: { permission: 'safety:report' }, schema: { params: recordParamsSchema } },
    async ({ memberContext, params }, reply) => {
      const event = await getWildlifeEvent(memberContext, params.id);
      const bytes = await renderEventPdf(memberContext, server.services.mediaStore, event);
      return sendPdf(reply, getPdfFileName(event, memberContext.timezone), bytes);
    },
  );

  server.post(
    '/wildlife-events',
    describeCreate('safety:report', newWildlifeEventSchema, wildlifeEventSchema),
    ({ body }, reply) => runWrite(reply, (context) => createWildlifeEvent(context, body)),
  );

  server.patch(
    '/wildlife-events/:id',
    describeUpdate('safety:write', wildlifeEventPatchSchema, wildlifeEventSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editWildlifeEvent(context, params.id, body)),
  );

  server.delete('/wildlife-events/:id', describeDelete('safety:write'), ({ params }, reply) =>
    runWrite(reply, async (context) =>
      deleteRecord(context, 'wildlifeEvents', await lockWildlifeEvent(context, params.id)),
    ),
  );
}

function registerReportRoutes(server: Server): void {
  const config = { permission: 'safety:write' } as const;
  const params = airportParamsSchema;

  server.get(
    '/wildlife-trends',
    { config, schema: { params, querystring: trendQuerySchema, response: { 200: wildlifeTrendsSchema } } },
    ({ memberContext, query }) => getWildlifeTrends(memberContext, query),
  );

  server.get(
    '/wildlife-trends/years',
    { config, schema: { params, response: { 200: wildlifeYearsSchema } } },
    ({ memberContext }) => listTrendYears(memberContext),
  );

  server.get(
    '/wildlife-heat-map',
    { config, schema: { params, querystring: wildlifeFiltersSchema, response: { 200: heatMapSchema } } },
    ({ memberContext, query }) => getHeatMap(memberContext, query),
  );
}

function registerHandoverRoutes(server: Server): void {
  server.get(
    '/handover-notes',
    describeList('safety:report', recentPageQuerySchema, handoverNoteSchema),
    ({ memberContext, query }) => listHandoverNotes(memberContext, query),
  );

  server.get(
    '/handover-notes/:id',
    describeRead('safety:report', handoverNoteSchema),
    ({ memberContext, params }) => getHandoverNote(memberContext, params.id),
  );

  server.post(
    '/handover-notes',
    describeCreate('safety:report', newHandoverNoteSchema, handoverNoteSchema),
    ({ body }, reply) => runWrite(reply, (context) => createHandoverNote(context, body)),
  );

  server.patch(
    '/handover-notes/:id',
    describeUpdate('safety:report', handoverNotePatchSchema, handoverNoteSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editHandoverNote(context, params.id, body)),
  );

  server.post(
    '/handover-notes/:id/acknowledge',
    describeUpdate('safety:report', actionSchema, handoverNoteSchema),
    ({ params, body }, reply) =>
      runWrite(reply, (context) => acknowledgeHandoverNote(context, params.id, body)),
  );

  server.delete('/handover-notes/:id', describeDelete('safety:write'), ({ params }, reply) =>
    runWrite(reply, async (context) =>
      deleteRecord(context, 'handoverNotes', await lockHandoverNote(context, params.id)),
    ),
  );
}

export function registerWildlifeRoutes(server: Server): void {
  registerEventRoutes(server);
  registerReportRoutes(server);
  registerHandoverRoutes(server);
}
