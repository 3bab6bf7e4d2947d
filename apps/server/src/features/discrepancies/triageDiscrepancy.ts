import type { Discrepancy, TriageInput } from '@airfield/domain/discrepancies/schemas';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { lockDiscrepancy, updateDiscrepancy } from './queries.ts';

export async function triageDiscrepancy(
  context: WriteContext,
  id: string,
  input: TriageInput,
): Promise<Discrepancy> {
  const discrepancy = await lockDiscrepancy(context, id);
  assertVersion(discrepancy, input.version);
  assertStatus(discrepancy, ['new']);

  return updateDiscrepancy(context, id, { status: 'triaged', notamRequired: input.notamRequired });
}
