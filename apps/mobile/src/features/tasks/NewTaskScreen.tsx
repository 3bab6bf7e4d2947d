import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { TaskForm } from './TaskForm.tsx';

export function NewTaskScreen(): ReactElement {
  return (
    <PermissionGuard title="New task" permission="task:write">
      <TaskForm />
    </PermissionGuard>
  );
}
