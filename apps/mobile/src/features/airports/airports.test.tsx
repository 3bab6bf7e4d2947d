import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { press } from '../../../test/userActions.ts';

function readCache({ services: { cacheStorage } }) {
  return cacheStorage.getAllKeys().map(cacheStorage.getItem).join();
}

async function joinSecondAirport({ supervisor }) {
  const airport = await createAirport({ name: 'Heron Bay' });
  await airport.addMember({ role: 'supervisor', email: supervisor.tokens.user.email });
}

it('refuses a switch offline', async () => {
  const airport = await createAirport();
  await joinSecondAirport(airport);
  const phone = await renderApp(airport.supervisor, '/airports');
  phone.network.setOnline(false);

  await press('Heron Bay');

  expect(await screen.findByText('Switching needs a connection')).toBeOnTheScreen();
});

it("clears the previous airport's stored records on a switch", async () => {
  const airport = await createAirport();
  await joinSecondAirport(airport);
  const workOrder = await createWorkOrder(airport);
  const phone = await renderApp(airport.supervisor, '/airports');

  await press('Heron Bay');
  await screen.findByText('Nothing needs attention.');

  expect(readCache(phone)).not.toContain(workOrder.title);
});

it('clears the stored records of a scope that the member loses', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport, { scope: 'non_airfield' });
  const phone = await renderApp(airport.supervisor);

  await airport.addMember({
    role: 'supervisor',
    scopes: ['airfield'],
    email: airport.supervisor.tokens.user.email,
  });
  await screen.findByText('Nothing needs attention.');
  await waitUntilSynced(phone);

  expect(readCache(phone)).not.toContain(workOrder.title);
});
