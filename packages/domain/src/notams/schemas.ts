import { z } from 'zod';
import { pageQuerySchema } from '../records/pagination.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_TEXT_LENGTH,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';

const MAX_NUMBER_LENGTH = 40;
const MAX_SURFACE_COUNT = 200;

export const notamFieldsSchema = z.object({
  number: createTextSchema(MAX_NUMBER_LENGTH),
  text: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Enter the text as it was filed.'),
  assetIds: z.array(idSchema).max(MAX_SURFACE_COUNT, `Choose ${MAX_SURFACE_COUNT} surfaces or fewer.`),
  closesSurfaces: z.boolean(),
  startsAt: instantSchema,
  endsAt: instantSchema.nullable(),
  discrepancyId: idSchema.nullable(),
});
export type NotamFields = z.infer<typeof notamFieldsSchema>;

export const notamSchema = recordSchema.extend({
  ...notamFieldsSchema.shape,
  surfaceNames: z.array(z.string()).describe('The distinct names of assetIds'),
  cancelledAt: instantSchema.nullable(),
  cancelledBy: idSchema.nullable(),
});
export type Notam = z.infer<typeof notamSchema>;

export const newNotamSchema = notamFieldsSchema
  .partial()
  .required({ text: true, startsAt: true })
  .extend({ id: idSchema.optional() });
export type NewNotam = z.infer<typeof newNotamSchema>;

export const notamPatchSchema = notamFieldsSchema.partial().extend({ version: versionSchema });
export type NotamPatch = z.infer<typeof notamPatchSchema>;

export const notamQuerySchema = pageQuerySchema.extend({
  isCurrent: z.stringbool().optional().describe('True for NOTAMs that are in effect or yet to start'),
  discrepancyId: idSchema.optional(),
});
export type NotamQuery = z.infer<typeof notamQuerySchema>;
