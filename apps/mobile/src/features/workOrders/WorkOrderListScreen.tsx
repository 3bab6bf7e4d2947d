import {
  ACTIVE_WORK_ORDER_STATUSES,
  WORK_ORDER_STATUS_LABELS,
  type WorkOrderStatus,
} from '@airfield/domain/workOrders/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { TabStrip } from '../../ui/TabStrip.tsx';
import { useWorkOrders, workOrderCollection } from './queries.ts';
import { WorkOrderRow } from './WorkOrderRow.tsx';

const EMPTY_MESSAGES: Record<WorkOrderStatus, string> = {
  pending_approval: 'New work orders wait here for a supervisor’s approval.',
  open: 'Approved work orders wait here until they are assigned.',
  in_progress: 'Assigned work orders stay here until the work is submitted.',
  in_review: 'Finished work waits here for its signatures.',
  closed: 'Signed-off work orders are kept here.',
  rejected: 'Work orders that were not approved are kept here with their reason.',
};

export function WorkOrderListScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ status?: string }>();
  const { data: activeWorkOrders } = useActiveRecords(workOrderCollection);
  const tabs = toOptions(WORK_ORDER_STATUS_LABELS).map((tab) => ({
    ...tab,
    count: ACTIVE_WORK_ORDER_STATUSES.includes(tab.value)
      ? activeWorkOrders?.filter((workOrder) => workOrder.status === tab.value).length
      : undefined,
  }));
  const status = tabs.find((tab) => tab.value === parameters.status)?.value ?? 'pending_approval';

  return (
    <Screen title="Work orders" variant="tab">
      <TabStrip
        options={tabs}
        value={status}
        onChange={(newStatus) => router.setParams({ status: newStatus })}
      />
      <RecordList
        key={status}
        state={useWorkOrders(status)}
        renderRow={(workOrder) => <WorkOrderRow workOrder={workOrder} />}
        hasSeparateCards
        empty={<EmptyState icon={Wrench} title="No work orders here" message={EMPTY_MESSAGES[status]} />}
      />
    </Screen>
  );
}
