import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import type { WorkOrderSort } from '@airfield/domain/workOrders/filters';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Chip, ChipBar } from '../../../ui/Chip.tsx';
import { OptionSheet, toOptions } from '../../../ui/OptionSheet.tsx';
import { SelectChip } from '../../../ui/SelectChip.tsx';
import { AssetPicker } from '../../assets/AssetPicker.tsx';
import { useAssetLookup } from '../../assets/catalog.ts';
import { useCategoryNames } from '../../categories/queries.ts';
import type { ListFilters } from './listFilters.ts';

const SORT_LABELS: Record<WorkOrderSort, string> = {
  priority: 'Priority',
  newest: 'Newest',
  oldest: 'Oldest',
};

interface WorkOrderFilterBarProps {
  filters: ListFilters;
  onChange: (filters: ListFilters) => void;
  sort: WorkOrderSort;
  onSortChange: (sort: WorkOrderSort) => void;
}

export function WorkOrderFilterBar({
  filters,
  onChange,
  sort,
  onSortChange,
}: WorkOrderFilterBarProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<'sort' | 'asset' | null>(null);
  const categoryOptions = useCategoryNames().map((name) => ({ value: name, label: name }));
  const asset = useAssetLookup()(filters.assetId);
  const closePicker = (): void => setOpenPicker(null);
  const changeFilters = (changes: ListFilters): void => onChange({ ...filters, ...changes });

  return (
    <>
      <ChipBar>
        <Chip
          label={SORT_LABELS[sort]}
          accessibilityLabel={`Sort by: ${SORT_LABELS[sort]}`}
          icon={ArrowUpDown}
          onPress={() => setOpenPicker('sort')}
        />
        <Chip
          role="checkbox"
          label="Part 139"
          icon={filters.part139 ? Check : undefined}
          isSelected={filters.part139}
          onPress={() => changeFilters({ part139: filters.part139 ? undefined : true })}
        />
        <SelectChip
          title="Category"
          options={[{ value: null, label: 'Any category' }, ...categoryOptions]}
          value={filters.category ?? null}
          onChange={(category) => changeFilters({ category: category ?? undefined })}
        />
        {asset ? (
          <Chip
            label={asset.name}
            accessibilityLabel={`Clear asset: ${asset.name}`}
            trailingIcon={X}
            isSelected
            onPress={() => changeFilters({ assetId: undefined })}
          />
        ) : (
          <Chip label="Asset" trailingIcon={ChevronDown} onPress={() => setOpenPicker('asset')} />
        )}
        <SelectChip
          title="Priority"
          options={[{ value: null, label: 'Any priority' }, ...toOptions(PRIORITY_LABELS)]}
          value={filters.priority ?? null}
          onChange={(priority) => changeFilters({ priority: priority ?? undefined })}
        />
      </ChipBar>
      {openPicker === 'sort' && (
        <OptionSheet
          title="Sort by"
          options={toOptions(SORT_LABELS)}
          value={sort}
          onSelect={onSortChange}
          onClose={closePicker}
        />
      )}
      {openPicker === 'asset' && (
        <AssetPicker
          title="Filter by asset"
          initialIds={[]}
          onSelect={([assetId]) => changeFilters({ assetId })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
