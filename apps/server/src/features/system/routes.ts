import { crashReportSchema, flagsSchema } from '@airfield/domain/system/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { getFlags } from './flags.ts';

export function registerSystemRoutes(server: Server): void {
  const { database } = server.services;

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
    () => getFlags(server.services),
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
