import type { Inspection, NewInspection } from '@airfield/domain/inspections/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { getTemplateCopy } from '../templates/getTemplateCopy.ts';
import { getInspection } from './queries.ts';

/** Starts an unscheduled inspection. */
export async function createInspection(context: WriteContext, input: NewInspection): Promise<Inspection> {
  const templateCopy = await getTemplateCopy(context, input.templateId, input.templateVersion);

  const { id } = await context.database
    .insertInto('inspections')
    .values({
      ...templateCopy,
      airportId: context.airportId,
      id: input.id,
      assetId: input.assetId,
      inspectorId: context.userId,
      status: 'in_progress',
      dueAt: getPerformedAt(context, input),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getInspection(context, id);
}
