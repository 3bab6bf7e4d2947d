import type { Meter } from '@airfield/domain/maintenance/meterSchemas';
import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatAge } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';

export const MeterRow = memo(function MeterRow({ meter }: { meter: Meter }): ReactElement {
  const clock = useAirportClock();
  const latest = meter.readings.at(-1);
  return (
    <ListRow
      title={meter.name}
      subtitle={joinDetails(meter.category, meter.subCategory)}
      leading={<IconTile icon={Gauge} size={48} />}
      onPress={() => router.push(`/meters/${meter.id}`)}
    >
      <Row wrap>
        <Badge
          label={latest ? `${formatNumber(latest.reading)} ${meter.unit}` : 'No reading yet'}
          tone={latest ? 'primary' : 'neutral'}
        />
        <SyncBadge
          recordId={meter.id}
          fallback={latest && <Text variant="caption">{formatAge(latest.readAt, clock)}</Text>}
        />
      </Row>
    </ListRow>
  );
});
