import { FOD_TYPE_LABELS, SURFACE_LABELS, type FodSummary } from '@airfield/domain/fod/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { round, sumBy } from 'es-toolkit/math';
import Bolt from 'lucide-react-native/icons/bolt';
import { useMemo, useState, type ReactElement } from 'react';
import { useAirportView } from '../../sync/useAirportView.ts';
import { BarRow } from '../../ui/BarRow.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip, ChipBar } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { StatTile } from '../../ui/StatTile.tsx';
import type { Tone } from '../../ui/theme.ts';
import { EnlargeableMap } from '../map/EnlargeableMap.tsx';

const PERIODS = [
  { dayCount: 30, label: '30 days' },
  { dayCount: 90, label: '90 days' },
  { dayCount: 365, label: '12 months' },
];
const MAP_HEIGHT = 240;

interface CountSectionProps {
  title: string;
  /** In descending order of `reportCount`. */
  groups: { label: string; reportCount: number; tone?: Tone }[];
}

function CountSection({ title, groups }: CountSectionProps): ReactElement | null {
  const maxCount = groups[0]?.reportCount;
  if (!maxCount) return null;
  return (
    <Section title={title}>
      <Card>
        {groups.map(({ label, reportCount, tone }) => (
          <BarRow
            key={label}
            title={label}
            valueText={formatCount(reportCount, 'report')}
            ratio={reportCount / maxCount}
            tone={tone}
          />
        ))}
      </Card>
    </Section>
  );
}

function NoReports({ message }: { message: string }): ReactElement {
  return <EmptyState icon={Bolt} title="Nothing in this period" message={message} />;
}

function HotSpots({ summary: { positions, byLocation } }: { summary: FodSummary }): ReactElement {
  const heatPoints = useMemo(() => positions.map((position) => ({ position, reportCount: 1 })), [positions]);
  if (positions.length === 0)
    return <NoReports message="Reports with a pin show here where debris collects." />;

  return (
    <>
      <EnlargeableMap title="Hot spots" height={MAP_HEIGHT} heatPoints={heatPoints} />
      <CountSection
        title="Where debris collects"
        groups={byLocation.map(({ locationName, reportCount }) => ({
          label: locationName ?? 'Away from the pavement',
          reportCount,
        }))}
      />
    </>
  );
}

function Counts({ summary, dayCount }: { summary: FodSummary; dayCount: number }): ReactElement {
  const { bySurface, byType } = summary;
  const totalCount = sumBy(bySurface, (group) => group.reportCount);
  const runwayCount = bySurface.find(({ surface }) => surface === 'runway')?.reportCount ?? 0;
  if (totalCount === 0) return <NoReports message="Reports are counted here by type and surface." />;

  return (
    <>
      <Row align="stretch">
        <StatTile label="Total" value={totalCount} />
        <StatTile label="Per week" value={round((7 * totalCount) / dayCount, 1)} />
        <StatTile label="On runway" value={runwayCount} accent="danger" />
      </Row>
      <CountSection
        title="By surface"
        groups={bySurface.map(({ surface, reportCount }) => ({
          label: SURFACE_LABELS[surface],
          reportCount,
          tone: surface === 'runway' ? 'danger' : 'primary',
        }))}
      />
      <CountSection
        title="By type"
        groups={byType.map(({ type, reportCount }) => ({
          label: type ? FOD_TYPE_LABELS[type] : 'No type recorded',
          reportCount,
        }))}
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
      <ScrollContent key={tab} onRefresh={state.refetch}>
        {state.status !== 'ready' && <LoadFallback state={state} />}
        {state.data && tab === 'hotSpots' && <HotSpots summary={state.data} />}
        {state.data && tab === 'counts' && <Counts summary={state.data} dayCount={dayCount} />}
      </ScrollContent>
    </>
  );
}
