import { createPart, issuePart } from '@airfield/testing/factories/warehouse';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../renderApp.tsx';
import { fillField } from '../userActions.ts';

it('acceptance check 6: with 2 on hand, issuing 3 is blocked with an error', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport, { status: 'open' });
  const part = await createPart(airport, { lots: [{ quantity: 2 }] });
  await renderApp(airport.maintenance, `/parts/counter?workOrderId=${workOrder.id}&partId=${part.id}`);

  await fillField('Quantity', '3');

  expect(screen.getByText('Only 2 in stock.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Issue 3 units')).toBeDisabled();
  await expect(
    issuePart(airport, { partId: part.id, workOrderId: workOrder.id, quantity: 3 }),
  ).rejects.toMatchObject({ code: 'insufficient_stock' });
});
