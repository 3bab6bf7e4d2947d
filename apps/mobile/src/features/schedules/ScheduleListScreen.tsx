import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useSchedules } from './queries.ts';
import { ScheduleRow } from './ScheduleRows.tsx';

function openNewSchedule(): void {
  router.push('/schedules/new');
}

export function ScheduleListScreen(): ReactElement {
  const canManage = usePermission('inspection:manage');
  return (
    <Screen
      title="Schedules"
      actions={canManage && <IconButton icon={Plus} label="New schedule" onPress={openNewSchedule} />}
    >
      <RecordList
        state={useSchedules()}
        renderRow={(schedule) => <ScheduleRow schedule={schedule} />}
        getSectionTitle={(schedule) => (schedule.isPaused ? 'Paused' : '')}
        empty={
          <EmptyState
            icon={CalendarClock}
            title="No schedules yet"
            message="Say when an inspection is due and who does it. You are alerted if it is late."
            action={{ label: 'Add a schedule', onPress: openNewSchedule }}
          />
        }
      />
    </Screen>
  );
}
