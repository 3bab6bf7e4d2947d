import { WORK_ORDER_STATUS_LABELS, type WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { EmptyState, NoMatches } from '../../../ui/EmptyState.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { useFilterLabels, type ListFilters } from './listFilters.ts';
import type { TabCounts } from './useTabCounts.ts';

const EMPTY_MESSAGES: Record<WorkOrderStatus, string> = {
  pending_approval: 'New work orders wait here for a supervisor’s approval.',
  open: 'Approved work orders wait here until they are assigned.',
  in_progress: 'Assigned work orders stay here until the work is submitted.',
  in_review: 'Finished work waits here for its signatures.',
  closed: 'Signed-off work orders are kept here.',
  rejected: 'Work orders that were not approved are kept here with their reason.',
};
const ADD_ACTION = { label: 'Add a work order', onPress: (): void => router.push('/work-orders/new') };

interface EmptyTabProps {
  status: WorkOrderStatus;
  filters: ListFilters;
  counts: TabCounts;
  onShowTab: (status: WorkOrderStatus) => void;
  onClearFilters: () => void;
}

/** Explains an empty tab. If `filters` match work orders in another tab, it leads there. */
export function EmptyTab({
  status,
  filters,
  counts,
  onShowTab,
  onClearFilters,
}: EmptyTabProps): ReactElement {
  const filterLabels = useFilterLabels(filters);
  const matchingTab = toOptions(WORK_ORDER_STATUS_LABELS).find(
    ({ value }) => value !== status && Boolean(counts[value]?.count),
  );

  if (filterLabels.length === 0) {
    return (
      <EmptyState
        icon={Wrench}
        title="No work orders here"
        message={EMPTY_MESSAGES[status]}
        action={status === 'pending_approval' && ADD_ACTION}
      />
    );
  }
  if (!matchingTab) return <NoMatches filterLabels={filterLabels} onClear={onClearFilters} />;
  return (
    <EmptyState
      icon={Search}
      tone="primary"
      title="Found in another tab"
      message={`Nothing in this tab matches ${filterLabels.join(', ')}.`}
      action={{ label: `Go to ${matchingTab.label}`, onPress: () => onShowTab(matchingTab.value) }}
    />
  );
}
