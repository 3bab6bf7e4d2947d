import { ASSET_STATUS_LABELS, type AssetSummary } from '@airfield/domain/assets/schemas';
import { formatCount } from '@airfield/domain/text/format';
import Layers from 'lucide-react-native/icons/layers';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import type { ButtonProps } from '../../ui/Button.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAssetCatalog, useAssetLayers } from './catalog.ts';
import { searchAssets, type AssetFilters } from './searchAssets.ts';

export function NoAssets({ action }: { action?: ButtonProps | false }): ReactElement {
  return (
    <EmptyState
      icon={Layers}
      title="No assets yet"
      message="Runways, lights and signs appear here once they are imported or added."
      action={action}
    />
  );
}

export function LayerChip(props: {
  value: string | null;
  onChange: (layerName: string | null) => void;
}): ReactElement {
  const layerOptions = useAssetLayers().map(({ name, assets }) => ({
    value: name,
    label: name,
    description: formatCount(assets.length, 'asset'),
  }));
  return (
    <SelectChip title="Layer" options={[{ value: null, label: 'All layers' }, ...layerOptions]} {...props} />
  );
}

interface AssetListProps extends AssetFilters {
  renderRow: (asset: AssetSummary) => ReactElement;
  onClearFilters: () => void;
  emptyAction?: ButtonProps | false;
}

export function AssetList({
  search,
  layerName,
  status,
  renderRow,
  onClearFilters,
  emptyAction,
}: AssetListProps): ReactElement {
  const catalog = useAssetCatalog();
  const deferredSearch = useDeferredValue(search);
  const matches = useMemo(
    () =>
      mapLoadState(catalog, (layers) => searchAssets(layers, { search: deferredSearch, layerName, status })),
    [catalog, deferredSearch, layerName, status],
  );
  return (
    <RecordList
      state={matches}
      header={
        matches.data?.length ? (
          <Text variant="caption">{formatCount(matches.data.length, 'asset')}</Text>
        ) : null
      }
      renderRow={renderRow}
      empty={
        catalog.data?.length === 0 ? (
          <NoAssets action={emptyAction} />
        ) : (
          <NoMatches
            filterLabels={[search && `“${search}”`, layerName, status && ASSET_STATUS_LABELS[status]]}
            onClear={onClearFilters}
          />
        )
      }
    />
  );
}
