import type { Membership } from '@airfield/domain/members/schemas';
import { canSignWorkOrder } from '@airfield/domain/workOrders/reviewSteps';
import { canPerformAction, isWorkOrderOverdue } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import type { AttentionItem } from '../home/attentionItem.ts';
import { RecordThumbnail } from '../media/RecordThumbnail.tsx';
import { workOrderCollection } from './queries.ts';

type Reason = Required<BadgeProps>;

function getAttentionReason(workOrder: WorkOrder, membership: Membership, now: string): Reason | null {
  if (canSignWorkOrder(membership, workOrder))
    return { label: 'Ready to sign', tone: 'review', icon: Signature };
  if (canPerformAction(membership, workOrder, 'approve'))
    return { label: 'To approve', tone: 'warning', icon: Wrench };
  if (isWorkOrderOverdue(workOrder, now)) return { label: 'Overdue', tone: 'danger', icon: Wrench };
  if (workOrder.status === 'open' && workOrder.priority === 'urgent')
    return { label: 'To assign', tone: 'danger', icon: Wrench };
  if (workOrder.status === 'in_progress' && workOrder.assigneeId === membership.userId)
    return { label: 'Assigned to you', tone: 'primary', icon: Wrench };
  return null;
}

function WorkOrderAttentionRow({
  workOrder,
  reason,
}: {
  workOrder: WorkOrder;
  reason: Reason;
}): ReactElement {
  return (
    <ListRow
      title={workOrder.title}
      leading={
        <RecordThumbnail
          record={{ id: workOrder.id, media: [...workOrder.media, ...workOrder.discrepancyMedia] }}
          icon={reason.icon}
          tone={reason.tone}
        />
      }
      onPress={() => router.push(`/work-orders/${workOrder.id}`)}
    >
      <Row wrap>
        <LocationBadge locationName={workOrder.locationName} />
        <Badge label={reason.label} tone={reason.tone} />
      </Row>
    </ListRow>
  );
}

export function useWorkOrderAttentionItems(): LoadState<AttentionItem[]> {
  const membership = useMembership();
  const { now } = useAirportClock();
  return mapLoadState(useActiveRecords(workOrderCollection), (workOrders) =>
    workOrders.flatMap((workOrder): AttentionItem[] => {
      const reason = getAttentionReason(workOrder, membership, now);
      if (!reason) return [];
      return [
        {
          id: workOrder.id,
          level: workOrder.priority === 'urgent' ? 'critical' : 'action',
          row: <WorkOrderAttentionRow workOrder={workOrder} reason={reason} />,
        },
      ];
    }),
  );
}
