import {
  TASK_STATUS_LABELS,
  type Task,
  type TaskFields,
  type TaskStatus,
} from '@airfield/domain/tasks/schemas';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { taskCollection } from './queries.ts';

interface TaskMutations {
  createTask: (id: string, fields: TaskFields) => boolean;
  editTask: (task: Task, fields: TaskFields) => boolean;
  assignTask: (task: Task, assigneeId: string) => boolean;
  setTaskStatus: (task: Task, status: TaskStatus) => boolean;
}

export function useTaskMutations(): TaskMutations {
  const { createRecord, updateRecord } = useRecordMutations(taskCollection);
  return {
    createTask: (id, fields) =>
      createRecord(
        { id, ...fields },
        { status: 'open', comments: [], media: [] },
        { isUrgent: fields.priority === 'urgent' },
      ),
    editTask: updateRecord,
    assignTask: (task, assigneeId) =>
      updateRecord(
        task,
        { assigneeId },
        { confirmation: 'Task assigned', isUrgent: task.priority === 'urgent' },
      ),
    setTaskStatus: (task, status) =>
      updateRecord(
        task,
        { status },
        { confirmation: `Task marked ${TASK_STATUS_LABELS[status].toLowerCase()}` },
      ),
  };
}
