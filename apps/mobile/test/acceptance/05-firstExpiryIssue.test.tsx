import { createPart } from '@airfield/testing/factories/warehouse';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { createAirport, renderApp, waitUntilSynced } from '../renderApp.tsx';
import { press } from '../userActions.ts';

it('acceptance check 5: issuing 1 takes it from the lot that expires first', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport, { status: 'open' });
  const part = await createPart(airport, {
    lots: [
      { lotNumber: 'A', quantity: 1, expiresOn: '2099-06-30' },
      { lotNumber: 'B', quantity: 1, expiresOn: '2099-05-31' },
    ],
  });
  const phone = await renderApp(
    airport.maintenance,
    `/parts/counter?workOrderId=${workOrder.id}&partId=${part.id}`,
  );

  await press('Issue 1 unit');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`parts/${part.id}`)).toMatchObject({
    lots: [{ lotNumber: 'A', quantity: 1 }],
  });
});
