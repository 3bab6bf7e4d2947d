import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  MAX_TEXT_LENGTH,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';

export const handoverFieldsSchema = z.object({
  body: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Write what the next patrol should know.'),
  shiftStart: instantSchema,
  shiftEnd: instantSchema,
});
export type HandoverFields = z.infer<typeof handoverFieldsSchema>;

export const handoverNoteSchema = recordSchema.extend({
  ...handoverFieldsSchema.shape,
  authorId: idSchema,
  acknowledgedBy: idSchema.nullable(),
  acknowledgedAt: instantSchema.nullable(),
});
export type HandoverNote = z.infer<typeof handoverNoteSchema>;

export const newHandoverNoteSchema = handoverFieldsSchema
  .partial({ shiftStart: true })
  .extend({ id: idSchema.optional() });
export type NewHandoverNote = z.infer<typeof newHandoverNoteSchema>;

export const handoverNotePatchSchema = handoverFieldsSchema.partial().extend({ version: versionSchema });
export type HandoverNotePatch = z.infer<typeof handoverNotePatchSchema>;
