import { z } from 'zod';
import { commentSchema } from '../comments/schemas.ts';
import { fieldKeySchema } from '../forms/schemas.ts';
import { latitudeSchema, longitudeSchema } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { createListParameterSchema, pageQuerySchema } from '../records/pagination.ts';
import {
  actionSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  MAX_TEXT_LENGTH,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';
import { newWorkOrderSchema } from '../workOrders/schemas.ts';

export const SEVERITIES = ['low', 'medium', 'high'] as const;
const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

const discrepancyStatusSchema = z.enum(['new', 'triaged', 'dismissed', 'converted', 'corrected']);
export type DiscrepancyStatus = z.infer<typeof discrepancyStatusSchema>;

export const ACTIVE_DISCREPANCY_STATUSES: DiscrepancyStatus[] = ['new', 'triaged', 'converted'];

export const DISCREPANCY_STATUS_LABELS: Record<DiscrepancyStatus, string> = {
  new: 'New',
  triaged: 'Triaged',
  dismissed: 'Dismissed',
  converted: 'Converted',
  corrected: 'Corrected',
};

export const discrepancySchema = recordSchema.extend({
  description: z.string(),
  severity: severitySchema,
  status: discrepancyStatusSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locationName: z.string().nullable(),
  inspectionId: idSchema.nullable(),
  fieldKey: z.string().nullable(),
  fieldLabel: z.string().nullable(),
  assetId: idSchema.nullable(),
  part139: z.boolean(),
  notamRequired: z.boolean(),
  marksOutOfService: z.boolean().describe('The asset is out of service until the discrepancy is resolved'),
  reportedAt: instantSchema,
  workOrderId: idSchema.nullable(),
  dismissalReason: z.string().nullable(),
  dismissedBy: idSchema.nullable(),
  dismissedAt: instantSchema.nullable(),
  correctiveAction: z.string().nullable(),
  correctedBy: idSchema.nullable(),
  correctedAt: instantSchema.nullable(),
  comments: z.array(commentSchema),
  media: z.array(mediaSchema),
});
export type Discrepancy = z.infer<typeof discrepancySchema>;

export type Correction = Pick<Discrepancy, 'correctiveAction' | 'correctedBy' | 'correctedAt'>;

export const discrepancyFieldsSchema = z.object({
  description: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Describe what you found.'),
  severity: severitySchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  inspectionId: idSchema.nullable(),
  fieldKey: fieldKeySchema.nullable(),
  assetId: idSchema.nullable(),
  notamRequired: z.boolean(),
  marksOutOfService: z.boolean(),
});
export type DiscrepancyFields = z.infer<typeof discrepancyFieldsSchema>;

const INCOMPLETE_POSITION_ISSUE = { path: ['lat'], error: 'Give both latitude and longitude, or neither.' };

export const newDiscrepancySchema = discrepancyFieldsSchema
  .partial()
  .required({ description: true, severity: true })
  .extend({ id: idSchema.optional(), performedAt: instantSchema.optional() })
  .refine(
    ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
    INCOMPLETE_POSITION_ISSUE,
  )
  .refine(({ marksOutOfService, assetId }) => !marksOutOfService || Boolean(assetId), {
    path: ['assetId'],
    error: 'Choose the asset that is out of service.',
  });
export type NewDiscrepancy = z.infer<typeof newDiscrepancySchema>;

export const discrepancyEditSchema = discrepancyFieldsSchema.pick({
  description: true,
  severity: true,
  lat: true,
  lng: true,
  notamRequired: true,
});

export const discrepancyPatchSchema = discrepancyEditSchema
  .partial()
  .extend({ version: versionSchema })
  .refine(({ lat, lng }) => typeof lat === typeof lng, INCOMPLETE_POSITION_ISSUE);
export type DiscrepancyPatch = z.infer<typeof discrepancyPatchSchema>;

export const triageSchema = actionSchema.extend({ notamRequired: z.boolean().optional() });
export type TriageInput = z.infer<typeof triageSchema>;

export const correctionSchema = actionSchema.extend({
  correctiveAction: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Say what was done.'),
});
export type CorrectionInput = z.infer<typeof correctionSchema>;

export const conversionSchema = newWorkOrderSchema
  .omit({ id: true })
  .extend({ ...triageSchema.shape, workOrderId: idSchema.optional() });
export type ConversionInput = z.infer<typeof conversionSchema>;

export const discrepancyQuerySchema = pageQuerySchema.extend({
  status: createListParameterSchema(discrepancyStatusSchema).optional(),
  inspectionId: idSchema.optional(),
  assetId: idSchema.optional(),
});
export type DiscrepancyQuery = z.infer<typeof discrepancyQuerySchema>;
