import { getDesignator } from '@airfield/domain/assets/locationSign';
import { RUNWAY_CONDITION_LABELS, type RunwayCondition } from '@airfield/domain/runwayStatus/rules';
import { chunk } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useRunways } from '../assets/useRunways.ts';
import { CONDITION_APPEARANCES } from './conditionAppearance.ts';
import { useRunwayStatuses, useStalenessLabel } from './queries.ts';

/** With its gap, at the default text size. */
const MIN_TILE_WIDTH = 88;
const TILE_GAP = SPACING.xs + SPACING.xxs;

interface RunwayTileProps {
  runwayName: string;
  /** Undefined until the status has loaded. */
  condition: RunwayCondition | undefined;
  isStale: boolean;
  /** Aligns the tiles of several rows. Otherwise a longer label gets more of the row. */
  hasEqualWidth: boolean;
}

function RunwayTile({ runwayName, condition, isStale, hasEqualWidth }: RunwayTileProps): ReactElement {
  const { icon: Glyph, tone } = CONDITION_APPEARANCES[condition ?? 'no_reports'];
  const color = DARK_COLORS[isStale ? 'neutral' : tone];
  const label = condition ? RUNWAY_CONDITION_LABELS[condition] : 'Not loaded';
  return (
    <Touchable
      aria-label={`${runwayName}: ${label}`}
      onPress={() => router.push({ pathname: '/runway-status', params: { runwayName } })}
      style={[styles.tile, hasEqualWidth && { flexBasis: 0 }]}
    >
      <Text variant="label" numberOfLines={1} style={{ color: isStale ? color : DARK_COLORS.text }}>
        {getDesignator(runwayName).replace('-', '/') || runwayName}
      </Text>
      <Row gap="xs">
        {tone !== 'neutral' && (
          <View aria-hidden>
            <Glyph size={13} color={color} />
          </View>
        )}
        <Text variant="badge" style={{ color }}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Returns the count that fills the fewest rows evenly: four tiles that do not fit in one row make two rows of two. */
function useColumnCount(tileCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.max(1, Math.floor((width - 2 * SPACING.lg) / (MIN_TILE_WIDTH * fontScale)));
  return Math.ceil(tileCount / Math.ceil(tileCount / maxColumnCount));
}

/** For Home's dark header. The tiles wrap, so that no closure is scrolled out of view. */
export function RunwayStatusStrip(): ReactElement | null {
  const runways = useRunways();
  const { data: statuses } = useRunwayStatuses();
  const stalenessLabel = useStalenessLabel();
  const columnCount = useColumnCount(runways.length);
  if (runways.length === 0) return null;

  return (
    <Column style={styles.strip}>
      {chunk(runways, columnCount).map((rowRunways, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowRunways.map(({ name }) => (
            <RunwayTile
              key={name}
              runwayName={name}
              condition={statuses?.find(({ runwayName }) => runwayName === name)?.condition}
              isStale={stalenessLabel !== null}
              hasEqualWidth={columnCount < runways.length}
            />
          ))}
        </View>
      ))}
      {stalenessLabel ? (
        <Text variant="caption" style={{ color: DARK_COLORS.textSecondary }}>
          Runway status {stalenessLabel}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { gap: TILE_GAP, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: DARK_COLORS.muted,
  },
});
