import type { Meter } from '@airfield/domain/maintenance/meterSchemas';
import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { AssetCard } from './AssetCard.tsx';
import { PmScheduleRow } from './PmScheduleRow.tsx';
import { meterCollection, usePmSchedules } from './queries.ts';
import { ReadingChart } from './ReadingChart.tsx';
import { ReadingSection } from './ReadingSection.tsx';
import { ReadingSheet } from './ReadingSheet.tsx';

function MeterDetail({
  meter,
  onRefresh,
}: {
  meter: Meter;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const canWrite = usePermission('meter:write');
  const deleteItem = useDeleteMenuItem(meterCollection, meter);
  const { data: schedules = [] } = usePmSchedules({ meterId: meter.id });
  const [isAddingReading, setIsAddingReading] = useState(false);
  const latestReading = meter.readings.at(-1);
  const editItem = {
    label: 'Edit meter',
    icon: Pencil,
    onPress: () => router.push(`/meters/${meter.id}/edit`),
  };

  return (
    <Screen
      title="Meter"
      actions={canWrite && <OverflowMenu title={meter.name} items={[editItem, deleteItem]} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={meter.id} title={meter.name}>
          <Badge label={joinDetails(meter.category, meter.subCategory)} />
        </RecordHeading>
        {latestReading && (
          <Card isPadded>
            <Text variant="largeTitle">
              {formatNumber(latestReading.reading)} <Text color="textSecondary">{meter.unit}</Text>
            </Text>
            {meter.readings.length > 1 && <ReadingChart readings={meter.readings} />}
          </Card>
        )}
        <AssetCard assetId={meter.assetId} />
        {schedules.length > 0 && (
          <Section title="Schedules">
            <Card>
              {schedules.map((schedule) => (
                <PmScheduleRow key={schedule.id} schedule={schedule} />
              ))}
            </Card>
          </Section>
        )}
        <ReadingSection meter={meter} />
      </ScrollContent>
      <BottomBar>
        <Button label="Add reading" icon={Plus} onPress={() => setIsAddingReading(true)} />
      </BottomBar>
      {isAddingReading && <ReadingSheet meter={meter} onClose={() => setIsAddingReading(false)} />}
    </Screen>
  );
}

export function MeterScreen(): ReactElement {
  return (
    <RouteRecord collection={meterCollection}>
      {(meter, refetch) => <MeterDetail meter={meter} onRefresh={refetch} />}
    </RouteRecord>
  );
}
