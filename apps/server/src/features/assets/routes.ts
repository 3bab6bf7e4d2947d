import { assetHistorySchema } from '@airfield/domain/assets/history';
import {
  assetLayerSchema,
  assetPatchSchema,
  assetQuerySchema,
  assetSchema,
  newAssetSchema,
} from '@airfield/domain/assets/schemas';
import { nameSchema } from '@airfield/domain/records/schemas';
import { z } from 'zod';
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
import { createAsset } from './createAsset.ts';
import { deleteAsset } from './deleteAsset.ts';
import { editAsset } from './editAsset.ts';
import { getAssetHistory } from './getAssetHistory.ts';
import { getLayerChecksum, getLayerFeatures, listAssetLayers } from './layerQueries.ts';
import { getAsset, listAssets } from './queries.ts';

export function registerAssetRoutes(server: Server): void {
  server.get(
    '/asset-layers',
    describeList('airport:read', z.object({}), assetLayerSchema),
    async ({ memberContext }) => ({ items: await listAssetLayers(memberContext), nextCursor: null }),
  );

  server.get(
    '/asset-layers/features',
    {
      config: { permission: 'airport:read' },
      schema: { params: airportParamsSchema, querystring: z.object({ layer: nameSchema }) },
    },
    async ({ memberContext, query, headers }, reply) => {
      const etag = `W/"${await getLayerChecksum(memberContext, query.layer)}"`;
      reply.header('etag', etag);
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      return reply.type('application/geo+json').send(await getLayerFeatures(memberContext, query.layer));
    },
  );

  server.get(
    '/assets',
    describeList('airport:read', assetQuerySchema, assetSchema),
    ({ memberContext, query }) => listAssets(memberContext, query),
  );

  server.get('/assets/:id', describeRead('airport:read', assetSchema), ({ memberContext, params }) =>
    getAsset(memberContext, params.id),
  );

  server.get(
    '/assets/:id/history',
    describeRead('airport:read', assetHistorySchema),
    ({ memberContext, params }) => getAssetHistory(memberContext, params.id),
  );

  server.post('/assets', describeCreate('asset:write', newAssetSchema, assetSchema), ({ body }, reply) =>
    runWrite(reply, (context) => createAsset(context, body)),
  );

  server.patch(
    '/assets/:id',
    describeUpdate('asset:write', assetPatchSchema, assetSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editAsset(context, params.id, body)),
  );

  server.delete('/assets/:id', describeDelete('asset:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteAsset(context, params.id)),
  );
}
