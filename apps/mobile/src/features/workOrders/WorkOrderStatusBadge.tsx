import { WORK_ORDER_STATUS_LABELS, type WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/theme.ts';

export const WORK_ORDER_STATUS_TONES: Record<WorkOrderStatus, Tone> = {
  pending_approval: 'warning',
  open: 'primary',
  in_progress: 'primary',
  in_review: 'review',
  closed: 'success',
  rejected: 'danger',
};

export function WorkOrderStatusBadge({ status }: { status: WorkOrderStatus }): ReactElement {
  return <Badge label={WORK_ORDER_STATUS_LABELS[status]} tone={WORK_ORDER_STATUS_TONES[status]} />;
}
