import type { Meter } from '@airfield/domain/maintenance/meterSchemas';
import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatAge } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Button } from '../../ui/Button.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';

interface MeterRowProps {
  meter: Meter;
  onAddReading: (meterId: string) => void;
}

export const MeterRow = memo(function MeterRow({ meter, onAddReading }: MeterRowProps): ReactElement {
  const clock = useAirportClock();
  const latestReading = meter.readings.at(-1);
  return (
    <>
      <ListRow
        title={meter.name}
        subtitle={joinDetails(meter.category, meter.subCategory)}
        leading={<IconTile icon={Gauge} />}
        onPress={() => router.push(`/meters/${meter.id}`)}
      />
      <Row padding="lg" style={{ paddingTop: 0 }}>
        <Column fill align="flex-start">
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={{ alignSelf: 'stretch' }}>
            {latestReading ? formatNumber(latestReading.reading) : '–'}{' '}
            <Text color="textSecondary">{meter.unit}</Text>
          </Text>
          <SyncBadge
            recordId={meter.id}
            fallback={
              <Text variant="caption">
                {latestReading ? `Read ${formatAge(latestReading.readAt, clock)}` : 'No reading yet'}
              </Text>
            }
          />
        </Column>
        <Button
          label="Reading"
          accessibilityLabel={`Add a reading of ${meter.name}`}
          icon={Plus}
          variant="tinted"
          isCompact
          onPress={() => onAddReading(meter.id)}
        />
      </Row>
    </>
  );
});
