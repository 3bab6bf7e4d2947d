import { assertVersion } from '@airfield/domain/records/rules';
import type { ReviewPolicy, ReviewPolicyPatch } from '@airfield/domain/reviewPolicies/schemas';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { lockRow } from '../../database/lockRow.ts';
import { getReviewPolicy } from './queries.ts';

export async function editReviewPolicy(
  context: WriteContext,
  id: string,
  patch: ReviewPolicyPatch,
): Promise<ReviewPolicy> {
  await lockRow(context, 'reviewPolicies', id);
  assertVersion(await getReviewPolicy(context, id), patch.version);

  await context.database.updateTable('reviewPolicies').set(patch).where(isRecord(context, id)).execute();
  return getReviewPolicy(context, id);
}
