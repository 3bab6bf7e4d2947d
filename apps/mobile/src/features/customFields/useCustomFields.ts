import {
  findCustomAnswerErrors,
  mergeCustomAnswers,
  NO_CUSTOM_FIELDS,
} from '@airfield/domain/customFields/rules';
import type { CustomAnswers, CustomFieldModule } from '@airfield/domain/customFields/schemas';
import { mergeAnswers, type AnswerErrors } from '@airfield/domain/forms/answers';
import type { Answers, FormField } from '@airfield/domain/forms/schemas';
import { mediaFilesSchema, type MediaFile } from '@airfield/domain/media/schemas';
import { z } from 'zod';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import type { MediaRecord } from '../media/queries.ts';
import { customFieldSetCollection } from './queries.ts';

export type CustomFormValues = {
  custom: Answers;
  /** The newly picked photos of `custom`. On save, pass them to `useEnqueueUploads`. */
  customFiles: MediaFile[];
};

export interface CustomFieldsForm {
  /** Extends the form's schema. */
  shape: { custom: z.ZodType<Answers, Answers>; customFiles: typeof mediaFilesSchema };
  /** Extends the form's default values. */
  defaultValues: CustomFormValues;
  /** The module's current fields, which are also the `customFields` of a record that is not sent yet. */
  fields: FormField[];
  record: MediaRecord | undefined;
  listAnsweredFields: (answers: Answers) => FormField[];
  findErrors: (answers: Answers) => AnswerErrors;
}

/** Returns what a form needs to edit the custom answers of `record`, or of a new record without it. */
export function useCustomFields(
  module: CustomFieldModule,
  record?: CustomAnswers & MediaRecord,
): CustomFieldsForm {
  const { data: fieldSets } = useActiveRecords(customFieldSetCollection);
  const definitions = fieldSets?.find((fieldSet) => fieldSet.module === module) ?? NO_CUSTOM_FIELDS;

  function findErrors(answers: Answers): AnswerErrors {
    // The form holds every answer, so a stored key that it lacks was cleared.
    const clearedAnswers = Object.fromEntries(Object.keys(record?.custom ?? {}).map((key) => [key, null]));
    return findCustomAnswerErrors(definitions, { ...clearedAnswers, ...answers }, record);
  }

  const customSchema = z
    .custom<Answers>()
    .refine((answers) => Object.keys(findErrors(answers)).length === 0)
    .overwrite((answers) => mergeAnswers({}, answers));

  return {
    shape: { custom: customSchema, customFiles: mediaFilesSchema },
    defaultValues: { custom: record?.custom ?? {}, customFiles: [] },
    fields: definitions.fields,
    record,
    listAnsweredFields: (answers) => mergeCustomAnswers(definitions, answers, record).customFields,
    findErrors,
  };
}
