import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { formatAge } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Text } from '../../ui/Text.tsx';
import { RecordThumbnail } from '../media/RecordThumbnail.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { SEVERITY_TONES, SeverityBadge } from './DiscrepancyBadges.tsx';

export const DiscrepancyRow = memo(function DiscrepancyRow({
  discrepancy,
  isPressable = true,
}: {
  discrepancy: Discrepancy;
  isPressable?: boolean;
}): ReactElement {
  const clock = useAirportClock();
  return (
    <ListRow
      title={discrepancy.description}
      leading={
        <RecordThumbnail
          record={discrepancy}
          icon={TriangleAlert}
          tone={SEVERITY_TONES[discrepancy.severity]}
        />
      }
      onPress={isPressable ? () => router.push(`/discrepancies/${discrepancy.id}`) : undefined}
    >
      <Row wrap>
        <LocationBadge locationName={discrepancy.locationName} />
        <SeverityBadge severity={discrepancy.severity} />
        <SyncBadge
          recordId={discrepancy.id}
          fallback={<Text variant="caption">{formatAge(discrepancy.reportedAt, clock)}</Text>}
        />
      </Row>
    </ListRow>
  );
});
