import { joinDetails } from '@airfield/domain/text/format';
import { isPartInScope } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { WORK_ORDER_STATUS_LABELS } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../../sync/useActiveRecords.ts';
import { OptionSheet } from '../../../ui/OptionSheet.tsx';
import { workOrderCollection } from '../../workOrders/queries.ts';

interface WorkOrderPickerSheetProps {
  part: Part | undefined;
  value: string | null;
  onSelect: (workOrderId: string) => void;
  onClose: () => void;
}

export function WorkOrderPickerSheet({ part, ...sheetProps }: WorkOrderPickerSheetProps): ReactElement {
  const { data: workOrders = [] } = useActiveRecords(workOrderCollection);
  const options = workOrders
    .filter(
      (workOrder) => workOrder.status !== 'in_review' && (!part || isPartInScope(part, workOrder.scope)),
    )
    .map((workOrder) => ({
      value: workOrder.id,
      label: workOrder.title,
      description: joinDetails(formatWorkOrderNumber(workOrder), WORK_ORDER_STATUS_LABELS[workOrder.status]),
    }));
  return <OptionSheet title="Choose a work order" options={options} {...sheetProps} />;
}
