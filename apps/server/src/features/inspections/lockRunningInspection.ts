import type { Inspection } from '@airfield/domain/inspections/schemas';
import { assertPermission } from '@airfield/domain/members/permissions';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { lockInspection } from './queries.ts';
import { claimOccurrence } from './startInspection.ts';

/** True if the only change since `version` is the job's, which conflicts with no answer. */
function isOnlyMarkedMissed(inspection: Inspection, version: number | undefined): boolean {
  return (
    inspection.status === 'missed' && inspection.updatedBy === null && version === inspection.version - 1
  );
}

/** Locks an inspection that the member may still answer: an unclaimed one, their own, or anyone's for an approver. */
export async function lockRunningInspection(
  context: WriteContext,
  id: string,
  version: number | undefined,
): Promise<Inspection> {
  const inspection = await lockInspection(context, id);
  const { inspectorId } = inspection;
  if (inspectorId !== null && inspectorId !== context.userId)
    assertPermission(context.membership, 'inspection:manage');
  if (!isOnlyMarkedMissed(inspection, version)) assertVersion(inspection, version);
  assertStatus(inspection, ['scheduled', 'in_progress', 'missed']);
  return inspectorId === null ? claimOccurrence(context, inspection) : inspection;
}
