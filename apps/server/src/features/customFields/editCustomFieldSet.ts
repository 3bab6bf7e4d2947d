import { replaceCustomFields } from '@airfield/domain/customFields/rules';
import type { CustomFieldSet, CustomFieldSetPatch } from '@airfield/domain/customFields/schemas';
import { assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { isRecord, toJsonb } from '../../database/expressions.ts';
import { lockRow } from '../../database/lockRow.ts';
import { getCustomFieldSet } from './queries.ts';

export async function editCustomFieldSet(
  context: WriteContext,
  id: string,
  patch: CustomFieldSetPatch,
): Promise<CustomFieldSet> {
  await lockRow(context, 'customFieldSets', id);
  const fieldSet = await getCustomFieldSet(context, id);
  assertVersion(fieldSet, patch.version);
  const { fields, removedFields } = replaceCustomFields(fieldSet, patch.fields);

  return context.database
    .updateTable('customFieldSets')
    .set({ fields: toJsonb(fields), removedFields: toJsonb(removedFields) })
    .where(isRecord(context, id))
    .returningAll()
    .executeTakeFirstOrThrow();
}
