import type { BaseRecord } from '@airfield/domain/records/schemas';
import { matchesSearch } from '@airfield/domain/text/search';
import { ACTIVE_WORK_ORDER_STATUSES } from '@airfield/domain/workOrders/schemas';
import { uniqBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import type { LoadState } from '../../ui/loadState.ts';
import { AssetRow } from '../assets/AssetRow.tsx';
import { useAssetLayers } from '../assets/catalog.ts';
import { searchAssets } from '../assets/searchAssets.ts';
import { ContactRow } from '../directory/ContactRow.tsx';
import { useContacts } from '../directory/queries.ts';
import { DiscrepancyRow } from '../discrepancies/DiscrepancyRow.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { HazardRow } from '../hazards/HazardRow.tsx';
import { hazardCollection } from '../hazards/queries.ts';
import { NotamRow } from '../notams/NotamRow.tsx';
import { notamCollection } from '../notams/queries.ts';
import { taskCollection } from '../tasks/queries.ts';
import { TaskRow } from '../tasks/TaskRow.tsx';
import { PartRow } from '../warehouse/PartRow.tsx';
import { useParts } from '../warehouse/queries.ts';
import { useWorkOrders } from '../workOrders/queries.ts';
import { WorkOrderRow } from '../workOrders/WorkOrderRow.tsx';

const MAX_RESULT_COUNT_PER_KIND = 5;

interface SearchResult {
  id: string;
  sectionTitle: string;
  /** True when the section has more matches than it shows. */
  isTruncated: boolean;
  row: ReactElement;
}

function useActiveMatches<Item extends BaseRecord>(
  collection: Collection<Item>,
  search: string,
  listTexts: (record: Item) => (string | null)[],
): Item[] | undefined {
  return useActiveRecords(collection).data?.filter((record) => matchesSearch(search, ...listTexts(record)));
}

/**
 * Searches what is on the phone at once, offline too. Finished work orders and tasks follow from the server.
 * Only the section `expandedTitle` shows more than its first few matches.
 */
export function useSearchResults(search: string, expandedTitle: string | null): LoadState<SearchResult[]> {
  const activeWorkOrders = useWorkOrders({ search, status: ACTIVE_WORK_ORDER_STATUSES }, 'newest');
  const finishedWorkOrders = useWorkOrders({ search, status: ['closed', 'rejected'] }, 'newest');
  const activeTasks = useActiveMatches(taskCollection, search, (task) => [task.title, task.description]);
  const finishedTasks = useRecordHistory(taskCollection, {
    query: { search, status: ['done', 'cancelled'] },
    matches: (task) => matchesSearch(search, task.title, task.description),
  });
  const discrepancies = useActiveMatches(discrepancyCollection, search, (discrepancy) => [
    discrepancy.description,
    discrepancy.locationName,
  ]);
  const hazards = useActiveMatches(hazardCollection, search, (hazard) => [hazard.title, hazard.locationName]);
  const notams = useActiveMatches(notamCollection, search, (notam) => [notam.number, notam.text]);
  const parts = useParts().data?.filter((part) => matchesSearch(search, part.name, part.sku));
  const assets = searchAssets(useAssetLayers(), { search });
  const contacts = useContacts(search);

  function buildSection<Item extends { id: string }>(
    sectionTitle: string,
    lists: (Item[] | undefined)[],
    renderRow: (item: Item) => ReactElement,
  ): SearchResult[] {
    const items = uniqBy(
      lists.flatMap((list) => list ?? []),
      ({ id }) => id,
    );
    const shownItems = sectionTitle === expandedTitle ? items : items.slice(0, MAX_RESULT_COUNT_PER_KIND);
    return shownItems.map((item) => ({
      id: item.id,
      sectionTitle,
      isTruncated: shownItems.length < items.length,
      row: renderRow(item),
    }));
  }

  const results = [
    ...buildSection('Work orders', [activeWorkOrders.data, finishedWorkOrders.data], (workOrder) => (
      <WorkOrderRow workOrder={workOrder} />
    )),
    ...buildSection('Open discrepancies', [discrepancies], (discrepancy) => (
      <DiscrepancyRow discrepancy={discrepancy} />
    )),
    ...buildSection('Open hazards', [hazards], (hazard) => <HazardRow hazard={hazard} />),
    ...buildSection('Current NOTAMs', [notams], (notam) => <NotamRow notam={notam} />),
    ...buildSection('Assets', [assets], (asset) => (
      <AssetRow asset={asset} onPress={() => router.push(`/assets/${asset.id}`)} />
    )),
    ...buildSection('Parts', [parts], (part) => <PartRow part={part} />),
    ...buildSection('Tasks', [activeTasks, finishedTasks.data], (task) => <TaskRow task={task} />),
    ...buildSection('Contacts', [contacts.data], (contact) => <ContactRow contact={contact} />),
  ];
  if (results.length === 0 && finishedWorkOrders.status === 'loading') return finishedWorkOrders;
  return {
    status: 'ready',
    data: results,
    refetch: () => Promise.all([finishedWorkOrders.refetch(), finishedTasks.refetch()]),
  };
}
