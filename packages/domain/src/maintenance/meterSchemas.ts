import { z } from 'zod';
import { pageQuerySchema } from '../records/pagination.ts';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';
import { categoryQuerySchema, classificationSchema } from './classification.ts';

export const MAX_READING = 1e12;

const meterReadingSchema = z.object({
  id: idSchema,
  reading: z.number(),
  isReplacement: z.boolean(),
  readAt: instantSchema,
  readBy: idSchema,
});
export type MeterReading = z.infer<typeof meterReadingSchema>;

export const meterFieldsSchema = z.object({
  name: nameSchema,
  unit: createRequiredTextSchema(30, 'Enter a unit, such as hours.'),
  ...classificationSchema.shape,
});
export type MeterFields = z.infer<typeof meterFieldsSchema>;

export const meterSchema = recordSchema.extend({
  ...meterFieldsSchema.shape,
  /** Usage since the first reading, summed over replaced meters. */
  totalUsage: z.number(),
  /** The most recent readings, oldest first. */
  readings: z.array(meterReadingSchema),
});
export type Meter = z.infer<typeof meterSchema>;

export const newMeterSchema = meterFieldsSchema
  .partial({ subCategory: true })
  .extend({ id: idSchema.optional() });
export type NewMeter = z.infer<typeof newMeterSchema>;

export const meterPatchSchema = meterFieldsSchema.partial().extend({ version: versionSchema });
export type MeterPatch = z.infer<typeof meterPatchSchema>;

export const newReadingSchema = z.object({
  id: idSchema.optional(),
  reading: z
    .number('Enter the reading.')
    .min(0, 'A reading cannot be negative.')
    .max(MAX_READING, 'This reading is too large.'),
  isReplacement: z.boolean().optional(),
  performedAt: instantSchema.optional(),
});
export type NewReading = z.infer<typeof newReadingSchema>;

export const readingRemovalSchema = z.object({ readingId: idSchema.describe("The meter's latest reading") });

export const meterQuerySchema = pageQuerySchema.extend(categoryQuerySchema.shape);
export type MeterQuery = z.infer<typeof meterQuerySchema>;
