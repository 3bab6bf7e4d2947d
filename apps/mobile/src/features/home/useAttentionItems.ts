import { sortBy, uniqBy } from 'es-toolkit/array';
import type { LoadState } from '../../ui/loadState.ts';
import { useDiscrepancyAttentionItems } from '../discrepancies/useDiscrepancyAttentionItems.tsx';
import { useFodAttentionItems } from '../fod/useFodAttentionItems.tsx';
import { useHazardAttentionItems } from '../hazards/useHazardAttentionItems.tsx';
import { useInspectionAttentionItems } from '../inspections/useInspectionAttentionItems.tsx';
import { useLightingAttentionItems } from '../lighting/useLightingAttentionItems.tsx';
import { useMaintenanceAttentionItems } from '../maintenance/useMaintenanceAttentionItems.tsx';
import { useTaskAttentionItems } from '../tasks/useTaskAttentionItems.tsx';
import { useWarehouseAttentionItems } from '../warehouse/useWarehouseAttentionItems.tsx';
import { useWorkOrderAttentionItems } from '../workOrders/useWorkOrderAttentionItems.tsx';
import { ATTENTION_LEVELS, type AttentionItem } from './attentionItem.ts';

/** Returns what needs this user, most pressing first. The list is empty only when every source has loaded. */
export function useAttentionItems(): LoadState<AttentionItem[]> {
  const sources = [
    useDiscrepancyAttentionItems(),
    useFodAttentionItems(),
    useLightingAttentionItems(),
    useWorkOrderAttentionItems(),
    useInspectionAttentionItems(),
    useTaskAttentionItems(),
    useHazardAttentionItems(),
    useMaintenanceAttentionItems(),
    useWarehouseAttentionItems(),
  ].filter((source) => source.status !== 'no_access');
  const items = sortBy(
    uniqBy(
      sources.flatMap((source) => source.data ?? []),
      ({ id }) => id,
    ),
    [(item) => ATTENTION_LEVELS.indexOf(item.level)],
  );
  const unavailableSource = sources.find((source) => source.status !== 'ready');
  const refetch = (): Promise<unknown> => Promise.all(sources.map((source) => source.refetch()));

  return unavailableSource && items.length === 0
    ? { ...unavailableSource, refetch }
    : { status: 'ready', data: items, refetch };
}
