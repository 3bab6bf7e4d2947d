import { memberAirportSchema } from '@airfield/domain/airports/schemas';
import { createPageSchema } from '@airfield/domain/records/pagination';
import type { Server } from '../../http/fastifyTypes.ts';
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
}
