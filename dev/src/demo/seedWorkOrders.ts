import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { DemoContext } from './demoContext.ts';
import { findDemoDiscrepancy, type DemoDiscrepancyKey } from './findDemoDiscrepancy.ts';
import { drawSignature } from './signatures.ts';
import { DEMO_WORK_ORDERS, type DemoWorkOrder } from './workOrders.ts';

/** Performs a supervisor's action on a finding shortly after it was reported. */
async function decideDiscrepancy(
  demo: DemoContext,
  key: DemoDiscrepancyKey,
  action: string,
  body: object,
): Promise<Discrepancy> {
  const { id, reportedAt } = await findDemoDiscrepancy(demo, key);
  demo.server.clock.setNow(reportedAt);
  demo.advanceMinutes(12);
  return demo.main.night.post(`discrepancies/${id}/${action}`, body);
}

async function raiseWorkOrder(
  demo: DemoContext,
  { source, dueDayOffset, ...fields }: DemoWorkOrder,
): Promise<WorkOrder> {
  const body = {
    scope: 'airfield',
    ...fields,
    dueAt: dueDayOffset === undefined ? null : demo.getInstant(dueDayOffset, '23:00'),
  };
  if (typeof source === 'number') {
    demo.setTime(source, '09:20');
    return demo.main[body.scope === 'airfield' ? 'maintenance' : 'facilities'].post('work-orders', body);
  }
  const { workOrderId } = await decideDiscrepancy(demo, source, 'convert', body);
  return demo.main.supervisor.get(`work-orders/${workOrderId}`);
}

function performNextAction(
  { main }: DemoContext,
  { id, version, status, scope }: WorkOrder,
  target: DemoWorkOrder,
): Promise<WorkOrder> {
  const assignee = scope === 'airfield' ? main.maintenance : main.facilities;
  if (target.status === 'rejected')
    return main.manager.post(`work-orders/${id}/reject`, { reason: 'Already in the spring paint contract.' });
  if (status === 'pending_approval') return main.supervisor.post(`work-orders/${id}/approve`, { version });
  if (status === 'open')
    return main.supervisor.post(`work-orders/${id}/assign`, { assigneeId: assignee.userId });
  if (status === 'in_progress')
    return assignee.post(`work-orders/${id}/submit`, { completionNote: target.completionNote });
  return main.supervisor.post(`work-orders/${id}/sign`, {
    version,
    signature: drawSignature(main.supervisor.tokens.user.name),
  });
}

export async function seedWorkOrders(demo: DemoContext): Promise<void> {
  for (const target of DEMO_WORK_ORDERS) {
    let workOrder = await raiseWorkOrder(demo, target);
    while (workOrder.status !== target.status) {
      demo.advanceMinutes(workOrder.status === 'in_progress' ? 310 : 25);
      workOrder = await performNextAction(demo, workOrder, target);
    }
  }
  await decideDiscrepancy(demo, 'ponding', 'dismiss', {
    reason: 'Drained within ten minutes. No standing water on recheck.',
  });
  await decideDiscrepancy(demo, 'looseCone', 'correct', {
    correctiveAction: 'Battery replaced on the spot.',
  });

  demo.setTime(-1, '14:00');
  await demo.second.maintenance.post('work-orders', {
    scope: 'airfield',
    title: 'Clear the tide gate at the north outfall',
    category: 'Grounds',
    priority: 'high',
  });
}
