import { createTask } from '@airfield/testing/factories/tasks';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

const HEADERS = { 'idempotency-key': 'key-1' };
const REPORT = { description: 'Hole in pavement', severity: 'high' };

describe('a repeated Idempotency-Key', () => {
  it('returns the first response', async ({ airport }) => {
    const first = await airport.field.post('discrepancies', REPORT, HEADERS);

    expect(await airport.field.post('discrepancies', REPORT, HEADERS)).toEqual(first);
  });

  it.for(['discrepancies', 'alerts'])(
    'adds one row to %s, even when both requests overlap',
    async (path, { airport }) => {
      await Promise.all([
        airport.field.post('discrepancies', REPORT, HEADERS),
        airport.field.post('discrepancies', REPORT, HEADERS),
      ]);

      expect(await airport.supervisor.list(path)).toHaveLength(1);
    },
  );

  it('is refused with another body', async ({ airport }) => {
    await airport.field.post('discrepancies', REPORT, HEADERS);

    await expect(
      airport.field.post('discrepancies', { ...REPORT, severity: 'low' }, HEADERS),
    ).rejects.toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  it('is a new request for another user', async ({ airport }) => {
    await airport.field.post('discrepancies', REPORT, HEADERS);
    await airport.supervisor.post('discrepancies', REPORT, HEADERS);

    expect(await airport.supervisor.list('discrepancies')).toHaveLength(2);
  });

  it('runs again after a failure', async ({ airport }) => {
    const { id, version } = await createWorkOrder(airport);
    const assignWorkOrder = () =>
      airport.supervisor.post(`work-orders/${id}/assign`, { assigneeId: airport.field.userId }, HEADERS);
    await expect(assignWorkOrder()).rejects.toMatchObject({ status: 409 });
    await airport.supervisor.post(`work-orders/${id}/approve`, { version });

    expect(await assignWorkOrder()).toMatchObject({ status: 'in_progress' });
  });

  it('is refused once the member has lost the scope', async ({ airport }) => {
    const workOrder = { scope: 'airfield', title: 'Seal cracks', category: 'Pavement' };
    await airport.maintenance.post('work-orders', workOrder, HEADERS);
    await airport.addMember({
      email: airport.maintenance.tokens.user.email,
      role: 'maintenance',
      scopes: ['non_airfield'],
    });

    await expect(airport.maintenance.post('work-orders', workOrder, HEADERS)).rejects.toMatchObject({
      status: 403,
    });
  });

  it('succeeds for a deletion', async ({ airport }) => {
    const task = await createTask(airport);
    await airport.supervisor.delete(`tasks/${task.id}`, HEADERS);

    await expect(airport.supervisor.delete(`tasks/${task.id}`, HEADERS)).resolves.toBeUndefined();
  });
});

it('answers a creation with 201', async ({ airport }) => {
  const response = await airport.field.fetch('discrepancies', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(REPORT),
  });

  expect(response.status).toBe(201);
});

it('audits who changed which values', async ({ server, airport }) => {
  const task = await createTask(airport, { title: 'Old title' });
  await airport.supervisor.patch(`tasks/${task.id}`, { version: 1, title: 'New title' });

  const events = await server.services.database
    .selectFrom('auditEvents')
    .select(['actorId', 'oldValues', 'newValues'])
    .where('recordId', '=', task.id)
    .where('operation', '=', 'update')
    .execute();

  expect(events).toEqual([
    {
      actorId: airport.supervisor.userId,
      oldValues: { title: 'Old title' },
      newValues: { title: 'New title' },
    },
  ]);
});
