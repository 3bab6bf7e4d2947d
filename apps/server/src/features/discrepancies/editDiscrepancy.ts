import { getPin } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy, DiscrepancyPatch } from '@airfield/domain/discrepancies/schemas';
import type { WriteContext } from '../../database/context.ts';
import { findLocationName } from '../assets/findLocationName.ts';
import { lockUnresolvedDiscrepancy } from './lockUnresolvedDiscrepancy.ts';
import { updateDiscrepancy } from './queries.ts';

export async function editDiscrepancy(
  context: WriteContext,
  id: string,
  patch: DiscrepancyPatch,
): Promise<Discrepancy> {
  const discrepancy = await lockUnresolvedDiscrepancy(context, id, patch.version);

  const pin = getPin({ ...discrepancy, ...patch });
  return updateDiscrepancy(context, id, {
    ...patch,
    locationName: pin && (await findLocationName(context, pin)),
  });
}
