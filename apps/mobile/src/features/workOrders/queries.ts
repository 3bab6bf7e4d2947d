import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { compareByPriorityDescending, PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { compareInstants } from '@airfield/domain/time/airportTime';
import {
  ACTIVE_WORK_ORDER_STATUSES,
  WORK_ORDER_STATUS_LABELS,
  type WorkOrder,
  type WorkOrderStatus,
} from '@airfield/domain/workOrders/schemas';
import { selectByStatus, type Collection } from '../../sync/collection.ts';
import { useRecordList } from '../../sync/useRecordList.ts';
import type { LoadState } from '../../ui/loadState.ts';

export const workOrderCollection: Collection<WorkOrder> = {
  entity: 'work_order',
  permission: 'work_order:perform',
  activeSet: selectByStatus(ACTIVE_WORK_ORDER_STATUSES),
  getTitle: (workOrder) => workOrder.title,
  fields: {
    scope: { label: 'Scope', format: SCOPE_LABELS },
    title: { label: 'Title' },
    category: { label: 'Category' },
    priority: { label: 'Priority', format: PRIORITY_LABELS },
    status: { label: 'Status', format: WORK_ORDER_STATUS_LABELS },
    assigneeId: { label: 'Assignee', format: 'member' },
    completionNote: { label: 'What was done' },
    reason: { label: 'Reason' },
  },
};

export function useWorkOrders(status: WorkOrderStatus): LoadState<WorkOrder[]> {
  return useRecordList(workOrderCollection, {
    source: ACTIVE_WORK_ORDER_STATUSES.includes(status) ? 'active' : 'history',
    query: { status },
    matches: (workOrder) => workOrder.status === status,
    compare: (first, second) =>
      compareByPriorityDescending(first.priority, second.priority) ||
      compareInstants(second.createdAt, first.createdAt),
  });
}
