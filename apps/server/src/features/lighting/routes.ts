import { lightingSystemPatchSchema, lightingSystemSchema } from '@airfield/domain/lighting/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeList, describeRead, describeUpdate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { editLightingSystem } from './editLightingSystem.ts';
import { getLightingSystem, listLightingSystems } from './queries.ts';

export function registerLightingRoutes(server: Server): void {
  server.get(
    '/lighting-systems',
    describeList('airport:read', z.object({}), lightingSystemSchema),
    async ({ memberContext }) => ({ items: await listLightingSystems(memberContext), nextCursor: null }),
  );

  server.get(
    '/lighting-systems/:id',
    describeRead('airport:read', lightingSystemSchema),
    ({ memberContext, params }) => getLightingSystem(memberContext, params.id),
  );

  server.patch(
    '/lighting-systems/:id',
    describeUpdate('settings:write', lightingSystemPatchSchema, lightingSystemSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editLightingSystem(context, params.id, body)),
  );
}
