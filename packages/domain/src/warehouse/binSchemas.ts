import { z } from 'zod';
import { createRequiredTextSchema, idSchema, recordSchema, versionSchema } from '../records/schemas.ts';

export const BIN_COLUMN_COUNT = 4;
export const MAX_BIN_ROW_COUNT = 250;
const MAX_BIN_NAME_LENGTH = 30;

export const binFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_BIN_NAME_LENGTH, 'Enter a name.'),
  x: z
    .number()
    .min(0)
    .max(BIN_COLUMN_COUNT - 1)
    .describe('The column on the bin map'),
  y: z
    .number()
    .min(0)
    .max(MAX_BIN_ROW_COUNT - 1)
    .describe('The row on the bin map'),
});

export const binSchema = recordSchema.extend(binFieldsSchema.shape);
export type Bin = z.infer<typeof binSchema>;

export const newBinSchema = binFieldsSchema.partial({ x: true, y: true }).extend({ id: idSchema.optional() });
export type NewBin = z.infer<typeof newBinSchema>;

export const binPatchSchema = binFieldsSchema.partial().extend({ version: versionSchema });
export type BinPatch = z.infer<typeof binPatchSchema>;
