import { TASK_STATUS_LABELS, type TaskStatus } from '@airfield/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'neutral',
  in_progress: 'primary',
  done: 'success',
  cancelled: 'neutral',
};

export function TaskStatusBadge({ status }: { status: TaskStatus }): ReactElement {
  return <Badge label={TASK_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
