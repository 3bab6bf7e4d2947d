import { z } from 'zod';
import { createTextSchema, idSchema } from '../records/schemas.ts';

export const importKindSchema = z.enum(['assets', 'parts', 'contacts', 'leases', 'strikes']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const dateOrderSchema = z.enum(['month_first', 'day_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const decimalSeparatorSchema = z.enum(['point', 'comma']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

export const importOptionsSchema = z.object({
  columns: z
    .record(z.string(), z.string().nullable())
    .optional()
    .describe('Headers by field, in place of the automatic match. Null leaves a field out.'),
  dateOrder: dateOrderSchema.optional(),
  decimalSeparator: decimalSeparatorSchema.optional(),
  attribution: createTextSchema(500).optional().describe('For assets, the credit to show on the map'),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importRequestSchema = importOptionsSchema.extend({
  kind: importKindSchema,
  mediaId: idSchema.describe('An uploaded file. The extension of its name selects the format.'),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

export const importOutcomeSchema = z.enum(['refused', 'created', 'updated', 'unchanged', 'skipped']);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

const rowResultSchema = z.object({
  rowNumber: z.int().describe('The row of the sheet, or the position of the feature, counting from 1'),
  name: z.string(),
  outcome: importOutcomeSchema,
  reason: z.string().optional(),
});
export type RowResult = z.infer<typeof rowResultSchema>;

const columnMatchSchema = z.object({
  field: z.string(),
  label: z.string(),
  isRequired: z.boolean(),
  header: z.string().nullable(),
});
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

const cellReferenceSchema = z.object({ rowNumber: z.int(), header: z.string(), text: z.string() });
export type CellReference = z.infer<typeof cellReferenceSchema>;

export const importReportSchema = z.object({
  fileColumns: z
    .array(z.object({ header: z.string(), example: z.string() }))
    .describe('Empty for GeoJSON and KML'),
  columnMatches: z.array(columnMatchSchema),
  ambiguousDate: cellReferenceSchema.nullable().describe('The first date that needs dateOrder'),
  ambiguousNumber: cellReferenceSchema.nullable().describe('The first number that needs decimalSeparator'),
  counts: z.record(importOutcomeSchema, z.int()),
  rows: z.array(rowResultSchema).describe('The first 100 rows of each outcome'),
  notes: z.array(z.string()),
  layers: z
    .array(z.object({ name: z.string(), assetCount: z.int() }))
    .describe('For assets, the 40 largest layers of the file, the largest first'),
});
export type ImportReport = z.infer<typeof importReportSchema>;
