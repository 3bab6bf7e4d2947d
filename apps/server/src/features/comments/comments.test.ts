import { createTask } from '@airfield/testing/factories/tasks';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('lists a comment on its record without raising the version', async ({ airport }) => {
  const task = await createTask(airport);

  await airport.supervisor.post('comments', {
    entity: 'task',
    entityId: task.id,
    body: 'Key is in the truck.',
  });

  expect(await airport.manager.get(`tasks/${task.id}`)).toMatchObject({
    version: 1,
    comments: [{ authorId: airport.supervisor.userId, body: 'Key is in the truck.' }],
  });
});

it('refuses a comment on a record that the member cannot read', async ({ airport }) => {
  const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
  const workOrder = await createWorkOrder(airport, { scope: 'non_airfield' });

  await expect(
    lead.post('comments', { entity: 'work_order', entityId: workOrder.id, body: 'Hello' }),
  ).rejects.toMatchObject({ status: 403 });
});
