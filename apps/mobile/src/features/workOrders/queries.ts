import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import {
  compareWorkOrders,
  matchesWorkOrderFilters,
  type WorkOrderCount,
  type WorkOrderFilters,
  type WorkOrderSort,
} from '@airfield/domain/workOrders/filters';
import {
  ACTIVE_WORK_ORDER_STATUSES,
  WORK_ORDER_STATUS_LABELS,
  type WorkOrder,
} from '@airfield/domain/workOrders/schemas';
import { useAirportClock } from '../../sync/airportContext.ts';
import { selectByStatus, type Collection } from '../../sync/collection.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { useRecordList } from '../../sync/useRecordList.ts';
import type { LoadState } from '../../ui/loadState.ts';

export const workOrderCollection: Collection<WorkOrder> = {
  entity: 'work_order',
  permission: 'work_order:perform',
  activeSet: selectByStatus(ACTIVE_WORK_ORDER_STATUSES),
  getTitle: (workOrder) => workOrder.title,
  hasForm: true,
  fields: {
    scope: { label: 'Scope', format: SCOPE_LABELS },
    title: { label: 'Title' },
    category: { label: 'Category' },
    priority: { label: 'Priority', format: PRIORITY_LABELS },
    description: { label: 'Description' },
    assetIds: { label: 'Assets' },
    neededParts: { label: 'Parts needed' },
    mapPoint: { label: 'Pin on the map' },
    terminalPin: { label: 'Pin on a terminal map' },
    inspectionId: { label: 'Linked inspection' },
    dueAt: { label: 'Due', format: 'dateTime' },
    part139: { label: 'Part 139 record' },
    vendor: { label: 'Vendor' },
    amountCents: { label: 'Amount', format: 'money' },
    status: { label: 'Status', format: WORK_ORDER_STATUS_LABELS },
    assigneeId: { label: 'Assignee', format: 'member' },
    completionNote: { label: 'What was done' },
    reason: { label: 'Reason' },
  },
};

export function useWorkOrders(filters: WorkOrderFilters, sort: WorkOrderSort): LoadState<WorkOrder[]> {
  const { now } = useAirportClock();
  const isActive = filters.status?.every((status) => ACTIVE_WORK_ORDER_STATUSES.includes(status));
  return useRecordList(workOrderCollection, {
    source: isActive ? 'active' : 'history',
    query: { ...filters, sort },
    matches: (workOrder) => matchesWorkOrderFilters(workOrder, filters, now),
    compare: (first, second) => compareWorkOrders(first, second, sort),
  });
}

/** Returns the server's count, which leaves out queued changes. */
export function useWorkOrderCount(filters: WorkOrderFilters): WorkOrderCount | undefined {
  return useAirportView<WorkOrderCount>({
    path: '/work-orders/count',
    query: filters,
    entities: ['work_order'],
  }).data;
}
