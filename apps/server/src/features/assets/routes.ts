import { assetLayerSchema, assetQuerySchema, assetSchema } from '@airfield/domain/assets/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeList, describeRead } from '../../http/routeOptions.ts';
import { getAsset, listAssetLayers, listAssets } from './queries.ts';

export function registerAssetRoutes(server: Server): void {
  server.get(
    '/asset-layers',
    describeList('airport:read', z.object({}), assetLayerSchema),
    async ({ memberContext }) => ({ items: await listAssetLayers(memberContext), nextCursor: null }),
  );

  server.get(
    '/assets',
    describeList('airport:read', assetQuerySchema, assetSchema),
    ({ memberContext, query }) => listAssets(memberContext, query),
  );

  server.get('/assets/:id', describeRead('airport:read', assetSchema), ({ memberContext, params }) =>
    getAsset(memberContext, params.id),
  );
}
