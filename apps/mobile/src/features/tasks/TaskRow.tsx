import { isTaskOverdue } from '@airfield/domain/tasks/rules';
import type { Task } from '@airfield/domain/tasks/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { CheckRow } from '../../ui/CheckRow.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useMemberNames } from '../members/queries.ts';
import { PriorityBadge } from '../records/PriorityBadge.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useTaskMutations } from './mutations.ts';
import { TaskStatusBadge } from './TaskStatusBadge.tsx';

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const { setTaskStatus } = useTaskMutations();
  const isOverdue = isTaskOverdue(task, clock.now);
  const hasRaisedPriority = task.priority === 'high' || task.priority === 'urgent';

  return (
    <CheckRow
      label={`Done: ${task.title}`}
      isChecked={task.status === 'done'}
      onChange={(isDone) => setTaskStatus(task, isDone ? 'done' : 'open')}
    >
      <ListRow
        title={task.title}
        subtitle={joinDetails(
          task.assigneeId ? getMemberName(task.assigneeId) : 'Unassigned',
          task.dueAt && formatDayAndTime(task.dueAt, clock),
        )}
        trailing={<SyncBadge recordId={task.id} fallback={<TaskStatusBadge status={task.status} />} />}
        onPress={() => router.push(`/tasks/${task.id}`)}
      >
        {(isOverdue || hasRaisedPriority) && (
          <Row wrap>
            {isOverdue && <Badge label="Overdue" tone="danger" />}
            {hasRaisedPriority && <PriorityBadge priority={task.priority} />}
          </Row>
        )}
      </ListRow>
    </CheckRow>
  );
});
