import { sortBy } from 'es-toolkit/array';
import type { LoadState } from '../../ui/loadState.ts';
import { useDiscrepancyAttentionItems } from '../discrepancies/useDiscrepancyAttentionItems.tsx';
import { useInspectionAttentionItems } from '../inspections/useInspectionAttentionItems.tsx';
import { useTaskAttentionItems } from '../tasks/useTaskAttentionItems.tsx';
import { useWorkOrderAttentionItems } from '../workOrders/useWorkOrderAttentionItems.tsx';
import { ATTENTION_LEVELS, type AttentionItem } from './attentionItem.ts';

/** Returns what needs this user, most pressing first. The list is empty only when every source has loaded. */
export function useAttentionItems(): LoadState<AttentionItem[]> {
  const sources = [
    useDiscrepancyAttentionItems(),
    useWorkOrderAttentionItems(),
    useInspectionAttentionItems(),
    useTaskAttentionItems(),
  ].filter((source) => source.status !== 'no_access');
  const items = sortBy(
    sources.flatMap((source) => source.data ?? []),
    [(item) => ATTENTION_LEVELS.indexOf(item.level)],
  );
  const unavailableSource = sources.find((source) => source.status !== 'ready');
  const refetch = (): Promise<unknown> => Promise.all(sources.map((source) => source.refetch()));

  return unavailableSource && items.length === 0
    ? { ...unavailableSource, refetch }
    : { status: 'ready', data: items, refetch };
}
