import { uploadMedia } from '@airfield/testing/factories/media';
import { createPart, issuePart } from '@airfield/testing/factories/warehouse';
import { advanceWorkOrder, createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { extractText } from 'unpdf';
import { describe, expect } from 'vitest';

const INVOICE = { vendor: 'Front Range Rentals', amountCents: 42_000 };

/** An open work order that needs 3 lamps at $10.00, of which 2 are issued. */
async function createSuppliedWorkOrder(airport, fields = {}) {
  const part = await createPart(airport, { name: 'Lamp', unitCostCents: 1000, lots: [{ quantity: 9 }] });
  const neededParts = [{ partId: part.id, quantityNeeded: 3, note: 'Clear lens' }];
  const workOrder = await createWorkOrder(airport, { status: 'open', neededParts, ...fields });
  await issuePart(airport, { partId: part.id, workOrderId: workOrder.id, quantity: 2 });
  return { part, workOrder, path: `work-orders/${workOrder.id}` };
}

describe('parts', () => {
  it('keep the cost at the time of issue', async ({ airport }) => {
    const { part, path } = await createSuppliedWorkOrder(airport);

    await airport.manager.patch(`parts/${part.id}`, { version: 1, unitCostCents: 9900 });

    expect(await airport.manager.get(path)).toMatchObject({
      parts: [{ name: 'Lamp', quantityNeeded: 3, quantityIssued: 2, note: 'Clear lens', costCents: 2000 }],
    });
  });

  it('are credited when returned', async ({ airport }) => {
    const { part, workOrder, path } = await createSuppliedWorkOrder(airport);

    await airport.manager.post('inventory/return_part', {
      partId: part.id,
      workOrderId: workOrder.id,
      quantity: 1,
    });

    expect(await airport.manager.get(path)).toMatchObject({
      parts: [{ quantityIssued: 1, costCents: 1000 }],
    });
  });

  it('stay issued when they are no longer listed as needed', async ({ airport }) => {
    const { workOrder, path } = await createSuppliedWorkOrder(airport);

    expect(await airport.manager.patch(path, { version: workOrder.version, neededParts: [] })).toMatchObject({
      neededParts: [],
      parts: [{ quantityNeeded: 0, quantityIssued: 2, costCents: 2000 }],
    });
  });
});

describe('an invoice', () => {
  it('can be added after the work order has closed', async ({ airport }) => {
    const { id } = await createWorkOrder(airport, { status: 'closed' });

    expect(await airport.maintenance.post(`work-orders/${id}/invoices`, INVOICE)).toMatchObject({
      status: 'closed',
      invoices: [{ ...INVOICE, currency: 'USD' }],
    });
  });

  it('is removed with its file', async ({ airport }) => {
    const { id } = await createWorkOrder(airport);
    const file = await uploadMedia(airport.manager, { entity: 'work_order', entityId: id });
    const { invoices } = await airport.manager.post(`work-orders/${id}/invoices`, {
      ...INVOICE,
      mediaId: file.id,
    });

    await airport.manager.delete(`work-orders/${id}/invoices/${invoices[0].id}`);

    expect(await airport.manager.get(`work-orders/${id}`)).toMatchObject({ invoices: [], media: [] });
  });

  it('cannot be removed once a signature covers it', async ({ airport }) => {
    const { id } = await createWorkOrder(airport);
    const workOrder = await airport.manager.post(`work-orders/${id}/invoices`, INVOICE);
    await advanceWorkOrder(airport, workOrder, 'closed');

    await expect(
      airport.manager.delete(`work-orders/${id}/invoices/${workOrder.invoices[0].id}`),
    ).rejects.toMatchObject({ code: 'invoice_signed' });
  });
});

it('lists each action with its actor on the timeline', async ({ airport }) => {
  const { workOrder, path } = await createSuppliedWorkOrder(airport);
  const reprioritized = await airport.supervisor.patch(path, {
    version: workOrder.version,
    priority: 'urgent',
  });
  await advanceWorkOrder(airport, reprioritized, 'closed');
  await airport.maintenance.post(`${path}/invoices`, INVOICE);

  const events = await airport.manager.list(`${path}/timeline`);

  expect(events.map(({ actorName, title, detail }) => [actorName, title, detail])).toEqual([
    ['Sam Reyes', 'Raised', null],
    ['Morgan Hale', 'Approved', null],
    ['Sam Reyes', 'Issued parts', '2 × Lamp'],
    ['Alex Chen', 'Changed priority', 'Medium → Urgent'],
    ['Morgan Hale', 'Assigned to Dana Ortiz', null],
    ['Dana Ortiz', 'Submitted for review', null],
    ['Alex Chen', 'Signed', null],
    ['Alex Chen', 'Closed', null],
    ['Sam Reyes', 'Added an invoice', 'Front Range Rentals'],
  ]);
});

it('prints the title, total cost, signer and photos in the PDF', async ({ airport }) => {
  const { workOrder, path } = await createSuppliedWorkOrder(airport, { title: 'Réparer <b>R-14</b>' });
  await uploadMedia(airport.manager, { entity: 'work_order', entityId: workOrder.id, fileName: 'lamp.png' });
  await airport.manager.post(`${path}/invoices`, INVOICE);
  await advanceWorkOrder(airport, workOrder, 'closed');

  const response = await airport.manager.fetch(`${path}/pdf`);

  const { text } = await extractText(await response.bytes(), { mergePages: true });
  expect(text).toMatch(/Réparer <b>R-14<\/b>.*Total \$440\.00.*Alex Chen.*lamp\.png/s);
});

describe('a lead of the other scope', () => {
  const addLead = (airport) => airport.addMember({ role: 'maintenance', scopes: ['non_airfield'] });

  it.for(['timeline', 'pdf'])('cannot read the %s', async (resource, { airport }) => {
    const { id } = await createWorkOrder(airport);

    await expect((await addLead(airport)).get(`work-orders/${id}/${resource}`)).rejects.toMatchObject({
      status: 403,
    });
  });

  it('cannot add an invoice', async ({ airport }) => {
    const { id } = await createWorkOrder(airport);

    await expect((await addLead(airport)).post(`work-orders/${id}/invoices`, INVOICE)).rejects.toMatchObject({
      status: 403,
    });
  });

  it('cannot issue a shared part to it', async ({ airport }) => {
    const { part, workOrder } = await createSuppliedWorkOrder(airport);

    await expect(
      (await addLead(airport)).post('inventory/issue_part', {
        partId: part.id,
        workOrderId: workOrder.id,
        quantity: 1,
      }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('counts none of its work orders', async ({ airport }) => {
    await createWorkOrder(airport);

    expect(await (await addLead(airport)).get('work-orders/count')).toMatchObject({ count: 0 });
  });
});
