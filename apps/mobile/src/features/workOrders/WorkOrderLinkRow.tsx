import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useRecord } from '../../sync/useRecord.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { workOrderCollection } from './queries.ts';
import { WorkOrderStatusBadge } from './WorkOrderStatusBadge.tsx';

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
