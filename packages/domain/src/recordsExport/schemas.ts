import { z } from 'zod';
import { createDateSchema, idSchema, recordSchema } from '../records/schemas.ts';
import { countDaysBetween } from '../time/airportTime.ts';

/** Covers the 12 retained calendar months and the current one. */
const MAX_DAY_COUNT = 400;

export const EXPORT_LIFETIME_DAYS = 7;

/** The statuses of a successful export, in order. */
export const EXPORT_STEPS = ['queued', 'reading', 'writing_csv', 'writing_pdf', 'ready'] as const;

const exportStatusSchema = z.enum([...EXPORT_STEPS, 'failed']);
export type ExportStatus = z.infer<typeof exportStatusSchema>;

export const EXPORT_STATUS_LABELS: Record<ExportStatus, string> = {
  queued: 'Waiting to start',
  reading: 'Collecting records',
  writing_csv: 'Writing the CSV files',
  writing_pdf: 'Setting the pages',
  ready: 'Ready',
  failed: 'Failed',
};

export const exportFormatSchema = z.enum(['pdf', 'csv']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const exportPeriodSchema = z
  .object({
    startDate: createDateSchema('Choose the first day.'),
    endDate: createDateSchema('Choose the last day.'),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day is before the first.',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_DAY_COUNT, {
    path: ['startDate'],
    error: `Export ${MAX_DAY_COUNT} days or fewer at a time.`,
  });
export type ExportPeriod = z.infer<typeof exportPeriodSchema>;

export const newRecordsExportSchema = exportPeriodSchema.safeExtend({ id: idSchema.optional() });
export type NewRecordsExport = z.infer<typeof newRecordsExportSchema>;

export const recordsExportSchema = recordSchema.extend({
  ...exportPeriodSchema.shape,
  status: exportStatusSchema,
  result: z
    .object({ inspectionCount: z.int(), missingDayCount: z.int(), pdfSizeBytes: z.int() })
    .nullable()
    .describe('Null until the status is ready'),
});
export type RecordsExport = z.infer<typeof recordsExportSchema>;
