import { pageQuerySchema } from '@airfield/domain/records/pagination';
import { reviewPolicyPatchSchema, reviewPolicySchema } from '@airfield/domain/reviewPolicies/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeList, describeRead, describeUpdate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { editReviewPolicy } from './editReviewPolicy.ts';
import { getReviewPolicy, listReviewPolicies } from './queries.ts';

export function registerReviewPolicyRoutes(server: Server): void {
  server.get(
    '/review-policies',
    describeList('airport:read', pageQuerySchema, reviewPolicySchema),
    ({ memberContext, query }) => listReviewPolicies(memberContext, query),
  );

  server.get(
    '/review-policies/:id',
    describeRead('airport:read', reviewPolicySchema),
    ({ memberContext, params }) => getReviewPolicy(memberContext, params.id),
  );

  server.patch(
    '/review-policies/:id',
    describeUpdate('settings:write', reviewPolicyPatchSchema, reviewPolicySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editReviewPolicy(context, params.id, body)),
  );
}
