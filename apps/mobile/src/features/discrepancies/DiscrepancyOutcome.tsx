import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useRecord } from '../../sync/useRecord.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { Byline } from '../members/Byline.tsx';
import { workOrderCollection } from '../workOrders/queries.ts';
import { WorkOrderStatusBadge } from '../workOrders/WorkOrderStatusBadge.tsx';

export function WorkOrderLinkRow({ workOrderId }: { workOrderId: string }): ReactElement {
  const { data: workOrder, status } = useRecord(workOrderCollection, workOrderId);
  return (
    <ListRow
      title={workOrder ? formatWorkOrderNumber(workOrder) : 'Has a work order'}
      titleColor={status === 'no_access' ? 'text' : 'primary'}
      leading={<Icon icon={Wrench} color="textSecondary" />}
      trailing={workOrder && <WorkOrderStatusBadge status={workOrder.status} />}
      onPress={status === 'no_access' ? undefined : () => router.push(`/work-orders/${workOrderId}`)}
    />
  );
}

/** Who corrected or dismissed a discrepancy, when, and how or why. */
export function ResolutionNote({ discrepancy }: { discrepancy: Discrepancy }): ReactElement {
  const isCorrected = discrepancy.status === 'corrected';
  return (
    <Column gap="sm" padding="lg">
      <Text variant="label" color={isCorrected ? 'success' : 'textSecondary'}>
        {isCorrected ? 'Corrective action' : 'Reason for dismissal'}
      </Text>
      <Text selectable>{discrepancy.correctiveAction ?? discrepancy.dismissalReason}</Text>
      <Byline
        userId={discrepancy.correctedBy ?? discrepancy.dismissedBy}
        instant={discrepancy.correctedAt ?? discrepancy.dismissedAt}
      />
    </Column>
  );
}
