import { z } from 'zod';
import { mediaSchema } from '../media/schemas.ts';
import { scopeSchema } from '../members/schemas.ts';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';

export const MAX_QUANTITY = 1_000_000;
export const MAX_CODE_LENGTH = 64;
const MAX_UNIT_LENGTH = 20;
const MAX_UNIT_COST_CENTS = 1_000_000_000;

export const stockLevelSchema = z
  .int('Enter a whole number.')
  .min(0, 'Enter 0 or more.')
  .max(MAX_QUANTITY, 'Enter 1,000,000 or less.');
export const quantitySchema = stockLevelSchema.min(1, 'Enter 1 or more.');

/** A quantity of one part with one lot number and expiry date, which together identify the lot. */
export const lotSchema = z.object({
  lotNumber: z.string().nullable(),
  expiresOn: dateSchema.nullable(),
  quantity: z.int(),
  serials: z.array(z.string()).describe('One for each unit of a serialized part; otherwise empty'),
});
export type Lot = z.infer<typeof lotSchema>;

export const partFieldsSchema = z.object({
  name: nameSchema,
  sku: createRequiredTextSchema(MAX_CODE_LENGTH, 'Enter a part number.'),
  unit: createRequiredTextSchema(MAX_UNIT_LENGTH, 'Choose a unit.'),
  scope: scopeSchema.nullable().describe('Null for a part that serves both scopes'),
  binId: idSchema.nullable(),
  minQuantity: stockLevelSchema,
  unitCostCents: z
    .int('Enter a cost, or 0.')
    .min(0, 'Enter 0 or more.')
    .max(MAX_UNIT_COST_CENTS, 'This cost is too high.'),
  serialized: z.boolean(),
});
export type PartFields = z.infer<typeof partFieldsSchema>;

export const partSchema = recordSchema.extend({
  ...partFieldsSchema.shape,
  onHandQuantity: z.int(),
  usableQuantity: z.int().describe('onHandQuantity less expired lots'),
  lots: z.array(lotSchema).describe('The lots in stock, by expiry date'),
  issuedSerials: z.array(z.string()),
  media: z.array(mediaSchema),
});
export type Part = z.infer<typeof partSchema>;

export const newPartSchema = partFieldsSchema
  .partial()
  .required({ name: true, sku: true, unit: true })
  .extend({ id: idSchema.optional() });
export type NewPart = z.infer<typeof newPartSchema>;

export const partPatchSchema = partFieldsSchema.partial().extend({ version: versionSchema });
export type PartPatch = z.infer<typeof partPatchSchema>;
