import { createPart, issuePart } from '@airfield/testing/factories/warehouse';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen, waitFor } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('creates a prefilled work order offline', async () => {
  const airport = await createAirport();
  const part = await createPart(airport, { name: 'Lamp' });
  const asset = await airport.manager.post('assets', {
    layer: 'Lights',
    name: 'R-014',
    geometry: { type: 'Point', coordinates: [-104, 39] },
  });
  const phone = await renderApp(
    airport.maintenance,
    `/work-orders/new?title=Relamp&category=Electrical&priority=urgent&part139=true&assetIds=${asset.id}&partId=${part.id}&partQuantity=2`,
  );
  phone.network.setOnline(false);

  await press('Increase quantity of Lamp');
  await press('Submit for approval');
  await reconnectPhone(phone);

  expect(await airport.manager.list('work-orders')).toMatchObject([
    {
      title: 'Relamp',
      priority: 'urgent',
      part139: true,
      assetIds: [asset.id],
      parts: [{ name: 'Lamp', quantityNeeded: 3 }],
    },
  ]);
});

it('edits the title and a part note in the form', async () => {
  const airport = await createAirport();
  const part = await createPart(airport, { name: 'Lamp' });
  const { id } = await createWorkOrder(airport, { neededParts: [{ partId: part.id, quantityNeeded: 2 }] });
  const phone = await renderApp(airport.supervisor, `/work-orders/${id}/edit`);

  await fillField('Title', 'Relamp');
  await press('Add a note for Lamp');
  await fillField('Note for Lamp', 'Clear lens');
  await press('Save work order');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`work-orders/${id}`)).toMatchObject({
    title: 'Relamp',
    parts: [{ quantityNeeded: 2, note: 'Clear lens' }],
  });
});

it('opens the tab that holds the work orders of a selected tile', async () => {
  const airport = await createAirport();
  await createWorkOrder(airport, { title: 'Repair, late', status: 'open', dueAt: '2020-01-01T00:00:00Z' });
  await createWorkOrder(airport, { title: 'Repair, undated', status: 'open' });
  await renderApp(airport.supervisor, '/work-orders');

  await press('Overdue: 1');

  expect(await screen.findByText(/^Repair/)).toHaveTextContent('Repair, late');
});

it('adds an invoice with its file to a closed work order offline', async () => {
  const airport = await createAirport();
  const { id } = await createWorkOrder(airport, { status: 'closed' });
  const phone = await renderApp(airport.maintenance, `/work-orders/${id}`);
  phone.network.setOnline(false);
  phone.media.selectFiles([{ fileName: 'invoice.pdf', mime: 'application/pdf' }]);

  await press('Add invoice');
  await fillField('Vendor', 'Lift Rental');
  await fillField('Amount', '420.50');
  await press('Add photos or files');
  await press('Choose files');
  await screen.findByLabelText('Remove invoice.pdf');
  await press('Save invoice');
  await reconnectPhone(phone);

  const { invoices, media } = await airport.manager.get(`work-orders/${id}`);
  expect(invoices).toMatchObject([{ vendor: 'Lift Rental', amountCents: 42_050, mediaId: media[0].id }]);
});

it('returns an issued part offline, which lowers the total cost at once', async () => {
  const airport = await createAirport();
  const { id } = await createWorkOrder(airport);
  const part = await createPart(airport, { name: 'Lamp', unitCostCents: 1000, lots: [{ quantity: 3 }] });
  await issuePart(airport, { partId: part.id, workOrderId: id, quantity: 3 });
  const phone = await renderApp(airport.maintenance, `/work-orders/${id}`);
  phone.network.setOnline(false);

  await press('Lamp');
  await press('Return to stock');
  await press('Return 1 unit');
  await screen.findByLabelText('Total cost: $20.00');
  await reconnectPhone(phone);

  expect(await airport.manager.get(`parts/${part.id}`)).toMatchObject({ onHandQuantity: 1 });
});

it('shares the PDF', async () => {
  const airport = await createAirport();
  const { id } = await createWorkOrder(airport);
  const phone = await renderApp(airport.supervisor, `/work-orders/${id}`);

  await press('More actions');
  await press('Share as PDF');

  await waitFor(() => expect(phone.media.sharedFiles).toMatchObject([{ fileName: 'WO-1001.pdf' }]));
});

describe('settings', () => {
  it('saves a sub-category that was typed but not added', async () => {
    const airport = await createAirport();
    const phone = await renderApp(airport.manager, '/categories/new');

    await fillField('Name', 'Snow');
    await fillField('Sub-category', 'Plowing');
    await press('Save category');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('categories')).toContainEqual(
      expect.objectContaining({ name: 'Snow', subCategories: ['Plowing'] }),
    );
  });

  it('puts a new review step first', async () => {
    const airport = await createAirport();
    const phone = await renderApp(airport.manager, '/review-policies');

    await press('Airfield work orders');
    await press('Add step');
    await press('Maintenance');
    await press('Move step 2 up');
    await press('Save steps');
    await waitUntilSynced(phone);

    expect((await airport.manager.list('review-policies'))[0].roles).toEqual(['maintenance', 'supervisor']);
  });
});
