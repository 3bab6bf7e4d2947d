import { z } from 'zod';
import { answerChangesSchema, answersSchema, copiedFieldsSchema } from '../forms/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { createListParameterSchema, pageQuerySchema } from '../records/pagination.ts';
import {
  actionSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_TITLE_LENGTH,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';
import { inspectionTypeSchema } from '../templates/schemas.ts';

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
  scheduleId: idSchema.nullable(),
  /** The schedule's date that this inspection stands for; null for an unscheduled one. */
  occurrenceDate: dateSchema.nullable(),
  /** A copy of the schedule's. With none, any inspector may start it. */
  assigneeIds: z.array(idSchema),
  /** `name`, `inspectionType`, `part139` and `fields` are copies from this version of the template. */
  templateVersion: versionSchema,
  name: z.string(),
  inspectionType: inspectionTypeSchema,
  part139: z.boolean(),
  fields: copiedFieldsSchema,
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

const answeredVersionSchema = versionSchema
  .optional()
  .describe('The template version that was answered offline');

export const newInspectionSchema = z.object({
  id: idSchema.optional(),
  templateId: idSchema,
  templateVersion: answeredVersionSchema,
  assetId: idSchema.nullish(),
  performedAt: instantSchema.optional(),
});
export type NewInspection = z.infer<typeof newInspectionSchema>;

export const startSchema = actionSchema.extend({
  templateId: idSchema.optional().describe('Keeps offline work if the occurrence has since been removed'),
  templateVersion: answeredVersionSchema,
});
export type StartInput = z.infer<typeof startSchema>;

export const inspectionPatchSchema = z.object({ version: versionSchema, answers: answerChangesSchema });
export type InspectionPatch = z.infer<typeof inspectionPatchSchema>;

export const inspectionQuerySchema = pageQuerySchema.extend({
  status: createListParameterSchema(inspectionStatusSchema).optional(),
  search: createTextSchema(MAX_TITLE_LENGTH).optional(),
  dueDate: dateSchema.optional(),
  scheduleId: idSchema.optional(),
});
export type InspectionQuery = z.infer<typeof inspectionQuerySchema>;
