import { getLayerKind } from '@airfield/domain/assets/layers';
import { buildRunwayAxes } from '@airfield/domain/assets/runwayAxes';
import {
  listRunwayLightRows,
  type RunwayLightRow,
  type RunwaySide,
} from '@airfield/domain/assets/runwayLights';
import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { formatCount, formatNumber } from '@airfield/domain/text/format';
import { clamp } from 'es-toolkit/math';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { getAssetColor } from '../map/mapColors.ts';
import { useAssetLayers } from './catalog.ts';

const SHOWN_LIGHT_COUNT = 17;
const SIDE_PHRASES: Record<RunwaySide, string> = {
  left: 'on the left side',
  center: 'on the centerline',
  right: 'on the right side',
};

function useLightRow({ id, layer: layerName }: AssetSummary): RunwayLightRow<AssetSummary> | undefined {
  const layers = useAssetLayers();
  const rows = useMemo(() => {
    const runways = layers
      .filter((layer) => getLayerKind(layer.name) === 'runway')
      .flatMap((layer) => layer.assets);
    return listRunwayLightRows(
      layers.find((layer) => layer.name === layerName)?.assets ?? [],
      buildRunwayAxes(runways),
    );
  }, [layers, layerName]);
  return rows.find((row) => row.lights.some((light) => light.id === id));
}

/** Shows a runway light among its neighbors. It renders nothing for any other asset. */
export function LightRowStatus({ asset }: { asset: AssetSummary }): ReactElement | null {
  const colors = useColors();
  const row = useLightRow(asset);
  if (!row) return null;

  const { lights, side } = row;
  const outageCount = lights.filter((light) => light.status === 'out_of_service').length;
  const tone = outageCount > 0 ? 'warning' : 'success';
  const centeredIndex =
    lights.findIndex((light) => light.id === asset.id) - Math.floor(SHOWN_LIGHT_COUNT / 2);
  const startIndex = clamp(centeredIndex, 0, Math.max(0, lights.length - SHOWN_LIGHT_COUNT));
  return (
    <Column
      gap="sm"
      padding="md"
      style={{ borderRadius: RADIUS.card, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Text variant="bodyStrong" color={tone}>
        {outageCount > 0 ? formatCount(outageCount, 'light') : 'No lights'} out {SIDE_PHRASES[side]}
      </Text>
      <Row aria-hidden gap={undefined} justify="space-around" style={styles.strip}>
        {lights.slice(startIndex, startIndex + SHOWN_LIGHT_COUNT).map((light) => (
          <View key={light.id} style={[styles.socket, light.id === asset.id && styles.selectedSocket]}>
            <View
              style={[
                styles.lamp,
                light.status === 'out_of_service'
                  ? styles.failedLamp
                  : { backgroundColor: getAssetColor(asset.layer) },
              ]}
            />
          </View>
        ))}
      </Row>
      <Text variant="caption">
        {formatNumber(lights.length - outageCount)} of {formatNumber(lights.length)} working
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: DARK_COLORS.surface },
  socket: { padding: SPACING.xxs, borderRadius: RADIUS.pill },
  selectedSocket: { borderWidth: 1.5, borderColor: DARK_COLORS.text },
  lamp: { width: 9, height: 9, borderRadius: RADIUS.pill },
  failedLamp: { borderWidth: 2, borderColor: DARK_COLORS.danger },
});
