import { UNRESOLVED_STATUSES } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { lockDiscrepancy } from './queries.ts';

export async function lockUnresolvedDiscrepancy(
  context: WriteContext,
  id: string,
  version: number | undefined,
): Promise<Discrepancy> {
  const discrepancy = await lockDiscrepancy(context, id);
  assertVersion(discrepancy, version);
  assertStatus(discrepancy, UNRESOLVED_STATUSES);
  return discrepancy;
}
