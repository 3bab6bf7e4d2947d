import { capitalizeText, formatCount, formatNumber, joinDetails } from '@airfield/domain/text/format';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import type { WildlifeTrends } from '@airfield/domain/wildlife/trendSchemas';
import type { ReactElement } from 'react';
import { useAirport } from '../../../sync/airportContext.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Card } from '../../../ui/Card.tsx';
import { BarChart } from '../../../ui/charts/BarChart.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';

function ChangeBadge({ trends }: { trends: WildlifeTrends }): ReactElement | null {
  if (trends.previousEventCount === 0) return null;

  const percentage = Math.round((trends.eventCount / trends.previousEventCount - 1) * 100);
  if (percentage === 0) return <Badge label="No change" />;
  return percentage > 0 ? (
    <Badge label={`+${formatNumber(percentage)}%`} tone="danger" />
  ) : (
    <Badge label={`−${-percentage}%`} tone="success" />
  );
}

interface MonthChartProps {
  trends: WildlifeTrends;
  /** What is counted, in the singular. */
  noun: string;
  year?: number;
}

export function MonthChart({ trends, noun, year }: MonthChartProps): ReactElement {
  const { timezone } = useAirport();
  const { eventCount, strikeCount, damagingStrikeCount, byMonth } = trends;
  const hasComparison = byMonth.some((month) => month.previousEventCount > 0);
  const caption = joinDetails(
    strikeCount > 0 && strikeCount < eventCount && formatCount(strikeCount, 'strike'),
    strikeCount > 0 && `${formatNumber(damagingStrikeCount)} caused damage`,
    hasComparison && `dashed line is ${year ? year - 1 : 'the year before'}`,
  );
  const bars = byMonth.map((month) => {
    const monthName = toAirportTime(month.startDate, timezone).toFormat('LLLL yyyy');
    return {
      label: monthName.charAt(0),
      value: month.eventCount,
      comparisonValue: hasComparison ? month.previousEventCount : undefined,
      accessibilityLabel: `${monthName}: ${formatCount(month.eventCount, noun)}, ${month.previousEventCount} the year before`,
    };
  });

  return (
    <Card isPadded>
      <Column>
        <Row justify="space-between">
          <Text variant="largeTitle">{formatCount(eventCount, noun)}</Text>
          <ChangeBadge trends={trends} />
        </Row>
        {caption ? <Text variant="caption">{capitalizeText(caption)}</Text> : null}
      </Column>
      <BarChart bars={bars} />
    </Card>
  );
}
