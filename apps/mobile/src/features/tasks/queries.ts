import { MAX_PAGE_SIZE } from '@airfield/domain/records/pagination';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { compareTasks } from '@airfield/domain/tasks/rules';
import {
  ACTIVE_TASK_STATUSES,
  TASK_STATUS_LABELS,
  type Task,
  type TaskStatus,
} from '@airfield/domain/tasks/schemas';
import { toInstant } from '@airfield/domain/time/airportTime';
import { useAirport } from '../../sync/airportContext.ts';
import { selectByStatus, type Collection } from '../../sync/collection.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { useRecordList } from '../../sync/useRecordList.ts';
import type { LoadState } from '../../ui/loadState.ts';

export const taskCollection: Collection<Task> = {
  entity: 'task',
  permission: 'task:update',
  activeSet: selectByStatus(ACTIVE_TASK_STATUSES),
  getTitle: (task) => task.title,
  hasForm: true,
  fields: {
    title: { label: 'Title' },
    description: { label: 'Description' },
    assigneeId: { label: 'Assignee', format: 'member' },
    dueAt: { label: 'Due', format: 'dateTime' },
    priority: { label: 'Priority', format: PRIORITY_LABELS },
    status: { label: 'Status', format: TASK_STATUS_LABELS },
  },
};

export interface TaskFilters {
  assigneeId: string | null;
  status: TaskStatus | 'not_done';
}

function matchesAssignee(task: Task, assigneeId: string | null): boolean {
  return assigneeId === null || task.assigneeId === assigneeId;
}

export function useTasks({ assigneeId, status }: TaskFilters): LoadState<Task[]> {
  const statuses = status === 'not_done' ? ACTIVE_TASK_STATUSES : [status];
  return useRecordList(taskCollection, {
    source: statuses.every((candidate) => ACTIVE_TASK_STATUSES.includes(candidate)) ? 'active' : 'history',
    query: { status: statuses, assigneeId },
    matches: (task) => statuses.includes(task.status) && matchesAssignee(task, assigneeId),
    compare: compareTasks,
  });
}

/** Returns the done tasks that last changed today. */
export function useTasksDoneToday(assigneeId: string | null): Task[] {
  const startOfToday = toInstant(useAirportDate(), '00:00', useAirport().timezone);
  const { data: tasks = [] } = useRecordHistory(taskCollection, {
    query: { status: 'done', assigneeId, updatedSince: startOfToday, limit: MAX_PAGE_SIZE },
    matches: (task) => task.status === 'done' && matchesAssignee(task, assigneeId),
  });
  return tasks;
}
