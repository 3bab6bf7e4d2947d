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
