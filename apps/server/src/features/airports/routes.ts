import { airportSchema, airportSettingsSchema, memberAirportSchema } from '@airfield/domain/airports/schemas';
import { createPageSchema } from '@airfield/domain/records/pagination';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { airportParamsSchema } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { editAirport } from './editAirport.ts';
import { listMemberAirports } from './queries.ts';

export function registerAirportRoutes(server: Server): void {
  server.get(
    '/airports',
    {
      config: { permission: 'authenticated' },
      schema: { response: { 200: createPageSchema(memberAirportSchema) } },
    },
    async ({ claims }) => ({
      items: await listMemberAirports(server.services.database, claims.userId),
      nextCursor: null,
    }),
  );

  server.patch(
    '/airports/:airportId/settings',
    {
      config: { permission: 'settings:write' },
      schema: {
        params: airportParamsSchema,
        body: airportSettingsSchema.partial(),
        response: { 200: airportSchema },
      },
    },
    ({ body }, reply) => runWrite(reply, (context) => editAirport(context, body)),
  );

  server.get(
    '/config/timezones',
    { config: { permission: 'authenticated' }, schema: { response: { 200: createPageSchema(z.string()) } } },
    () => ({ items: Intl.supportedValuesOf('timeZone'), nextCursor: null }),
  );
}
