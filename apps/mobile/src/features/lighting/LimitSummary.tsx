import { describeMargin, describeWorkingCount, type EvaluatedSystem } from '@airfield/domain/lighting/limits';
import { joinDetails } from '@airfield/domain/text/format';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { LEVEL_BADGES } from './levelAppearance.ts';
import { useSpareLamps } from './queries.ts';

/** A system's margin and spare lamps, around the lamp strips in `children`. */
export function LimitSummary({
  system,
  children,
}: {
  system: EvaluatedSystem;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const spareLamps = useSpareLamps(system);
  const { tone } = LEVEL_BADGES[system.level];
  return (
    <Column
      gap="sm"
      padding="md"
      style={{ borderRadius: RADIUS.card, backgroundColor: colors[`${tone}Tint`] }}
    >
      {system.adjacentOutageCount >= system.adjacentWarningCount && (
        <Text variant="bodyStrong" color={tone}>
          {system.adjacentOutageCount} lights are out side by side
        </Text>
      )}
      <Text variant="bodyStrong" color={tone}>
        {describeMargin(system)}
      </Text>
      {children}
      <Text variant="caption">{joinDetails(describeWorkingCount(system), spareLamps?.caption)}</Text>
    </Column>
  );
}
