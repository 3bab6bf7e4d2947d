import { crashReportSchema, DEFAULT_FLAGS, flagsSchema } from '@airfield/domain/system/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';

export function registerSystemRoutes(server: Server): void {
  const { database, disabledFlags } = server.services;

  server.get(
    '/health',
    { config: { permission: 'public' }, schema: { response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    },
  );

  server.get(
    '/config/flags',
    { config: { permission: 'public' }, schema: { response: { 200: flagsSchema } } },
    () => ({
      ...DEFAULT_FLAGS,
      ...Object.fromEntries(disabledFlags.map((name) => [name, false])),
    }),
  );

  server.post(
    '/crash-reports',
    {
      config: { permission: 'authenticated' },
      schema: { body: crashReportSchema, response: { 204: z.void() } },
    },
    (request, reply) => {
      request.log.error({ crashReport: request.body, userId: request.claims.userId }, 'the app crashed');
      reply.code(204).send();
    },
  );
}
