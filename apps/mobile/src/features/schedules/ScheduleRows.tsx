import { describeSchedule } from '@airfield/domain/schedules/describeSchedule';
import type { Schedule } from '@airfield/domain/schedules/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, type ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SyncBadgeOrChevron } from '../sync/SyncBadge.tsx';
import { useAssigneeNames } from './queries.ts';

function BaseRow({
  schedule,
  title,
  subtitle,
}: {
  schedule: Schedule;
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={CalendarClock} tone={schedule.isPaused ? 'neutral' : 'primary'} />}
      trailing={<SyncBadgeOrChevron recordId={schedule.id} />}
      onPress={() => router.push(`/schedules/${schedule.id}`)}
    />
  );
}

export const ScheduleRow = memo(function ScheduleRow({ schedule }: { schedule: Schedule }): ReactElement {
  const assigneeNames = useAssigneeNames(schedule.assigneeIds);
  return (
    <BaseRow
      schedule={schedule}
      title={schedule.name}
      subtitle={`${describeSchedule(schedule)}\n${assigneeNames}`}
    />
  );
});

/** For a screen that already names the template. */
export function ScheduleLinkRow({ schedule }: { schedule: Schedule }): ReactElement {
  const assigneeNames = useAssigneeNames(schedule.assigneeIds);
  return (
    <BaseRow
      schedule={schedule}
      title={describeSchedule(schedule)}
      subtitle={joinDetails(schedule.isPaused && 'Paused', assigneeNames)}
    />
  );
}
