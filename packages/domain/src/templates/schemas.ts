import { z } from 'zod';
import { getQuestions } from '../forms/answers.ts';
import { formFieldsSchema } from '../forms/schemas.ts';
import { idSchema, nameSchema, recordSchema, versionSchema } from '../records/schemas.ts';

export const inspectionTypeSchema = z.enum(['regular', 'continuous', 'periodic', 'special']);

export const INSPECTION_TYPE_LABELS: Record<z.infer<typeof inspectionTypeSchema>, string> = {
  regular: 'Regularly scheduled',
  continuous: 'Continuous surveillance',
  periodic: 'Periodic condition',
  special: 'Special',
};

export const templateFieldsSchema = z.object({
  name: nameSchema,
  inspectionType: inspectionTypeSchema,
  part139: z.boolean(),
  fields: formFieldsSchema.refine((fields) => getQuestions(fields).length > 0, 'Add at least one question.'),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;

export const templateSchema = recordSchema.extend({ ...templateFieldsSchema.shape, isArchived: z.boolean() });
export type Template = z.infer<typeof templateSchema>;

export const newTemplateSchema = templateFieldsSchema
  .partial({ inspectionType: true, part139: true })
  .extend({ id: idSchema.optional() });
export type NewTemplate = z.infer<typeof newTemplateSchema>;

export const templatePatchSchema = templateFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .extend({ version: versionSchema });
export type TemplatePatch = z.infer<typeof templatePatchSchema>;
