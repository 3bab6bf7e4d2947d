import { runwayDebrisSchema, type RunwayDebris } from '@airfield/domain/runwayStatus/schemas';
import { z } from 'zod';
import type { AirportContext } from '../../database/context.ts';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeList } from '../../http/routeOptions.ts';

function listRunwayDebris({ database, airportId }: AirportContext): Promise<RunwayDebris[]> {
  return database
    .selectFrom('fodReports')
    .select(['id', 'locationName', 'foundAt'])
    .where('airportId', '=', airportId)
    .where('surface', '=', 'runway')
    .where('removed', '=', false)
    .orderBy('foundAt', 'desc')
    .execute();
}

export function registerRunwayStatusRoutes(server: Server): void {
  server.get(
    '/runway-debris',
    describeList('airport:read', z.object({}), runwayDebrisSchema),
    async ({ memberContext }) => ({ items: await listRunwayDebris(memberContext), nextCursor: null }),
  );
}
