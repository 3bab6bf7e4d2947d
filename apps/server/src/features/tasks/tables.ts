import type { Task } from '@airfield/domain/tasks/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type TaskRow = Omit<Task, 'comments' | 'media'>;

export interface TaskTables {
  tasks: RecordTable<TaskRow, 'description' | 'priority' | 'status'>;
}
