import { z } from 'zod';
import {
  answerChangesSchema,
  answersSchema,
  copiedFieldsSchema,
  formFieldsSchema,
} from '../forms/schemas.ts';
import { idSchema, recordSchema, versionSchema } from '../records/schemas.ts';

export const customFieldModuleSchema = z.enum(['wildlife', 'hazard', 'fod']);
export type CustomFieldModule = z.infer<typeof customFieldModuleSchema>;

export const CUSTOM_FIELD_MODULE_LABELS: Record<CustomFieldModule, string> = {
  wildlife: 'Wildlife reports',
  hazard: 'Hazards',
  fod: 'FOD reports',
};

export const customFieldSetFieldsSchema = z.object({
  module: customFieldModuleSchema,
  fields: formFieldsSchema,
});
export type CustomFieldSetFields = z.infer<typeof customFieldSetFieldsSchema>;

export const customFieldSetSchema = recordSchema.extend({
  ...customFieldSetFieldsSchema.shape,
  /** Forms no longer offer these, but answers given offline before the removal are still accepted. */
  removedFields: copiedFieldsSchema,
});
export type CustomFieldSet = z.infer<typeof customFieldSetSchema>;

export const newCustomFieldSetSchema = customFieldSetFieldsSchema.extend({ id: idSchema.optional() });
export type NewCustomFieldSet = z.infer<typeof newCustomFieldSetSchema>;

export const customFieldSetPatchSchema = z.object({ version: versionSchema, fields: formFieldsSchema });
export type CustomFieldSetPatch = z.infer<typeof customFieldSetPatchSchema>;

/** Spread this into the schema of a record that has custom fields. */
export const customRecordShape = {
  custom: answersSchema,
  /** Copies of the definitions of the answered fields. */
  customFields: copiedFieldsSchema,
};
export type CustomAnswers = z.infer<z.ZodObject<typeof customRecordShape>>;

/** Spread this into the schemas of that record's POST and PATCH bodies. */
export const customInputShape = { custom: answerChangesSchema.optional() };
