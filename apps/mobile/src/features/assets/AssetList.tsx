import { ASSET_STATUS_LABELS, type AssetSummary } from '@airfield/domain/assets/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { NoMatches } from '../../ui/EmptyState.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAssetCatalog } from './catalog.ts';
import { NoAssets } from './NoAssets.tsx';
import { searchAssets, type AssetFilters } from './searchAssets.ts';

interface AssetListProps extends AssetFilters {
  renderRow: (asset: AssetSummary) => ReactElement;
  onClearFilters: () => void;
  /** Offers to add the airport's first assets. */
  hasEmptyAction?: boolean;
}

export function AssetList({
  search,
  layerName,
  status,
  renderRow,
  onClearFilters,
  hasEmptyAction,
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
          <NoAssets hasAction={hasEmptyAction} />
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
