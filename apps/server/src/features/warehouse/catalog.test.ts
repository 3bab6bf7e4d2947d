import { createTestAirport } from '@airfield/testing/airports';
import { createPart, issuePart } from '@airfield/testing/factories/warehouse';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

describe('a lead with one scope', () => {
  const addLead = (airport) => airport.addMember({ role: 'maintenance', scopes: ['airfield'] });

  it('lists the parts of that scope and those that serve both', async ({ airport }) => {
    await createPart(airport, { name: 'Lamp', scope: 'airfield' });
    await createPart(airport, { name: 'Filter', scope: 'non_airfield' });
    await createPart(airport, { name: 'Grease', scope: null });

    expect(await (await addLead(airport)).list('parts')).toMatchObject([
      { name: 'Grease' },
      { name: 'Lamp' },
    ]);
  });

  it("cannot receive the other scope's part", async ({ airport }) => {
    const part = await createPart(airport, { scope: 'non_airfield' });

    await expect(
      (await addLead(airport)).post('inventory/receive_part', { partId: part.id, quantity: 1 }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it("cannot read the other scope's ledger", async ({ airport }) => {
    const part = await createPart(airport, { scope: 'non_airfield' });

    await expect((await addLead(airport)).get(`parts/${part.id}/movements`)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('a part', () => {
  it('needs a SKU that is unique in any letter case', async ({ airport }) => {
    await createPart(airport, { sku: 'LAMP-120' });

    await expect(createPart(airport, { sku: 'lamp-120' })).rejects.toMatchObject({ code: 'duplicate_sku' });
  });

  it('cannot become serialized once it has stock', async ({ airport }) => {
    const part = await createPart(airport, { lots: [{ quantity: 1 }] });

    await expect(
      airport.manager.patch(`parts/${part.id}`, { version: 1, serialized: true }),
    ).rejects.toMatchObject({ code: 'serial_tracking_locked' });
  });

  it('cannot be deleted while it is in stock', async ({ airport }) => {
    const part = await createPart(airport, { lots: [{ quantity: 1 }] });

    await expect(airport.manager.delete(`parts/${part.id}`)).rejects.toMatchObject({ code: 'part_in_stock' });
  });

  it('cannot be deleted while a work order lists it', async ({ airport }) => {
    const part = await createPart(airport, { lots: [{ quantity: 1 }] });
    await issuePart(airport, { partId: part.id, quantity: 1 });

    await expect(airport.manager.delete(`parts/${part.id}`)).rejects.toMatchObject({
      parameters: { dependents: 'WO-1001' },
    });
  });

  it('can be deleted once its stock is written off', async ({ airport }) => {
    const part = await createPart(airport, { lots: [{ quantity: 1 }] });
    await airport.manager.post('inventory/write_off_part', {
      partId: part.id,
      quantity: 1,
      reason: 'Obsolete',
    });

    await airport.manager.delete(`parts/${part.id}`);

    expect(await airport.manager.list('parts')).toEqual([]);
  });

  it("refuses another airport's bin", async ({ server, airport }) => {
    const otherAirport = await createTestAirport(server.url);
    const bin = await otherAirport.manager.post('bins', { name: 'A1' });

    await expect(createPart(airport, { binId: bin.id })).rejects.toMatchObject({ code: 'invalid_reference' });
  });
});

it('refuses to delete a bin that holds a part', async ({ airport }) => {
  const bin = await airport.manager.post('bins', { name: 'A1' });
  await createPart(airport, { name: 'Lamp', binId: bin.id });

  await expect(airport.manager.delete(`bins/${bin.id}`)).rejects.toMatchObject({
    parameters: { dependents: 'Lamp' },
  });
});
