import { getMissingQuantity } from '@airfield/domain/workOrders/costs';
import type { WorkOrderPart } from '@airfield/domain/workOrders/costSchemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { useWorkOrders } from '../workOrders/queries.ts';

export interface PartDemand extends WorkOrderPart {
  workOrder: WorkOrder;
}

/** Returns the parts that approved work orders still need, the most urgent first. */
export function usePartDemands(): PartDemand[] {
  const { data: workOrders = [] } = useWorkOrders({ status: ['open', 'in_progress'] }, 'priority');
  return workOrders.flatMap((workOrder) =>
    workOrder.parts.filter((part) => getMissingQuantity(part) > 0).map((part) => ({ ...part, workOrder })),
  );
}
