import {
  findCustomAnswerErrors,
  mergeCustomAnswers,
  NO_CUSTOM_FIELDS,
} from '@airfield/domain/customFields/rules';
import type { CustomAnswers, CustomFieldModule } from '@airfield/domain/customFields/schemas';
import { assertNoAnswerErrors } from '@airfield/domain/forms/answers';
import type { AnswerChanges, Answers, FormField } from '@airfield/domain/forms/schemas';
import type { RawBuilder } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';

/**
 * Validates `changes` and merges them into `record`, or into a new record without it. Returns the values of the
 * columns `custom` and `custom_fields`.
 */
export async function resolveCustomAnswers(
  { database, airportId }: AirportContext,
  module: CustomFieldModule,
  changes: AnswerChanges = {},
  record?: CustomAnswers,
): Promise<{ custom: Answers; customFields: RawBuilder<FormField[]> }> {
  const fieldSet = await database
    .selectFrom('customFieldSets')
    .select(['fields', 'removedFields'])
    .where('airportId', '=', airportId)
    .where('module', '=', module)
    .executeTakeFirst();
  const definitions = fieldSet ?? NO_CUSTOM_FIELDS;
  assertNoAnswerErrors(findCustomAnswerErrors(definitions, changes, record));

  const { custom, customFields } = mergeCustomAnswers(definitions, changes, record);
  return { custom, customFields: toJsonb(customFields) };
}
