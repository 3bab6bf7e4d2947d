import type { MeterReading } from '@airfield/domain/maintenance/meterSchemas';
import { capitalizeText, formatNumber } from '@airfield/domain/text/format';
import { formatDay } from '@airfield/domain/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { useAirportClock } from '../../sync/airportContext.ts';
import { getAxisStep } from '../../ui/charts/axisScale.ts';
import { ChartFrame } from '../../ui/charts/ChartFrame.tsx';
import { SPACING, useColors } from '../../ui/theme.ts';

export function ReadingChart({ readings }: { readings: MeterReading[] }): ReactElement {
  const colors = useColors();
  const clock = useAirportClock();
  const values = readings.map(({ reading }) => reading);
  const step = getAxisStep(Math.max(...values) - Math.min(...values), 2);
  const minimum = Math.floor(Math.min(...values) / step) * step;
  const data = readings.map(({ reading, readAt }) => ({ reading, timeMs: Date.parse(readAt) }));
  const edgeReadings = [...readings.slice(0, 1), ...readings.slice(-1)];

  return (
    <ChartFrame
      yLabels={[3, 2, 1, 0].map((stepCount) => formatNumber(minimum + stepCount * step))}
      xLabels={edgeReadings.map(({ readAt }) => capitalizeText(formatDay(readAt, clock)))}
      xLabelLayout="edges"
    >
      <CartesianChart
        yAxis={[{ lineWidth: 0 }]}
        data={data}
        xKey="timeMs"
        yKeys={['reading']}
        domain={{ y: [minimum, minimum + 3 * step] }}
        domainPadding={{ left: SPACING.sm, right: SPACING.sm }}
      >
        {({ points }) => (
          <>
            <Line points={points.reading} color={colors.primary} strokeWidth={2} />
            <Scatter points={points.reading} color={colors.primary} radius={3} />
          </>
        )}
      </CartesianChart>
      <View
        accessible
        role="img"
        aria-label="Chart of the readings listed below"
        style={StyleSheet.absoluteFill}
      />
    </ChartFrame>
  );
}
