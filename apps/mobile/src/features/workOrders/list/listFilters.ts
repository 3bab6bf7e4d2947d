import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import type { WorkOrderFilters } from '@airfield/domain/workOrders/filters';
import { compact } from 'es-toolkit/array';
import { useAssetLookup } from '../../assets/catalog.ts';

/** What the tiles, the chips and the search field set. The tabs set the status. */
export type ListFilters = Omit<WorkOrderFilters, 'status'>;

export function useFilterLabels({
  search,
  category,
  priority,
  assetId,
  part139,
  overdue,
  needsParts,
}: ListFilters): string[] {
  const asset = useAssetLookup()(assetId);
  return compact([
    search && `“${search}”`,
    overdue && 'Overdue',
    needsParts && 'Need parts',
    part139 && 'Part 139',
    category,
    priority && `${PRIORITY_LABELS[priority]} priority`,
    assetId && (asset ? formatAssetTitle(asset) : 'an asset'),
  ]);
}
