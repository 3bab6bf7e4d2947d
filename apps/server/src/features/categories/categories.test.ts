import { subscribeToEvents } from '@airfield/testing/events';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('refuses a name that differs only in letter case', async ({ airport }) => {
  await expect(airport.manager.post('categories', { name: 'electrical' })).rejects.toMatchObject({
    code: 'already_exists',
  });
});

it('carries a rename over to work orders', async ({ airport }) => {
  const { id, version } = await airport.manager.post('categories', { name: 'Snow' });
  await createWorkOrder(airport, { category: 'Snow' });

  await airport.manager.patch(`categories/${id}`, { version, name: 'Winter operations' });

  expect(await airport.manager.list('work-orders')).toMatchObject([{ category: 'Winter operations' }]);
});

it('accepts an edit of a work order that was queued before the rename', async ({ airport }) => {
  const category = await airport.manager.post('categories', { name: 'Snow' });
  const { id, version } = await createWorkOrder(airport, { category: 'Snow' });
  await airport.manager.patch(`categories/${category.id}`, { version: 1, name: 'Winter operations' });

  const workOrder = await airport.supervisor.patch(`work-orders/${id}`, { version, title: 'Plow' });

  expect(workOrder).toMatchObject({ title: 'Plow', category: 'Winter operations' });
});

it('announces a rename as a change of every work order', async ({ airport }) => {
  const { id, version } = await airport.manager.post('categories', { name: 'Snow' });
  const stream = await subscribeToEvents(airport.supervisor);

  await airport.manager.patch(`categories/${id}`, { version, name: 'Winter operations' });

  expect(await stream.waitForEvent({ entity: 'work_order' })).toMatchObject({ id: null });
});

it("names both categories when a work order's timeline shows a change of category", async ({ airport }) => {
  const { id, version } = await createWorkOrder(airport, { category: 'Signs' });

  await airport.supervisor.patch(`work-orders/${id}`, { version, category: 'Fleet' });

  expect(await airport.supervisor.list(`work-orders/${id}/timeline`)).toContainEqual(
    expect.objectContaining({ title: 'Changed category', detail: 'Signs → Fleet' }),
  );
});

it('refuses to delete a category in use', async ({ airport }) => {
  const { id } = await airport.manager.post('categories', { name: 'Snow' });
  await createWorkOrder(airport, { category: 'Snow' });

  await expect(airport.manager.delete(`categories/${id}`)).rejects.toMatchObject({
    code: 'record_in_use',
    parameters: { dependents: 'work orders' },
  });
});

it('deletes an unused category', async ({ airport }) => {
  const { id } = await airport.manager.post('categories', { name: 'Snow' });

  await airport.manager.delete(`categories/${id}`);

  await expect(airport.manager.get(`categories/${id}`)).rejects.toMatchObject({ status: 404 });
});
