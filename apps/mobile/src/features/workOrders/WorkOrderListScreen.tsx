import type { WorkOrderSort } from '@airfield/domain/workOrders/filters';
import {
  ACTIVE_WORK_ORDER_STATUSES,
  workOrderStatusSchema,
  type WorkOrderStatus,
} from '@airfield/domain/workOrders/schemas';
import { omit } from 'es-toolkit/object';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { useDebouncedSearch } from '../search/useDebouncedSearch.ts';
import { EmptyTab } from './list/EmptyTab.tsx';
import type { ListFilters } from './list/listFilters.ts';
import { useTabCounts } from './list/useTabCounts.ts';
import { WorkOrderFilterBar } from './list/WorkOrderFilterBar.tsx';
import { WorkOrderTabs } from './list/WorkOrderTabs.tsx';
import { WorkOrderTiles } from './list/WorkOrderTiles.tsx';
import { useWorkOrders } from './queries.ts';
import { WorkOrderRow } from './WorkOrderRow.tsx';

function openNewWorkOrder(): void {
  router.push('/work-orders/new');
}

function showTab(status: WorkOrderStatus): void {
  router.setParams({ status });
}

export function WorkOrderListScreen(): ReactElement {
  const status = workOrderStatusSchema.catch('pending_approval').parse(useLocalSearchParams().status);
  const [chipFilters, setChipFilters] = useState<ListFilters>({});
  const [sort, setSort] = useState<WorkOrderSort | null>(null);
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null);

  const isActiveTab = ACTIVE_WORK_ORDER_STATUSES.includes(status);
  const appliedSort = sort ?? (isActiveTab ? 'priority' : 'newest');
  const filters = { ...chipFilters, search: useDebouncedSearch(search ?? '') || undefined };
  const tabCounts = useTabCounts(filters);
  const workOrders = useWorkOrders({ ...filters, status: [status] }, appliedSort);

  function applyTile(newFilters: ListFilters, matchingStatuses: WorkOrderStatus[]): void {
    setChipFilters(newFilters);
    if (matchingStatuses[0] && !matchingStatuses.includes(status)) showTab(matchingStatuses[0]);
  }

  /** The search field replaces the tiles, so it also clears the filters that only they show. */
  function openSearch(): void {
    setChipFilters(omit(chipFilters, ['overdue', 'needsParts']));
    setSearch('');
  }

  function clearFilters(): void {
    setChipFilters({});
    setSearch(null);
  }

  const actions = (
    <>
      {search === null ? (
        <IconButton icon={Search} label="Search work orders" onPress={openSearch} />
      ) : (
        <IconButton icon={X} label="Close search" onPress={() => setSearch(null)} />
      )}
      <IconButton icon={Plus} label="New work order" isFilled onPress={openNewWorkOrder} />
    </>
  );
  const emptyState = (
    <EmptyTab
      status={status}
      filters={filters}
      counts={tabCounts}
      onShowTab={showTab}
      onClearFilters={clearFilters}
    />
  );

  return (
    <Screen title="Work orders" variant="tab" actions={actions}>
      <Toolbar>
        {search === null ? (
          <WorkOrderTiles filters={chipFilters} onChange={applyTile} />
        ) : (
          <SearchField label="Number, title or location" value={search} onChange={setSearch} autoFocus />
        )}
      </Toolbar>
      <WorkOrderTabs counts={tabCounts} value={status} onChange={showTab} />
      <WorkOrderFilterBar
        filters={chipFilters}
        onChange={setChipFilters}
        sort={appliedSort}
        onSortChange={setSort}
      />
      <RecordList
        key={status}
        state={workOrders}
        renderRow={(workOrder) => <WorkOrderRow workOrder={workOrder} />}
        hasSeparateCards
        empty={emptyState}
      />
    </Screen>
  );
}
