import { z } from 'zod';
import { entitySchema } from '../records/entities.ts';
import {
  actionSchema,
  createEnumSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_TEXT_LENGTH,
} from '../records/schemas.ts';

/** In the order in which items are listed. */
export const READINESS_CODES = {
  missing_notam: { title: 'NOTAM missing', isUrgent: true },
  lighting_below_limit: { title: 'Lighting below its limit', isUrgent: true },
  notam_expiring_before_repair: { title: 'NOTAM ends before the repair', isUrgent: true },
  notam_active_after_repair: { title: 'NOTAM still active after the repair', isUrgent: true },
  wildlife_trigger: { title: 'Wildlife hazard assessment due', isUrgent: true },
  missing_inspection_day: { title: 'Day without an inspection', isUrgent: true },
  repair_overdue: { title: 'Repair overdue', isUrgent: false },
  unreviewed_inspection: { title: 'Inspection not reviewed', isUrgent: false },
  zero_discrepancy_period: { title: 'Long run without a finding', isUrgent: false },
};
export type ReadinessCode = keyof typeof READINESS_CODES;

export const readinessItemSchema = z.object({
  id: idSchema.describe('Stays the same for as long as the condition does'),
  code: createEnumSchema(READINESS_CODES),
  detail: z.string(),
  entity: entitySchema.optional(),
  entityId: idSchema.optional(),
  date: dateSchema.optional(),
  acknowledgement: z
    .object({ note: z.string(), acknowledgedBy: idSchema, acknowledgedAt: instantSchema })
    .nullable(),
});
export type ReadinessItem = z.infer<typeof readinessItemSchema>;

export const acknowledgementInputSchema = actionSchema.pick({ performedAt: true }).extend({
  note: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Say why this cannot be fixed.'),
});
export type AcknowledgementInput = z.infer<typeof acknowledgementInputSchema>;
