import { FOD_TYPE_LABELS, SURFACE_LABELS, type FodSummary } from '@airfield/domain/fod/schemas';
import { formatCount } from '@airfield/domain/text/format';
import Bolt from 'lucide-react-native/icons/bolt';
import { useState, type ReactElement } from 'react';
import { useAirportView } from '../../sync/useAirportView.ts';
import { BarRow } from '../../ui/BarRow.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip, ChipBar } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { AirfieldMap } from '../map/AirfieldMap.tsx';

const PERIODS = [
  { dayCount: 30, label: '30 days' },
  { dayCount: 90, label: '90 days' },
  { dayCount: 365, label: '12 months' },
];

function CountSection<Group extends { reportCount: number }>({
  title,
  groups,
  getLabel,
}: {
  title: string;
  groups: Group[];
  getLabel: (group: Group) => string;
}): ReactElement | null {
  const maxCount = groups[0]?.reportCount;
  if (!maxCount) return null;
  return (
    <Section title={title}>
      <Card>
        {groups.map((group) => (
          <BarRow
            key={getLabel(group)}
            title={getLabel(group)}
            valueText={formatCount(group.reportCount, 'report')}
            ratio={group.reportCount / maxCount}
          />
        ))}
      </Card>
    </Section>
  );
}

function SummarySections({
  summary,
  tab,
}: {
  summary: FodSummary;
  tab: 'hotSpots' | 'counts';
}): ReactElement {
  const isEmpty = (tab === 'counts' ? summary.byType : summary.positions).length === 0;
  if (isEmpty)
    return (
      <EmptyState
        icon={Bolt}
        title="Nothing in this period"
        message={
          tab === 'counts'
            ? 'Reports are counted here by type and surface.'
            : 'Reports with a pin show here where debris collects.'
        }
      />
    );
  if (tab === 'hotSpots')
    return (
      <CountSection
        title="Where debris collects"
        groups={summary.byLocation}
        getLabel={({ locationName }) => locationName ?? ''}
      />
    );
  return (
    <>
      <CountSection
        title="By surface"
        groups={summary.bySurface}
        getLabel={({ surface }) => SURFACE_LABELS[surface]}
      />
      <CountSection
        title="By type"
        groups={summary.byType}
        getLabel={({ type }) => (type ? FOD_TYPE_LABELS[type] : 'No type recorded')}
      />
    </>
  );
}

export function FodSummaryView({ tab }: { tab: 'hotSpots' | 'counts' }): ReactElement {
  const [dayCount, setDayCount] = useState(90);
  const state = useAirportView<FodSummary>({
    path: '/fod-summary',
    query: { dayCount },
    entities: ['fod_report'],
  });
  return (
    <>
      <ChipBar>
        {PERIODS.map((period) => (
          <Chip
            key={period.label}
            role="radio"
            label={period.label}
            isSelected={period.dayCount === dayCount}
            onPress={() => setDayCount(period.dayCount)}
          />
        ))}
      </ChipBar>
      {tab === 'hotSpots' && (
        <Column style={{ height: '40%', flexShrink: 0 }}>
          <AirfieldMap heatPositions={state.data?.positions} />
        </Column>
      )}
      <ScrollContent onRefresh={state.refetch}>
        {state.status === 'ready' ? (
          <SummarySections summary={state.data} tab={tab} />
        ) : (
          <LoadFallback state={state} />
        )}
      </ScrollContent>
    </>
  );
}
