import { memberSchema } from '@airfield/domain/members/schemas';
import { pageQuerySchema } from '@airfield/domain/records/pagination';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeList, describeRead } from '../../http/routeOptions.ts';
import { getMember, listMembers } from './queries.ts';

export function registerMemberRoutes(server: Server): void {
  server.get(
    '/members',
    describeList('airport:read', pageQuerySchema, memberSchema),
    ({ memberContext, query }) => listMembers(memberContext, query),
  );

  server.get('/members/:id', describeRead('airport:read', memberSchema), ({ memberContext, params }) =>
    getMember(memberContext, params.id),
  );
}
