import type { WildlifeTrends, WildlifeYears } from '@airfield/domain/wildlife/trendSchemas';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useAirportView } from '../../../sync/useAirportView.ts';
import { ChipBar } from '../../../ui/Chip.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { LoadFallback } from '../../../ui/LoadFallback.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { ScrollContent } from '../../../ui/ScrollContent.tsx';
import { SelectChip } from '../../../ui/SelectChip.tsx';
import { SpeciesChip, TYPE_FILTER_LABELS } from '../filters.tsx';
import { useWildlifeTrends } from '../queries.ts';
import { HourChart } from './HourChart.tsx';
import { MonthChart } from './MonthChart.tsx';
import { FrequencyRanking, RiskRanking } from './SpeciesRankings.tsx';

function TrendCharts({
  trends,
  noun,
  year,
}: {
  trends: WildlifeTrends;
  noun: string;
  year?: number;
}): ReactElement {
  if (trends.byMonth.every((month) => month.eventCount + month.previousEventCount === 0)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={`No ${noun}s in this period`}
        message="Charts appear as reports are logged. Change the filters above to see others."
      />
    );
  }
  return (
    <>
      <MonthChart trends={trends} noun={noun} year={year} />
      <RiskRanking risks={trends.byRisk} />
      <HourChart trends={trends} noun={noun} />
      <FrequencyRanking bySpecies={trends.bySpecies} noun={noun} />
    </>
  );
}

export function TrendsTab(): ReactElement {
  const [typeFilter, setTypeFilter] = useState<keyof typeof TYPE_FILTER_LABELS>('strike');
  const [year, setYear] = useState<number>();
  const [species, setSpecies] = useState<string>();
  const type = typeFilter === 'all' ? undefined : typeFilter;
  const trends = useWildlifeTrends({ type, year, species });
  const { data: { years = [] } = {} } = useAirportView<WildlifeYears>({
    path: '/wildlife-trends/years',
    entities: ['wildlife_event'],
  });

  return (
    <>
      <ChipBar>
        <SelectChip
          title="Type"
          options={toOptions(TYPE_FILTER_LABELS)}
          value={typeFilter}
          isSelected={false}
          onChange={setTypeFilter}
        />
        <SelectChip
          title="Period"
          options={[
            { value: undefined, label: '12 months' },
            ...years.map((value) => ({ value, label: String(value) })),
          ]}
          value={year}
          isSelected={false}
          onChange={setYear}
        />
        <SpeciesChip species={species} onChange={setSpecies} />
      </ChipBar>
      <ScrollContent onRefresh={trends.refetch}>
        {trends.status === 'ready' ? (
          <TrendCharts trends={trends.data} noun={type ?? 'report'} year={year} />
        ) : (
          <LoadFallback state={trends} />
        )}
      </ScrollContent>
    </>
  );
}
