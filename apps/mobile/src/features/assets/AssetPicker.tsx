import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { compact, union, xor } from 'es-toolkit/array';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { ChipBar } from '../../ui/Chip.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { AirfieldMap } from '../map/AirfieldMap.tsx';
import { buildAssetMarker } from './assetAppearance.ts';
import { AssetList } from './AssetList.tsx';
import { AssetRow } from './AssetRow.tsx';
import { AssetScanner } from './AssetScanner.tsx';
import { useAssetLayers, useAssetLookup } from './catalog.ts';
import { LayerChip } from './LayerChip.tsx';
import { useTappedAssetFinder } from './useTappedAssetFinder.ts';

const MODE_LABELS = { search: 'Search', map: 'Map', scan: 'Scan' };

interface AssetPickerProps {
  title: string;
  initialIds: string[];
  isMultiple?: boolean;
  initialLayerName?: string;
  onSelect: (assetIds: string[]) => void;
  onClose: () => void;
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View role="img" aria-label={isSelected ? 'Selected' : 'Not selected'}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </View>
  );
}

/** Chooses one asset or several by search, on the map or by scanning labels. */
export function AssetPicker({
  title,
  initialIds,
  isMultiple,
  initialLayerName,
  onSelect,
  onClose,
}: AssetPickerProps): ReactElement {
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('search');
  const [search, setSearch] = useState('');
  const [layerName, setLayerName] = useState(initialLayerName ?? null);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const allLayerNames = useAssetLayers().map((layer) => layer.name);
  const shownLayerNames = layerName ? [layerName] : allLayerNames;
  const findTappedAsset = useTappedAssetFinder(shownLayerNames);
  const selectedAssets = compact(selectedIds.map(useAssetLookup()));
  const lastAsset = selectedAssets.at(-1);

  function confirmSelection(assetIds: string[]): void {
    onClose();
    onSelect(assetIds);
  }

  function toggleAsset(asset: AssetSummary | undefined): void {
    if (asset) setSelectedIds(isMultiple ? xor(selectedIds, [asset.id]) : [asset.id]);
  }

  function clearFilters(): void {
    setSearch('');
    setLayerName(null);
  }

  return (
    <ModalScreen title={title} onClose={onClose}>
      <Toolbar>
        <SegmentedControl label="Find by" options={toOptions(MODE_LABELS)} value={mode} onChange={setMode} />
        {mode === 'search' && <SearchField label="Search assets" value={search} onChange={setSearch} />}
      </Toolbar>
      {mode !== 'scan' && (
        <ChipBar>
          <LayerChip value={layerName} onChange={setLayerName} />
        </ChipBar>
      )}
      {mode === 'search' && (
        <AssetList
          search={search}
          layerName={layerName}
          onClearFilters={clearFilters}
          renderRow={(asset) => (
            <AssetRow
              asset={asset}
              trailing={<SelectionMark isSelected={selectedIds.includes(asset.id)} />}
              onPress={() => (isMultiple ? toggleAsset(asset) : confirmSelection([asset.id]))}
            />
          )}
        />
      )}
      {mode === 'map' && (
        <AirfieldMap
          layerNames={shownLayerNames}
          focus={selectedAssets.map((asset) => asset.geometry)}
          markers={selectedAssets.map((asset) => ({
            ...buildAssetMarker(asset),
            tone: 'primary',
            onPress: () => toggleAsset(asset),
          }))}
          highlights={selectedIds.map((assetId) => ({ assetId, tone: 'primary' }))}
          onPress={(position, zoom) => toggleAsset(findTappedAsset(position, zoom))}
        />
      )}
      {mode === 'scan' && (
        <AssetScanner
          onScan={({ id }) =>
            isMultiple ? setSelectedIds(union(selectedIds, [id])) : confirmSelection([id])
          }
        />
      )}
      {mode !== 'search' && lastAsset && (
        <AssetRow asset={lastAsset} trailing={<SelectionMark isSelected />} />
      )}
      {(isMultiple || mode === 'map') && (
        <BottomBar>
          <Button
            label={selectedIds.length > 0 ? `Use ${formatCount(selectedIds.length, 'asset')}` : 'Done'}
            onPress={() => confirmSelection(selectedIds)}
          />
        </BottomBar>
      )}
    </ModalScreen>
  );
}
