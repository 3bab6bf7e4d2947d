import { existsSync } from 'node:fs';
import { createTestAirport } from '@airfield/testing/airports';
import { subscribeToEvents } from '@airfield/testing/events';
import { createAsset } from '@airfield/testing/factories/assets';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createSubmittedInspection, startInspection } from '@airfield/testing/factories/inspections';
import { uploadMedia } from '@airfield/testing/factories/media';
import { createTask } from '@airfield/testing/factories/tasks';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';
import { applyTimeBasedRules } from '../../jobs/timeBasedRules.ts';

function attachPhoto(client, entity, record) {
  return uploadMedia(client, { entity, entityId: record.id });
}

function listStoredPaths(server, { key }) {
  return Object.values(server.services.mediaStore.getPaths(key)).filter(existsSync);
}

describe('reading', () => {
  it("is refused outside the record's scope", async ({ airport }) => {
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
    const { key } = await attachPhoto(
      airport.manager,
      'work_order',
      await createWorkOrder(airport, { scope: 'non_airfield' }),
    );

    await expect(lead.get(`/media/${key}`)).rejects.toMatchObject({ status: 403 });
  });

  it('a file without a record is refused to colleagues', async ({ airport }) => {
    const { key } = await uploadMedia(airport.field);

    await expect(airport.manager.get(`/media/${key}`)).rejects.toMatchObject({ status: 403 });
  });
});

describe('attaching', () => {
  it('is refused to a role that only reads the record', async ({ airport }) => {
    const asset = await createAsset(airport);

    await expect(attachPhoto(airport.maintenance, 'asset', asset)).rejects.toMatchObject({ status: 403 });
  });

  it("is refused for another airport's record", async ({ server, airport }) => {
    const task = await createTask(await createTestAirport(server.url));

    await expect(attachPhoto(airport.manager, 'task', task)).rejects.toMatchObject({ status: 404 });
  });
});

describe('removing', () => {
  it('deletes the file and its thumbnail', async ({ server, airport }) => {
    const media = await attachPhoto(airport.supervisor, 'work_order', await createWorkOrder(airport));

    await airport.supervisor.delete(`/media/${media.key}`);

    expect(listStoredPaths(server, media)).toEqual([]);
  });

  it("a supervisor's file is refused to the assignee", async ({ airport }) => {
    const { key } = await attachPhoto(
      airport.supervisor,
      'task',
      await createTask(airport, { assigneeId: airport.field.userId }),
    );

    await expect(airport.field.delete(`/media/${key}`)).rejects.toMatchObject({ status: 403 });
  });

  it.for([
    ['submitted', 'inspection', (airport) => createSubmittedInspection(airport)],
    ['signed', 'work_order', (airport) => createWorkOrder(airport, { status: 'closed' })],
    ['retained', 'discrepancy', (airport) => reportDiscrepancy(airport, { notamRequired: true })],
  ])('is refused for a %s %s', async ([, entity, createRecord], { airport }) => {
    const { key } = await attachPhoto(airport.manager, entity, await createRecord(airport));

    await expect(airport.manager.delete(`/media/${key}`)).rejects.toMatchObject({ code: 'media_locked' });
  });
});

describe('files', () => {
  it('are deleted with their record', async ({ server, airport }) => {
    const task = await createTask(airport);
    const media = await attachPhoto(airport.manager, 'task', task);

    await airport.manager.delete(`tasks/${task.id}`);

    expect(listStoredPaths(server, media)).toEqual([]);
  });

  it('are kept when their record is voided', async ({ server, airport }) => {
    const discrepancy = await reportDiscrepancy(airport, { notamRequired: true });
    const media = await attachPhoto(airport.field, 'discrepancy', discrepancy);

    await airport.manager.delete(`discrepancies/${discrepancy.id}?reason=Duplicate`);

    expect(listStoredPaths(server, media)).toHaveLength(2);
  });

  it('without a record expire after a day', async ({ server, airport }) => {
    const media = await uploadMedia(airport.field);
    server.clock.advanceMinutes(24 * 60);

    await applyTimeBasedRules(server.services, server.fastify.log);

    expect(listStoredPaths(server, media)).toEqual([]);
  });

  it('with a record do not expire', async ({ server, airport }) => {
    const media = await attachPhoto(airport.manager, 'task', await createTask(airport));
    server.clock.advanceMinutes(24 * 60);

    await applyTimeBasedRules(server.services, server.fastify.log);

    expect(listStoredPaths(server, media)).toHaveLength(2);
  });
});

describe('a converted work order', () => {
  it("lists its finding's photos, including one that arrives after the submission", async ({ airport }) => {
    const inspection = await startInspection(airport);
    const discrepancy = await reportDiscrepancy(airport, { inspectionId: inspection.id });
    const firstPhoto = await attachPhoto(airport.field, 'discrepancy', discrepancy);
    await airport.field.post(`inspections/${inspection.id}/submit`);
    await convertDiscrepancy(airport, discrepancy);

    const latePhoto = await attachPhoto(airport.field, 'discrepancy', discrepancy);

    expect(await airport.maintenance.list('work-orders')).toMatchObject([
      { discrepancyMedia: [firstPhoto, latePhoto] },
    ]);
  });

  it('is announced when its finding gains a photo', async ({ airport }) => {
    const discrepancy = await reportDiscrepancy(airport);
    const { id } = await convertDiscrepancy(airport, discrepancy);
    const stream = await subscribeToEvents(airport.maintenance);

    await attachPhoto(airport.field, 'discrepancy', discrepancy);

    expect(await stream.waitForEvent({ id })).toMatchObject({ entity: 'work_order' });
  });
});
