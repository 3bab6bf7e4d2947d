import { createTestAirport } from '@airfield/testing/airports';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

async function createPin(airport) {
  const { id } = await airport.manager.post('terminal-maps', { name: 'Arrivals' });
  return { terminalMapId: id, x: 0.25, y: 0.5 };
}

it('names the location of a work order that is pinned on it', async ({ airport }) => {
  const terminalPin = await createPin(airport);

  expect(await createWorkOrder(airport, { terminalPin })).toMatchObject({
    terminalPin,
    locationName: 'Arrivals',
  });
});

it("refuses a pin on another airport's map", async ({ server, airport }) => {
  const terminalPin = await createPin(await createTestAirport(server.url));

  await expect(createWorkOrder(airport, { terminalPin })).rejects.toMatchObject({
    code: 'invalid_reference',
  });
});

it('cannot be deleted while a work order is pinned on it', async ({ airport }) => {
  const terminalPin = await createPin(airport);
  await createWorkOrder(airport, { terminalPin });

  await expect(airport.manager.delete(`terminal-maps/${terminalPin.terminalMapId}`)).rejects.toMatchObject({
    parameters: { dependents: 'WO-1001' },
  });
});
