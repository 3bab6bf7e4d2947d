import type { Server } from '@airfield/server/http/fastifyTypes';
import fastifyCors from '@fastify/cors';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The browser preview needs CORS; the phone does not, so the production server has none. */
export async function allowPreviewOrigin(server: Server): Promise<void> {
  await server.register(fastifyCors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 3600,
  });
}
