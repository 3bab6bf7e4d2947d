import { acknowledgementInputSchema, readinessItemSchema } from '@airfield/domain/readiness/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeList, describeUpdate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { acknowledgeItem } from './acknowledgeItem.ts';
import { listReadinessItems } from './queries.ts';

export function registerReadinessRoutes(server: Server): void {
  server.get(
    '/readiness',
    describeList('records:manage', z.object({}), readinessItemSchema),
    async ({ memberContext }) => ({ items: await listReadinessItems(memberContext), nextCursor: null }),
  );

  server.post(
    '/readiness-items/:id/acknowledge',
    describeUpdate('records:manage', acknowledgementInputSchema, readinessItemSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => acknowledgeItem(context, params.id, body)),
  );
}
