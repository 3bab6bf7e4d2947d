import {
  describeRisk,
  getRiskLevel,
  getRiskScore,
  type Risk,
  type RiskLevel,
} from '@airfield/domain/hazards/risk';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors, type Tone } from '../../ui/theme.ts';

const RISK_TONES: Record<RiskLevel, Tone> = { low: 'success', medium: 'warning', high: 'danger' };

export function getRiskTone(risk: Risk): Tone {
  return RISK_TONES[getRiskLevel(risk)];
}

export function getRiskLevelLabel(risk: Risk): string {
  return PRIORITY_LABELS[getRiskLevel(risk)];
}

export function describeResidualRisk(risk: Risk): string {
  return `${getRiskScore(risk)}, ${getRiskLevelLabel(risk)}, once the actions are done`;
}

export function RiskScoreTile({ risk, isLarge }: { risk: Risk; isLarge?: boolean }): ReactElement {
  const colors = useColors();
  const tone = getRiskTone(risk);
  const size = isLarge ? 56 : 48;
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.control,
        backgroundColor: isLarge ? colors[tone] : colors[`${tone}Tint`],
      }}
    >
      <Text
        variant={isLarge ? 'largeTitle' : 'title'}
        color={isLarge ? 'onPrimary' : tone}
        allowFontScaling={false}
      >
        {getRiskScore(risk)}
      </Text>
    </Column>
  );
}

export function RiskSummary({
  risk,
  residualRisk,
}: {
  risk: Risk;
  residualRisk?: Risk | null;
}): ReactElement {
  return (
    <Row
      gap="md"
      role="group"
      aria-label={`Risk score ${getRiskScore(risk)}, ${getRiskLevelLabel(risk)}`}
      aria-live="polite"
    >
      <RiskScoreTile risk={risk} isLarge />
      <Column fill>
        <Text variant="heading">{getRiskLevelLabel(risk)}</Text>
        <Text variant="caption">{describeRisk(risk)}</Text>
        {residualRisk && <Text variant="caption">{describeResidualRisk(residualRisk)}</Text>}
      </Column>
    </Row>
  );
}
