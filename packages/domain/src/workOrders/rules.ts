import type { Correction } from '../discrepancies/schemas.ts';
import { hasPermission, type Permission } from '../members/permissions.ts';
import type { Membership } from '../members/schemas.ts';
import { getRetentionEndDate, INSPECTION_RETENTION_MONTHS } from '../records/retention.ts';
import { assertStatus } from '../records/rules.ts';
import { UNFINISHED_WORK_ORDER_STATUSES, type WorkOrder, type WorkOrderStatus } from './schemas.ts';

export type WorkOrderAction = 'approve' | 'reject' | 'assign' | 'submit' | 'sendBack' | 'sign';

export const WORK_ORDER_ACTIONS: Record<
  WorkOrderAction,
  { statuses: WorkOrderStatus[]; permission: Permission }
> = {
  approve: { statuses: ['pending_approval'], permission: 'work_order:approve' },
  reject: { statuses: ['pending_approval'], permission: 'work_order:approve' },
  assign: { statuses: ['open', 'in_progress'], permission: 'work_order:write' },
  submit: { statuses: ['in_progress'], permission: 'work_order:perform' },
  sendBack: { statuses: ['in_review'], permission: 'work_order:write' },
  sign: { statuses: ['in_review'], permission: 'work_order:write' },
};

export function canPerformAction(
  membership: Membership,
  workOrder: Pick<WorkOrder, 'status'>,
  action: WorkOrderAction,
): boolean {
  const { statuses, permission } = WORK_ORDER_ACTIONS[action];
  return statuses.includes(workOrder.status) && hasPermission(membership, permission);
}

export function assertActionStatus(workOrder: WorkOrder, action: WorkOrderAction): void {
  assertStatus(workOrder, WORK_ORDER_ACTIONS[action].statuses);
}

export function isWorkOrderUnfinished({ status }: Pick<WorkOrder, 'status'>): boolean {
  return UNFINISHED_WORK_ORDER_STATUSES.includes(status);
}

export function canDeleteWorkOrder(membership: Membership, { status }: Pick<WorkOrder, 'status'>): boolean {
  const isApproved = status !== 'pending_approval' && status !== 'rejected';
  return hasPermission(membership, isApproved ? 'work_order:approve' : 'work_order:write');
}

export function getWorkOrderRetentionEndDate(workOrder: WorkOrder, timezone: string): string | null {
  if (!workOrder.part139) return null;
  return getRetentionEndDate(
    workOrder.closedAt ?? workOrder.updatedAt,
    INSPECTION_RETENTION_MONTHS,
    timezone,
  );
}

export function isWorkOrderOverdue(
  { status, dueAt }: Pick<WorkOrder, 'status' | 'dueAt'>,
  now: string,
): boolean {
  return isWorkOrderUnfinished({ status }) && dueAt !== null && dueAt < now;
}

export function formatWorkOrderNumber({ number }: Pick<WorkOrder, 'number'>): string {
  return number === null ? 'New work order' : `WO-${number}`;
}

/** Returns what a closed work order records on its discrepancy: how it was corrected, by whom and when. */
export function getCorrection(workOrder: WorkOrder): Correction {
  return {
    correctiveAction: workOrder.completionNote,
    correctedBy: workOrder.submittedBy,
    correctedAt: workOrder.submittedAt,
  };
}
