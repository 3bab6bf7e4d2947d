import { z } from 'zod';
import { commentSchema } from '../comments/schemas.ts';
import { customInputShape, customRecordShape } from '../customFields/schemas.ts';
import { pointSchema } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { createListParameterSchema, pageQuerySchema } from '../records/pagination.ts';
import {
  actionSchema,
  createInstantSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  MAX_TEXT_LENGTH,
  recordSchema,
  titleSchema,
  versionSchema,
} from '../records/schemas.ts';
import { RISK_LEVELS } from './risk.ts';

const hazardStatusSchema = z.enum(['open', 'mitigating', 'closed']);
export type HazardStatus = z.infer<typeof hazardStatusSchema>;

export const ACTIVE_HAZARD_STATUSES: HazardStatus[] = ['open', 'mitigating'];
export const HAZARD_STATUS_LABELS: Record<HazardStatus, string> = {
  open: 'Open',
  mitigating: 'Mitigating',
  closed: 'Closed',
};

const likelihoodSchema = z.int().min(1, 'Choose how likely it is.').max(5);
const severitySchema = z.int().min(1, 'Choose how severe it would be.').max(5);

const assessmentShape = {
  likelihood: likelihoodSchema,
  severity: severitySchema,
  residualLikelihood: likelihoodSchema.nullish(),
  residualSeverity: severitySchema.nullish(),
  note: longTextSchema.optional(),
};

export const newAssessmentSchema = actionSchema
  .extend(assessmentShape)
  .refine(({ residualLikelihood, residualSeverity }) => !residualLikelihood === !residualSeverity, {
    path: ['residualSeverity'],
    error: 'Choose both ratings of the remaining risk, or neither.',
  });
export type NewAssessment = z.infer<typeof newAssessmentSchema>;

const riskAssessmentSchema = z.object({
  ...assessmentShape,
  assessedBy: idSchema,
  assessedAt: instantSchema,
});
export type RiskAssessment = z.infer<typeof riskAssessmentSchema>;

export const actionFieldsSchema = z.object({
  description: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Say what must be done.'),
  ownerId: z.uuid('Choose an owner.').toLowerCase(),
  dueAt: createInstantSchema('Choose a due date.'),
});
export type ActionFields = z.infer<typeof actionFieldsSchema>;

const correctiveActionSchema = actionFieldsSchema.extend({
  id: idSchema,
  done: z.boolean(),
  doneAt: instantSchema.nullable(),
});
export type CorrectiveAction = z.infer<typeof correctiveActionSchema>;

export const saveActionSchema = actionSchema.extend({ ...actionFieldsSchema.shape, id: idSchema.optional() });
export type SaveActionInput = z.infer<typeof saveActionSchema>;

export const removeActionSchema = actionSchema.extend({ id: idSchema });
export type RemoveActionInput = z.infer<typeof removeActionSchema>;

export const completeActionSchema = removeActionSchema.extend({ done: z.boolean().default(true) });
export type CompleteActionInput = z.infer<typeof completeActionSchema>;

export const hazardFieldsSchema = z.object({
  title: titleSchema,
  description: longTextSchema,
  location: pointSchema.nullable(),
  likelihood: likelihoodSchema,
  severity: severitySchema,
});
export type HazardFields = z.infer<typeof hazardFieldsSchema>;

export const hazardSchema = recordSchema.extend({
  ...hazardFieldsSchema.shape,
  ...customRecordShape,
  locationName: z.string().nullable(),
  riskScore: z.int(),
  riskLevel: z.enum(RISK_LEVELS),
  status: hazardStatusSchema,
  closedAt: instantSchema.nullable(),
  /** Oldest first. The last one holds the current ratings. */
  assessments: z.array(riskAssessmentSchema),
  correctiveActions: z.array(correctiveActionSchema),
  comments: z.array(commentSchema),
  media: z.array(mediaSchema),
});
export type Hazard = z.infer<typeof hazardSchema>;

export const newHazardSchema = hazardFieldsSchema
  .partial({ description: true, location: true })
  .extend({ ...customInputShape, id: idSchema.optional() });
export type NewHazard = z.infer<typeof newHazardSchema>;

export const hazardPatchSchema = hazardFieldsSchema
  .partial()
  .extend({ ...customInputShape, version: versionSchema });
export type HazardPatch = z.infer<typeof hazardPatchSchema>;

export const hazardQuerySchema = pageQuerySchema.extend({
  status: createListParameterSchema(hazardStatusSchema).optional(),
});
export type HazardQuery = z.infer<typeof hazardQuerySchema>;
