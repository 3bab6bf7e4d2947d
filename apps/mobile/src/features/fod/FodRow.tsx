import { isOnRunway } from '@airfield/domain/fod/rules';
import { FOD_TYPE_LABELS, SURFACE_LABELS, type FodReport } from '@airfield/domain/fod/schemas';
import { capitalizeText, joinDetails } from '@airfield/domain/text/format';
import { formatAge } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import Bolt from 'lucide-react-native/icons/bolt';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import type { Tone } from '../../ui/theme.ts';
import { RecordThumbnail } from '../media/RecordThumbnail.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';

export function getFodStatus(report: FodReport): { label: string; tone: Tone } {
  if (report.removed) return { label: 'Removed', tone: 'success' };
  return isOnRunway(report)
    ? { label: 'Debris on runway', tone: 'danger' }
    : { label: 'Not removed', tone: 'warning' };
}

export function FodLocationBadge({ report }: { report: FodReport }): ReactElement {
  return report.locationName ? (
    <LocationBadge locationName={report.locationName} />
  ) : (
    <Badge label={SURFACE_LABELS[report.surface]} />
  );
}

export const FodRow = memo(function FodRow({ report }: { report: FodReport }): ReactElement {
  const clock = useAirportClock();
  return (
    <ListRow
      title={report.item}
      subtitle={capitalizeText(
        joinDetails(report.type && FOD_TYPE_LABELS[report.type], formatAge(report.foundAt, clock)),
      )}
      leading={
        <RecordThumbnail
          record={report}
          icon={Bolt}
          tone={report.removed ? 'neutral' : getFodStatus(report).tone}
        />
      }
      onPress={() => router.push(`/fod-reports/${report.id}`)}
    >
      <Row wrap>
        <FodLocationBadge report={report} />
        {!report.removed && <Badge {...getFodStatus(report)} />}
        <SyncBadge recordId={report.id} />
      </Row>
    </ListRow>
  );
});
