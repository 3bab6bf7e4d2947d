import { z } from 'zod';
import { answerChangesSchema, answersSchema, formFieldsSchema } from '../forms/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { createListParameterSchema, pageQuerySchema } from '../records/pagination.ts';
import { idSchema, instantSchema, recordSchema, versionSchema } from '../records/schemas.ts';

const inspectionStatusSchema = z.enum(['scheduled', 'in_progress', 'submitted', 'reviewed', 'missed']);
export type InspectionStatus = z.infer<typeof inspectionStatusSchema>;

export const ACTIVE_INSPECTION_STATUSES: InspectionStatus[] = ['scheduled', 'in_progress', 'submitted'];

export const INSPECTION_STATUS_LABELS: Record<InspectionStatus, string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  submitted: 'Submitted',
  reviewed: 'Reviewed',
  missed: 'Missed',
};

export const inspectionSchema = recordSchema.extend({
  templateId: idSchema,
  assetId: idSchema.nullable(),
  inspectorId: idSchema.nullable(),
  /** `name`, `part139` and `fields` are copies of the template version that the inspection is answered on. */
  name: z.string(),
  part139: z.boolean(),
  fields: formFieldsSchema,
  answers: answersSchema,
  status: inspectionStatusSchema,
  dueAt: instantSchema,
  /** When the inspector submitted it, possibly offline; `receivedAt` is when the server learned of it. */
  submittedAt: instantSchema.nullable(),
  receivedAt: instantSchema.nullable(),
  reviewedBy: idSchema.nullable(),
  reviewedAt: instantSchema.nullable(),
  discrepancyIds: z.array(idSchema),
  media: z.array(mediaSchema),
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const newInspectionSchema = z.object({
  id: idSchema.optional(),
  templateId: idSchema,
  assetId: idSchema.nullish(),
  performedAt: instantSchema.optional(),
});
export type NewInspection = z.infer<typeof newInspectionSchema>;

export const inspectionPatchSchema = z.object({ version: versionSchema, answers: answerChangesSchema });
export type InspectionPatch = z.infer<typeof inspectionPatchSchema>;

export const inspectionQuerySchema = pageQuerySchema.extend({
  status: createListParameterSchema(inspectionStatusSchema).optional(),
});
export type InspectionQuery = z.infer<typeof inspectionQuerySchema>;
