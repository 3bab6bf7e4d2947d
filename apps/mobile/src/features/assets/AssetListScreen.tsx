import { ASSET_STATUS_LABELS, type AssetStatus } from '@airfield/domain/assets/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { ChipBar } from '../../ui/Chip.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { AssetList } from './AssetList.tsx';
import { AssetRow } from './AssetRow.tsx';
import { useAssetLayers } from './catalog.ts';
import { LabelSheet } from './LabelSheet.tsx';
import { LayerChip } from './LayerChip.tsx';

export function AssetListScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ layer?: string }>();
  const canWrite = usePermission('asset:write');
  const [search, setSearch] = useState('');
  const [layerName, setLayerName] = useState(parameters.layer ?? null);
  const [status, setStatus] = useState<AssetStatus | null>(null);
  const [isPrinting, setIsPrinting] = useState(false);
  const layer = useAssetLayers().find(({ name }) => name === layerName);
  function openNewAsset(): void {
    router.push({ pathname: '/assets/new', params: { layer: layerName ?? '' } });
  }

  function clearFilters(): void {
    setSearch('');
    setLayerName(null);
    setStatus(null);
  }

  const actions = (
    <>
      {layer && (
        <IconButton icon={QrCode} label="Print labels for this layer" onPress={() => setIsPrinting(true)} />
      )}
      {canWrite && <IconButton icon={Plus} label="New asset" onPress={openNewAsset} />}
    </>
  );
  return (
    <Screen title="Assets" actions={actions}>
      <Toolbar>
        <SearchField label="Search assets" value={search} onChange={setSearch} />
      </Toolbar>
      <ChipBar>
        <LayerChip value={layerName} onChange={setLayerName} />
        <SelectChip
          title="Status"
          options={[{ value: null, label: 'Any status' }, ...toOptions(ASSET_STATUS_LABELS)]}
          value={status}
          onChange={setStatus}
        />
      </ChipBar>
      <AssetList
        search={search}
        layerName={layerName}
        status={status}
        renderRow={(asset) => <AssetRow asset={asset} onPress={() => router.push(`/assets/${asset.id}`)} />}
        onClearFilters={clearFilters}
        hasEmptyAction
      />
      {isPrinting && layer && (
        <LabelSheet title={layer.name} assets={layer.assets} onClose={() => setIsPrinting(false)} />
      )}
    </Screen>
  );
}
