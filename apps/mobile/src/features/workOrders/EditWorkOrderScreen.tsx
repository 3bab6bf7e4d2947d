import { isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import { WORK_ORDER_STATUS_LABELS, type WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { LockedForm } from '../records/LockedForm.tsx';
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
    <LockedForm
      title="Edit work order"
      heading={`This work order is ${WORK_ORDER_STATUS_LABELS[workOrder.status].toLowerCase()}`}
      message="Its content can no longer change. You can still add comments, files and invoices."
    />
  );
}

export function EditWorkOrderScreen(): ReactElement {
  return <RouteRecord collection={workOrderCollection}>{renderForm}</RouteRecord>;
}
