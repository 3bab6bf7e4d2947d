import { mediaSchema, uploadQuerySchema } from '@airfield/domain/media/schemas';
import { idSchema } from '@airfield/domain/records/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { airportParamsSchema } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { getReadableMedia } from './queries.ts';
import { removeMedia } from './removeMedia.ts';
import { sendMedia, sendThumbnail } from './sendMedia.ts';
import { uploadMedia } from './uploadMedia.ts';
import { uploadVideoThumbnail } from './uploadVideoThumbnail.ts';

const MEDIA_PATH = '/media/airport/:airportId/:mediaId';
const THUMBNAIL_PATH = `${MEDIA_PATH}/thumbnail`;

const mediaParamsSchema = airportParamsSchema.extend({ mediaId: idSchema });

export function registerMediaRoutes(server: Server): void {
  const { mediaStore } = server.services;
  // Each handler also checks access to the owning record.
  const config = { permission: 'airport:read' } as const;

  // Handlers stream `request.raw` themselves, whatever its type.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _body, done) => done(null));

  server.put(
    MEDIA_PATH,
    {
      config,
      schema: { params: mediaParamsSchema, querystring: uploadQuerySchema, response: { 201: mediaSchema } },
    },
    ({ memberContext, params, query, mediaType, raw }, reply) => {
      reply.code(201);
      return uploadMedia(memberContext, mediaStore, {
        ...query,
        id: params.mediaId,
        mime: mediaType ?? 'application/octet-stream',
        body: raw,
      });
    },
  );

  server.get(
    MEDIA_PATH,
    { config, schema: { params: mediaParamsSchema } },
    async ({ memberContext, params }, reply) =>
      sendMedia(reply, await getReadableMedia(memberContext, params.mediaId)),
  );

  server.delete(
    MEDIA_PATH,
    { config, schema: { params: mediaParamsSchema, response: { 204: z.void() } } },
    ({ params }, reply) => runWrite(reply, (context) => removeMedia(context, params.mediaId)),
  );

  server.put(
    THUMBNAIL_PATH,
    { config, schema: { params: mediaParamsSchema, response: { 200: mediaSchema } } },
    ({ memberContext, params, raw }) => uploadVideoThumbnail(memberContext, mediaStore, params.mediaId, raw),
  );

  server.get(
    THUMBNAIL_PATH,
    { config, schema: { params: mediaParamsSchema } },
    async ({ memberContext, params }, reply) =>
      sendThumbnail(reply, await getReadableMedia(memberContext, params.mediaId)),
  );
}
