import { computeLayerChecksum } from '@airfield/domain/assets/layerChecksum';
import { createTestAirport } from '@airfield/testing/airports';
import { createAsset } from '@airfield/testing/factories/assets';
import { createTemplate } from '@airfield/testing/factories/inspections';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';
import { runTransaction } from '../../database/runTransaction.ts';
import { setAssetStatus } from './editAsset.ts';

const LAYER_PATH = 'asset-layers/features?layer=Windsocks';

describe('an asset', () => {
  it('is listed by its status', async ({ airport }) => {
    const asset = await createAsset(airport);
    await createAsset(airport);

    await airport.supervisor.patch(`assets/${asset.id}`, { version: 1, status: 'out_of_service' });

    expect(await airport.field.list('assets?status=out_of_service')).toMatchObject([{ id: asset.id }]);
  });

  it('records when its status changed', async ({ server, airport }) => {
    const { id } = await createAsset(airport);
    server.clock.setNow('2099-03-01T12:00:00Z');

    await airport.supervisor.patch(`assets/${id}`, { version: 1, status: 'out_of_service' });

    expect(await airport.field.list('assets')).toMatchObject([
      { statusChangedAt: '2099-03-01T12:00:00.000Z' },
    ]);
  });

  it('keeps its version when setAssetStatus repeats its status', async ({ server, airport }) => {
    const { id } = await createAsset(airport);
    const now = server.clock.getNow();

    await runTransaction(server.services.database, { actorId: null, now }, async (database) => {
      const context = { database, now, airportId: airport.id, timezone: airport.timezone };
      await setAssetStatus(context, id, 'degraded');
      await setAssetStatus(context, id, 'degraded');
    });

    expect(await airport.field.get(`assets/${id}`)).toMatchObject({ status: 'degraded', version: 2 });
  });

  it('refuses an edit of an older version', async ({ airport }) => {
    const asset = await createAsset(airport);
    await airport.supervisor.patch(`assets/${asset.id}`, { version: 1, name: 'First' });

    await expect(
      airport.manager.patch(`assets/${asset.id}`, { version: 1, name: 'Second' }),
    ).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('cannot be edited through another airport', async ({ server, airport }) => {
    const asset = await createAsset(await createTestAirport(server.url));

    await expect(
      airport.manager.patch(`assets/${asset.id}`, { version: 1, name: 'Other' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('removes its layer when it is the last one deleted', async ({ airport }) => {
    const asset = await createAsset(airport);

    await airport.supervisor.delete(`assets/${asset.id}`);

    expect(await airport.field.list('asset-layers')).toEqual([]);
  });

  it('cannot be deleted while a work order names it', async ({ airport }) => {
    const asset = await createAsset(airport);
    await createWorkOrder(airport, { assetIds: [asset.id] });

    await expect(airport.supervisor.delete(`assets/${asset.id}`)).rejects.toMatchObject({
      parameters: { dependents: '1 work order' },
    });
  });
});

describe('a layer', () => {
  it('has the checksum that a phone computes from its assets', async ({ airport }) => {
    const first = await createAsset(airport, { id: '00000000-0000-4000-8000-0000ffffffff' });
    const { id } = await createAsset(airport);
    const second = await airport.supervisor.patch(`assets/${id}`, { version: 1, name: 'Windsock 21' });

    expect(await airport.field.list('asset-layers')).toEqual([
      { name: 'Windsocks', assetCount: 2, checksum: computeLayerChecksum([first, second]) },
    ]);
  });

  it.for([
    ['Signs', 304],
    ['Windsocks', 200],
  ])('answers its ETag after a change to %s with %i', async ([layer, expectedStatus], { airport }) => {
    await createAsset(airport);
    const etag = (await airport.field.fetch(LAYER_PATH)).headers.get('etag');
    await createAsset(airport, { layer });

    const response = await airport.field.fetch(LAYER_PATH, { headers: { 'if-none-match': etag } });

    expect(response.status).toBe(expectedStatus);
  });
});

describe("an asset's history", () => {
  it("leaves out work orders beyond the member's scopes", async ({ airport }) => {
    const asset = await createAsset(airport);
    const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
    const { id } = await createWorkOrder(airport, { assetIds: [asset.id] });
    await createWorkOrder(airport, { assetIds: [asset.id], scope: 'non_airfield' });

    expect(await lead.get(`assets/${asset.id}/history`)).toMatchObject({ workOrders: [{ id }] });
  });

  it.for([
    ['supervisor', 1],
    ['maintenance', 0],
  ])('shows the %s role %i inspections', async ([role, expectedCount], { airport }) => {
    const asset = await createAsset(airport);
    const template = await createTemplate(airport);
    await airport.field.post('inspections', { templateId: template.id, assetId: asset.id });

    const { inspections } = await airport[role].get(`assets/${asset.id}/history`);

    expect(inspections).toHaveLength(expectedCount);
  });
});
