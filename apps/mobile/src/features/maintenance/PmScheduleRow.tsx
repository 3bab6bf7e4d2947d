import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import { describeTriggers, isScheduleOverdue } from '@airfield/domain/maintenance/rules';
import type { PmSchedule } from '@airfield/domain/maintenance/schemas';
import { formatDay } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Pause from 'lucide-react-native/icons/pause';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAssetLookup } from '../assets/catalog.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { OutcomeBadge } from './OutcomeBadge.tsx';
import { meterCollection } from './queries.ts';

export function PmScheduleBadges({
  schedule: { dueOccurrence, isPaused, nextDue, meterId },
}: {
  schedule: PmSchedule;
}): ReactElement {
  const clock = useAirportClock();
  const undatedLabel = meterId ? 'Due by usage' : 'Nothing due';
  return (
    <>
      {dueOccurrence && <OutcomeBadge occurrence={dueOccurrence} />}
      {isPaused && <Badge label="Paused" icon={Pause} />}
      {!dueOccurrence && !isPaused && (
        <Badge
          label={nextDue ? `Due ${formatDay(nextDue, clock)}` : undatedLabel}
          tone={nextDue || meterId ? 'primary' : 'neutral'}
        />
      )}
    </>
  );
}

export const PmScheduleRow = memo(function PmScheduleRow({
  schedule,
  iconSize,
}: {
  schedule: PmSchedule;
  iconSize?: number;
}): ReactElement {
  const isOverdue = isScheduleOverdue(schedule, useAirportDate());
  const asset = useAssetLookup()(schedule.assetId);
  const { data: meter } = useRecord(meterCollection, schedule.meterId);
  return (
    <ListRow
      title={schedule.title}
      subtitle={asset && formatAssetTitle(asset)}
      leading={
        <IconTile
          icon={schedule.meterId ? Gauge : CalendarClock}
          tone={isOverdue ? 'danger' : 'primary'}
          size={iconSize}
        />
      }
      onPress={() => router.push(`/pm-schedules/${schedule.id}`)}
    >
      <Row wrap>
        <PmScheduleBadges schedule={schedule} />
        <SyncBadge
          recordId={schedule.id}
          fallback={<Text variant="caption">{describeTriggers(schedule, meter?.unit)}</Text>}
        />
      </Row>
    </ListRow>
  );
});
