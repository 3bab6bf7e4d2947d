import { formatNumber } from '@airfield/domain/text/format';
import { DashPathEffect } from '@shopify/react-native-skia';
import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart, Line } from 'victory-native';
import { useColors, type Tone } from '../theme.ts';
import { Touchable } from '../Touchable.tsx';
import { getAxisStep } from './axisScale.ts';
import { ChartFrame } from './ChartFrame.tsx';

const BAR_CORNERS = { topLeft: 4, topRight: 4 };

export interface BarDatum {
  /** Under the bar; it may be empty. */
  label: string;
  value: number | null;
  /** Drawn as a dashed line, such as the year before. */
  comparisonValue?: number;
  tone?: Tone;
  accessibilityLabel: string;
  onPress?: () => void;
}

interface BarChartProps {
  bars: BarDatum[];
  maxValue?: number;
  formatValue?: (value: number) => string;
}

export function BarChart({ bars, maxValue, formatValue = formatNumber }: BarChartProps): ReactElement {
  const colors = useColors();
  const step = getAxisStep(
    maxValue ?? Math.max(...bars.flatMap((bar) => [bar.value ?? 0, bar.comparisonValue ?? 0])),
    2,
  );
  const data = bars.map(({ value, comparisonValue }, index) => ({
    index,
    value: value ?? 0,
    comparisonValue: comparisonValue ?? null,
  }));
  const tones = bars.map((bar) => bar.tone ?? 'primary');

  return (
    <ChartFrame
      yLabels={[2 * step, step, 0].map(formatValue)}
      xLabels={bars.map((bar) => bar.label)}
      xLabelLayout="columns"
    >
      <CartesianChart
        yAxis={[{ lineWidth: 0 }]}
        data={data}
        xKey="index"
        yKeys={['value', 'comparisonValue']}
        domain={{ x: [-0.5, bars.length - 0.5], y: [0, 2 * step] }}
      >
        {({ points, chartBounds }) => (
          <>
            {uniq(tones).map((tone) => (
              <Bar
                key={tone}
                points={points.value.filter((_, index) => tones[index] === tone)}
                chartBounds={chartBounds}
                barWidth={((chartBounds.right - chartBounds.left) / bars.length) * 0.6}
                color={colors[tone]}
                roundedCorners={BAR_CORNERS}
              />
            ))}
            <Line points={points.comparisonValue} color={colors.text} strokeWidth={1.5}>
              <DashPathEffect intervals={[4, 3]} />
            </Line>
          </>
        )}
      </CartesianChart>
      <View style={[StyleSheet.absoluteFill, { flexDirection: 'row' }]}>
        {bars.map(({ accessibilityLabel, onPress }) =>
          onPress ? (
            <Touchable
              key={accessibilityLabel}
              aria-label={accessibilityLabel}
              onPress={onPress}
              style={{ flex: 1 }}
            />
          ) : (
            <View
              key={accessibilityLabel}
              accessible
              role="img"
              aria-label={accessibilityLabel}
              style={{ flex: 1 }}
            />
          ),
        )}
      </View>
    </ChartFrame>
  );
}
