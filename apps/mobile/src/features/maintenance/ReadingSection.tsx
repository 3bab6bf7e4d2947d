import { canRemoveReading } from '@airfield/domain/maintenance/meterRules';
import type { Meter, MeterReading } from '@airfield/domain/maintenance/meterSchemas';
import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useMemberNames } from '../members/queries.ts';
import { useMeterMutations } from './mutations.ts';

function ReadingChange({
  current,
  previous,
}: {
  current: MeterReading;
  previous?: MeterReading;
}): ReactElement | null {
  if (current.isReplacement) return <Badge label="New meter" tone="warning" />;
  if (!previous || current.reading < previous.reading) return null;
  return <Text color="textSecondary">{`+${formatNumber(current.reading - previous.reading)}`}</Text>;
}

export function ReadingSection({ meter }: { meter: Meter }): ReactElement {
  const clock = useAirportClock();
  const membership = useMembership();
  const getMemberName = useMemberNames();
  const { removeReading } = useMeterMutations(meter);
  const [readingToRemove, setReadingToRemove] = useState<MeterReading | null>(null);
  const readings = [...meter.readings].reverse();
  const [latestReading] = readings;
  const formatReading = ({ reading }: MeterReading): string => `${formatNumber(reading)} ${meter.unit}`;

  if (!latestReading)
    return (
      <EmptyState icon={Gauge} title="No readings yet" message="Usage is counted from the first reading." />
    );
  return (
    <Section
      title="Recent readings"
      action={
        canRemoveReading(membership, latestReading) && (
          <TextButton label="Remove latest" onPress={() => setReadingToRemove(latestReading)} />
        )
      }
    >
      <Card>
        {readings.map((reading, index) => (
          <ListRow
            key={reading.id}
            title={formatReading(reading)}
            subtitle={joinDetails(getMemberName(reading.readBy), formatDayAndTime(reading.readAt, clock))}
            trailing={<ReadingChange current={reading} previous={readings[index + 1]} />}
          />
        ))}
      </Card>
      {readingToRemove && (
        <ConfirmSheet
          title={`Remove the reading of ${formatReading(readingToRemove)}?`}
          message="It will no longer count toward a service. Any work order that it raised is kept."
          confirmLabel="Remove reading"
          onConfirm={() => removeReading(readingToRemove.id)}
          onClose={() => setReadingToRemove(null)}
        />
      )}
    </Section>
  );
}
