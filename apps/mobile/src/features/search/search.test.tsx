import { createAsset } from '@airfield/testing/factories/assets';
import { createContact } from '@airfield/testing/factories/directory';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { reportHazard } from '@airfield/testing/factories/hazards';
import { createNotam } from '@airfield/testing/factories/notams';
import { createTask } from '@airfield/testing/factories/tasks';
import { createPart } from '@airfield/testing/factories/warehouse';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../../../test/renderApp.tsx';
import { fillField } from '../../../test/userActions.ts';

it('finds every searched kind of record offline', async () => {
  const airport = await createAirport();
  await createWorkOrder(airport, { title: 'Beacon repair' });
  await createAsset(airport, { name: 'Beacon tower' });
  await createPart(airport, { name: 'Beacon lamp' });
  await createTask(airport, { title: 'Beacon check' });
  await reportDiscrepancy(airport, { description: 'Beacon dark' });
  await reportHazard(airport, { title: 'Beacon ladder' });
  await createNotam(airport, { text: 'Beacon U/S' });
  await createContact(airport, { name: 'Beacon Supply' });
  const phone = await renderApp(airport.supervisor, '/search');
  phone.network.setOnline(false);

  await fillField('Search everything', 'beacon');

  expect(await screen.findAllByText(/^Beacon /)).toHaveLength(8);
});

it.each(['Beacon repair', 'Beacon check'])('finds the finished "%s" on the server', async (title) => {
  const airport = await createAirport();
  await createWorkOrder(airport, { title: 'Beacon repair', status: 'closed' });
  const task = await createTask(airport, { title: 'Beacon check' });
  await airport.manager.patch(`tasks/${task.id}`, { version: 1, status: 'done' });
  await renderApp(airport.supervisor, '/search');

  await fillField('Search everything', 'beacon');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
