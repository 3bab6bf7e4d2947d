import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../renderApp.tsx';
import { press } from '../userActions.ts';

it("acceptance check 9: switching airports shows only the new airport's work orders", async () => {
  const airportX = await createAirport({ name: 'Airport X' });
  const airportY = await createAirport({ name: 'Airport Y' });
  await airportY.addMember({ role: 'supervisor', email: airportX.supervisor.tokens.user.email });
  await createWorkOrder(airportX, { title: 'Work at X' });
  await createWorkOrder(airportY, { title: 'Work at Y' });
  await renderApp(airportX.supervisor);

  await press('Airport X. Switch airport');
  await press('Airport Y');
  await screen.findByLabelText('Airport Y. Switch airport');
  await press('Work orders tab');

  expect(await screen.findByText('Work at Y')).toBeOnTheScreen();
  expect(screen.queryByText('Work at X', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
