import { z } from 'zod';
import { customInputShape, customRecordShape } from '../customFields/schemas.ts';
import { pointSchema } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { pageQuerySchema } from '../records/pagination.ts';
import {
  createEnumSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_TITLE_LENGTH,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';

export const SURFACE_LABELS = { runway: 'Runway', taxiway: 'Taxiway', apron: 'Apron', other: 'Other' };
export type FodSurface = keyof typeof SURFACE_LABELS;

/** The types of FAA AC 150/5210-24A. */
export const FOD_TYPE_LABELS = {
  fastener: 'Fasteners',
  aircraft_part: 'Aircraft parts',
  tool: 'Tools',
  catering: 'Catering',
  flight_line_item: 'Flight line items',
  apron_item: 'Apron items',
  pavement: 'Pavement',
  construction: 'Construction debris',
  plastic: 'Plastics',
  natural: 'Natural material',
  winter_contaminant: 'Winter contaminants',
};
export type FodType = keyof typeof FOD_TYPE_LABELS;

export const DETECTION_METHOD_LABELS = {
  inspection: 'Inspection',
  fod_walk: 'FOD walk',
  pilot_report: 'Pilot report',
  staff_report: 'Staff report',
  sweeper: 'Sweeper',
  detection_system: 'Detection system',
};

const surfaceSchema = createEnumSchema(SURFACE_LABELS, 'Choose a surface.');
const fodTypeSchema = createEnumSchema(FOD_TYPE_LABELS);
const detailSchema = createTextSchema(MAX_TITLE_LENGTH);

export const fodFieldsSchema = z.object({
  item: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Say what was found.'),
  location: pointSchema.nullable(),
  surface: surfaceSchema,
  removed: z.boolean(),
  foundAt: instantSchema,
  removedAt: instantSchema.nullable(),
  type: fodTypeSchema.nullable(),
  detectionMethod: createEnumSchema(DETECTION_METHOD_LABELS).nullable(),
  size: detailSchema,
  color: detailSchema,
  likelySource: detailSchema,
  finderName: detailSchema,
  weather: detailSchema,
});
export type FodFields = z.infer<typeof fodFieldsSchema>;

export const fodReportSchema = recordSchema.extend({
  ...fodFieldsSchema.shape,
  ...customRecordShape,
  locationName: z.string().nullable(),
  media: z.array(mediaSchema),
});
export type FodReport = z.infer<typeof fodReportSchema>;

export const newFodReportSchema = fodFieldsSchema
  .partial()
  .required({ item: true, surface: true })
  .extend({ ...customInputShape, id: idSchema.optional() });
export type NewFodReport = z.infer<typeof newFodReportSchema>;

export const fodReportPatchSchema = fodFieldsSchema
  .partial()
  .extend({ ...customInputShape, version: versionSchema });
export type FodReportPatch = z.infer<typeof fodReportPatchSchema>;

export const fodQuerySchema = pageQuerySchema.extend({
  removed: z.stringbool().optional(),
  surface: surfaceSchema.optional(),
  type: fodTypeSchema.optional(),
});
export type FodQuery = z.infer<typeof fodQuerySchema>;

export const fodSummaryQuerySchema = z.object({
  dayCount: z.coerce.number().int().min(1).max(731).default(90),
});

export const fodSummarySchema = z.object({
  bySurface: z.array(z.object({ surface: surfaceSchema, reportCount: z.int() })),
  byType: z.array(z.object({ type: fodTypeSchema.nullable(), reportCount: z.int() })),
  byLocation: z.array(z.object({ locationName: z.string().nullable(), reportCount: z.int() })),
  positions: z.array(pointSchema.shape.coordinates),
});
export type FodSummary = z.infer<typeof fodSummarySchema>;
