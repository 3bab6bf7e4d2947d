import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import {
  createLightedRunway,
  createRunwayLight,
  markOutOfService,
} from '@airfield/testing/factories/lighting';
import { advanceWorkOrder, createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

const RESOLUTION = { correctiveAction: 'New lamp.', reason: 'Wrong light.' };

function createLight(airport) {
  return createRunwayLight(airport, { along: 0, right: 24 });
}

function reportOutage(airport, light) {
  return reportDiscrepancy(airport, { assetId: light.id, marksOutOfService: true });
}

function resolveDiscrepancy(airport, { id }, action) {
  return airport.supervisor.post(`discrepancies/${id}/${action}`, RESOLUTION);
}

async function getStatus(airport, light) {
  return (await airport.field.get(`assets/${light.id}`)).status;
}

describe('a finding that marks its light', () => {
  it('takes it out of service', async ({ airport }) => {
    const light = await createLight(airport);

    await reportOutage(airport, light);

    expect(await getStatus(airport, light)).toBe('out_of_service');
  });

  it.for(['correct', 'dismiss'])('restores it on %s', async (action, { airport }) => {
    const light = await createLight(airport);

    await resolveDiscrepancy(airport, await reportOutage(airport, light), action);

    expect(await getStatus(airport, light)).toBe('in_service');
  });

  it('restores it when deleted', async ({ airport }) => {
    const light = await createLight(airport);
    const { id } = await reportOutage(airport, light);

    await airport.supervisor.delete(`discrepancies/${id}`);

    expect(await getStatus(airport, light)).toBe('in_service');
  });

  it('restores it when its work order closes', async ({ airport }) => {
    const light = await createLight(airport);
    const workOrder = await convertDiscrepancy(airport, await reportOutage(airport, light));

    await advanceWorkOrder(airport, workOrder, 'closed');

    expect(await getStatus(airport, light)).toBe('in_service');
  });

  it('keeps it out of service while a second finding is open', async ({ airport }) => {
    const light = await createLight(airport);
    await reportOutage(airport, light);

    await resolveDiscrepancy(airport, await reportOutage(airport, light), 'correct');

    expect(await getStatus(airport, light)).toBe('out_of_service');
  });

  it('restores it when two findings are corrected concurrently', async ({ airport }) => {
    const light = await createLight(airport);
    const findings = [await reportOutage(airport, light), await reportOutage(airport, light)];

    await Promise.all(findings.map((finding) => resolveDiscrepancy(airport, finding, 'correct')));

    expect(await getStatus(airport, light)).toBe('in_service');
  });

  it('keeps it out of service on dismissal if it was out before the finding', async ({ airport }) => {
    const light = await markOutOfService(airport, await createLight(airport));

    await resolveDiscrepancy(airport, await reportOutage(airport, light), 'dismiss');

    expect(await getStatus(airport, light)).toBe('out_of_service');
  });
});

describe('closing a Part 139 work order', () => {
  it('restores the runway lights that it was raised for', async ({ airport }) => {
    const [light] = (await createLightedRunway(airport)).lights;
    await markOutOfService(airport, light);

    await createWorkOrder(airport, { part139: true, assetIds: [light.id], status: 'closed' });

    expect(await getStatus(airport, light)).toBe('in_service');
  });

  it('restores a light whose earlier finding is still open', async ({ airport }) => {
    const [light] = (await createLightedRunway(airport)).lights;
    await reportOutage(airport, light);

    await createWorkOrder(airport, { part139: true, assetIds: [light.id], status: 'closed' });

    expect(await getStatus(airport, light)).toBe('in_service');
  });

  it('does not restore a light that failed after it was raised', async ({ airport }) => {
    const [light] = (await createLightedRunway(airport)).lights;
    const workOrder = await createWorkOrder(airport, { part139: true, assetIds: [light.id] });
    await markOutOfService(airport, light);

    await advanceWorkOrder(airport, workOrder, 'closed');

    expect(await getStatus(airport, light)).toBe('out_of_service');
  });
});
