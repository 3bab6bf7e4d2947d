import { isTaskOverdue } from '@airfield/domain/tasks/rules';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { useTasks } from './queries.ts';
import { TaskRow } from './TaskRow.tsx';

/** Overdue tasks, and the user's own. */
export function useTaskAttentionItems(): LoadState<AttentionItem[]> {
  const { userId } = useMembership();
  const { now } = useAirportClock();
  return mapLoadState(useTasks({ assigneeId: null, status: 'not_done' }), (tasks) =>
    tasks
      .filter((task) => isTaskOverdue(task, now) || task.assigneeId === userId)
      .map((task) => ({
        id: task.id,
        level: task.priority === 'urgent' ? 'critical' : 'routine',
        row: <TaskRow task={task} />,
      })),
  );
}
