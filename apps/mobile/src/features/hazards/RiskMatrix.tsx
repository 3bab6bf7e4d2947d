import { describeRisk, getRatingLabel, RATINGS, type Risk } from '@airfield/domain/hazards/risk';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { getRiskTone } from './RiskSummary.tsx';

const ROW_LABEL_WIDTH = 62;

interface RiskMatrixProps {
  /** A cell with 0 stays blank, and cannot be pressed. */
  getCellValue: (cell: Risk) => number;
  selectedCell: Risk | null;
  outlinedCell?: Risk | null;
  onPressCell?: (cell: Risk) => void;
}

export function isSameRisk(first: Risk, second: Risk | null | undefined): boolean {
  return first.likelihood === second?.likelihood && first.severity === second.severity;
}

function MatrixCell({
  cell,
  getCellValue,
  selectedCell,
  outlinedCell,
  onPressCell,
}: RiskMatrixProps & { cell: Risk }): ReactElement {
  const colors = useColors();
  const tone = getRiskTone(cell);
  const isSelected = isSameRisk(cell, selectedCell);
  const value = getCellValue(cell);
  const style = [
    styles.cell,
    { backgroundColor: isSelected ? colors[tone] : colors[`${tone}Tint`] },
    isSameRisk(cell, outlinedCell) && [styles.outlined, { borderColor: colors.text }],
  ];
  const valueText = (
    <Text variant={onPressCell ? 'heading' : 'badge'} color={isSelected ? 'onPrimary' : tone}>
      {value || ''}
    </Text>
  );

  if (!onPressCell) return <View style={style}>{valueText}</View>;
  return (
    <Touchable
      aria-label={`${describeRisk(cell)}: ${value}`}
      disabled={value === 0}
      hitSlop={SPACING.xxs}
      onPress={() => onPressCell(cell)}
      style={[style, styles.pressable, value > 0 && { borderColor: colors[tone] }]}
    >
      {valueText}
    </Touchable>
  );
}

/** Likelihood rises upward, and severity to the right. */
export function RiskMatrix(props: RiskMatrixProps): ReactElement {
  return (
    <Column gap="xs" aria-hidden={!props.onPressCell}>
      {[...RATINGS].reverse().map((likelihood) => (
        <Row key={likelihood} gap="xs">
          <Text
            variant="tab"
            color="textSecondary"
            allowFontScaling={false}
            style={{ width: ROW_LABEL_WIDTH }}
          >
            {getRatingLabel('likelihood', likelihood)}
          </Text>
          {RATINGS.map((severity) => (
            <MatrixCell key={severity} cell={{ likelihood, severity }} {...props} />
          ))}
        </Row>
      ))}
      <Row justify="space-between" style={{ marginLeft: ROW_LABEL_WIDTH + SPACING.xs }}>
        {[1, 5].map((severity) => (
          <Text key={severity} variant="tab" color="textSecondary">
            {getRatingLabel('severity', severity)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  outlined: { borderStyle: 'dashed' },
  pressable: { minHeight: TOUCH_TARGET_SIZE - SPACING.xs },
});
