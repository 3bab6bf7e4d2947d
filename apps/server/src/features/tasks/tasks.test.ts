import { createTestAirport } from '@airfield/testing/airports';
import { createTask } from '@airfield/testing/factories/tasks';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

it('alerts the assignee', async ({ airport }) => {
  const task = await createTask(airport, { assigneeId: airport.field.userId, priority: 'urgent' });

  expect(await airport.field.list('alerts')).toMatchObject([
    { entity: 'task', entityId: task.id, isUrgent: true },
  ]);
});

it("refuses another airport's member as assignee", async ({ server, airport }) => {
  const otherAirport = await createTestAirport(server.url);

  await expect(createTask(airport, { assigneeId: otherAirport.field.userId })).rejects.toMatchObject({
    code: 'invalid_assignee',
  });
});

it('answers an outdated version with the current record', async ({ airport }) => {
  const task = await createTask(airport);
  await airport.manager.patch(`tasks/${task.id}`, { version: 1, title: 'Replace gate 14 lock' });

  await expect(
    airport.supervisor.patch(`tasks/${task.id}`, { version: 1, status: 'done' }),
  ).rejects.toMatchObject({
    status: 409,
    code: 'version_conflict',
    currentRecord: { version: 2, title: 'Replace gate 14 lock' },
  });
});

it('filters by status', async ({ airport }) => {
  await createTask(airport);
  const { id } = await createTask(airport);
  await airport.manager.patch(`tasks/${id}`, { version: 1, status: 'done' });

  expect(await airport.manager.list('tasks?status=done,cancelled')).toMatchObject([{ id }]);
});

it.for([
  { offsetMs: 0, expectedCount: 1 },
  { offsetMs: 1000, expectedCount: 0 },
])(
  'lists $expectedCount with updatedSince $offsetMs ms after the last change',
  async ({ offsetMs, expectedCount }, { airport }) => {
    const { updatedAt } = await createTask(airport);
    const updatedSince = new Date(Date.parse(updatedAt) + offsetMs).toISOString();

    expect(await airport.manager.list(`tasks?updatedSince=${updatedSince}`)).toHaveLength(expectedCount);
  },
);

it("deletes a task's alerts with it", async ({ airport }) => {
  const task = await createTask(airport, { assigneeId: airport.field.userId });

  await airport.supervisor.delete(`tasks/${task.id}`);

  expect(await airport.field.list('alerts')).toEqual([]);
});

describe('a maintenance lead', () => {
  it('lists only their own tasks', async ({ airport }) => {
    await createTask(airport, { assigneeId: airport.field.userId });
    const { id } = await createTask(airport, { assigneeId: airport.maintenance.userId });

    expect(await airport.maintenance.list('tasks')).toMatchObject([{ id }]);
  });

  it("cannot update a colleague's task", async ({ airport }) => {
    const { id } = await createTask(airport, { assigneeId: airport.field.userId });

    await expect(
      airport.maintenance.patch(`tasks/${id}`, { version: 1, status: 'done' }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('cannot reassign their own task', async ({ airport }) => {
    const { id } = await createTask(airport, { assigneeId: airport.maintenance.userId });

    await expect(
      airport.maintenance.patch(`tasks/${id}`, { version: 1, assigneeId: null }),
    ).rejects.toMatchObject({ status: 403 });
  });
});
