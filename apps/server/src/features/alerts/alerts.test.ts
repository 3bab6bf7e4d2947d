import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createHazardWithAction } from '@airfield/testing/factories/hazards';
import { createTask } from '@airfield/testing/factories/tasks';
import { advanceWorkOrder, createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('lists unread alerts first, then the newest, across pages', async ({ airport }) => {
  await reportDiscrepancy(airport, { description: 'Oldest' });
  await reportDiscrepancy(airport, { description: 'Middle' });
  await reportDiscrepancy(airport, { description: 'Newest' });
  const [newest] = await airport.supervisor.list('alerts');
  await airport.supervisor.post(`alerts/${newest.id}/read`);

  const firstPage = await airport.supervisor.get('alerts?limit=2');
  const secondPage = await airport.supervisor.get(`alerts?limit=2&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map((alert) => alert.body)).toEqual([
    'Middle',
    'Oldest',
    'Newest',
  ]);
});

it('does not alert the member who caused the alert', async ({ airport }) => {
  await airport.supervisor.post('discrepancies', { description: 'Hole', severity: 'high' });

  expect(await airport.supervisor.list('alerts')).toEqual([]);
});

it('leaves alerts after createdThrough unread when marking all read', async ({ server, airport }) => {
  server.clock.setNow('2027-03-01T12:00:00Z');
  await reportDiscrepancy(airport, { description: 'Seen' });
  server.clock.setNow('2027-03-01T13:00:00Z');
  await reportDiscrepancy(airport, { description: 'Not seen' });

  await airport.supervisor.post('alerts/read-all', { createdThrough: '2027-03-01T12:00:00Z' });

  expect(await airport.supervisor.list('alerts')).toMatchObject([
    { body: 'Not seen', read: false },
    { body: 'Seen', read: true },
  ]);
});

it("refuses to mark a colleague's alert read", async ({ airport }) => {
  await reportDiscrepancy(airport);
  const [alert] = await airport.supervisor.list('alerts');

  await expect(airport.manager.post(`alerts/${alert.id}/read`)).rejects.toMatchObject({ status: 404 });
});

it('hides the alerts of a scope that the member has lost', async ({ airport }) => {
  await createWorkOrder(airport, { scope: 'non_airfield' });

  await airport.addMember({
    email: airport.supervisor.tokens.user.email,
    role: 'supervisor',
    scopes: ['airfield'],
  });

  expect(await airport.supervisor.list('alerts')).toEqual([]);
});

it('serves one alert by its id', async ({ airport }) => {
  await reportDiscrepancy(airport);
  const [alert] = await airport.supervisor.list('alerts');

  expect(await airport.supervisor.get(`alerts/${alert.id}`)).toEqual(alert);
});

it("refuses to serve a colleague's alert", async ({ airport }) => {
  await reportDiscrepancy(airport);
  const [alert] = await airport.supervisor.list('alerts');

  await expect(airport.manager.get(`alerts/${alert.id}`)).rejects.toMatchObject({ status: 404 });
});

it('deletes the alerts that a role set by the operator cannot read', async ({ airport }) => {
  await createWorkOrder(airport);

  await airport.addMember({ email: airport.supervisor.tokens.user.email, role: 'field' });

  expect(await airport.supervisor.list('alerts')).toEqual([]);
});

it('does not alert a creator who can no longer read the rejected work order', async ({ airport }) => {
  const workOrder = await createWorkOrder(airport);
  await airport.manager.patch(`members/${airport.maintenance.userId}`, { version: 1, role: 'field' });

  await advanceWorkOrder(airport, workOrder, 'rejected');

  expect(await airport.maintenance.list('alerts')).toEqual([]);
});

it("deletes the previous assignee's alert when a task is reassigned", async ({ airport }) => {
  const { id, version } = await createTask(airport, { assigneeId: airport.field.userId });

  await airport.manager.patch(`tasks/${id}`, { version, assigneeId: airport.maintenance.userId });

  expect(await airport.field.list('alerts')).toEqual([]);
});

it("deletes the previous assignee's alert when a work order is reassigned", async ({ airport }) => {
  const { id } = await createWorkOrder(airport, { status: 'in_progress' });

  await airport.manager.post(`work-orders/${id}/assign`, { assigneeId: airport.maintenance.userId });

  expect(await airport.field.list('alerts')).toEqual([]);
});

it("deletes the owner's alert when their only corrective action is removed", async ({ airport }) => {
  const { id, correctiveActions } = await createHazardWithAction(airport);

  await airport.supervisor.post(`hazards/${id}/remove-action`, { id: correctiveActions[0].id });

  expect(await airport.maintenance.list('alerts')).toEqual([]);
});
