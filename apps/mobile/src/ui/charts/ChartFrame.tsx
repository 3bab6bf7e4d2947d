import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { SPACING, TEXT_STYLES, useColors } from '../theme.ts';

const PLOT_HEIGHT = 120;
const HALF_LABEL_HEIGHT = TEXT_STYLES.tab.lineHeight / 2;

interface ChartFrameProps {
  /** Evenly spaced, from top to bottom. Each has a grid line. */
  yLabels: string[];
  xLabels: string[];
  /** `columns` centers each label under an equal share of the width; `edges` spreads them from end to end. */
  xLabelLayout: 'columns' | 'edges';
  children: ReactNode;
}

/** A chart's grid and axis labels. They are native text, so they match the app's type and need no canvas font. */
export function ChartFrame({ yLabels, xLabels, xLabelLayout, children }: ChartFrameProps): ReactElement {
  const colors = useColors();
  const labelProps = { variant: 'tab', color: 'textSecondary', allowFontScaling: false } as const;
  return (
    <Row align="flex-start">
      <Column aria-hidden align="flex-end" justify="space-between" style={styles.yAxis}>
        {yLabels.map((label, index) => (
          <Text key={index} {...labelProps}>
            {label}
          </Text>
        ))}
      </Column>
      <Column fill gap="sm" style={{ paddingTop: HALF_LABEL_HEIGHT }}>
        <View style={{ height: PLOT_HEIGHT }}>
          <Column justify="space-between" style={StyleSheet.absoluteFill}>
            {yLabels.map((_, index) => (
              <View key={index} style={{ height: 1, backgroundColor: colors.border }} />
            ))}
          </Column>
          {children}
        </View>
        <View aria-hidden style={styles.xAxis}>
          {xLabels.map((label, index) => (
            <View key={index} style={xLabelLayout === 'columns' && styles.column}>
              <Text {...labelProps} align="center" style={xLabelLayout === 'columns' && styles.columnLabel}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  yAxis: { height: PLOT_HEIGHT + 2 * HALF_LABEL_HEIGHT },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flex: 1 },
  // A label may be wider than its column where its neighbors have none.
  columnLabel: { marginHorizontal: -SPACING.md },
});
