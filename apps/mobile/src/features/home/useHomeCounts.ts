import { ACTIVE_TASK_STATUSES } from '@airfield/domain/tasks/schemas';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { taskCollection } from '../tasks/queries.ts';
import { workOrderCollection } from '../workOrders/queries.ts';
import { useSummary } from './queries.ts';

/** A count is undefined until its source has loaded. */
interface HomeCounts {
  newDiscrepancyCount?: number;
  pendingApprovalCount?: number;
  workInProgressCount?: number;
  openTaskCount?: number;
  overduePmCount?: number;
  unreadAlertCount?: number;
}

function countByStatus<Status>(
  records: { status: Status }[] | undefined,
  statuses: NoInfer<Status>[],
): number | undefined {
  return records?.filter((record) => statuses.includes(record.status)).length;
}

export function useHomeCounts(): HomeCounts {
  const { data: discrepancies } = useActiveRecords(discrepancyCollection);
  const { data: workOrders } = useActiveRecords(workOrderCollection);
  const { data: tasks } = useActiveRecords(taskCollection);
  const { data: summary } = useSummary();
  return {
    newDiscrepancyCount: countByStatus(discrepancies, ['new']),
    pendingApprovalCount: countByStatus(workOrders, ['pending_approval']),
    workInProgressCount: countByStatus(workOrders, ['in_progress']),
    openTaskCount: countByStatus(tasks, ACTIVE_TASK_STATUSES),
    overduePmCount: summary?.overduePmCount,
    unreadAlertCount: summary?.unreadAlertCount,
  };
}
