import { joinDetails } from '@airfield/domain/text/format';
import { isPartInScope } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { formatWorkOrderNumber, isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import {
  ACTIVE_WORK_ORDER_STATUSES,
  WORK_ORDER_STATUS_LABELS,
  type WorkOrder,
} from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { OptionSheet } from '../../../ui/OptionSheet.tsx';
import { useWorkOrders } from '../../workOrders/queries.ts';

interface WorkOrderPickerSheetProps {
  part: Part | undefined;
  isReturn: boolean;
  value: string | null;
  onSelect: (workOrderId: string) => void;
  onClose: () => void;
}

/** A return is also offered the newest closed work orders. An older one opens the counter from its own page. */
export function WorkOrderPickerSheet({
  part,
  isReturn,
  ...sheetProps
}: WorkOrderPickerSheetProps): ReactElement {
  const { data: activeWorkOrders = [] } = useWorkOrders({ status: ACTIVE_WORK_ORDER_STATUSES }, 'newest');
  const { data: closedWorkOrders = [] } = useWorkOrders({ status: isReturn ? ['closed'] : [] }, 'newest');

  function isOffered(workOrder: WorkOrder): boolean {
    if (isReturn)
      return workOrder.parts.some(
        ({ partId, quantityIssued }) => quantityIssued > 0 && (!part || partId === part.id),
      );
    return isWorkOrderUnfinished(workOrder) && (!part || isPartInScope(part, workOrder.scope));
  }

  const options = [...activeWorkOrders, ...closedWorkOrders].filter(isOffered).map((workOrder) => ({
    value: workOrder.id,
    label: workOrder.title,
    description: joinDetails(formatWorkOrderNumber(workOrder), WORK_ORDER_STATUS_LABELS[workOrder.status]),
  }));
  return <OptionSheet title="Choose a work order" options={options} {...sheetProps} />;
}
