import type {
  NewWorkOrder,
  Signature,
  WorkOrder,
  WorkOrderStatus,
} from '@airfield/domain/workOrders/schemas';
import type { TestAirport } from '../airports.ts';

export const SIGNATURE: Signature = [
  [
    [0.1, 0.5],
    [0.5, 0.2],
    [0.9, 0.6],
  ],
];

function performNextAction(airport: TestAirport, { id, status, version }: WorkOrder): Promise<WorkOrder> {
  switch (status) {
    case 'pending_approval':
      return airport.manager.post(`work-orders/${id}/approve`, { version });
    case 'open':
      return airport.manager.post(`work-orders/${id}/assign`, { assigneeId: airport.field.userId });
    case 'in_progress':
      return airport.field.post(`work-orders/${id}/submit`, { completionNote: 'Repaired and tested.' });
    default:
      return airport.supervisor.post(`work-orders/${id}/sign`, { version, signature: SIGNATURE });
  }
}

/** The manager approves and assigns, the field member submits, and the supervisor signs. */
export async function advanceWorkOrder(
  airport: TestAirport,
  workOrder: WorkOrder,
  status: WorkOrderStatus,
): Promise<WorkOrder> {
  if (workOrder.status === status) return workOrder;
  if (status === 'rejected')
    return airport.manager.post(`work-orders/${workOrder.id}/reject`, { reason: 'Duplicate' });
  return advanceWorkOrder(airport, await performNextAction(airport, workOrder), status);
}

export async function createWorkOrder(
  airport: TestAirport,
  { status = 'pending_approval', ...fields }: Partial<NewWorkOrder> & { status?: WorkOrderStatus } = {},
): Promise<WorkOrder> {
  const workOrder = await airport.maintenance.post<WorkOrder>('work-orders', {
    scope: 'airfield',
    title: 'Replace edge light lamp',
    category: 'Electrical',
    ...fields,
  });
  return advanceWorkOrder(airport, workOrder, status);
}
