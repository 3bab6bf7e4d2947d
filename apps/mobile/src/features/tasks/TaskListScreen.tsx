import { getDuePeriodLabel, isTaskActive } from '@airfield/domain/tasks/rules';
import { TASK_STATUS_LABELS, type Task } from '@airfield/domain/tasks/schemas';
import { unionBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { ChipBar } from '../../ui/Chip.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { useMemberNames } from '../members/queries.ts';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { useTasks, useTasksDoneToday, type TaskFilters } from './queries.ts';
import { TaskRow } from './TaskRow.tsx';

const DEFAULT_FILTERS: TaskFilters = { assigneeId: null, status: 'not_done' };
const STATUS_FILTER_LABELS = { not_done: 'Not done', ...TASK_STATUS_LABELS };
const ANY_ASSIGNEE_OPTION = {
  value: null,
  label: 'Anyone',
  leading: <IconTile icon={UsersRound} tone="neutral" isRound />,
};

function openNewTask(): void {
  router.push('/tasks/new');
}

export function TaskListScreen(): ReactElement {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const isNotDoneList = filters.status === 'not_done';
  const tasksDoneToday = useTasksDoneToday(filters.assigneeId);
  // A finished task stays in view for the day, so that its change is seen and a wrong tick can be undone.
  const tasks = mapLoadState(useTasks(filters), (matchingTasks) =>
    isNotDoneList ? unionBy(matchingTasks, tasksDoneToday, ({ id }) => id) : matchingTasks,
  );
  const clock = useAirportClock();
  const canWrite = usePermission('task:write');
  const memberOptions = useMemberOptions();
  const getMemberName = useMemberNames();

  const isFiltered = filters.assigneeId !== null || !isNotDoneList;

  function getSectionTitle(task: Task): string {
    if (isTaskActive(task)) return getDuePeriodLabel(task, clock);
    return isNotDoneList ? 'Done today' : '';
  }

  const emptyState = isFiltered ? (
    <NoMatches
      filterLabels={[
        getMemberName(filters.assigneeId),
        !isNotDoneList && STATUS_FILTER_LABELS[filters.status],
      ]}
      onClear={() => setFilters(DEFAULT_FILTERS)}
    />
  ) : (
    <EmptyState
      icon={ListChecks}
      title="No open tasks"
      message={
        canWrite
          ? 'Give someone on your team a task, and follow its progress here.'
          : 'Tasks given to you appear here.'
      }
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
            options={[ANY_ASSIGNEE_OPTION, ...memberOptions]}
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
        getSectionTitle={getSectionTitle}
        empty={emptyState}
      />
    </Screen>
  );
}
