import { isTaskActive, isTaskOverdue } from '@airfield/domain/tasks/rules';
import type { Task } from '@airfield/domain/tasks/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { CommentSection } from '../comments/CommentSection.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { useMemberNames } from '../members/queries.ts';
import { AssigneeRow } from '../records/AssigneeRow.tsx';
import { PriorityBadge } from '../records/PriorityBadge.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { AssignTaskButton } from './AssignTaskButton.tsx';
import { useTaskMutations } from './mutations.ts';
import { taskCollection } from './queries.ts';
import { TaskMenu } from './TaskMenu.tsx';
import { TaskStatusBadge } from './TaskStatusBadge.tsx';

function TaskActions({ task }: { task: Task }): ReactElement {
  const { setTaskStatus } = useTaskMutations();
  return (
    <BottomBar>
      {task.status === 'open' && (
        <Button label="Start" variant="muted" onPress={() => setTaskStatus(task, 'in_progress')} />
      )}
      {isTaskActive(task) ? (
        <Button label="Mark done" icon={Check} onPress={() => setTaskStatus(task, 'done')} />
      ) : (
        <Button label="Reopen" variant="muted" onPress={() => setTaskStatus(task, 'open')} />
      )}
    </BottomBar>
  );
}

export function TaskScreen(): ReactElement {
  const clock = useAirportClock();
  const canAssign = usePermission('task:write');
  const getMemberName = useMemberNames();
  return (
    <RouteRecord collection={taskCollection}>
      {(task, refetch) => (
        <Screen title="Task" actions={<TaskMenu task={task} />}>
          <ScrollContent onRefresh={refetch}>
            <RecordHeading recordId={task.id} title={task.title}>
              <TaskStatusBadge status={task.status} />
              <PriorityBadge priority={task.priority} />
              {isTaskOverdue(task, clock.now) && <Badge label="Overdue" tone="danger" />}
            </RecordHeading>
            <Card>
              <AssigneeRow
                assigneeId={task.assigneeId}
                dueAt={task.dueAt}
                action={canAssign && isTaskActive(task) && <AssignTaskButton task={task} />}
              />
              <Column gap="sm" padding="lg">
                {task.description ? <Text selectable>{task.description}</Text> : null}
                <Text variant="caption">
                  {joinDetails(
                    `Added by ${getMemberName(task.createdBy) ?? 'a supervisor'}`,
                    formatDayAndTime(task.createdAt, clock),
                  )}
                </Text>
              </Column>
            </Card>
            <MediaSection entity="task" record={task} recordTitle={task.title} />
            <CommentSection
              entity="task"
              recordId={task.id}
              recordTitle={task.title}
              comments={task.comments}
            />
          </ScrollContent>
          <TaskActions task={task} />
        </Screen>
      )}
    </RouteRecord>
  );
}
