import { z } from 'zod';
import { commentSchema } from '../comments/schemas.ts';
import { latitudeSchema, longitudeSchema, ratioSchema } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { roleSchema, scopeSchema } from '../members/schemas.ts';
import { prioritySchema } from '../records/priority.ts';
import {
  actionSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  recordSchema,
  titleSchema,
  versionedActionSchema,
  versionSchema,
} from '../records/schemas.ts';
import { terminalPinSchema } from '../terminalMaps/schemas.ts';
import { invoiceSchema, neededPartsSchema, workOrderPartSchema } from './costSchemas.ts';

const MAX_ASSET_COUNT = 500;
const MAX_SIGNATURE_POINT_COUNT = 5000;

export const workOrderStatusSchema = z.enum([
  'pending_approval',
  'open',
  'in_progress',
  'in_review',
  'closed',
  'rejected',
]);
export type WorkOrderStatus = z.infer<typeof workOrderStatusSchema>;

/** The work is not submitted yet, so the work order can be edited and parts can be issued to it. */
export const UNFINISHED_WORK_ORDER_STATUSES: WorkOrderStatus[] = ['pending_approval', 'open', 'in_progress'];
export const ACTIVE_WORK_ORDER_STATUSES: WorkOrderStatus[] = [...UNFINISHED_WORK_ORDER_STATUSES, 'in_review'];

export const WORK_ORDER_STATUS_LABELS: Record<WorkOrderStatus, string> = {
  pending_approval: 'Pending approval',
  open: 'Open',
  in_progress: 'In progress',
  in_review: 'In review',
  closed: 'Closed',
  rejected: 'Rejected',
};

/** Strokes of `[x, y]` points, each from 0 to 1. */
export const signatureSchema = z
  .array(z.array(z.tuple([ratioSchema, ratioSchema])).min(1))
  .refine((strokes) => strokes.some((stroke) => stroke.length > 1), 'Sign in the box to continue.')
  .refine(
    (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINT_COUNT,
    'This signature is too long. Clear it and sign again.',
  );
export type Signature = z.infer<typeof signatureSchema>;

const reviewStepSchema = z.object({
  order: z.int(),
  role: roleSchema,
  signedBy: idSchema.nullable(),
  signedAt: instantSchema.nullable(),
  signature: signatureSchema.nullable(),
});
export type ReviewStep = z.infer<typeof reviewStepSchema>;

export const workOrderFieldsSchema = z.object({
  scope: scopeSchema,
  title: titleSchema,
  category: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Choose a category to continue.'),
  priority: prioritySchema,
  description: longTextSchema,
  assetIds: z.array(idSchema).max(MAX_ASSET_COUNT),
  mapPoint: z.object({ lat: latitudeSchema, lng: longitudeSchema }).nullable(),
  terminalPin: terminalPinSchema.nullable(),
  neededParts: neededPartsSchema,
  inspectionId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
  part139: z.boolean(),
});
export type WorkOrderFields = z.infer<typeof workOrderFieldsSchema>;

export const workOrderSchema = recordSchema.extend({
  ...workOrderFieldsSchema.shape,
  /** Null only on a phone, until the server has received the work order. */
  number: z.int().nullable(),
  status: workOrderStatusSchema,
  locationName: z.string().nullable(),
  discrepancyId: idSchema.nullable(),
  approvedBy: idSchema.nullable(),
  approvedAt: instantSchema.nullable(),
  rejectionReason: z.string().nullable(),
  assigneeId: idSchema.nullable(),
  completionNote: z.string().nullable(),
  submittedBy: idSchema.nullable(),
  submittedAt: instantSchema.nullable(),
  sendBackReason: z.string().nullable(),
  closedAt: instantSchema.nullable(),
  parts: z.array(workOrderPartSchema).describe('Each part that is needed or issued'),
  invoices: z.array(invoiceSchema),
  reviewSteps: z.array(reviewStepSchema),
  comments: z.array(commentSchema),
  media: z.array(mediaSchema),
  /** The files of the discrepancy that the work order was converted from. */
  discrepancyMedia: z.array(mediaSchema),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const newWorkOrderSchema = workOrderFieldsSchema
  .partial()
  .required({ scope: true, title: true, category: true })
  .extend({ id: idSchema.optional() });
export type NewWorkOrder = z.infer<typeof newWorkOrderSchema>;

export const workOrderPatchSchema = workOrderFieldsSchema.partial().extend({ version: versionSchema });
export type WorkOrderPatch = z.infer<typeof workOrderPatchSchema>;

export const assignmentSchema = actionSchema.extend({ assigneeId: idSchema });
export type AssignmentInput = z.infer<typeof assignmentSchema>;

export const submissionSchema = actionSchema.extend({
  completionNote: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Say what was done.'),
});
export type SubmissionInput = z.infer<typeof submissionSchema>;

export const signOffSchema = versionedActionSchema.extend({ signature: signatureSchema });
export type SignOffInput = z.infer<typeof signOffSchema>;
