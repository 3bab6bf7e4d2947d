import { CLOSE_CODES } from '@airfield/domain/realtime/events';
import { createTestAirport } from '@airfield/testing/airports';
import { connectEventStream, subscribeToEvents } from '@airfield/testing/events';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createTask } from '@airfield/testing/factories/tasks';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('announces a change', async ({ airport }) => {
  const stream = await subscribeToEvents(airport.supervisor);

  const { id } = await createTask(airport);

  expect(await stream.waitForEvent({ entity: 'task' })).toEqual({ type: 'change', entity: 'task', id });
});

it('delivers an alert with its record', async ({ airport }) => {
  const stream = await subscribeToEvents(airport.supervisor);

  const { id } = await reportDiscrepancy(airport, { description: 'Hole', severity: 'high' });

  expect(await stream.waitForEvent({ type: 'alert' })).toMatchObject({
    title: 'High discrepancy',
    body: 'Hole',
    data: { entity: 'discrepancy', id },
  });
});

it('announces no work order of another scope', async ({ airport }) => {
  const stream = await subscribeToEvents(
    await airport.addMember({ role: 'maintenance', scopes: ['airfield'] }),
  );

  await createWorkOrder(airport, { scope: 'non_airfield' });
  const { id } = await createWorkOrder(airport, { scope: 'airfield' });

  expect(await stream.waitForEvent({ entity: 'work_order' })).toMatchObject({ id });
});

it('announces a change to the member who loses the record by it', async ({ airport }) => {
  const { id } = await createTask(airport, { assigneeId: airport.maintenance.userId });
  const stream = await subscribeToEvents(airport.maintenance);

  await airport.supervisor.patch(`tasks/${id}`, { version: 1, assigneeId: airport.field.userId });

  expect(await stream.waitForEvent({ entity: 'task' })).toMatchObject({ id });
});

it('closes a socket with an invalid token', async ({ airport }) => {
  const stream = connectEventStream({ ...airport.supervisor, tokens: { accessToken: 'invalid' } });

  expect(await stream.closed).toBe(CLOSE_CODES.unauthenticated);
});

it("closes the socket of another airport's member", async ({ server, airport }) => {
  const otherAirport = await createTestAirport(server.url);

  const stream = connectEventStream({ ...otherAirport.manager, airportId: airport.id });

  expect(await stream.closed).toBe(CLOSE_CODES.noAccess);
});

it('closes a socket when its membership changes', async ({ airport }) => {
  const stream = await subscribeToEvents(airport.supervisor);

  await airport.addMember({ email: airport.supervisor.tokens.user.email, role: 'field' });

  expect(await stream.closed).toBe(CLOSE_CODES.membershipChanged);
});
