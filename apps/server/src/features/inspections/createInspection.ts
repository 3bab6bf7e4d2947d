import type { Inspection, NewInspection } from '@airfield/domain/inspections/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { getTemplate } from '../templates/queries.ts';
import { getInspection } from './queries.ts';

/** Starts an unscheduled inspection on the template's current version. */
export async function createInspection(context: WriteContext, input: NewInspection): Promise<Inspection> {
  const template = await getTemplate(context, input.templateId);

  const { id } = await context.database
    .insertInto('inspections')
    .values({
      airportId: context.airportId,
      id: input.id,
      templateId: template.id,
      assetId: input.assetId,
      inspectorId: context.userId,
      name: template.name,
      part139: template.part139,
      fields: toJsonb(template.fields),
      status: 'in_progress',
      dueAt: getPerformedAt(context, input),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getInspection(context, id);
}
