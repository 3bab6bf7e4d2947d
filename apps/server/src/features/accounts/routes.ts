import {
  credentialsSchema,
  refreshTokenSchema,
  sessionTokensSchema,
} from '@airfield/domain/accounts/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { deleteSession, refreshSession } from './sessions.ts';
import { signIn } from './signIn.ts';

export function registerAccountRoutes(server: Server): void {
  const { services } = server;

  server.post(
    '/auth/login',
    {
      config: { permission: 'public' },
      schema: { body: credentialsSchema, response: { 200: sessionTokensSchema } },
    },
    ({ body, ip }) => signIn(services, body, ip),
  );

  server.post(
    '/auth/refresh',
    {
      config: { permission: 'public' },
      schema: { body: refreshTokenSchema, response: { 200: sessionTokensSchema } },
    },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  server.post(
    '/auth/logout',
    { config: { permission: 'public' }, schema: { body: refreshTokenSchema, response: { 204: z.void() } } },
    async ({ body }, reply) => {
      await deleteSession(services, body.refreshToken);
      reply.code(204);
    },
  );
}
