import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { ReviewPolicy } from '@airfield/domain/reviewPolicies/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { DemoContext } from './demoContext.ts';
import { findDemoDiscrepancy, type DemoDiscrepancyKey } from './findDemoDiscrepancy.ts';
import { DEMO_WORK_ORDERS, type DemoWorkOrder } from './workOrders.ts';

/** Performs a supervisor's action on a discrepancy shortly after it was reported. */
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

/** Takes a work order as far as its assignment. `seedWorkOrderDetails` finishes it. */
async function decideWorkOrder(
  demo: DemoContext,
  { id, version, scope }: WorkOrder,
  { status }: DemoWorkOrder,
): Promise<void> {
  const { manager, supervisor, maintenance, facilities, technician } = demo.main;
  if (status === 'pending_approval') return;

  demo.advanceMinutes(25);
  if (status === 'rejected')
    return manager.post(`work-orders/${id}/reject`, { reason: 'Already in the spring paint contract.' });
  await supervisor.post(`work-orders/${id}/approve`, { version });
  if (status === 'open') return;

  demo.advanceMinutes(25);
  const lead = scope === 'airfield' ? maintenance : facilities;
  await supervisor.post(`work-orders/${id}/assign`, {
    assigneeId: (status === 'in_progress' ? lead : technician).userId,
  });
}

export async function seedWorkOrders(demo: DemoContext): Promise<void> {
  const policies = await demo.main.manager.list<ReviewPolicy>('review-policies');
  const policy = policies.find(({ scope }) => scope === 'airfield');
  await demo.main.manager.patch(`review-policies/${policy?.id}`, {
    version: policy?.version,
    roles: ['maintenance', 'supervisor'],
  });

  for (const target of DEMO_WORK_ORDERS)
    await decideWorkOrder(demo, await raiseWorkOrder(demo, target), target);
  await decideDiscrepancy(demo, 'ponding', 'dismiss', {
    reason: 'Drained within ten minutes. No standing water on recheck.',
  });
  await decideDiscrepancy(demo, 'barricadeLight', 'correct', {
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
