import { describeMargin, describeWorkingCount, type EvaluatedSystem } from '@airfield/domain/lighting/limits';
import { formatSystemName } from '@airfield/domain/lighting/systemTypes';
import { joinDetails } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { LEVEL_BADGES } from './levelAppearance.ts';

function WorkingPercentTile({ system }: { system: EvaluatedSystem }): ReactElement {
  const colors = useColors();
  const { tone } = LEVEL_BADGES[system.level];
  // Rounded down, so that a system below its limit never shows the limit's percentage.
  const workingPercent = Math.floor((100 * system.workingCount) / Math.max(1, system.lightCount));
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="label" color={tone} allowFontScaling={false}>
        {workingPercent}%
      </Text>
    </Column>
  );
}

export const LightingSystemRow = memo(function LightingSystemRow({
  system,
}: {
  system: EvaluatedSystem;
}): ReactElement {
  const isWithinLimit = system.level === 'within_limit';
  return (
    <ListRow
      title={formatSystemName(system)}
      subtitle={
        isWithinLimit
          ? joinDetails(describeWorkingCount(system), `limit ${system.minWorkingPercent}%`)
          : describeMargin(system)
      }
      leading={<WorkingPercentTile system={system} />}
      onPress={() => router.push(`/lighting-systems/${system.id}`)}
    >
      {!isWithinLimit && (
        <Row wrap>
          <LocationBadge locationName={system.runwayName} />
          <Badge {...LEVEL_BADGES[system.level]} />
        </Row>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ tile: { width: 48, height: 48, borderRadius: RADIUS.control } });
