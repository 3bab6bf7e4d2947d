import { formatCount } from '@airfield/domain/text/format';
import type { WildlifeTrends } from '@airfield/domain/wildlife/trendSchemas';
import { sum } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { BarChart } from '../../../ui/charts/BarChart.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';

const LABEL_INTERVAL_HOURS = 3;

function formatHour(hour: number): string {
  return String(hour).padStart(2, '0');
}

function formatHourRange(hour: number): string {
  return `${formatHour(hour)}:00–${formatHour(hour + 1)}:00`;
}

export function HourChart({ trends, noun }: { trends: WildlifeTrends; noun: string }): ReactElement | null {
  const { byHour, eventCount } = trends;
  const timedCount = sum(byHour);
  if (timedCount === 0) return null;

  const peakHour = byHour.indexOf(Math.max(...byHour));
  return (
    <Section title="By hour of day">
      <Card isPadded>
        <Column>
          <Text variant="rowTitle">Most at {formatHourRange(peakHour)}</Text>
          {timedCount < eventCount && (
            <Text variant="caption">
              Leaves out {formatCount(eventCount - timedCount, noun)} without a time
            </Text>
          )}
        </Column>
        <BarChart
          bars={byHour.map((count, hour) => ({
            label: hour % LABEL_INTERVAL_HOURS === 0 ? formatHour(hour) : '',
            value: count,
            accessibilityLabel: `${formatHourRange(hour)}: ${formatCount(count, noun)}`,
          }))}
        />
      </Card>
    </Section>
  );
}
