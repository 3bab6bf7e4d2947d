import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_TITLE_LENGTH,
} from '../records/schemas.ts';
import { lotSchema, quantitySchema } from '../warehouse/schemas.ts';

export const MAX_PART_NOTE_LENGTH = 500;
const MAX_PART_COUNT = 100;
const MAX_INVOICE_CENTS = 100_000_000_000;

export const partNoteSchema = createTextSchema(MAX_PART_NOTE_LENGTH);

const neededPartSchema = z.object({
  partId: idSchema,
  quantityNeeded: quantitySchema,
  note: partNoteSchema.optional(),
});
export type NeededPart = z.infer<typeof neededPartSchema>;

export const neededPartsSchema = z
  .array(neededPartSchema)
  .max(MAX_PART_COUNT, `List at most ${MAX_PART_COUNT} parts.`)
  .refine((parts) => uniqBy(parts, (part) => part.partId).length === parts.length, 'List each part once.');

export const workOrderPartSchema = z.object({
  partId: idSchema,
  name: z.string(),
  sku: z.string(),
  quantityNeeded: z.int().describe('0 for a part that was issued without being listed as needed'),
  note: z.string(),
  quantityIssued: z.int().describe('Issues less returns'),
  issuedLots: z.array(lotSchema),
  costCents: z.int().describe('The cost of quantityIssued at the time of issue'),
});
export type WorkOrderPart = z.infer<typeof workOrderPartSchema>;

export const newInvoiceSchema = z.object({
  id: idSchema.optional(),
  vendor: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter the vendor.'),
  amountCents: z
    .int('Enter the amount.')
    .min(1, 'Enter an amount above 0.')
    .max(MAX_INVOICE_CENTS, 'This amount is too high.'),
  mediaId: idSchema.nullish().describe('A file of the work order, which may be uploaded later'),
});
export type NewInvoice = z.infer<typeof newInvoiceSchema>;

export const invoiceSchema = newInvoiceSchema.extend({
  id: idSchema,
  mediaId: idSchema.nullable(),
  currency: z.string(),
  createdAt: instantSchema,
  createdBy: idSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;
