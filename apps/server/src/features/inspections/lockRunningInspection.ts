import type { Inspection } from '@airfield/domain/inspections/schemas';
import { assertPermission } from '@airfield/domain/members/permissions';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { lockInspection } from './queries.ts';

/** Locks an inspection that the member may still answer: their own, or anyone's for an approver. */
export async function lockRunningInspection(
  context: WriteContext,
  id: string,
  version: number | undefined,
): Promise<Inspection> {
  const inspection = await lockInspection(context, id);
  if (inspection.inspectorId !== context.userId) assertPermission(context.membership, 'inspection:manage');
  assertVersion(inspection, version);
  assertStatus(inspection, ['in_progress']);
  return inspection;
}
