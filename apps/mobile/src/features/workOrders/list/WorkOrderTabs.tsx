import { formatNumber } from '@airfield/domain/text/format';
import { matchesWorkOrderFilters } from '@airfield/domain/workOrders/filters';
import { WORK_ORDER_STATUS_LABELS, type WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { useActiveRecords } from '../../../sync/useActiveRecords.ts';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { TabStrip } from '../../../ui/TabStrip.tsx';
import { useWorkOrderCount, workOrderCollection } from '../queries.ts';
import type { ListFilters } from './listFilters.ts';

interface WorkOrderTabsProps {
  filters: ListFilters;
  value: WorkOrderStatus;
  onChange: (status: WorkOrderStatus) => void;
}

/** Each tab counts its work orders that match `filters`. */
export function WorkOrderTabs({ filters, value, onChange }: WorkOrderTabsProps): ReactElement {
  const { now } = useAirportClock();
  const { data: activeWorkOrders } = useActiveRecords(workOrderCollection);
  const serverCounts = {
    closed: useWorkOrderCount({ ...filters, status: ['closed'] }),
    rejected: useWorkOrderCount({ ...filters, status: ['rejected'] }),
  };
  const matches = activeWorkOrders?.filter((workOrder) => matchesWorkOrderFilters(workOrder, filters, now));

  const tabs = toOptions(WORK_ORDER_STATUS_LABELS).map((tab) => {
    const localCount = matches?.filter((workOrder) => workOrder.status === tab.value).length;
    if (tab.value !== 'closed' && tab.value !== 'rejected') return { ...tab, count: localCount };

    const serverCount = serverCounts[tab.value];
    if (serverCount?.isCapped) return { ...tab, label: `${tab.label} ${formatNumber(serverCount.count)}+` };
    // The active set still holds the work orders that this phone has closed or rejected offline.
    return { ...tab, count: serverCount && serverCount.count + (localCount ?? 0) };
  });
  return <TabStrip options={tabs} value={value} onChange={onChange} />;
}
