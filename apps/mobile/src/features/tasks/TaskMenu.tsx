import { isTaskActive } from '@airfield/domain/tasks/rules';
import type { Task } from '@airfield/domain/tasks/schemas';
import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { useTaskMutations } from './mutations.ts';
import { taskCollection } from './queries.ts';

export function TaskMenu({ task }: { task: Task }): ReactElement {
  const canWrite = usePermission('task:write');
  const { setTaskStatus } = useTaskMutations();
  const deleteItem = useDeleteMenuItem(taskCollection, task);
  return (
    <OverflowMenu
      title={task.title}
      items={[
        { label: 'Edit task', icon: Pencil, onPress: () => router.push(`/tasks/${task.id}/edit`) },
        isTaskActive(task) && {
          label: 'Cancel task',
          icon: CircleX,
          onPress: () => setTaskStatus(task, 'cancelled'),
        },
        canWrite && deleteItem,
      ]}
    />
  );
}
