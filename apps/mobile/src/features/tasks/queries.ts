import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { compareTasks } from '@airfield/domain/tasks/rules';
import {
  ACTIVE_TASK_STATUSES,
  TASK_STATUS_LABELS,
  type Task,
  type TaskStatus,
} from '@airfield/domain/tasks/schemas';
import { selectByStatus, type Collection } from '../../sync/collection.ts';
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

export function useTasks({ assigneeId, status }: TaskFilters): LoadState<Task[]> {
  const statuses = status === 'not_done' ? ACTIVE_TASK_STATUSES : [status];
  return useRecordList(taskCollection, {
    source: statuses.every((candidate) => ACTIVE_TASK_STATUSES.includes(candidate)) ? 'active' : 'history',
    query: { status: statuses, assigneeId },
    matches: (task) =>
      statuses.includes(task.status) && (assigneeId === null || task.assigneeId === assigneeId),
    compare: compareTasks,
  });
}
