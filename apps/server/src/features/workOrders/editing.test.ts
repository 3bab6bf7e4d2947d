import { subscribeToEvents } from '@airfield/testing/events';
import { createAsset } from '@airfield/testing/factories/assets';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { startInspection } from '@airfield/testing/factories/inspections';
import { createPart, issuePart } from '@airfield/testing/factories/warehouse';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

function editWorkOrder(client, { id, version }, fields) {
  return client.patch(`work-orders/${id}`, { version, ...fields });
}

function createLight(airport, coordinates) {
  return createAsset(airport, { layer: 'Lights', geometry: { type: 'Point', coordinates } });
}

describe('editing', () => {
  it.for(['in_review', 'closed', 'rejected'])('is refused at %s', async (status, { airport }) => {
    const workOrder = await createWorkOrder(airport, { status });

    await expect(editWorkOrder(airport.manager, workOrder, { title: 'Changed' })).rejects.toMatchObject({
      code: 'invalid_status',
    });
  });

  it('cannot set the status', async ({ airport }) => {
    const workOrder = await createWorkOrder(airport);

    expect(await editWorkOrder(airport.maintenance, workOrder, { status: 'open' })).toMatchObject({
      status: 'pending_approval',
    });
  });

  it('does not let a maintenance lead clear part139', async ({ airport }) => {
    const workOrder = await createWorkOrder(airport, { part139: true });

    await expect(editWorkOrder(airport.maintenance, workOrder, { part139: false })).rejects.toMatchObject({
      status: 403,
    });
  });

  it('inherits part139 from a linked inspection', async ({ airport }) => {
    const inspection = await startInspection(airport, { part139: true });

    expect(
      await editWorkOrder(airport.supervisor, await createWorkOrder(airport), {
        inspectionId: inspection.id,
      }),
    ).toMatchObject({ part139: true });
  });
});

describe('a change of scope', () => {
  it('needs access to the new scope', async ({ airport }) => {
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });

    await expect(
      editWorkOrder(lead, await createWorkOrder(airport), { scope: 'non_airfield' }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('notifies members of the old scope', async ({ airport, onTestFinished }) => {
    const workOrder = await createWorkOrder(airport);
    const stream = await subscribeToEvents(
      await airport.addMember({ role: 'maintenance', scopes: ['airfield'] }),
    );
    onTestFinished(stream.close);

    await editWorkOrder(airport.manager, workOrder, { scope: 'non_airfield' });

    expect(await stream.waitForEvent({ entity: 'work_order' })).toMatchObject({ id: workOrder.id });
  });

  it('is refused while a part of the old scope is needed', async ({ airport }) => {
    const part = await createPart(airport, { scope: 'airfield' });
    const workOrder = await createWorkOrder(airport, {
      neededParts: [{ partId: part.id, quantityNeeded: 1 }],
    });

    await expect(editWorkOrder(airport.manager, workOrder, { scope: 'non_airfield' })).rejects.toMatchObject({
      code: 'part_scope_mismatch',
    });
  });
});

describe('the location', () => {
  it('comes from the first asset when there is no pin', async ({ airport }) => {
    await createAsset(airport, {
      layer: 'Runways',
      name: 'Runway 9-27',
      geometry: {
        type: 'LineString',
        coordinates: [
          [-104.01, 39],
          [-103.99, 39],
        ],
      },
    });
    const assets = [await createLight(airport, [-104, 39]), await createLight(airport, [-105, 40])];

    expect(await createWorkOrder(airport, { assetIds: assets.map(({ id }) => id) })).toMatchObject({
      mapPoint: { lat: 39, lng: -104 },
      locationName: 'Runway 9-27',
    });
  });

  it.for([
    ['follows a change of assets', undefined, { lat: 40, lng: -105 }],
    ['stays at a pin that a user placed', { lat: 1, lng: 2 }, { lat: 1, lng: 2 }],
  ])('%s', async ([, mapPoint, expectedPoint], { airport }) => {
    const workOrder = await createWorkOrder(airport, {
      mapPoint,
      assetIds: [(await createLight(airport, [-104, 39])).id],
    });
    const assetIds = [(await createLight(airport, [-105, 40])).id];

    expect(await editWorkOrder(airport.manager, workOrder, { assetIds })).toMatchObject({
      assetIds,
      mapPoint: expectedPoint,
    });
  });
});

describe('deleting', () => {
  it('returns the source discrepancy to triaged', async ({ airport }) => {
    const workOrder = await convertDiscrepancy(airport, await reportDiscrepancy(airport));

    await airport.maintenance.delete(`work-orders/${workOrder.id}`);

    expect(await airport.manager.list('discrepancies')).toMatchObject([
      { status: 'triaged', workOrderId: null },
    ]);
  });

  it('is refused to a maintenance lead after approval', async ({ airport }) => {
    const { id } = await createWorkOrder(airport, { status: 'open' });

    await expect(airport.maintenance.delete(`work-orders/${id}`)).rejects.toMatchObject({ status: 403 });
  });

  it('needs a reason for a Part 139 work order', async ({ airport }) => {
    const { id } = await createWorkOrder(airport, { part139: true });

    await expect(airport.manager.delete(`work-orders/${id}`)).rejects.toMatchObject({
      code: 'reason_required',
    });
  });

  it('keeps the ledger rows of its issued parts', async ({ airport }) => {
    const { id } = await createWorkOrder(airport, { part139: true });
    const part = await createPart(airport, { lots: [{ quantity: 2 }] });
    await issuePart(airport, { partId: part.id, workOrderId: id, quantity: 1 });

    await airport.manager.delete(`work-orders/${id}?reason=Duplicate`);

    expect(await airport.manager.list(`parts/${part.id}/movements`)).toMatchObject([
      { kind: 'issue', workOrderId: null },
      { kind: 'receipt' },
    ]);
  });
});
