import { matchesWorkOrderFilters, type WorkOrderCount } from '@airfield/domain/workOrders/filters';
import { WORK_ORDER_STATUS_LABELS, type WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import { mapValues } from 'es-toolkit/object';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { useActiveRecords } from '../../../sync/useActiveRecords.ts';
import { useWorkOrderCount, workOrderCollection } from '../queries.ts';
import type { ListFilters } from './listFilters.ts';

/** A count is undefined until it has loaded. */
export type TabCounts = Record<WorkOrderStatus, WorkOrderCount | undefined>;

/** Counts each tab's work orders that match `filters`. */
export function useTabCounts(filters: ListFilters): TabCounts {
  const { now } = useAirportClock();
  const { data: activeWorkOrders } = useActiveRecords(workOrderCollection);
  const serverCounts = {
    closed: useWorkOrderCount({ ...filters, status: ['closed'] }),
    rejected: useWorkOrderCount({ ...filters, status: ['rejected'] }),
  };
  const matches = activeWorkOrders?.filter((workOrder) => matchesWorkOrderFilters(workOrder, filters, now));

  return mapValues(WORK_ORDER_STATUS_LABELS, (_label, status) => {
    const localCount = matches?.filter((workOrder) => workOrder.status === status).length ?? 0;
    if (status !== 'closed' && status !== 'rejected')
      return matches && { count: localCount, isCapped: false };

    const serverCount = serverCounts[status];
    // The active set still holds the work orders that this phone has closed or rejected offline.
    return serverCount && { ...serverCount, count: serverCount.count + localCount };
  });
}
