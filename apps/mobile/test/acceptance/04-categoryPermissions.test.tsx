import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../renderApp.tsx';

it('acceptance check 4: an airfield-only lead who opens a non-airfield link gets "No access."', async () => {
  const airport = await createAirport();
  const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
  const workOrder = await createWorkOrder(airport, { scope: 'non_airfield' });

  await renderApp(lead, `/work-orders/${workOrder.id}`);

  expect(await screen.findByText('No access.')).toBeOnTheScreen();
});
