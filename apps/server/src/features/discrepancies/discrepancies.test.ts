import { createAsset } from '@airfield/testing/factories/assets';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { startInspection } from '@airfield/testing/factories/inspections';
import { advanceWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

it.for([
  ['high', true],
  ['medium', false],
])('alerts approvers to a %s discrepancy with isUrgent %s', async ([severity, isUrgent], { airport }) => {
  const { id } = await reportDiscrepancy(airport, { severity });

  expect(await airport.supervisor.list('alerts')).toMatchObject([
    { entity: 'discrepancy', entityId: id, isUrgent },
  ]);
});

it.for([
  ['triage', {}, { status: 'triaged' }],
  ['dismiss', { reason: 'Duplicate' }, { status: 'dismissed', dismissalReason: 'Duplicate' }],
  ['correct', { correctiveAction: 'Swept up' }, { status: 'corrected', correctiveAction: 'Swept up' }],
])('records the action %s', async ([action, body, expected], { airport }) => {
  const { id } = await reportDiscrepancy(airport);

  expect(await airport.supervisor.post(`discrepancies/${id}/${action}`, body)).toMatchObject(expected);
});

describe('editing', () => {
  it('changes only the given fields', async ({ airport }) => {
    const { id, version } = await reportDiscrepancy(airport, { lat: 40, lng: -105 });

    expect(
      await airport.supervisor.patch(`discrepancies/${id}`, { version, description: 'Hole, 8 in' }),
    ).toMatchObject({ description: 'Hole, 8 in', severity: 'medium', lat: 40, version: 2 });
  });

  it('names the surface under a moved pin', async ({ airport }) => {
    await createAsset(airport, {
      layer: 'Taxiways',
      name: 'Taxiway B',
      geometry: {
        type: 'LineString',
        coordinates: [
          [-105, 40],
          [-105, 40.01],
        ],
      },
    });
    const { id, version } = await reportDiscrepancy(airport);

    expect(
      await airport.supervisor.patch(`discrepancies/${id}`, { version, lat: 40.005, lng: -105 }),
    ).toMatchObject({ locationName: 'Taxiway B' });
  });

  it('refuses to clear only one coordinate', async ({ airport }) => {
    const { id, version } = await reportDiscrepancy(airport, { lat: 40, lng: -105 });

    await expect(
      airport.supervisor.patch(`discrepancies/${id}`, { version, lat: null }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('alerts approvers urgently when the severity becomes high', async ({ airport }) => {
    const { id, version } = await reportDiscrepancy(airport);

    await airport.supervisor.patch(`discrepancies/${id}`, { version, severity: 'high' });

    expect(await airport.manager.list('alerts')).toMatchObject([{ isUrgent: true }, { isUrgent: false }]);
  });

  it('refuses a dismissed discrepancy', async ({ airport }) => {
    const { id } = await reportDiscrepancy(airport);
    const { version } = await airport.supervisor.post(`discrepancies/${id}/dismiss`, { reason: 'Duplicate' });

    await expect(
      airport.supervisor.patch(`discrepancies/${id}`, { version, severity: 'low' }),
    ).rejects.toMatchObject({ code: 'invalid_status' });
  });
});

describe('conversion', () => {
  it("creates a pending work order with the discrepancy's facts", async ({ airport }) => {
    const inspection = await startInspection(airport, { part139: true });
    const discrepancy = await reportDiscrepancy(airport, {
      inspectionId: inspection.id,
      severity: 'high',
      lat: 40,
      lng: -105,
    });

    expect(await convertDiscrepancy(airport, discrepancy)).toMatchObject({
      status: 'pending_approval',
      version: 1,
      discrepancyId: discrepancy.id,
      inspectionId: inspection.id,
      part139: true,
      priority: 'high',
      mapPoint: { lat: 40, lng: -105 },
    });
  });

  it('makes one work order from two simultaneous requests', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);

    await Promise.allSettled([
      convertDiscrepancy(airport, discrepancy),
      convertDiscrepancy(airport, discrepancy),
    ]);

    expect(await airport.supervisor.list('work-orders')).toHaveLength(1);
  });

  it('is refused for a dismissed discrepancy', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);
    await airport.supervisor.post(`discrepancies/${discrepancy.id}/dismiss`, { reason: 'Duplicate' });

    await expect(convertDiscrepancy(airport, discrepancy)).rejects.toMatchObject({
      status: 409,
      code: 'invalid_status',
    });
  });

  it('is possible again after a rejection', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);
    await advanceWorkOrder(airport, await convertDiscrepancy(airport, discrepancy), 'rejected');

    expect(await convertDiscrepancy(airport, discrepancy)).toMatchObject({ number: 1002 });
  });
});

describe('a converted discrepancy', () => {
  it('is corrected, with who, when and how, when its work order closes', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);

    const workOrder = await advanceWorkOrder(
      airport,
      await convertDiscrepancy(airport, discrepancy),
      'closed',
    );

    expect(await airport.supervisor.get(`discrepancies/${discrepancy.id}`)).toMatchObject({
      status: 'corrected',
      correctedBy: airport.field.userId,
      correctedAt: workOrder.submittedAt,
      correctiveAction: workOrder.completionNote,
    });
  });

  it('returns to triaged when its work order is rejected', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);

    await advanceWorkOrder(airport, await convertDiscrepancy(airport, discrepancy), 'rejected');

    expect(await airport.supervisor.get(`discrepancies/${discrepancy.id}`)).toMatchObject({
      status: 'triaged',
      workOrderId: null,
    });
  });

  it.for([
    ['airfield', 200],
    ['non_airfield', 403],
  ])(
    'with a work order of scope %s answers an airfield lead with %i',
    async ([scope, status], { airport }) => {
      const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
      const discrepancy = await reportDiscrepancy(airport);
      await convertDiscrepancy(airport, discrepancy, { scope });

      expect((await lead.fetch(`discrepancies/${discrepancy.id}`)).status).toBe(status);
    },
  );
});

it('refuses to delete the unretained source of a closed Part 139 work order', async ({ airport }) => {
  const discrepancy = await reportDiscrepancy(airport);
  await advanceWorkOrder(
    airport,
    await convertDiscrepancy(airport, discrepancy, { part139: true }),
    'closed',
  );

  await expect(airport.supervisor.delete(`discrepancies/${discrepancy.id}`)).rejects.toMatchObject({
    code: 'record_in_use',
  });
});
