import { z } from 'zod';
import { formFieldsSchema } from '../forms/schemas.ts';
import { idSchema, nameSchema, recordSchema } from '../records/schemas.ts';

export const templateSchema = recordSchema.extend({
  name: z.string(),
  part139: z.boolean(),
  fields: formFieldsSchema,
});
export type Template = z.infer<typeof templateSchema>;

export const newTemplateSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  part139: z.boolean().optional(),
  fields: formFieldsSchema.min(1, 'Add at least one field.'),
});
export type NewTemplate = z.infer<typeof newTemplateSchema>;
