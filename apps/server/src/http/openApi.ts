import { problemSchema } from '@airfield/domain/errors/problem';
import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Server } from './fastifyTypes.ts';

/** Adds what all routes share to a route's schema: its permission and the error response. */
const transformRoute: typeof jsonSchemaTransform = (document) => {
  const permission = document.route.config?.permission;
  const { schema = {} } = document;
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      description: `Permission: ${permission}`,
      security: permission === 'public' ? [] : [{ accessToken: [] }],
      response: { ...(schema.response as object), default: problemSchema },
    },
  });
};

export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Airfield Operations API', version: '0.1.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: transformRoute,
  });
  server.get('/openapi.json', { config: { permission: 'public' }, schema: { hide: true } }, () =>
    server.swagger(),
  );
}
