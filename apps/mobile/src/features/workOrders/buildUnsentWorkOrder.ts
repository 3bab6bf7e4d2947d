import { buildReviewSteps, DEFAULT_REVIEW_ROLES } from '@airfield/domain/workOrders/reviewSteps';
import type { NewWorkOrder, WorkOrder } from '@airfield/domain/workOrders/schemas';
import { buildBaseRecord } from '../../sync/useRecordMutations.ts';

/** Returns the work order that screens show until the server has created it. */
export function buildUnsentWorkOrder(
  id: string,
  userId: string,
  fields: NewWorkOrder & Partial<WorkOrder>,
): WorkOrder {
  return {
    number: null,
    status: 'pending_approval',
    priority: 'medium',
    description: '',
    assetIds: [],
    neededParts: [],
    parts: [],
    invoices: [],
    mapPoint: null,
    terminalPin: null,
    locationName: null,
    dueAt: null,
    part139: false,
    discrepancyId: null,
    inspectionId: null,
    approvedBy: null,
    approvedAt: null,
    rejectionReason: null,
    assigneeId: null,
    completionNote: null,
    submittedBy: null,
    submittedAt: null,
    sendBackReason: null,
    closedAt: null,
    reviewSteps: buildReviewSteps(DEFAULT_REVIEW_ROLES),
    comments: [],
    media: [],
    discrepancyMedia: [],
    ...fields,
    ...buildBaseRecord(id, userId),
  };
}
