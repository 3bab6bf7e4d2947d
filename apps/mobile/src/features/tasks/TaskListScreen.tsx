import { getDuePeriodLabel, isTaskActive } from '@airfield/domain/tasks/rules';
import { TASK_STATUS_LABELS } from '@airfield/domain/tasks/schemas';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { useMemberNames } from '../members/queries.ts';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { useTasks, type TaskFilters } from './queries.ts';
import { TaskRow } from './TaskRow.tsx';

const DEFAULT_FILTERS: TaskFilters = { assigneeId: null, status: 'not_done' };
const STATUS_FILTER_LABELS = { not_done: 'Not done', ...TASK_STATUS_LABELS };

function openNewTask(): void {
  router.push('/tasks/new');
}

export function TaskListScreen(): ReactElement {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const tasks = useTasks(filters);
  const clock = useAirportClock();
  const canWrite = usePermission('task:write');
  const memberOptions = useMemberOptions();
  const getMemberName = useMemberNames();

  const isFiltered = filters.assigneeId !== null || filters.status !== 'not_done';
  const emptyState = isFiltered ? (
    <NoMatches
      filterLabels={[getMemberName(filters.assigneeId), STATUS_FILTER_LABELS[filters.status]]}
      onClear={() => setFilters(DEFAULT_FILTERS)}
    />
  ) : (
    <EmptyState
      icon={ListChecks}
      title="No open tasks"
      message={canWrite ? 'Give your team a task and follow it live.' : 'Tasks given to you appear here.'}
      action={canWrite && { label: 'Add a task', onPress: openNewTask }}
    />
  );

  return (
    <Screen
      title="Tasks"
      actions={canWrite && <IconButton icon={Plus} label="New task" onPress={openNewTask} />}
    >
      <ChipBar>
        {canWrite && (
          <SelectChip
            title="Assignee"
            options={[{ value: null, label: 'Anyone' }, ...memberOptions]}
            value={filters.assigneeId}
            onChange={(assigneeId) => setFilters({ ...filters, assigneeId })}
          />
        )}
        <SelectChip
          title="Status"
          options={toOptions(STATUS_FILTER_LABELS)}
          value={filters.status}
          onChange={(status) => setFilters({ ...filters, status })}
        />
      </ChipBar>
      <RecordList
        state={tasks}
        renderRow={(task) => <TaskRow task={task} />}
        getSectionTitle={(task) => (isTaskActive(task) ? getDuePeriodLabel(task, clock) : '')}
        empty={emptyState}
      />
    </Screen>
  );
}
