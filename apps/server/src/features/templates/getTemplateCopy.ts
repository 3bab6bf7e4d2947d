import type { FormField } from '@airfield/domain/forms/schemas';
import type { RawBuilder } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { requireRow } from '../../database/rows.ts';
import type { TemplateVersion } from './tables.ts';

/** Returns the columns that an inspection copies from `version` of a template, by default its current one. */
export async function getTemplateCopy(
  { database, airportId }: AirportContext,
  templateId: string,
  version?: number,
): Promise<Omit<TemplateVersion, 'fields'> & { fields: RawBuilder<FormField[]> }> {
  let versions = database
    .selectFrom('templateVersions')
    .select(['templateId', 'templateVersion', 'name', 'inspectionType', 'part139', 'fields'])
    .where('airportId', '=', airportId)
    .where('templateId', '=', templateId);
  if (version !== undefined) versions = versions.where('templateVersion', '=', version);

  const row = await versions.orderBy('templateVersion', 'desc').limit(1).executeTakeFirst();
  const copy = requireRow(row, 'template', `${templateId} (version ${version ?? 'current'})`);
  return { ...copy, fields: toJsonb(copy.fields) };
}
