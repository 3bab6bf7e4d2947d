import type { CategoryQuery } from '@airfield/domain/maintenance/classification';
import { getCompliancePercent } from '@airfield/domain/maintenance/rules';
import type { Compliance } from '@airfield/domain/maintenance/schemas';
import { formatCount, formatNumber, formatRoundedMoney } from '@airfield/domain/text/format';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { Card } from '../../ui/Card.tsx';
import { BarChart, type BarDatum } from '../../ui/charts/BarChart.tsx';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { StatTile } from '../../ui/StatTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { CategoryChips, type CategoryFilterProps } from './CategoryChips.tsx';
import { openOccurrences } from './OccurrenceRow.tsx';
import { getComplianceTone, SlipSection } from './SlipSection.tsx';

/** Tells a month with nothing on time from a month with nothing due. */
const MIN_BAR_PERCENT = 3;
const PERIOD_OPTIONS = [3, 6, 12].map((monthCount) => ({ value: monthCount, label: `${monthCount} months` }));

function buildMonthBars({ byMonth }: Compliance, filter: CategoryQuery): BarDatum[] {
  return byMonth.map((totals) => {
    const month = toAirportTime(totals.month, 'utc');
    const monthName = month.toFormat('LLLL yyyy');
    const percent = getCompliancePercent(totals);
    return {
      label: month.toFormat(byMonth.length > 6 ? 'LLLLL' : 'LLL'),
      value: percent === null ? null : Math.max(percent, MIN_BAR_PERCENT),
      tone: getComplianceTone(percent),
      accessibilityLabel: `${monthName}: ${percent === null ? 'nothing due' : `${percent}% on time`}`,
      onPress: () =>
        openOccurrences(monthName, {
          ...filter,
          dueFrom: totals.month,
          dueThrough: month.endOf('month').toISODate(),
        }),
    };
  });
}

function ComplianceReport({
  compliance,
  filter,
}: {
  compliance: Compliance;
  filter: CategoryQuery;
}): ReactElement {
  const { currency } = useAirport();
  const { dueCount, onTimeCount, overdueCount, overdueCostCents, startDate } = compliance;
  if (dueCount === 0)
    return (
      <EmptyState
        icon={CalendarCheck}
        title="Nothing was due"
        message="Compliance appears once maintenance in this period is done or past its date."
      />
    );

  return (
    <>
      <Row align="stretch">
        <StatTile
          isLarge
          value={`${getCompliancePercent(compliance)}%`}
          label={`${formatNumber(onTimeCount)} of ${formatNumber(dueCount)} on time`}
          onPress={() => openOccurrences('Due in this period', { ...filter, dueFrom: startDate })}
        />
        <StatTile
          isLarge
          value={formatRoundedMoney(overdueCostCents, currency)}
          label={`in ${formatCount(overdueCount, 'overdue item')}`}
          accent={overdueCount > 0 ? 'danger' : undefined}
          onPress={() => openOccurrences('Overdue', { ...filter, outcome: 'overdue' })}
        />
      </Row>
      <Card isPadded>
        <Text variant="rowTitle" role="heading">
          Completed on time
        </Text>
        <BarChart
          bars={buildMonthBars(compliance, filter)}
          maxValue={100}
          formatValue={(value) => `${value}%`}
        />
      </Card>
      <SlipSection compliance={compliance} filter={filter} />
    </>
  );
}

export function ComplianceView({ filter, onFilterChange }: CategoryFilterProps): ReactElement {
  const [monthCount, setMonthCount] = useState(6);
  const state = useAirportView<Compliance>({
    path: '/pm-compliance',
    query: { ...filter, monthCount },
    entities: ['pm_occurrence', 'category'],
  });
  return (
    <>
      <ChipBar>
        <SelectChip
          title="Period"
          options={PERIOD_OPTIONS}
          value={monthCount}
          onChange={setMonthCount}
          isSelected={false}
        />
        <CategoryChips filter={filter} onFilterChange={onFilterChange} />
      </ChipBar>
      <ScrollContent onRefresh={state.refetch}>
        {state.status === 'ready' ? (
          <ComplianceReport compliance={state.data} filter={filter} />
        ) : (
          <LoadFallback state={state} />
        )}
      </ScrollContent>
    </>
  );
}
