import type { Correction } from '../discrepancies/schemas.ts';
import { hasPermission, type Permission } from '../members/permissions.ts';
import type { Membership } from '../members/schemas.ts';
import { assertStatus } from '../records/rules.ts';
import type { WorkOrder, WorkOrderStatus } from './schemas.ts';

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

export function isWorkOrderOverdue(
  { status, dueAt }: Pick<WorkOrder, 'status' | 'dueAt'>,
  now: string,
): boolean {
  const isUnfinished = status === 'pending_approval' || status === 'open' || status === 'in_progress';
  return isUnfinished && dueAt !== null && dueAt < now;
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
