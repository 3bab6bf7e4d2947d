import { formatNumber } from '@airfield/domain/text/format';
import type { WorkOrderCount } from '@airfield/domain/workOrders/filters';
import { WORK_ORDER_STATUS_LABELS, type WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { TabStrip } from '../../../ui/TabStrip.tsx';
import type { TabCounts } from './useTabCounts.ts';

interface WorkOrderTabsProps {
  counts: TabCounts;
  value: WorkOrderStatus;
  onChange: (status: WorkOrderStatus) => void;
}

function formatTabLabel(label: string, tabCount: WorkOrderCount | undefined): string {
  return tabCount ? `${label} ${formatNumber(tabCount.count)}${tabCount.isCapped ? '+' : ''}` : label;
}

export function WorkOrderTabs({ counts, value, onChange }: WorkOrderTabsProps): ReactElement {
  const tabs = toOptions(WORK_ORDER_STATUS_LABELS).map((tab) => ({
    ...tab,
    label: formatTabLabel(tab.label, counts[tab.value]),
  }));
  return <TabStrip options={tabs} value={value} onChange={onChange} />;
}
