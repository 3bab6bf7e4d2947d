import { baseMapSchema, MAX_TILE_ZOOM } from '@airfield/domain/map/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { airportParamsSchema } from '../../http/routeOptions.ts';
import { exportTilePack } from './exportTilePack.ts';
import { findTile, getBaseMap } from './queries.ts';

const CONTENT_TYPES = { png: 'image/png', jpg: 'image/jpeg', webp: 'image/webp' };

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_TILE_ZOOM);
const tileParamsSchema = airportParamsSchema.extend({
  zoom: tileIndexSchema.max(MAX_TILE_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export function registerMapRoutes(server: Server): void {
  const config = { permission: 'airport:read' } as const;

  server.get(
    '/base-map',
    { config, schema: { params: airportParamsSchema, response: { 200: baseMapSchema } } },
    ({ memberContext }) => getBaseMap(memberContext),
  );

  server.get(
    '/tile-pack',
    { config, schema: { params: airportParamsSchema } },
    async ({ memberContext }, reply) => {
      const file = await exportTilePack(memberContext);
      return reply.type('application/vnd.sqlite3').send(file);
    },
  );

  server.get(
    '/tile-pack/:zoom/:x/:y',
    { config, schema: { params: tileParamsSchema } },
    async ({ memberContext, params }, reply) => {
      const tile = await findTile(memberContext, params);
      return tile ? reply.type(CONTENT_TYPES[tile.format]).send(tile.tileData) : reply.code(204).send();
    },
  );
}
