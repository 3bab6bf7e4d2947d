import { createPart } from '@airfield/testing/factories/warehouse';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { scanCode } from '../../../test/testMap.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('creates a part and receives a lot of it offline', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.maintenance, '/parts/new');
  phone.network.setOnline(false);

  await fillField('Name', 'Joint sealant');
  await fillField('Part number', 'SEAL-605');
  await press('Save part');
  await press('Receive');
  await fillField('Quantity', '12');
  await fillField('Lot number', '2605');
  await press('Receive 12 units');
  await reconnectPhone(phone);

  expect(await airport.manager.list('parts')).toMatchObject([
    { sku: 'SEAL-605', lots: [{ lotNumber: '2605', quantity: 12 }] },
  ]);
});

it('filters to the parts that are low', async () => {
  const airport = await createAirport();
  await createPart(airport, { name: 'Lamp, low', minQuantity: 2, lots: [{ quantity: 1 }] });
  await createPart(airport, { name: 'Lamp, stocked', minQuantity: 2, lots: [{ quantity: 2 }] });
  await renderApp(airport.supervisor, '/parts');

  await press('Low stock: 1');

  expect(screen.getByText(/^Lamp/)).toHaveTextContent('Lamp, low');
});

it('labels a part below its minimum with no usable stock as out of stock', async () => {
  const airport = await createAirport();
  await createPart(airport, { minQuantity: 2 });

  await renderApp(airport.supervisor, '/parts');

  expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
});

it('issues the unit whose serial is scanned', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport);
  await createPart(airport, { serialized: true, lots: [{ quantity: 2, serials: ['S1', 'S2'] }] });
  const phone = await renderApp(airport.maintenance, `/parts/counter?workOrderId=${workOrder.id}`);

  await press('Scan a label');
  await scanCode('S2');
  await press('Issue 1 unit');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('parts')).toMatchObject([{ issuedSerials: ['S2'] }]);
});

it('issues once when the user retries after a lost response', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport);
  const part = await createPart(airport, { lots: [{ quantity: 5 }] });
  const phone = await renderApp(
    airport.maintenance,
    `/parts/counter?workOrderId=${workOrder.id}&partId=${part.id}`,
  );
  jest.spyOn(phone.services, 'fetch').mockImplementationOnce(async (url, init) => {
    await phone.network.services.fetch(url, init);
    throw new TypeError('the connection was reset');
  });
  await press('Issue 1 unit');
  await screen.findByText(/^The server did not confirm this/);

  await press('Issue 1 unit');
  await screen.findByText('Issued 1 unit');

  expect(await airport.manager.get(`parts/${part.id}`)).toMatchObject({ onHandQuantity: 4 });
});

it('issues what a work order waits for without choosing either', async () => {
  const airport = await createAirport();
  const part = await createPart(airport, { name: 'Lamp', lots: [{ quantity: 5 }] });
  await createWorkOrder(airport, {
    status: 'open',
    neededParts: [{ partId: part.id, quantityNeeded: 3, note: '' }],
  });
  const phone = await renderApp(airport.maintenance, '/parts/counter');

  await press('Lamp');
  await press('Issue 3 units');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('work-orders')).toMatchObject([{ parts: [{ quantityIssued: 3 }] }]);
});

it('puts a part in a bin from the bin’s page', async () => {
  const airport = await createAirport();
  const bin = await airport.manager.post('bins', { name: 'A1', x: 0, y: 0 });
  await createPart(airport, { name: 'Lamp' });
  const phone = await renderApp(airport.maintenance, `/bins/${bin.id}`);

  await press('Put a part here');
  await press('Lamp');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('parts')).toMatchObject([{ binId: bin.id }]);
});

it('does not offer to write off the quantity that was counted', async () => {
  const airport = await createAirport();
  const part = await createPart(airport, { lots: [{ quantity: 64 }] });
  await renderApp(airport.maintenance, `/parts/counter?mode=count&partId=${part.id}`);
  await fillField('Quantity', '60');

  await press('Write off');

  expect(screen.getByText('Write off 1 unit')).toBeOnTheScreen();
});

it('asks for a reason before a count empties the shelf', async () => {
  const airport = await createAirport();
  const part = await createPart(airport, { serialized: true, lots: [{ quantity: 1, serials: ['S1'] }] });
  await renderApp(airport.maintenance, `/parts/counter?mode=count&partId=${part.id}`);

  await press('Record 0 units');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

it('writes off an expired lot with its reason', async () => {
  const airport = await createAirport();
  const part = await createPart(airport, {
    lots: [{ quantity: 2, expiresOn: '2020-01-31' }, { quantity: 5 }],
  });
  const phone = await renderApp(airport.maintenance, `/parts/counter?mode=count&partId=${part.id}`);

  await press('Write off');
  await fillField('Reason', 'Expired');
  await press('Write off 2 units');
  await waitUntilSynced(phone);

  expect((await airport.manager.list(`parts/${part.id}/movements`))[0]).toMatchObject({
    kind: 'write_off',
    balance: 5,
    reason: 'Expired',
  });
});
