import { z } from 'zod';
import { scopeSchema } from '../members/schemas.ts';
import { pageQuerySchema } from '../records/pagination.ts';
import {
  dateSchema,
  idSchema,
  longTextSchema,
  recordSchema,
  titleSchema,
  versionSchema,
} from '../records/schemas.ts';
import { neededPartsSchema } from '../workOrders/costSchemas.ts';
import { categoryQuerySchema, classificationSchema } from './classification.ts';
import { MAX_READING } from './meterSchemas.ts';

const MAX_INTERVAL_DAYS = 3660;
const MAX_COMPLIANCE_MONTH_COUNT = 12;

export const pmOccurrenceSchema = recordSchema.extend({
  ...classificationSchema.shape,
  scheduleId: idSchema.nullable(),
  title: z.string(),
  scope: scopeSchema,
  dueDate: dateSchema,
  status: z.enum(['due', 'completed', 'skipped']),
  workOrderId: idSchema.nullable(),
  completedOn: dateSchema.nullable(),
  skipReason: z.string().nullable(),
  /** Null for a member who may not see costs. */
  estimatedCostCents: z.int().nullable(),
});
export type PmOccurrence = z.infer<typeof pmOccurrenceSchema>;

export const pmScheduleFieldsSchema = z.object({
  title: titleSchema,
  scope: scopeSchema,
  ...classificationSchema.shape,
  intervalDays: z
    .int('Enter a whole number of days.')
    .min(1, 'Use at least 1 day.')
    .max(MAX_INTERVAL_DAYS, 'Use at most 10 years.')
    .nullable(),
  intervalBasis: z.enum(['due_date', 'completion']),
  nextDue: dateSchema.nullable(),
  leadDays: z.int('Enter a whole number of days.').min(0).max(MAX_INTERVAL_DAYS),
  meterId: idSchema.nullable(),
  meterThreshold: z.number().positive('Enter a usage above zero.').max(MAX_READING).nullable(),
  instructions: longTextSchema,
  neededParts: neededPartsSchema,
  assigneeId: idSchema.nullable(),
  estimatedCostCents: z.int32('Enter an amount.').min(0, 'A cost cannot be negative.'),
});
export type PmScheduleFields = z.infer<typeof pmScheduleFieldsSchema>;

export const INTERVAL_BASIS_LABELS: Record<PmScheduleFields['intervalBasis'], string> = {
  due_date: 'The due date',
  completion: 'Completion',
};

export const pmScheduleSchema = recordSchema.extend({
  ...pmScheduleFieldsSchema.shape,
  estimatedCostCents: pmOccurrenceSchema.shape.estimatedCostCents,
  isPaused: z.boolean(),
  /** The meter's `totalUsage` at the last service. */
  meterBaseline: z.number().nullable(),
  dueOccurrence: pmOccurrenceSchema.nullable(),
});
export type PmSchedule = z.infer<typeof pmScheduleSchema>;

export const newPmScheduleSchema = pmScheduleFieldsSchema
  .partial()
  .required({ title: true, assetId: true, category: true })
  .extend({ id: idSchema.optional() });
export type NewPmSchedule = z.infer<typeof newPmScheduleSchema>;

export const pmSchedulePatchSchema = pmScheduleFieldsSchema
  .partial()
  .extend({ version: versionSchema, isPaused: z.boolean().optional() });
export type PmSchedulePatch = z.infer<typeof pmSchedulePatchSchema>;

export const pmScheduleQuerySchema = pageQuerySchema.extend({
  ...categoryQuerySchema.shape,
  status: z.enum(['overdue', 'paused']).optional(),
  meterId: idSchema.optional(),
});
export type PmScheduleQuery = z.infer<typeof pmScheduleQuerySchema>;

export const pmOccurrenceQuerySchema = pageQuerySchema.extend({
  ...categoryQuerySchema.shape,
  scheduleId: idSchema.optional(),
  assetId: idSchema.optional(),
  dueFrom: dateSchema.optional(),
  dueThrough: dateSchema.optional(),
  outcome: z.enum(['overdue', 'slipped']).optional().describe('Slipped items are late, skipped or overdue'),
});
export type PmOccurrenceQuery = z.infer<typeof pmOccurrenceQuerySchema>;

export const complianceQuerySchema = categoryQuerySchema.extend({
  monthCount: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_COMPLIANCE_MONTH_COUNT)
    .default(MAX_COMPLIANCE_MONTH_COUNT),
});
export type ComplianceQuery = z.infer<typeof complianceQuerySchema>;

const complianceTotalsSchema = z.object({
  dueCount: z.int(),
  onTimeCount: z.int(),
  overdueCount: z.int(),
  overdueCostCents: z.int(),
  maxOverdueDayCount: z.int().describe('Days since the due date of the oldest overdue item'),
});
export type ComplianceTotals = z.infer<typeof complianceTotalsSchema>;

export const complianceSchema = complianceTotalsSchema.extend({
  startDate: dateSchema,
  /** `month` is the month's first day. */
  byMonth: z.array(complianceTotalsSchema.extend({ month: dateSchema })),
  byCategory: z.array(complianceTotalsSchema.extend({ category: z.string() })),
  bySubCategory: z.array(complianceTotalsSchema.extend({ category: z.string(), subCategory: z.string() })),
  byAsset: z.array(complianceTotalsSchema.extend({ assetId: idSchema })),
});
export type Compliance = z.infer<typeof complianceSchema>;
