import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertVersion } from '@airfield/domain/records/rules';
import type { Template, TemplatePatch } from '@airfield/domain/templates/schemas';
import type { WriteContext } from '../../database/context.ts';
import { countRows, isRecord, toJsonb } from '../../database/expressions.ts';
import { isFutureOccurrence } from '../schedules/isFutureOccurrence.ts';
import { getTemplateCopy } from './getTemplateCopy.ts';
import { getTemplate, lockTemplate } from './queries.ts';

async function assertUnscheduled({ database, airportId }: WriteContext, id: string): Promise<void> {
  const scheduleCount = await countRows(
    database
      .selectFrom('schedules')
      .where('airportId', '=', airportId)
      .where('templateId', '=', id)
      .where('isPaused', '=', false),
  );
  if (scheduleCount > 0)
    throw new DomainError('template_scheduled', `template ${id} has ${scheduleCount} active schedules`);
}

export async function editTemplate(
  context: WriteContext,
  id: string,
  patch: TemplatePatch,
): Promise<Template> {
  assertVersion(await lockTemplate(context, id), patch.version);
  if (patch.isArchived) await assertUnscheduled(context, id);

  await context.database
    .updateTable('templates')
    .set({ ...patch, fields: patch.fields && toJsonb(patch.fields) })
    .where(isRecord(context, id))
    .execute();
  await context.database
    .updateTable('inspections')
    .set(await getTemplateCopy(context, id))
    .where(isFutureOccurrence(context))
    .where('templateId', '=', id)
    .execute();
  return getTemplate(context, id);
}
