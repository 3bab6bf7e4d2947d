import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { compact, uniqBy, xor } from 'es-toolkit/array';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, ChipBar } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ScreenBannerContext, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { useAndroidBackButton } from '../../ui/useAndroidBackButton.ts';
import { AirfieldMap, type AirfieldMapHandle } from '../map/AirfieldMap.tsx';
import { FLOATING_STYLE, MapButton } from '../map/MapButton.tsx';
import { useLocator } from '../map/useLocator.ts';
import { useClosureHighlights } from '../notams/queries.ts';
import { buildAssetMarker } from './assetAppearance.ts';
import { AssetList } from './AssetList.tsx';
import { AssetRow } from './AssetRow.tsx';
import { useAssetLookup } from './catalog.ts';
import { LayerKindChip } from './LayerKindChip.tsx';
import { LayerPanel } from './LayerPanel.tsx';
import { LayerSheet } from './LayerSheet.tsx';
import { SelectedAssetPanel, SelectedRecordPanel } from './SelectionPanel.tsx';
import { useLayerVisibility } from './useLayerVisibility.ts';
import { useHazardItems, useOpenItems, useWildlifeItems } from './useMapItems.ts';
import { useTappedAssetFinder } from './useTappedAssetFinder.ts';

type ItemGroup = 'open' | 'wildlife' | 'hazards';

export function MapScreen(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<AirfieldMapHandle>(null);
  const itemsByGroup = { open: useOpenItems(), wildlife: useWildlifeItems(), hazards: useHazardItems() };
  const closureHighlights = useClosureHighlights();
  const visibility = useLayerVisibility();
  const findTappedAsset = useTappedAssetFinder(visibility.shownLayerNames);
  const { findNamedAsset } = useLocator();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [shownGroups, setShownGroups] = useState<ItemGroup[]>(['open']);
  const [isChoosingLayers, setIsChoosingLayers] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const isSearching = search !== '';
  const selectedAsset = useAssetLookup()(selectedId);
  const shownItems = shownGroups.flatMap((group) => itemsByGroup[group]);
  const selectedSummary = shownItems.find((item) => item.id === selectedId)?.summary;
  // A closed surface keeps its red and its cross while it is selected.
  const isSelectionClosed = closureHighlights.some(({ assetId }) => assetId === selectedId);
  const markedAsset = isSelectionClosed ? undefined : selectedAsset;
  const markers = uniqBy(
    compact([markedAsset && buildAssetMarker(markedAsset), ...shownItems]),
    (marker) => marker.id,
  );

  const revealSelection = useEffectEvent(() => {
    const marker = markers.find(({ id }) => id === selectedId);
    if (marker) mapRef.current?.revealPosition(marker.position);
  });
  useEffect(() => revealSelection(), [selectedId, panelHeight]);

  useAndroidBackButton(isSearching || Boolean(selectedAsset ?? selectedSummary), () =>
    isSearching ? setSearch('') : setSelectedId(null),
  );

  function showAsset(asset: AssetSummary): void {
    Keyboard.dismiss();
    setSearch('');
    setSelectedId(asset.id);
    mapRef.current?.showGeometries([asset.geometry]);
  }

  function renderGroupChip(group: ItemGroup, label: string): ReactElement {
    return (
      <Chip
        role="checkbox"
        label={label}
        isSelected={shownGroups.includes(group)}
        onPress={() => setShownGroups(xor(shownGroups, [group]))}
      />
    );
  }

  function renderPanel(): ReactElement {
    if (selectedAsset)
      return <SelectedAssetPanel asset={selectedAsset} onClose={() => setSelectedId(null)} />;
    if (selectedSummary)
      return <SelectedRecordPanel {...selectedSummary} onClose={() => setSelectedId(null)} />;
    return <LayerPanel />;
  }

  return (
    <Column fill>
      <Column fill aria-hidden={isSearching}>
        <AirfieldMap
          ref={mapRef}
          topInset={headerHeight}
          bottomInset={panelHeight}
          layerNames={visibility.shownLayerNames}
          markers={markers.map((marker) => ({
            ...marker,
            isSelected: marker.id === selectedId,
            onPress: () => setSelectedId(marker.id),
          }))}
          highlights={compact([
            markedAsset && { assetId: markedAsset.id, tone: 'primary' as const },
            ...closureHighlights,
          ])}
          onSignPress={({ name, position }) => setSelectedId(findNamedAsset(name, position)?.id ?? null)}
          onPress={(position, zoom) => {
            Keyboard.dismiss();
            setSelectedId(findTappedAsset(position, zoom)?.id ?? null);
          }}
        />
        <View
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          style={[styles.panel, { backgroundColor: colors.surface }]}
        >
          {renderPanel()}
        </View>
      </Column>
      {isSearching && (
        <View
          style={[StyleSheet.absoluteFill, { paddingTop: headerHeight, backgroundColor: colors.background }]}
        >
          <AssetList
            search={search}
            renderRow={(asset) => <AssetRow asset={asset} onPress={() => showAsset(asset)} />}
            onClearFilters={() => setSearch('')}
          />
        </View>
      )}
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Toolbar>
          <Row>
            <Column fill style={FLOATING_STYLE}>
              <SearchField label="Search assets" value={search} onChange={setSearch} />
            </Column>
            {!isSearching && visibility.optionalLayers.length > 0 && (
              <MapButton icon={Layers} label="Map layers" onPress={() => setIsChoosingLayers(true)} />
            )}
            {!isSearching && (
              <MapButton icon={List} label="Asset list" onPress={() => router.push('/assets')} />
            )}
          </Row>
        </Toolbar>
        {!isSearching && (
          <ChipBar>
            {renderGroupChip('open', `Open items ${itemsByGroup.open.length}`)}
            <LayerKindChip kind="light" label="Lights" visibility={visibility} />
            <LayerKindChip kind="sign" label="Signs" visibility={visibility} />
            {itemsByGroup.wildlife.length > 0 && renderGroupChip('wildlife', 'Wildlife')}
            {itemsByGroup.hazards.length > 0 && renderGroupChip('hazards', 'Hazards')}
            <LayerKindChip kind="stand" label="Stands" visibility={visibility} />
            <LayerKindChip kind="other" label="Equipment" visibility={visibility} />
          </ChipBar>
        )}
        {use(ScreenBannerContext)}
      </View>
      {isChoosingLayers && <LayerSheet {...visibility} onClose={() => setIsChoosingLayers(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  panel: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    maxHeight: '54%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -2px 14px rgba(9, 15, 25, 0.16)',
  },
});
