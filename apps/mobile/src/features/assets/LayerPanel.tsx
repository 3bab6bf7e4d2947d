import { isBaseLayer } from '@airfield/domain/assets/layers';
import { formatCount } from '@airfield/domain/text/format';
import { orderBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Badge } from '../../ui/Badge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { getLayerAppearance } from './assetAppearance.ts';
import { listImpairedAssets, useAssetCatalog, type CatalogLayer } from './catalog.ts';
import { NoAssets } from './NoAssets.tsx';

/** Fractions of the window's height. */
const COLLAPSED_HEIGHT_RATIO = 0.21;
const EXPANDED_HEIGHT_RATIO = 0.46;

function LayerRow({ layer: { name, assets } }: { layer: CatalogLayer }): ReactElement {
  const impairedAssets = listImpairedAssets(assets);
  const outageCount = impairedAssets.filter((asset) => asset.status === 'out_of_service').length;
  return (
    <Touchable onPress={() => router.push({ pathname: '/assets', params: { layer: name } })}>
      <Row gap="md" style={styles.row}>
        <IconTile {...getLayerAppearance(name)} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{formatCount(assets.length, 'asset')}</Text>
        </Column>
        {outageCount > 0 && <Badge label={`${outageCount} out`} tone="danger" />}
        {outageCount === 0 && impairedAssets.length > 0 && (
          <Badge label={`${impairedAssets.length} degraded`} tone="warning" />
        )}
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

/** Layers with problems come first, and the pavement last. */
function sortLayers(layers: CatalogLayer[]): CatalogLayer[] {
  return orderBy(
    layers,
    [
      (layer) => listImpairedAssets(layer.assets).length,
      (layer) => !isBaseLayer(layer.name),
      (layer) => layer.assets.length,
    ],
    ['desc'],
  );
}

/** The Map tab's list of layers with their counts. Its handle expands it. */
export function LayerPanel(): ReactElement {
  const colors = useColors();
  const catalog = useAssetCatalog();
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const dragGesture = usePanGesture({
    runOnJS: true,
    onDeactivate: ({ translationY }) => setIsExpanded(translationY < 0),
  });
  const showsMessage = catalog.status !== 'loading' && !catalog.data?.length;

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View>
          <Touchable
            aria-label={isExpanded ? 'Show fewer layers' : 'Show more layers'}
            hitSlop={SPACING.md}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.handleTarget}
          >
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
          </Touchable>
        </View>
      </GestureDetector>
      <ScrollView
        style={{
          maxHeight: height * (isExpanded || showsMessage ? EXPANDED_HEIGHT_RATIO : COLLAPSED_HEIGHT_RATIO),
        }}
      >
        {catalog.status !== 'ready' && <LoadFallback state={catalog} />}
        {catalog.data?.length === 0 && <NoAssets hasAction />}
        {sortLayers(catalog.data ?? []).map((layer) => (
          <LayerRow key={layer.name} layer={layer} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  handleTarget: { height: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 5, borderRadius: RADIUS.pill },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
