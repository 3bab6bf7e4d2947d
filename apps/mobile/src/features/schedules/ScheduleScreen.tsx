import { describeSchedule } from '@airfield/domain/schedules/describeSchedule';
import type { Schedule } from '@airfield/domain/schedules/schemas';
import { formatDate } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { goBack } from '../../ui/navigation.ts';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useScheduleMutations } from './mutations.ts';
import { NextDates } from './NextDates.tsx';
import { scheduleCollection, useAssigneeNames } from './queries.ts';
import { ScheduleInspections } from './ScheduleInspections.tsx';

function ScheduleMenu({ schedule }: { schedule: Schedule }): ReactElement {
  const { deleteSchedule } = useScheduleMutations();
  const renderDeleteSheet = (closeMenu: () => void): ReactElement => (
    <ConfirmSheet
      title={`Delete this schedule of “${schedule.name}”?`}
      message="Future inspections that nobody has started are removed. The others stay."
      confirmLabel="Delete"
      onConfirm={() => deleteSchedule(schedule) && goBack()}
      onClose={closeMenu}
    />
  );
  return (
    <OverflowMenu
      title={schedule.name}
      items={[
        {
          label: 'View template',
          icon: ClipboardList,
          onPress: () => router.push(`/templates/${schedule.templateId}`),
        },
        { label: 'Delete schedule', icon: Trash, isDestructive: true, renderSheet: renderDeleteSheet },
      ]}
    />
  );
}

function ScheduleDetail({
  schedule,
  onRefresh,
}: {
  schedule: Schedule;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { setSchedulePaused } = useScheduleMutations();
  const assigneeNames = useAssigneeNames(schedule.assigneeIds);

  return (
    <Screen title="Schedule" actions={<ScheduleMenu schedule={schedule} />}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={schedule.id} title={schedule.name}>
          {schedule.isPaused ? (
            <Badge label="Paused" tone="warning" />
          ) : (
            <Badge label="Active" tone="success" />
          )}
        </RecordHeading>
        {!schedule.isPaused && <NextDates {...schedule} />}
        <Card>
          {schedule.isPaused && <DetailRow label="Repeats" value={describeSchedule(schedule)} />}
          <DetailRow label="Assignees" value={assigneeNames} />
          <DetailRow label="Start date" value={formatDate(schedule.startDate, 'utc')} />
        </Card>
        <ScheduleInspections scheduleId={schedule.id} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={schedule.isPaused ? 'Resume' : 'Pause'}
          variant="muted"
          onPress={() => setSchedulePaused(schedule, !schedule.isPaused)}
        />
        <Button label="Edit schedule" onPress={() => router.push(`/schedules/${schedule.id}/edit`)} />
      </BottomBar>
    </Screen>
  );
}

export function ScheduleScreen(): ReactElement {
  return (
    <RouteRecord collection={scheduleCollection} permission="inspection:manage">
      {(schedule, refetch) => <ScheduleDetail schedule={schedule} onRefresh={refetch} />}
    </RouteRecord>
  );
}
