import { createWorkOrder, SIGNATURE } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

function performAction(client, { id, version }, action) {
  return client.post(`work-orders/${id}/${action}`, {
    version,
    reason: 'Not finished',
    assigneeId: client.userId,
    completionNote: 'Done',
    signature: SIGNATURE,
  });
}

describe('status', () => {
  it.for([
    ['pending_approval', 'approve', 'open'],
    ['pending_approval', 'reject', 'rejected'],
    ['open', 'assign', 'in_progress'],
    ['in_progress', 'submit', 'in_review'],
    ['in_review', 'send-back', 'in_progress'],
    ['in_review', 'sign', 'closed'],
  ])('%s moves by %s to %s', async ([status, action, expectedStatus], { airport }) => {
    const workOrder = await createWorkOrder(airport, { status });

    expect(await performAction(airport.supervisor, workOrder, action)).toMatchObject({
      status: expectedStatus,
      version: workOrder.version + 1,
    });
  });

  it.for([
    ['pending_approval', 'assign'],
    ['pending_approval', 'sign'],
    ['open', 'approve'],
    ['open', 'submit'],
    ['in_progress', 'sign'],
    ['in_review', 'reject'],
    ['closed', 'send-back'],
    ['rejected', 'approve'],
  ])('%s refuses %s with 409', async ([status, action], { airport }) => {
    const workOrder = await createWorkOrder(airport, { status });

    await expect(performAction(airport.supervisor, workOrder, action)).rejects.toMatchObject({
      status: 409,
      code: 'invalid_status',
    });
  });

  it('cannot be set on creation', async ({ airport }) => {
    const workOrder = await airport.maintenance.post('work-orders', {
      scope: 'airfield',
      title: 'Seal cracks',
      category: 'Pavement',
      status: 'open',
    });

    expect(workOrder.status).toBe('pending_approval');
  });
});

describe('access', () => {
  it('refuses a work order of another scope', async ({ airport }) => {
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
    const { id } = await createWorkOrder(airport, { scope: 'non_airfield' });

    await expect(lead.get(`work-orders/${id}`)).rejects.toMatchObject({ status: 403, code: 'no_access' });
  });

  it("lists only the member's scopes", async ({ airport }) => {
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
    await createWorkOrder(airport, { scope: 'non_airfield' });
    const { id } = await createWorkOrder(airport, { scope: 'airfield' });

    expect(await lead.list('work-orders')).toMatchObject([{ id }]);
  });

  it('lists only their assigned work orders for field staff', async ({ airport }) => {
    await createWorkOrder(airport, { status: 'open' });
    const { id } = await createWorkOrder(airport, { status: 'in_progress' });

    expect(await airport.field.list('work-orders')).toMatchObject([{ id }]);
  });

  it('refuses an assignee without the scope', async ({ airport }) => {
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
    const { id } = await createWorkOrder(airport, { scope: 'non_airfield', status: 'open' });

    await expect(
      airport.supervisor.post(`work-orders/${id}/assign`, { assigneeId: lead.userId }),
    ).rejects.toMatchObject({ code: 'invalid_assignee' });
  });

  it.for([
    ['approve', 'pending_approval'],
    ['sign', 'in_review'],
  ])('does not let a maintenance lead %s for a supervisor', async ([action, status], { airport }) => {
    const workOrder = await createWorkOrder(airport, { status });

    await expect(performAction(airport.maintenance, workOrder, action)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('alerts', () => {
  it.for([
    ['pending_approval', 'supervisor', 'work_order_awaiting_approval'],
    ['rejected', 'maintenance', 'work_order_rejected'],
    ['in_progress', 'field', 'work_order_assigned'],
    ['in_review', 'supervisor', 'work_order_ready_to_sign'],
  ])('at %s, the %s member gets %s', async ([status, role, kind], { airport }) => {
    const { id } = await createWorkOrder(airport, { status });

    expect((await airport[role].list('alerts'))[0]).toMatchObject({ kind, entityId: id });
  });

  it('tells the assignee why the work was sent back', async ({ airport }) => {
    const workOrder = await createWorkOrder(airport, { title: 'Seal cracks', status: 'in_review' });

    await performAction(airport.supervisor, workOrder, 'send-back');

    expect((await airport.field.list('alerts'))[0].body).toBe('WO-1001 Seal cracks: Not finished');
  });
});

it('refuses a category that the airport does not have', async ({ airport }) => {
  await expect(createWorkOrder(airport, { category: 'Catering' })).rejects.toMatchObject({
    code: 'unknown_category',
  });
});

it('refuses an empty signature', async ({ airport }) => {
  const { id, version } = await createWorkOrder(airport, { status: 'in_review' });

  await expect(
    airport.supervisor.post(`work-orders/${id}/sign`, { version, signature: [] }),
  ).rejects.toMatchObject({ status: 400 });
});
