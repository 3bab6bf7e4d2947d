import { getDesignator } from '@airfield/domain/assets/locationSign';
import { RUNWAY_CONDITION_LABELS, type RunwayCondition } from '@airfield/domain/runwayStatus/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useRunways } from '../assets/useRunways.ts';
import { CONDITION_APPEARANCES } from './conditionAppearance.ts';
import { useRunwayStatuses, useStalenessLabel } from './queries.ts';

interface RunwayTileProps {
  runwayName: string;
  /** Undefined until the status has loaded. */
  condition: RunwayCondition | undefined;
  isStale: boolean;
}

function RunwayTile({ runwayName, condition, isStale }: RunwayTileProps): ReactElement {
  const { icon: Glyph, tone } = CONDITION_APPEARANCES[condition ?? 'no_reports'];
  const color = DARK_COLORS[isStale ? 'neutral' : tone];
  const label = condition ? RUNWAY_CONDITION_LABELS[condition] : 'Not loaded';
  return (
    <Touchable
      aria-label={`${runwayName}: ${label}`}
      onPress={() => router.push({ pathname: '/runway-status', params: { runwayName } })}
      style={styles.tile}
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

/** For Home's dark header. The tiles wrap, so that no closure is scrolled out of view. */
export function RunwayStatusStrip(): ReactElement | null {
  const runways = useRunways();
  const { data: statuses } = useRunwayStatuses();
  const stalenessLabel = useStalenessLabel();
  if (runways.length === 0) return null;

  return (
    <Column gap="xs" style={styles.strip}>
      <View style={styles.tiles}>
        {runways.map(({ name }) => (
          <RunwayTile
            key={name}
            runwayName={name}
            condition={statuses?.find(({ runwayName }) => runwayName === name)?.condition}
            isStale={stalenessLabel !== null}
          />
        ))}
      </View>
      {stalenessLabel ? (
        <Text variant="caption" style={{ color: DARK_COLORS.textSecondary }}>
          Runway status {stalenessLabel}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + SPACING.xxs },
  tile: {
    flexGrow: 1,
    minWidth: 84,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: DARK_COLORS.muted,
  },
});
