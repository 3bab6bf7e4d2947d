import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import { describeTriggers, isScheduleOverdue } from '@airfield/domain/maintenance/rules';
import type { PmSchedule } from '@airfield/domain/maintenance/schemas';
import { joinDetails } from '@airfield/domain/text/format';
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
import { useAssetLookup } from '../assets/catalog.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { OutcomeBadge } from './OutcomeBadge.tsx';
import { meterCollection } from './queries.ts';

export function PmScheduleBadges({
  schedule: { dueOccurrence, isPaused, nextDue },
}: {
  schedule: PmSchedule;
}): ReactElement {
  const clock = useAirportClock();
  return (
    <>
      {dueOccurrence && <OutcomeBadge occurrence={dueOccurrence} />}
      {isPaused && <Badge label="Paused" icon={Pause} />}
      {!dueOccurrence && !isPaused && (
        <Badge label={nextDue ? `Due ${formatDay(nextDue, clock)}` : 'Due by usage'} tone="primary" />
      )}
    </>
  );
}

export const PmScheduleRow = memo(function PmScheduleRow({
  schedule,
}: {
  schedule: PmSchedule;
}): ReactElement {
  const isOverdue = isScheduleOverdue(schedule, useAirportDate());
  const asset = useAssetLookup()(schedule.assetId);
  const { data: meter } = useRecord(meterCollection, schedule.meterId);
  return (
    <ListRow
      title={schedule.title}
      subtitle={joinDetails(asset && formatAssetTitle(asset), describeTriggers(schedule, meter?.unit))}
      leading={
        <IconTile
          icon={schedule.meterId ? Gauge : CalendarClock}
          tone={isOverdue ? 'danger' : 'primary'}
          size={48}
        />
      }
      onPress={() => router.push(`/pm-schedules/${schedule.id}`)}
    >
      <Row wrap>
        <PmScheduleBadges schedule={schedule} />
        <SyncBadge recordId={schedule.id} />
      </Row>
    </ListRow>
  );
});
