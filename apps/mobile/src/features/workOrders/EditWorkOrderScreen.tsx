import { isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import { WORK_ORDER_STATUS_LABELS, type WorkOrder } from '@airfield/domain/workOrders/schemas';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { goBack } from '../../ui/navigation.ts';
import { Screen } from '../../ui/Screen.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { WorkOrderForm } from './form/WorkOrderForm.tsx';
import { workOrderCollection } from './queries.ts';

function renderForm(workOrder: WorkOrder): ReactElement {
  if (isWorkOrderUnfinished(workOrder)) {
    return (
      <WorkOrderForm
        draftKey={`work-order:${workOrder.id}`}
        initialFields={workOrder}
        workOrder={workOrder}
      />
    );
  }
  return (
    <Screen title="Edit work order" variant="form">
      <EmptyState
        icon={LockIcon}
        title={`This work order is ${WORK_ORDER_STATUS_LABELS[workOrder.status].toLowerCase()}`}
        message="Its content can no longer change. You can still add comments, files and invoices."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}

export function EditWorkOrderScreen(): ReactElement {
  return <RouteRecord collection={workOrderCollection}>{renderForm}</RouteRecord>;
}
