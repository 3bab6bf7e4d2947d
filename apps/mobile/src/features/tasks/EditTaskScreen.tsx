import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { taskCollection } from './queries.ts';
import { TaskForm } from './TaskForm.tsx';

export function EditTaskScreen(): ReactElement {
  return <RouteRecord collection={taskCollection}>{(task) => <TaskForm task={task} />}</RouteRecord>;
}
