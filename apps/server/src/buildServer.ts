import fastifyStatic from '@fastify/static';
import fastifyWebsocket from '@fastify/websocket';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerFileCleanup } from './features/media/fileCleanup.ts';
import { registerFeatureRoutes } from './features/routes.ts';
import { registerAccessControl } from './http/accessControl.ts';
import { registerErrorHandlers, sendProblem } from './http/errorHandlers.ts';
import { registerOpenApi } from './http/openApi.ts';
import { registerEventRoutes } from './realtime/routes.ts';
import type { Services } from './services.ts';

const MAX_WEBSOCKET_MESSAGE_BYTES = 4096;

export async function buildServer(
  services: Services,
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'>,
): Promise<FastifyInstance> {
  const server = fastify({ ...options, frameworkErrors: sendProblem });
  server.decorate('services', services);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);

  // An action whose fields are all optional may be sent without a body.
  server.addHook('preValidation', (request, _reply, done) => {
    if (request.method === 'POST') request.body ??= {};
    done();
  });

  await server.register(fastifyWebsocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  await server.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });
  registerErrorHandlers(server);
  registerAccessControl(server);
  registerFileCleanup(server);
  await registerOpenApi(server);
  registerFeatureRoutes(server);
  await registerEventRoutes(server);
  return server;
}
