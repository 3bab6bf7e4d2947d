import { invitationSchema, memberPatchSchema, memberSchema } from '@airfield/domain/members/schemas';
import { pageQuerySchema } from '@airfield/domain/records/pagination';
import { actionSchema } from '@airfield/domain/records/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeCreate, describeList, describeRead, describeUpdate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { editMember } from './editMember.ts';
import { inviteMember, sendInvitation } from './inviteMember.ts';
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

  server.post(
    '/members',
    describeCreate('settings:write', invitationSchema, memberSchema),
    ({ body }, reply) => runWrite(reply, (context) => inviteMember(context, body)),
  );

  server.patch(
    '/members/:id',
    describeUpdate('settings:write', memberPatchSchema, memberSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editMember(context, params.id, body)),
  );

  server.post(
    '/members/:id/invite',
    describeUpdate('settings:write', actionSchema, memberSchema),
    ({ params }, reply) => runWrite(reply, (context) => sendInvitation(context, params.id)),
  );
}
