import { differenceBy, uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { DomainError } from '../errors/DomainError.ts';
import {
  findInvalidAnswers,
  findMissingAnswers,
  isAnswered,
  mergeAnswers,
  type AnswerErrors,
} from '../forms/answers.ts';
import type { AnswerChanges, FormField } from '../forms/schemas.ts';
import type { CustomAnswers, CustomFieldSet } from './schemas.ts';

export type CustomFieldDefinitions = Pick<CustomFieldSet, 'fields' | 'removedFields'>;

export const NO_CUSTOM_FIELDS: CustomFieldDefinitions = { fields: [], removedFields: [] };

function listAllFields(
  { fields, removedFields }: CustomFieldDefinitions,
  record?: CustomAnswers,
): FormField[] {
  return uniqBy([...fields, ...removedFields, ...(record?.customFields ?? [])], (field) => field.key);
}

/** Replaces a set's fields. A key's type is immutable, since stored answers have that type. */
export function replaceCustomFields(
  definitions: CustomFieldDefinitions,
  fields: FormField[],
): CustomFieldDefinitions {
  const previousFields = listAllFields(definitions);
  const retypedField = fields.find(({ key, type }) =>
    previousFields.some((previous) => previous.key === key && previous.type !== type),
  );
  if (retypedField) {
    throw new DomainError(
      'invalid_input',
      `field key ${retypedField.key} was already used with another type`,
      {
        errors: { fields: `The type of “${retypedField.label}” cannot change. Add a new field instead.` },
      },
    );
  }
  return { fields, removedFields: differenceBy(previousFields, fields, (field) => field.key) };
}

/**
 * Checks `changes` to `record`, or to a new record without it. Unchanged answers are not checked again, and an
 * existing record need not answer a field that became required after it was saved.
 */
export function findCustomAnswerErrors(
  definitions: CustomFieldDefinitions,
  changes: AnswerChanges,
  record?: CustomAnswers,
): AnswerErrors {
  const storedAnswers = record?.custom ?? {};
  const changedEntries = Object.entries(changes).filter(
    ([key, answer]) => !isEqual(answer, storedAnswers[key]),
  );
  const enforcedFields = definitions.fields.filter(({ key }) => !record || isAnswered(storedAnswers[key]));
  return {
    ...findMissingAnswers(enforcedFields, mergeAnswers(storedAnswers, changes)),
    ...findInvalidAnswers(listAllFields(definitions, record), Object.fromEntries(changedEntries)),
  };
}

export function mergeCustomAnswers(
  definitions: CustomFieldDefinitions,
  changes: AnswerChanges,
  record?: CustomAnswers,
): CustomAnswers {
  const custom = mergeAnswers(record?.custom ?? {}, changes);
  return { custom, customFields: listAllFields(definitions, record).filter(({ key }) => key in custom) };
}
