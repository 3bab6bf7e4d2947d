import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  reasonSchema,
} from '../records/schemas.ts';
import { lotSchema, MAX_CODE_LENGTH, quantitySchema, stockLevelSchema } from './schemas.ts';

const MAX_SERIAL_COUNT = 500;

const movementKindSchema = z.enum(['receipt', 'issue', 'return', 'count', 'write_off']);
export type MovementKind = z.infer<typeof movementKindSchema>;

export const stockMovementSchema = z.object({
  id: idSchema,
  kind: movementKindSchema,
  quantity: z.int().describe('The change to the on-hand quantity; negative when stock leaves'),
  balance: z.int().describe('The on-hand quantity after the movement'),
  allocations: z.array(lotSchema).describe('How many units of each lot moved'),
  unitCostCents: z.int(),
  reason: z.string().nullable(),
  workOrderId: idSchema.nullable().describe('Also null when the member may not read the work order'),
  workOrderNumber: z.int().nullable(),
  performedBy: idSchema.nullable(),
  performedAt: instantSchema,
});
export type StockMovement = z.infer<typeof stockMovementSchema>;

const serialsSchema = z
  .array(createRequiredTextSchema(MAX_CODE_LENGTH, 'Enter a serial number.'))
  .max(MAX_SERIAL_COUNT, `Enter at most ${MAX_SERIAL_COUNT} serial numbers at a time.`)
  .refine((serials) => new Set(serials).size === serials.length, 'Enter each serial number once.');

const movementInputSchema = z.object({
  id: idSchema.optional(),
  partId: idSchema,
  quantity: quantitySchema,
  serials: serialsSchema.optional(),
  performedAt: instantSchema.optional(),
});
export type MovementInput = z.infer<typeof movementInputSchema>;

export const receiptSchema = movementInputSchema.extend({
  lotNumber: createTextSchema(MAX_CODE_LENGTH).nullish(),
  expiresOn: dateSchema.nullish(),
});
export type ReceiptInput = z.infer<typeof receiptSchema>;

/** The body of an issue and of a return. */
export const workOrderMovementSchema = movementInputSchema.extend({ workOrderId: idSchema });
export type WorkOrderMovementInput = z.infer<typeof workOrderMovementSchema>;

export const stockCountSchema = receiptSchema.extend({
  quantity: stockLevelSchema,
  reason: longTextSchema.optional(),
});
export type StockCountInput = z.infer<typeof stockCountSchema>;

export const writeOffSchema = receiptSchema.extend({ reason: reasonSchema });
export type WriteOffInput = z.infer<typeof writeOffSchema>;
