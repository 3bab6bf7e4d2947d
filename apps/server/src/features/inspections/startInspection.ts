import { getStartedStatus, isRunning } from '@airfield/domain/inspections/rules';
import type { Inspection, StartInput } from '@airfield/domain/inspections/schemas';
import { assertPermission } from '@airfield/domain/members/permissions';
import type { WriteContext } from '../../database/context.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { getTemplateCopy } from '../templates/getTemplateCopy.ts';
import { createInspection } from './createInspection.ts';
import { findInspection, updateInspection } from './queries.ts';

/** Makes the member the inspector of a locked occurrence that has none. */
export async function claimOccurrence(
  context: WriteContext,
  occurrence: Inspection,
  templateVersion = occurrence.templateVersion,
): Promise<Inspection> {
  const { assigneeIds } = occurrence;
  if (assigneeIds.length > 0 && !assigneeIds.includes(context.userId))
    assertPermission(context.membership, 'inspection:manage');

  return updateInspection(context, occurrence.id, {
    ...(await getTemplateCopy(context, occurrence.templateId, templateVersion)),
    inspectorId: context.userId,
    status: getStartedStatus(occurrence),
  });
}

/**
 * Claims an occurrence. The request may come after hours offline, with answers queued behind it, so it ignores
 * `version`, and returns a new unscheduled inspection if the occurrence is claimed or deleted.
 */
export async function startInspection(
  context: WriteContext,
  id: string,
  input: StartInput,
): Promise<Inspection> {
  await lockRow(context, 'inspections', id);
  const occurrence = await findInspection(context, id);
  if (occurrence?.inspectorId === null) return claimOccurrence(context, occurrence, input.templateVersion);
  if (occurrence?.inspectorId === context.userId && isRunning(occurrence)) return occurrence;

  return createInspection(context, {
    templateId: requireRow(occurrence?.templateId ?? input.templateId, 'inspection', id),
    templateVersion: input.templateVersion ?? occurrence?.templateVersion,
    assetId: occurrence?.assetId,
    performedAt: input.performedAt,
  });
}
